import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import pg from 'pg';

import { afterThisTest } from '../clean-up';
import { tempFolder } from './files';

const POSTGRES = process.env.TEST_POSTGRES_URL;

export const onPostgres = Boolean(POSTGRES);

async function administer(statement) {
  const client = new pg.Client(POSTGRES);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: PostgreSQL under `npm run test:postgres`, and otherwise SQLite, in a file if processes share it. */
export async function emptyDatabaseUrl({ shared = false } = {}) {
  if (!POSTGRES) return shared ? join(tempFolder(), 'test.db') : ':memory:';
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  afterThisTest(() => administer(`drop database ${name} with (force)`));
  return Object.assign(new URL(POSTGRES), { pathname: `/${name}` }).href;
}
