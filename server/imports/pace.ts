import { setTimeout as pause } from 'node:timers/promises';

import { isPostgres, type Db } from '../database/engine';

/** Long enough for a waiting transaction, which asks for the lock every millisecond or two. */
const SHORT_REST_MS = 3;

/** A write outside a transaction waits in SQLite itself, which asks only every 100 ms. */
const LONG_REST = { everyMs: 1000, forMs: 110 };

/** SQLite has one writer and no queue for it. Awaiting the result between batches lets a sign-in through. */
export function restBetweenBatches(db: Db): () => Promise<void> {
  let restedAt = performance.now();
  return async () => {
    if (isPostgres(db)) return;
    if (performance.now() - restedAt < LONG_REST.everyMs)
      return pause(SHORT_REST_MS);
    await pause(LONG_REST.forMs);
    restedAt = performance.now();
  };
}
