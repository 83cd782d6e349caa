import type { Compilable, CompiledQuery } from 'kysely';

import type { Db } from './engine';

const MARK = '\0';

/**
 * Builds a query's SQL once, for routes where building it on every request would cost more than running it.
 * `build` receives stand-ins for its arguments, so it may only pass them on as values.
 */
export function precompile<Args extends Record<string, string | number>, Row>(
  build: (db: Db, args: Args) => Compilable<Row>,
): (db: Db, args: Args) => Promise<Row[]> {
  const standIns = new Proxy({} as Args, {
    get: (_, name) => MARK + String(name),
  });
  const byDatabase = new WeakMap<Db, CompiledQuery<Row>>();
  return async (db, args) => {
    let query = byDatabase.get(db);
    if (!query) byDatabase.set(db, (query = build(db, standIns).compile()));
    const parameters = query.parameters.map((value) =>
      typeof value === 'string' && value.startsWith(MARK)
        ? args[value.slice(1)]
        : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
