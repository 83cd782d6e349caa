import type { Entry, Person } from '../history/entries';
import {
  formatSpan,
  spanIncludes,
  yearSpan,
  type CalendarDate,
} from '../shared/calendar';
import { countOf } from '../shared/wording';

/** Someone whom a document names. */
export interface NamedMember extends Person {
  memberId: string;
  dob: CalendarDate;
  plan: { name: string | null };
}

/** A table of fills, and what it is a table of. */
export interface Statement {
  title: string;
  people: readonly NamedMember[];
  range: string;
  /** Beyond the people and the range. */
  filters: string;
  entries: readonly Entry[];
  notes: readonly string[];
}

/** An FSA goes by the date of the fill. A tax deduction goes by the date of payment. */
export type YearBasis = 'fill' | 'paid';

/** A calendar year's fills, oldest first, without reversed claims. */
export function yearStatement(
  entries: readonly Entry[],
  people: readonly NamedMember[],
  year: number,
  basis: YearBasis,
): Statement {
  const span = yearSpan(year);
  const dateOf = ({ fill }: Entry): CalendarDate =>
    (basis === 'paid' && fill.paidDate) || fill.fillDate;
  const inYear = entries.filter(
    (entry) =>
      people.some(({ id }) => id === entry.person.id) &&
      spanIncludes(span, dateOf(entry)),
  );
  const paid = inYear.filter(({ fill }) => fill.status === 'paid').reverse();
  const reversed = inYear.length - paid.length;
  const undated =
    basis === 'paid' ? paid.filter(({ fill }) => !fill.paidDate).length : 0;
  return {
    title: `${year} ${basis === 'paid' ? 'tax' : 'FSA'} statement`,
    people,
    range: `${formatSpan(span)}, by ${basis} date`,
    filters: 'All medicines',
    entries: paid,
    notes: [
      ...(reversed > 0
        ? [`Not listed: ${countOf(reversed, 'reversed claim')}.`]
        : []),
      ...(undated > 0
        ? [
            `Placed by fill date, for want of a paid date on record: ${countOf(undated, 'fill')}.`,
          ]
        : []),
    ],
  };
}
