import { HOUR_MS } from '../shared/calendar';

/** Failures allowed in any rolling window. A client picks its own device ID, hence the other two. */
export const GUEST_LIMITS = {
  windowMs: HOUR_MS,
  perDevice: 5,
  perNumber: 10,
  perAddress: 100,
} as const;

/** The refusals that count as a failed attempt, both 422. A malformed entry and a 409 cost nothing. */
export const FAILED_ATTEMPT_CODES: readonly string[] = [
  'not_refillable',
  'member_not_found',
];
