import { formatDate, shiftDays, type CalendarDate } from '../shared/calendar';
import { formatPhone } from '../shared/wording';
import type { Obstacle, Prescription, RxStatus } from './contracts';

const DUE_WITHIN_DAYS = 14;
const ELIGIBLE_SHARE_OF_SUPPLY = 0.75;

export interface RxFacts {
  daySupply: number;
  refillsRemaining: number;
  lastFillDate: CalendarDate | null;
  expiresOn: CalendarDate;
  renewalPending: boolean;
  /** An approved renewal has taken its place. */
  replaced: boolean;
  /** It is in an order that has not shipped. */
  ordered: boolean;
  priced: boolean;
  helpPhone: string | null;
}

export type Standing = Pick<
  Prescription,
  'status' | 'nextDueDate' | 'eligibleOn' | 'obstacle' | 'canRequestRenewal'
>;

const hasEnded = (
  facts: Pick<RxFacts, 'replaced' | 'expiresOn' | 'refillsRemaining'>,
  today: CalendarDate,
): boolean =>
  facts.replaced || facts.expiresOn < today || facts.refillsRemaining < 1;

/** A fill is on its way, or one can be ordered sooner or later. It takes the day, as a saved copy may be old. */
export const canStillBeFilled = (
  rx: Prescription,
  today: CalendarDate,
): boolean =>
  rx.openOrder !== null ||
  !hasEnded({ ...rx, replaced: rx.successorId !== null }, today);

function statusOf(
  facts: RxFacts,
  nextDueDate: CalendarDate | null,
  today: CalendarDate,
): RxStatus {
  if (facts.renewalPending) return 'renewal_pending';
  if (hasEnded(facts, today)) return 'expired';
  const runningOut =
    nextDueDate === null || nextDueDate <= shiftDays(today, DUE_WITHIN_DAYS);
  return runningOut && !facts.ordered ? 'due' : 'active';
}

export const ALREADY_ORDERED: Obstacle = {
  code: 'already_ordered',
  message: 'This prescription is already in an order.',
};

function obstacleOf(
  facts: RxFacts,
  eligibleOn: CalendarDate | null,
  today: CalendarDate,
): Obstacle | null {
  if (facts.ordered) return ALREADY_ORDERED;
  if (facts.replaced)
    return {
      code: 'replaced',
      message: 'This prescription was renewed under a new Rx number.',
    };
  if (facts.expiresOn < today)
    return {
      code: 'expired',
      message: `This prescription expired on ${formatDate(facts.expiresOn)}.`,
    };
  if (facts.refillsRemaining < 1)
    return {
      code: 'no_refills',
      message: 'This prescription has no refills left.',
    };
  if (eligibleOn !== null && today < eligibleOn)
    return {
      code: 'too_early',
      message:
        eligibleOn > facts.expiresOn
          ? `It's too early to refill until ${formatDate(eligibleOn)}, and this prescription expires before then. It needs a renewal.`
          : `It's too early to refill. You can order on ${formatDate(eligibleOn)}.`,
    };
  if (facts.priced) return null;
  const whom = facts.helpPhone
    ? formatPhone(facts.helpPhone)
    : 'your health plan';
  return {
    code: 'no_price',
    message: `We have no price for this medicine. Call ${whom} to order it.`,
  };
}

/** Everything about a prescription that depends on the day. Only the server calls it, so a phone's clock decides nothing. */
export function standingOf(facts: RxFacts, today: CalendarDate): Standing {
  const { lastFillDate, daySupply } = facts;
  const nextDueDate = lastFillDate && shiftDays(lastFillDate, daySupply);
  const eligibleOn =
    lastFillDate &&
    shiftDays(lastFillDate, Math.ceil(ELIGIBLE_SHARE_OF_SUPPLY * daySupply));
  return {
    status: statusOf(facts, nextDueDate, today),
    nextDueDate,
    eligibleOn,
    obstacle: obstacleOf(facts, eligibleOn, today),
    canRequestRenewal: !facts.renewalPending && !facts.replaced,
  };
}
