import { z } from 'zod';

import { FILL_FIELDS, type Fill, type FillChanges } from './contracts';

/** One member's fills as a device keeps them. */
export interface MemberHistory {
  /** Newest first. */
  fills: readonly Fill[];
  /** Where syncing carries on from. Null while only the latest 12 months have arrived. */
  marker: string | null;
}

const descending = (a: string, b: string): number =>
  a < b ? 1 : a > b ? -1 : 0;

/** The server's order. The id settles fills of one day. */
export const newestFirst = (a: Fill, b: Fill): number =>
  descending(a.fillDate, b.fillDate) || descending(a.id, b.id);

/** Applies the replies of one sync. Returns `previous` itself when they changed nothing. */
export function applyChanges(
  previous: MemberHistory | undefined,
  replies: readonly FillChanges[],
): MemberHistory {
  const marker = replies.at(-1)?.marker ?? null;
  if (previous?.marker === marker && !replies.some((reply) => reply.reset))
    return previous;
  const byId = new Map(previous?.fills.map((fill) => [fill.id, fill]));
  for (const { reset, fills, removedIds } of replies) {
    if (reset) byId.clear();
    for (const id of removedIds) byId.delete(id);
    for (const fill of fills) byId.set(fill.id, fill);
  }
  return { fills: [...byId.values()].sort(newestFirst), marker };
}

const list = <Item>(): z.ZodType<Item[]> => z.custom<Item[]>(Array.isArray);

/** A column for each field: its distinct values, and for each fill the position of its own. A third of plain JSON. */
const packedSchema = z.object({
  marker: z.string().nullable(),
  columns: z.record(
    z.enum(FILL_FIELDS),
    z.object({ values: list<unknown>(), positions: list<number>() }),
  ),
});

export function packHistory({ fills, marker }: MemberHistory): unknown {
  const columns = FILL_FIELDS.map((field) => {
    const seen = new Map<unknown, number>();
    const positions = fills.map(
      ({ [field]: value }) =>
        seen.get(value) ?? seen.set(value, seen.size).size - 1,
    );
    return [field, { values: [...seen.keys()], positions }];
  });
  return { marker, columns: Object.fromEntries(columns) };
}

/** Throws when the fields are not today's. The values were checked when they arrived, and encryption authenticates them. */
export function unpackHistory(stored: unknown): MemberHistory {
  const { marker, columns } = packedSchema.parse(stored);
  const blank: Record<string, unknown> = Object.fromEntries(
    FILL_FIELDS.map((field) => [field, null]),
  );
  const fills = columns.id.positions.map(() => ({ ...blank }));
  for (const field of FILL_FIELDS) {
    const { values, positions } = columns[field];
    fills.forEach((fill, row) => (fill[field] = values[positions[row] ?? -1]));
  }
  return { marker, fills: fills as Fill[] };
}
