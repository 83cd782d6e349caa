import type { Fill } from '../history/contracts';
import { strengthOf } from '../history/medicine';
import { formatKnownCents } from '../history/totals';
import type { SuppliedFill, Supply } from './supply';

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

export interface Chapter extends SuppliedFill {
  /** From the last fill that said. */
  changes: Change[];
}

const comparable = (text: string): string =>
  text.toLowerCase().replace(/[\s,]|\.(?!\d)/g, '');

/** A medicine's fills, oldest first, each with what it changed. */
export function storyOf({ fills }: Supply): Chapter[] {
  const latest: Partial<Record<ChangeKind, string>> = {};
  function changesAt(fill: Fill): Change[] {
    const changes: Change[] = [];
    for (const kind of Object.keys(TRACKED) as ChangeKind[]) {
      const before = latest[kind];
      const after = TRACKED[kind](fill);
      if (after === null) continue;
      if (
        before !== undefined &&
        before !== after &&
        comparable(before) !== comparable(after)
      )
        changes.push({ kind, before, after });
      latest[kind] = after;
    }
    return changes;
  }
  return fills.map((one) => ({
    ...one,
    changes: one.fill.status === 'reversed' ? [] : changesAt(one.fill),
  }));
}

export function describeChange({ kind, before, after }: Change): string {
  if (kind === 'directions') return `Directions changed to “${after}”`;
  return `${kind.charAt(0).toUpperCase()}${kind.slice(1)} changed from ${before} to ${after}`;
}
