import { calendarDate, MONTH_NAMES, type CalendarDate } from './calendar';
import { typedText, type Reading } from './reading';

/** Which way a two-digit year points. */
export type DateKind = 'past' | 'birth' | 'future';

const TIME_OF_DAY =
  /(?:T|,?\s+)\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)?\s*(?:[ap]m)?\s*(?:z|utc|[+-]\d{2}:?\d{2})?$/i;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,?\s+/i;

const SPELLINGS: readonly (readonly [pattern: RegExp, order: string])[] = [
  [/^(\d{4})[-/. ](\d{1,2})[-/. ](\d{1,2})$/, 'ymd'],
  [/^(\d{1,2})[-/. ](\d{1,2})[-/. ](\d{4}|\d{2})$/, 'mdy'],
  [
    /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]*([a-z]{3,9})[-/., ]*(\d{4}|\d{2})$/i,
    'dmy',
  ],
  [
    /^([a-z]{3,9})[-/. ]*(\d{1,2})(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d{2})$/i,
    'mdy',
  ],
  // No month is 18 or more, so eight digits can only be read one way.
  [/^((?:18|19|20|21)\d{2})(\d{2})(\d{2})$/, 'ymd'],
  [/^(\d{2})(\d{2})(\d{4})$/, 'mdy'],
];

const OLDEST_AGE = 112;

function monthNumber(text: string): number {
  if (/^\d/.test(text)) return Number(text);
  return (
    MONTH_NAMES.findIndex((name) =>
      name.toLowerCase().startsWith(text.toLowerCase()),
    ) + 1
  );
}

function fullYear(
  text: string,
  kind: DateKind,
  thisYear: number,
): number | null {
  if (text.length === 4) return Number(text);
  const year = 2000 + Number(text);
  if (kind === 'future') return year;
  if (year > thisYear) return year - 100;
  return kind === 'birth' && thisYear - (year - 100) <= OLDEST_AGE
    ? null
    : year;
}

/** Reads a date as people and spreadsheets write it. Numeric dates are month first; a time of day is ignored. */
export function readDate(
  text: string,
  kind: DateKind = 'past',
  thisYear: number = new Date().getFullYear(),
): Reading<CalendarDate> {
  const bare = text
    .trim()
    .replace(/\s+/g, ' ')
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '');
  for (const [pattern, order] of SPELLINGS) {
    const match = pattern.exec(bare);
    if (!match) continue;
    const part = (letter: string): string =>
      match[order.indexOf(letter) + 1] ?? '';
    const year = fullYear(part('y'), kind, thisYear);
    if (year === null) return { problem: 'Write the year with four digits.' };
    const month = monthNumber(part('m'));
    const date = calendarDate(year, month, Number(part('d')));
    if (date) return { value: date };
    return {
      problem:
        month > 12
          ? 'Write the month first, as MM/DD/YYYY.'
          : 'There is no such date.',
    };
  }
  return { problem: 'Write the date as MM/DD/YYYY.' };
}

export const birthDateInput = typedText(
  (text) => readDate(text, 'birth'),
  'Enter the date of birth.',
);
