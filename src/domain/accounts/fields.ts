import { z } from 'zod';

import { typedText } from '../shared/reading';

/** Member IDs ignore letter case and spaces. */
export const normalizeMemberNumber = (text: string): string =>
  text.replace(/\s+/g, '').toUpperCase();

export const memberNumberInput = typedText(
  (text) => ({ value: normalizeMemberNumber(text) }),
  'Enter the member ID from the ID card.',
);

export function requiredText(
  whenEmpty: string,
  longest: number = 100,
): z.ZodString {
  return z
    .string({ error: whenEmpty })
    .trim()
    .min(1, whenEmpty)
    .max(longest, `Use at most ${longest} characters.`);
}

export const emailInput = requiredText('Enter your email address.', 254).pipe(
  z.email('Enter an email address like name@example.com.'),
);

export const newUsernameInput = requiredText('Choose a username.', 64)
  .toLowerCase()
  .regex(
    /^[a-z0-9._@+-]{3,}$/,
    'Use 3 or more letters, digits or . _ - + @ with no spaces.',
  );

export const usernameInput = requiredText(
  'Enter your username.',
  254,
).toLowerCase();

export const PASSWORD_RULE =
  'Use 8 to 64 characters, with a letter and a digit.';

export const newPasswordInput = z
  .string({ error: PASSWORD_RULE })
  .refine((password) => {
    const length = [...password].length;
    return (
      length >= 8 &&
      length <= 64 &&
      /\p{L}/u.test(password) &&
      /\d/.test(password)
    );
  }, PASSWORD_RULE);

export const passwordInput = z
  .string({ error: 'Enter your password.' })
  .min(1, 'Enter your password.')
  .max(256, 'That is too long.');

export const oneTimeCodeInput = typedText((text) => {
  const digits = text.replace(/[\s-]/g, '');
  return /^\d+$/.test(digits)
    ? { value: digits }
    : { problem: 'The code has digits only.' };
}, 'Enter the code.');
