import { z } from 'zod';

import { memberNumberInput } from '../accounts/fields';
import { holdKindSchema } from '../orders/contracts';
import { rxNumberInput } from '../prescriptions/fields';
import { endpoint } from '../shared/endpoint';
import { birthDateInput } from '../shared/read-date';

export const bottleSchema = z.object({
  rxNumber: rxNumberInput,
  dob: birthDateInput,
});
export type Bottle = z.output<typeof bottleSchema>;

/**
 * Refusals, here and on the refill: 422 `not_refillable` (no match, expired or no refills, all alike);
 * 409 `too_early`, `already_ordered`, `no_price` or `no_address`; 429 `too_many_attempts`.
 */
export const previewGuestRefill = endpoint({
  method: 'POST',
  path: '/guest/refill/preview',
  summary: 'What a quick refill would order. Changes nothing',
  access: 'open',
  body: bottleSchema,
  reply: z.object({
    drugName: z.string(),
    refillsRemaining: z.number().int(),
    maskedAddress: z.string(),
  }),
});

export const submitGuestRefill = endpoint({
  method: 'POST',
  path: '/guest/refill',
  summary:
    'Order a refill to the default address without signing in. Takes Idempotency-Key',
  access: 'open',
  body: bottleSchema,
  reply: z.object({
    orderNumber: z.string(),
    refillsRemaining: z.number().int(),
    heldFor: holdKindSchema
      .nullable()
      .describe(
        'A payment hold lasts until the member signs in and picks a card.',
      ),
  }),
  status: 201,
});

export const guestIdentitySchema = z.object({
  memberId: memberNumberInput,
  dob: birthDateInput,
});

/** Refusals: 422 `member_not_found`; 429 `too_many_attempts`. */
export const readGuestSummary = endpoint({
  method: 'POST',
  path: '/guest/summary',
  summary: 'Counts of refills due and orders in progress, without signing in',
  access: 'open',
  body: guestIdentitySchema,
  reply: z.object({
    refillsDue: z.number().int(),
    ordersInProgress: z.number().int(),
  }),
});
