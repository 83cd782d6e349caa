import {
  array,
  assert,
  constantFrom,
  integer,
  option,
  property,
  record,
  subarray,
} from 'fast-check';
import { parse } from 'csv-parse/sync';

import { changesSince, medicineListOf } from '../../medicines/medicine-list';
import { daysIn, supplyOf } from '../../medicines/supply';
import { shiftDays } from '../../shared/calendar';
import { yearStatement } from '../../statements/statement';
import { statementCsv } from '../../statements/statement-csv';
import { statementHtml } from '../../statements/statement-html';
import { FILL_FIELDS } from '../contracts';
import { entriesOf } from '../entries';
import { filterEntries } from '../filters';
import { medicineOf } from '../medicine';
import { newestFirst, packHistory, unpackHistory } from '../member-history';
import {
  spendingByMedicine,
  spendingByMonth,
  spendingByPerson,
} from '../spending';
import { formatAmount, totalsOf } from '../totals';

const fillsOf = (...list) =>
  list
    .map((facts, n) => ({
      ...Object.fromEntries(FILL_FIELDS.map((field) => [field, null])),
      id: `f${n}`,
      status: 'paid',
      drugName: 'Lisinopril',
      ...facts,
    }))
    .sort(newestFirst);
const people = ['a', 'b'].map((id) => ({
  id,
  firstName: id,
  lastName: 'Sample',
  memberId: id,
  dob: '1950-01-05',
  plan: { name: null },
}));
const day = integer({ min: 0, max: 900 }).map((days) =>
  shiftDays('2024-01-01', days),
);
const fills = array(
  record({
    fillDate: day,
    status: constantFrom('paid', 'paid', 'reversed'),
    drugName: constantFrom('Lisinopril', 'Metformin', 'Metformin ER'),
    memberCostCents: option(integer({ min: 0, max: 99_999 })),
  }),
  { maxLength: 30 },
).map((list) => fillsOf(...list));

test('the supply example: a 12-day gap, then an early refill that carries forward', () => {
  const { fills: supplied } = supplyOf(
    fillsOf(
      ...['2018-03-25', '2018-07-05', '2018-09-25'].map((fillDate) => ({
        fillDate,
        daySupply: 90,
      })),
    ),
  );
  expect(supplied[0].supply.to).toBe('2018-06-22');
  expect(daysIn(supplied[1].gap)).toBe(12);
  expect(supplied[2]).toMatchObject({
    gap: null,
    supply: { from: '2018-10-03' },
  });
});

test('list, totals, chart and exports agree to the cent for any filters', () => {
  assert(
    property(
      fills,
      fills,
      day,
      day,
      subarray(['a', 'b']),
      constantFrom('', 'met', 'er'),
      (ofA, ofB, from, to, personIds, search) => {
        const all = entriesOf(
          [ofA, ofB].map((list, n) => ({ person: people[n], fills: list })),
        );
        const shown = filterEntries(all, {
          span: { from, to },
          personIds,
          medicineKeys: [],
          search,
        });
        const sum = (values) =>
          values.reduce((total, value) => total + value, 0);
        const cents = sum(
          shown.map(({ fill }) =>
            fill.status === 'paid' ? (fill.memberCostCents ?? 0) : 0,
          ),
        );
        expect(totalsOf(shown).member.cents).toBe(cents);
        for (const split of [
          spendingByMonth,
          spendingByPerson,
          spendingByMedicine,
        ])
          expect(
            sum(split(shown).map(({ totals }) => totals.member.cents)),
          ).toBe(cents);
        const statement = {
          title: 'History',
          people,
          range: '',
          filters: '',
          entries: shown,
          notes: [],
        };
        const rows = parse(statementCsv(statement), {
          columns: true,
          bom: true,
        });
        expect(rows).toHaveLength(shown.length);
        expect(
          sum(rows.map((row) => Math.round(row['Member paid'] * 100) || 0)),
        ).toBe(cents);
        expect(statementHtml(statement, 0)).toContain(
          `<b>${formatAmount(totalsOf(shown).member)}</b>`,
        );
      },
    ),
  );
});

test('a history survives being packed for storage', () => {
  assert(
    property(
      fills,
      (list) =>
        void expect(
          unpackHistory(
            JSON.parse(
              JSON.stringify(packHistory({ fills: list, marker: 'm' })),
            ),
          ),
        ).toEqual({ fills: list, marker: 'm' }),
    ),
  );
});

test.each([
  [
    'Metformin HCl ER 500mg Tab',
    '24 HR metformin 750 MG Extended Release Oral Tablet',
    true,
  ],
  ['LISINOPRIL-HCTZ 20-12.5 MG TAB', 'hydrochlorothiazide / lisinopril', true],
  ['Metformin', 'Metformin ER', false],
  ['Lisinopril', 'Lisinopril-HCTZ', false],
  ['Metoprolol tartrate', 'Metoprolol succinate', false],
  ['Potassium chloride', 'Potassium citrate', false],
  ['Vitamin B-6', 'Vitamin B-12', false],
])('%s and %s are one medicine: %s', (a, b, same) => {
  expect(
    medicineOf({ drugName: a }).key === medicineOf({ drugName: b }).key,
  ).toBe(same);
});

test('a December fill paid in January is in one FSA year and the next tax year', () => {
  const entries = entriesOf([
    {
      person: people[0],
      fills: fillsOf({ fillDate: '2025-12-30', paidDate: '2026-01-02' }),
    },
  ]);
  const count = (year, basis) =>
    yearStatement(entries, people, year, basis).entries.length;
  expect([
    count(2025, 'fill'),
    count(2026, 'fill'),
    count(2025, 'paid'),
    count(2026, 'paid'),
  ]).toEqual([1, 0, 0, 1]);
});

test('a medicine is current while its supply lasts or it can be filled', () => {
  const history = fillsOf(
    { fillDate: '2026-01-01', daySupply: 30, strength: '10 mg' },
    { fillDate: '2026-01-31', daySupply: 30, strength: '20 mg' },
  );
  expect(medicineListOf(history, [], '2026-03-01').current).toHaveLength(1);
  expect(
    medicineListOf(history, [history[0]], '2026-03-02').current,
  ).toHaveLength(1);
  expect(
    changesSince(medicineListOf(history, [], '2026-03-02'), '2026-01-15').map(
      ({ text }) => text,
    ),
  ).toEqual([
    'Estimated supply ended, with no later fill on record',
    'Strength changed from 10 mg to 20 mg',
  ]);
});
