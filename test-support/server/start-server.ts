import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { afterThisTest } from '../clean-up';
import { emptyDatabaseUrl } from './database';
import { MAILRX } from './mailrx';

/** Runs `mailrx serve` with these settings on a new database, until the test ends. */
export async function startServer(settings = {}) {
  const child = spawn(process.execPath, [MAILRX, 'serve', '--port', '0'], {
    env: {
      DATABASE_URL: await emptyDatabaseUrl(),
      LOG_LEVEL: 'silent',
      ...settings,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  afterThisTest(() => {
    child.kill('SIGKILL');
    return exited;
  });
  const [output] = await once(child.stdout, 'data');
  return { child, exited, url: /https?:\S+/.exec(String(output))[0] };
}
