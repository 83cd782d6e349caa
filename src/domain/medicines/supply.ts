import type { Fill } from '../history/contracts';
import {
  daysBetween,
  formatDate,
  shiftDays,
  type CalendarDate,
} from '../shared/calendar';
import { countOf } from '../shared/wording';

/** Both days are included. */
export interface Stretch {
  from: CalendarDate;
  to: CalendarDate;
}

export interface SuppliedFill {
  fill: Fill;
  /** The days that this fill is estimated to cover. Null when it was reversed or its day supply is unknown. */
  supply: Stretch | null;
  /** The days before it with no fill on record. */
  gap: Stretch | null;
}

export interface Supply {
  /** Oldest first. */
  fills: SuppliedFill[];
  /** The latest fill that was not reversed. */
  lastFill: Fill | null;
  /** Null when the latest fill's day supply is unknown. */
  supplyUntil: CalendarDate | null;
}

/** One person's fills of one medicine, given newest first. An early refill starts when the supply before it ends. */
export function supplyOf(fills: readonly Fill[]): Supply {
  const whole: Supply = { fills: [], lastFill: null, supplyUntil: null };
  let firstUncovered: CalendarDate | null = null;

  for (const fill of [...fills].reverse()) {
    const one: SuppliedFill = { fill, supply: null, gap: null };
    whole.fills.push(one);
    if (fill.status === 'reversed') continue;

    // After a fill of unknown length, no one can say that there was a gap.
    if (whole.supplyUntil && firstUncovered && fill.fillDate > firstUncovered)
      one.gap = { from: firstUncovered, to: shiftDays(fill.fillDate, -1) };
    if (fill.daySupply) {
      const from: CalendarDate =
        firstUncovered && firstUncovered > fill.fillDate
          ? firstUncovered
          : fill.fillDate;
      firstUncovered = shiftDays(from, fill.daySupply);
      one.supply = { from, to: shiftDays(firstUncovered, -1) };
    }
    whole.lastFill = fill;
    whole.supplyUntil = one.supply?.to ?? null;
  }
  return whole;
}

export const daysIn = ({ from, to }: Stretch): number =>
  daysBetween(from, to) + 1;

export const describeGap = (gap: Stretch): string =>
  `No fill on record for ${countOf(daysIn(gap), 'day')}`;

export function describeSupply({ lastFill, supplyUntil }: Supply): string {
  if (!lastFill) return 'No fill on record';
  return supplyUntil
    ? `Estimated supply until ${formatDate(supplyUntil)}`
    : 'Supply unknown';
}
