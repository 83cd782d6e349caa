import type { Fill } from '../history/contracts';
import { strengthOf } from '../history/medicine';
import { formatKnownCents } from '../history/totals';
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

const TRACKED = {
  strength: strengthOf,
  directions: (fill: Fill) => fill.directions,
  prescriber: (fill: Fill) => fill.prescriberName,
  pharmacy: (fill: Fill) => fill.pharmacyName,
  price: (fill: Fill) => formatKnownCents(fill.memberCostCents),
} satisfies Record<string, (fill: Fill) => string | null>;

export type ChangeKind = keyof typeof TRACKED;

export interface Change {
  kind: ChangeKind;
  before: string;
  after: string;
}

export interface Chapter {
  fill: Fill;
  /** The days that this fill is estimated to cover. Null when it was reversed or its day supply is unknown. */
  supply: Stretch | null;
  /** The days before it with no fill on record. */
  gap: Stretch | null;
  /** From the last fill that said. */
  changes: Change[];
}

export interface Story {
  /** Oldest first. */
  chapters: Chapter[];
  /** The latest fill that was not reversed. */
  lastFill: Fill | null;
  /** Null when the latest fill's day supply is unknown. */
  supplyUntil: CalendarDate | null;
}

const comparable = (text: string): string =>
  text.toLowerCase().replace(/[\s,]|\.(?!\d)/g, '');

/** One person's fills of one medicine, given newest first. An early refill starts when the supply before it ends. */
export function storyOf(fills: readonly Fill[]): Story {
  const latest: Partial<Record<ChangeKind, string>> = {};
  const story: Story = { chapters: [], lastFill: null, supplyUntil: null };
  let firstUncovered: CalendarDate | null = null;

  for (const fill of [...fills].reverse()) {
    const chapter: Chapter = { fill, supply: null, gap: null, changes: [] };
    story.chapters.push(chapter);
    if (fill.status === 'reversed') continue;

    // After a fill of unknown length, no one can say that there was a gap.
    if (story.supplyUntil && firstUncovered && fill.fillDate > firstUncovered)
      chapter.gap = { from: firstUncovered, to: shiftDays(fill.fillDate, -1) };
    if (fill.daySupply) {
      const from: CalendarDate =
        firstUncovered && firstUncovered > fill.fillDate
          ? firstUncovered
          : fill.fillDate;
      firstUncovered = shiftDays(from, fill.daySupply);
      chapter.supply = { from, to: shiftDays(firstUncovered, -1) };
    }
    story.lastFill = fill;
    story.supplyUntil = chapter.supply?.to ?? null;

    for (const kind of Object.keys(TRACKED) as ChangeKind[]) {
      const before = latest[kind];
      const after = TRACKED[kind](fill);
      if (after === null) continue;
      if (
        before !== undefined &&
        before !== after &&
        comparable(before) !== comparable(after)
      )
        chapter.changes.push({ kind, before, after });
      latest[kind] = after;
    }
  }
  return story;
}

export const daysIn = ({ from, to }: Stretch): number =>
  daysBetween(from, to) + 1;

export const describeGap = (gap: Stretch): string =>
  `No fill on record for ${countOf(daysIn(gap), 'day')}`;

export function describeChange({ kind, before, after }: Change): string {
  if (kind === 'directions') return `Directions changed to “${after}”`;
  return `${kind.charAt(0).toUpperCase()}${kind.slice(1)} changed from ${before} to ${after}`;
}

export function describeSupply({
  lastFill,
  supplyUntil,
}: Pick<Story, 'lastFill' | 'supplyUntil'>): string {
  if (!lastFill) return 'No fill on record';
  return supplyUntil
    ? `Estimated supply until ${formatDate(supplyUntil)}`
    : 'Supply unknown';
}
