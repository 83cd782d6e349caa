// Runs a command with TEST_POSTGRES_URL set: as given, or else to a throwaway PostgreSQL server.
import { spawnSync } from 'node:child_process';

import { startPostgres } from './postgres';

async function main(): Promise<void> {
  const [command = '', ...args] = process.argv.slice(2);
  const given = process.env.TEST_POSTGRES_URL;
  const postgres = given ? undefined : await startPostgres();
  // Ctrl-C ends the command, and this process stays to stop the server.
  process.on('SIGINT', () => undefined);
  const { status } = spawnSync(command, args, {
    stdio: 'inherit',
    env: { ...process.env, TEST_POSTGRES_URL: given ?? postgres?.url },
  });
  await postgres?.remove();
  process.exitCode = status ?? 1;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
