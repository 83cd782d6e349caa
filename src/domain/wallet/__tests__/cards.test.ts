import { assert, constantFrom, integer, property } from 'fast-check';

import { shiftDays, shiftMonths } from '../../shared/calendar';
import {
  formatExpiry,
  isCardUsable,
  readCardNumber,
  readExpiry,
} from '../cards';

const NUMBERS = [
  ['4242 4242 4242 4242', 'Visa'],
  ['5555-5555-5555-4444', 'Mastercard'],
  ['2223003122003222', 'Mastercard'],
  ['3782 822463 10005', 'American Express'],
  ['6011111111111117', 'Discover'],
];

test.each(NUMBERS)('%s is a %s', (typed, brand) => {
  expect(readCardNumber(typed).value).toEqual({
    digits: typed.replace(/\D/g, ''),
    brand,
  });
});

test('any one mistyped digit is caught', () => {
  const digits = constantFrom(...NUMBERS.map(([n]) => n.replace(/\D/g, '')));
  assert(
    property(
      digits,
      integer({ min: 0, max: 14 }),
      integer({ min: 1, max: 9 }),
      (right, at, by) => {
        const wrong =
          right.slice(0, at) + ((+right[at] + by) % 10) + right.slice(at + 1);
        expect(readCardNumber(wrong).problem).toMatch(/Check each digit/);
      },
    ),
    { seed: 5 },
  );
});

test.each(['08/29', '8/29', '8/2029', '08-29', '0829', '082029', '08 / 29'])(
  '%s is August 2029',
  (typed) => {
    expect(readExpiry(typed).value).toEqual({ expMonth: 8, expYear: 2029 });
  },
);

test.each(['13/29', '00/29', '829', '8/1929', '08/29/2029', 'soon'])(
  '%s is no expiry',
  (typed) => {
    expect(readExpiry(typed).problem).toMatch(/like 08\/29/);
  },
);

test('a card works on the last day of its month and not the day after', () => {
  assert(
    property(
      integer({ min: 1, max: 12 }),
      integer({ min: 2000, max: 2099 }),
      (expMonth, expYear) => {
        const card = readExpiry(formatExpiry({ expMonth, expYear })).value;
        const after = shiftMonths(`${expYear}-01-01`, expMonth);
        expect(isCardUsable(card, shiftDays(after, -1))).toBe(true);
        expect(isCardUsable(card, after)).toBe(false);
      },
    ),
    { seed: 5 },
  );
});
