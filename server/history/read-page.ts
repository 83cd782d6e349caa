import type { Fill } from '@/domain/history/contracts';
import { DEFAULT_RANGE, spanOfRange } from '@/domain/history/date-range';
import type { CalendarDate } from '@/domain/shared/calendar';

import type { Actor } from '../accounts/guard';
import type { Db } from '../database/engine';
import { precompile } from '../database/precompile';
import { fieldProblem, notFound } from '../http/problem';

/** Sorts after every id, so that the first page starts with the last day's fills. */
const AFTER_EVERY_ID = '~';

const selectPage = precompile(
  (
    db,
    args: {
      memberId: string;
      from: string;
      beforeDate: string;
      beforeId: string;
      rows: number;
    },
  ) =>
    db
      .selectFrom('fills')
      .select('document')
      .where('memberId', '=', args.memberId)
      .where('fillDate', '>=', args.from)
      .where((eb) =>
        eb(
          eb.refTuple('fillDate', 'id'),
          '<',
          eb.tuple(args.beforeDate, args.beforeId),
        ),
      )
      .orderBy('fillDate', 'desc')
      .orderBy('id', 'desc')
      .limit(args.rows),
);

export interface PageQuery {
  from?: CalendarDate;
  to?: CalendarDate;
  cursor?: string;
  limit: number;
}

function readCursor(cursor: string): {
  from: string;
  beforeDate: string;
  beforeId: string;
} {
  const [, from, beforeDate, beforeId] =
    /^(\d{4}-\d\d-\d\d)_(\d{4}-\d\d-\d\d)_([\w-]+)$/.exec(
      Buffer.from(cursor, 'base64url').toString(),
    ) ?? [];
  if (from && beforeDate && beforeId) return { from, beforeDate, beforeId };
  throw fieldProblem(
    400,
    'invalid_request',
    'cursor',
    'Send the nextCursor of the page before.',
  );
}

/** A page of fills as JSON. A cursor carries its range, so the pages agree even across midnight. */
export async function renderFillPage(
  db: Db,
  { ownerId, today }: Actor,
  query: PageQuery,
): Promise<string> {
  const to = query.to ?? today;
  const from = query.from ?? spanOfRange(DEFAULT_RANGE, to).from ?? to;
  if (query.to && from > to)
    throw fieldProblem(
      400,
      'invalid_request',
      'from',
      'The start date is after the end date.',
    );
  const start = query.cursor
    ? readCursor(query.cursor)
    : { from, beforeDate: to, beforeId: AFTER_EVERY_ID };

  const rows = await selectPage(db, {
    memberId: ownerId,
    ...start,
    rows: query.limit + 1,
  });
  const documents = rows.slice(0, query.limit).map((row) => row.document);
  let nextCursor = null;
  if (rows.length > query.limit) {
    const last = JSON.parse(documents.at(-1) ?? '') as Fill;
    nextCursor = Buffer.from(
      `${start.from}_${last.fillDate}_${last.id}`,
    ).toString('base64url');
  }
  return `{"fills":[${documents.join(',')}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}

export async function renderFill(
  db: Db,
  ownerId: string,
  id: string,
): Promise<string> {
  const row = await db
    .selectFrom('fills')
    .select('document')
    .where('memberId', '=', ownerId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) throw notFound('fill');
  return row.document;
}
