import {
  array,
  assert,
  constantFrom,
  oneof,
  property,
  string,
  tuple,
} from 'fast-check';

import { awkwardText } from '@test/awkward-values';

import { readRxNumber } from '../fields';

const RUNS = { numRuns: 500 };

test('an Rx number reads the same under any prefix and punctuation', () => {
  const digit = tuple(
    constantFrom(...'0123456789'),
    constantFrom('', '', ' ', '-', '\u2013', '.'),
  );
  assert(
    property(
      constantFrom('', 'Rx', 'RX# ', 'rx no. ', 'Rx Number: ', ' #'),
      array(digit, { minLength: 7, maxLength: 12 }),
      (prefix, digits) => {
        expect(readRxNumber(prefix + digits.flat().join(''))).toEqual({
          value: digits.map(([one]) => one).join(''),
        });
      },
    ),
    RUNS,
  );
});

test('any text reads as its own 7 to 12 digits, or a problem', () => {
  const near = string({
    unit: constantFrom('0', '123', '４５', '-', 'Rx', 'O'),
  });
  assert(
    property(oneof(awkwardText, near), (text) => {
      const { value, problem } = readRxNumber(text);
      if (problem !== undefined) return;
      expect(value).toMatch(/^\d{7,12}$/);
      expect(value).toBe(text.normalize('NFKC').replace(/\D/g, ''));
    }),
    RUNS,
  );
});
