import { readNdc } from '@/domain/drugs/ndc';
import { readCents, readDecimal } from '@/domain/shared/read-number';

import { memberIdsByNumber } from '../accounts/roster';
import * as cell from '../imports/cell-readers';
import type { CellReader } from '../imports/cells';
import { cmsPartDEvents } from '../imports/cms';
import { RecordError, type Importer } from '../imports/importer';
import { readTable, type TableFormat } from '../imports/table';
import { recordFills, supersede, type FillFacts } from './record-fills';

export type FillRecord = FillFacts & { memberNumber: string };

/** Claim systems write a reversal's figures as negatives. */
const unsigned =
  (reader: CellReader<number>): CellReader<number> =>
  (text) => {
    const reading = reader(text);
    return reading.problem === undefined
      ? { value: Math.abs(reading.value) }
      : reading;
  };

const ownColumns: TableFormat<FillRecord> = {
  required: ['claim_id', 'member_id', 'fill_date'],
  optional: [
    'ndc',
    'drug_name',
    'generic_name',
    'rx_number',
    'strength',
    'quantity',
    'day_supply',
    'refill_number',
    'member_cost',
    'plan_paid',
    'paid_date',
    'pharmacy_name',
    'channel',
    'prescriber_name',
    'prescriber_phone',
    'directions',
    'status',
  ],
  toRow(cells) {
    const status =
      cells.optional('status', cell.oneOf('paid', 'reversed')) ?? 'paid';
    const amount = status === 'reversed' ? unsigned(readCents) : cell.amount;
    const row: FillRecord = {
      claimId: cells.required('claim_id', cell.identifier),
      memberNumber: cells.required('member_id', cell.memberNumber),
      fillDate: cells.required('fill_date', cell.date('past')),
      status,
      ndc: cells.optional('ndc', readNdc),
      drugName: cells.optional('drug_name', cell.text),
      genericName: cells.optional('generic_name', cell.text),
      rxNumber: cells.optional('rx_number', cell.identifier),
      strength: cells.optional('strength', cell.text),
      quantity: cells.optional(
        'quantity',
        status === 'reversed' ? unsigned(readDecimal) : cell.decimal,
      ),
      daySupply: cells.optional(
        'day_supply',
        status === 'reversed'
          ? unsigned(cell.wholeNumber(-999, 999))
          : cell.wholeNumber(0, 999),
      ),
      refillNumber: cells.optional('refill_number', cell.wholeNumber(0, 999)),
      memberCostCents: cells.optional('member_cost', amount),
      planPaidCents: cells.optional('plan_paid', amount),
      paidDate: cells.optional('paid_date', cell.date('past')),
      pharmacyName: cells.optional('pharmacy_name', cell.text),
      channel: cells.optional('channel', cell.oneOf('mail', 'retail')),
      prescriberName: cells.optional('prescriber_name', cell.text),
      prescriberPhone: cells.optional('prescriber_phone', cell.text),
      directions: cells.optional('directions', cell.text),
    };
    if (!row.ndc && !row.drugName)
      throw new RecordError('It has neither an ndc nor a drug_name.');
    return row;
  },
};

export const fillsImporter: Importer<FillRecord> = {
  read: (file) => readTable(file, [ownColumns, cmsPartDEvents]),
  key: (row) => row.claimId,
  merge: supersede,
  // A member's fills are written together, which keeps them together on disk and each batch's locks few.
  order: (row) => `${row.memberNumber} ${row.fillDate}`,
  batchSize: 1000,

  async check(db, rows) {
    const members = await memberIdsByNumber(
      db,
      rows.map((row) => row.memberNumber),
    );
    return rows.map(({ memberNumber }) =>
      members.has(memberNumber)
        ? null
        : `No member has the ID ${memberNumber}. Import members first.`,
    );
  },

  async write(trx, rows) {
    const members = await memberIdsByNumber(
      trx,
      rows.map((row) => row.memberNumber),
    );
    return recordFills(
      trx,
      rows.map(({ memberNumber, ...facts }) => ({
        ...facts,
        memberId: members.get(memberNumber) ?? '',
      })),
    );
  },
};
