import { execFile, execFileSync } from 'node:child_process';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  realpathSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

import { findProgram, freePort } from './programs';

const DEBIAN_FOLDER = '/usr/lib/postgresql';

export interface ThrowawayPostgres {
  url: string;
  /** Stops the server without warning, as a crash would. */
  crash(): Promise<void>;
  start(): Promise<void>;
  remove(): Promise<void>;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number =>
    Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/** Starts a new, empty PostgreSQL server on loopback. */
export async function startPostgres(): Promise<ThrowawayPostgres> {
  const debian = existsSync(DEBIAN_FOLDER)
    ? readdirSync(DEBIAN_FOLDER).map((version) =>
        join(DEBIAN_FOLDER, version, 'bin'),
      )
    : [];
  const initdb = findProgram(['initdb'], debian);
  if (!initdb)
    throw new Error(
      'PostgreSQL is missing. Install it (apt-get install postgresql). For tests and benchmarks, TEST_POSTGRES_URL can name a server instead.',
    );

  const folder = mkdtempSync(join(tmpdir(), 'mailrx-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const data = join(folder, 'data');
  const run = async (program: string, ...args: string[]): Promise<void> => {
    await promisify(execFile)(
      join(dirname(realpathSync(initdb)), program),
      ['-D', data, ...args],
      { ...user, cwd: folder },
    );
  };
  const port = await freePort();
  const start = (): Promise<void> =>
    run(
      'pg_ctl',
      '-w',
      '-l',
      join(folder, 'log'),
      '-o',
      `-p ${port} -h 127.0.0.1 -k ${folder}`,
      'start',
    );
  const crash = (): Promise<void> =>
    run('pg_ctl', '-w', '-m', 'immediate', 'stop');

  await run(
    'initdb',
    '-U',
    'mailrx',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  await start();
  return {
    url: `postgres://mailrx@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async remove() {
      if (existsSync(join(data, 'postmaster.pid'))) await crash();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
