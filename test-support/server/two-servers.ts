import { emptyDatabaseUrl } from './database';
import { openBackend } from './open-backend';
import { startServer } from './start-server';

/** Two `mailrx serve` processes on one demo database. `post` calls one or the other by `turn`, as Dana by default. */
export async function twoServers(settings = {}) {
  const DATABASE_URL = await emptyDatabaseUrl({ shared: true });
  const backend = await openBackend({ settings: { DATABASE_URL } });
  const servers = await Promise.all(
    [1, 2].map(() => startServer({ ...settings, DATABASE_URL })),
  );
  const dana = await backend.signIn('dana');
  async function post(
    turn,
    path,
    body,
    { token = dana.tokens.accessToken, key = '' } = {},
  ) {
    const reply = await fetch(`${servers[turn % 2].url}/api${path}`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        authorization: `Bearer ${token}`,
        'idempotency-key': key,
      },
      body: JSON.stringify(body),
    });
    return { status: reply.status, body: await reply.json() };
  }
  return { backend, dana, post };
}
