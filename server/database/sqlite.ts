import { closeSync, openSync } from 'node:fs';

import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type SqliteDatabase,
  type SqliteStatement,
} from 'kysely';

const MOST_CACHED_STATEMENTS = 500;

function connect(file: string): SqliteDatabase {
  // SQLite would create the file readable by everyone. Its journal copies this mode.
  if (file !== ':memory:') closeSync(openSync(file, 'a', 0o600));
  const sqlite = new Sqlite(file, { timeout: 10_000 });
  sqlite.pragma('journal_mode = WAL');
  // The WAL default can lose acknowledged commits in a power cut.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');

  const statements = new Map<string, SqliteStatement>();
  return {
    close: () => sqlite.close(),
    prepare(text) {
      let statement = statements.get(text);
      if (!statement) {
        if (statements.size >= MOST_CACHED_STATEMENTS) statements.clear();
        statement = sqlite.prepare<[readonly unknown[]]>(text);
        statements.set(text, statement);
      }
      return statement;
    },
  };
}

/** Takes the write lock at once. A plain BEGIN fails when another process writes between its read and its write. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
  ): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

export function sqliteDialect(file: string): Dialect {
  const config = { database: connect(file) };
  return new (class extends SqliteDialect {
    override createDriver(): Driver {
      return new ImmediateDriver(config);
    }
  })(config);
}
