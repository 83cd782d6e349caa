import {
  spanIncludes,
  yearOf,
  type CalendarDate,
  type DateSpan,
} from '../shared/calendar';
import { foldText } from '../shared/wording';
import { groupBy, type Entry } from './entries';
import { medicineOf, type Medicine } from './medicine';

export interface EntryFilter {
  span: DateSpan;
  personIds: readonly string[];
  /** Empty means every medicine. */
  medicineKeys: readonly string[];
  search: string;
}

/** A test that passes when every word of the search is somewhere in the texts. Each distinct text is read once. */
export function searchFor(
  search: string,
): (texts: readonly (string | null | undefined)[]) => boolean {
  // A bottle says `Rx# 123-4567`, and the record says 1234567.
  const terms = foldText(
    search.replace(/(\d)-(?=\d)/g, '$1').replace(/\brx\s*#?\s*(?=\d)/i, ''),
  )
    .split(' ')
    .filter(Boolean);
  const tests = terms.map((term) => {
    const answers = new Map<string, boolean>();
    return (text: string | null | undefined): boolean => {
      if (!text) return false;
      let found = answers.get(text);
      if (found === undefined)
        answers.set(
          text,
          (found = (
            /^\d+$/.test(text)
              ? text
              : foldText(text.replace(/(\d)-(?=\d)/g, '$1'))
          ).includes(term)),
        );
      return found;
    };
  });
  return (texts) => tests.every((test) => texts.some(test));
}

export function filterEntries(
  entries: readonly Entry[],
  { span, personIds, medicineKeys, search }: EntryFilter,
): Entry[] {
  const matches = searchFor(search);
  return entries.filter(
    ({ fill, person, medicine }) =>
      spanIncludes(span, fill.fillDate) &&
      personIds.includes(person.id) &&
      (medicineKeys.length === 0 || medicineKeys.includes(medicine.key)) &&
      (search === '' ||
        matches([
          medicine.name,
          fill.drugName,
          fill.genericName,
          fill.strength,
          fill.prescriberName,
          fill.pharmacyName,
          fill.rxNumber,
          fill.ndc,
        ])),
  );
}

export interface MedicineOption extends Medicine {
  /** The brand and generic names that its fills have also gone by. */
  otherNames: string[];
  fillCount: number;
}

/** The medicines in some history, by name. */
export function medicineOptions(entries: readonly Entry[]): MedicineOption[] {
  return [...groupBy(entries, (entry) => entry.medicine)]
    .map(([medicine, group]) => {
      const spellings = new Set(
        group.flatMap(({ fill }) => [fill.drugName, fill.genericName]),
      );
      const names = new Set(
        [...spellings].flatMap((drugName) =>
          drugName ? medicineOf({ drugName }).name : [],
        ),
      );
      const isOther = (name: string): boolean =>
        !medicine.name.startsWith(name.replace(/ \(.*/, ''));
      return {
        ...medicine,
        otherNames: [...names].filter(isOther),
        fillCount: group.length,
      };
    })
    .sort((a, b) => (a.name < b.name ? -1 : 1));
}

/** This year, and each earlier one with a fill, newest first. */
export function yearsOf(
  entries: readonly Entry[],
  today: CalendarDate,
): number[] {
  return [
    ...new Set([
      yearOf(today),
      ...entries.map(({ fill }) => yearOf(fill.fillDate)),
    ]),
  ].sort((a, b) => b - a);
}
