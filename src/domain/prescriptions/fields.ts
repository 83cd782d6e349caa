import { z } from 'zod';

import { readDecimal } from '../shared/read-number';
import { typedText, type Reading } from '../shared/reading';

/** Reads the number as a label prints it: `Rx# 123-4567` is 1234567. */
export function readRxNumber(text: string): Reading<string> {
  const digits = text
    .normalize('NFKC')
    .replace(/^\s*(?:rx)?[\s#:.]*(?:number|no)?/i, '')
    .replace(/[\s#:.\u2010-\u2015-]/g, '');
  return /^\d{7,12}$/.test(digits)
    ? { value: digits }
    : { problem: 'An Rx number has 7 to 12 digits.' };
}

export const rxNumberInput = typedText(
  readRxNumber,
  'Enter the Rx number from the label.',
);

export const prescriberPhoneInput = typedText<string>((text) => {
  const digits = /^(?:\+?1)?(\d{10})$/.exec(text.replace(/[\s().-]/g, ''))?.[1];
  return digits
    ? { value: digits }
    : { problem: 'Enter a 10-digit phone number, with its area code.' };
}, "Enter the prescriber's phone number.");

export const MOST_QUANTITY = 9999;

/** A form sends the text that was typed; a program may send a number. */
export const quantityInput = z
  .union([z.string(), z.number()], { error: 'Enter the quantity.' })
  .transform(String)
  .pipe(
    typedText((text): Reading<number> => {
      const reading = readDecimal(text);
      return reading.problem === undefined &&
        reading.value > 0 &&
        reading.value <= MOST_QUANTITY
        ? reading
        : { problem: `Enter a number above 0, up to ${MOST_QUANTITY}.` };
    }, 'Enter the quantity.'),
  );
