import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { FILL_FIELDS, type Fill } from '@/domain/history/contracts';

import { isPostgres, type Db } from '../database/engine';
import { upsertRows, type WriteCounts } from '../database/upsert';
import { catalogEntries, type DrugRow } from '../drugs/catalog';
import type { FillRow, HistoryTables } from './tables';

/** What a source says of a fill. Whatever it leaves out is unknown. */
export type FillFacts = Pick<Fill, 'claimId' | 'fillDate' | 'status'> &
  Partial<Omit<Fill, 'id'>>;

export type OwnedFill = FillFacts & { memberId: string };

/** A reversal often carries little more than the claim ID, so it keeps what the claim said before. */
export function supersede<Facts extends FillFacts>(
  earlier: FillFacts,
  later: Facts,
): Facts {
  if (later.status !== 'reversed') return later;
  return {
    ...later,
    ...earlier,
    ...Object.fromEntries(
      Object.entries(later).filter(
        ([, value]) => value !== null && value !== undefined,
      ),
    ),
  };
}

/** No claims file knows which order made a fill, so a correction keeps that link. */
const corrected = (earlier: Fill, later: FillFacts): FillFacts => ({
  ...supersede(earlier, later),
  prescriptionId: later.prescriptionId ?? earlier.prescriptionId,
  orderId: later.orderId ?? earlier.orderId,
});

function render(id: string, facts: FillFacts, drug: DrugRow | undefined): Fill {
  const fromCatalog: Partial<Fill> = {
    id,
    drugName: drug?.name,
    genericName: drug?.genericName,
    strength: drug?.strength,
    form: drug?.form,
  };
  const known: Partial<Fill> = { ...facts, id };
  const fill: Record<string, unknown> = {};
  for (const field of FILL_FIELDS)
    fill[field] = known[field] ?? fromCatalog[field] ?? null;
  return fill as Fill;
}

/** Locks the members in one order, so that two writers cannot deadlock, and reads their change counters. */
async function lockCounters(
  trx: Db,
  memberIds: string[],
): Promise<Map<string, number>> {
  const rows = await trx
    .selectFrom('members')
    .select(['id', 'fillVersion'])
    .where('id', 'in', [...new Set(memberIds)])
    .orderBy('id')
    .$if(isPostgres(trx), (query) => query.forNoKeyUpdate())
    .execute();
  return new Map(rows.map((row) => [row.id, row.fillVersion]));
}

async function saveCounters(
  trx: Db,
  counters: [memberId: string, version: number][],
): Promise<void> {
  const rows = sql.join(
    counters.map(([id, version]) => sql`(${id}, cast(${version} as integer))`),
  );
  await sql`update "members" set "fillVersion" = counter.column2 from (values ${rows}) as counter where "members"."id" = counter.column1`.execute(
    trx,
  );
}

/**
 * The only way to write fills. A fill with a known claim ID replaces that claim. Every change raises its member's
 * counter in this transaction, which is how devices learn of it. Takes up to 1,000 fills with distinct claim IDs.
 */
export async function recordFills(
  trx: Db,
  fills: readonly OwnedFill[],
): Promise<WriteCounts> {
  const counts = { added: 0, updated: 0, unchanged: 0 };
  if (fills.length === 0) return counts;
  const counters = await lockCounters(
    trx,
    fills.map((fill) => fill.memberId),
  );
  const stored = await trx
    .selectFrom('fills')
    .select(['claimId', 'id', 'memberId', 'document'])
    .where(
      'claimId',
      'in',
      fills.map((fill) => fill.claimId),
    )
    .execute();
  const formerOwners = stored
    .map((row) => row.memberId)
    .filter((id) => !counters.has(id));
  if (formerOwners.length > 0)
    for (const [id, version] of await lockCounters(trx, formerOwners))
      counters.set(id, version);
  const storedByClaim = new Map(stored.map((row) => [row.claimId, row]));
  const drugs = await catalogEntries(
    trx,
    fills.flatMap((fill) => fill.ndc ?? []),
  );

  const raised = new Map<string, number>();
  const nextVersion = (memberId: string): number => {
    const version = (raised.get(memberId) ?? counters.get(memberId) ?? 0) + 1;
    raised.set(memberId, version);
    return version;
  };

  const rows: FillRow[] = [];
  const removals: HistoryTables['fillRemovals'][] = [];
  for (const { memberId, ...facts } of fills) {
    const before = storedByClaim.get(facts.claimId);
    const kept = before?.memberId === memberId ? before : undefined;
    const earlier = kept && (JSON.parse(kept.document) as Fill);
    const drug = drugs.get(facts.ndc ?? '');
    const fill = render(
      earlier?.id ?? randomUUID(),
      earlier ? corrected(earlier, facts) : facts,
      drug,
    );
    const document = JSON.stringify(fill);
    if (kept?.document === document) {
      counts.unchanged += 1;
      continue;
    }
    counts[before ? 'updated' : 'added'] += 1;
    if (before && !kept)
      removals.push({
        memberId: before.memberId,
        version: nextVersion(before.memberId),
        fillId: before.id,
      });
    const { claimId, id, fillDate } = fill;
    rows.push({
      claimId,
      id,
      memberId,
      fillDate,
      version: nextVersion(memberId),
      uncatalogedNdc: drug?.genericName ? null : fill.ndc,
      document,
    });
  }
  if (rows.length === 0) return counts;

  await upsertRows(trx, 'fills', ['claimId'], rows);
  if (removals.length > 0)
    await trx.insertInto('fillRemovals').values(removals).execute();
  await saveCounters(trx, [...raised]);
  return counts;
}
