import { execFile } from 'node:child_process';

export const MAILRX = 'dist/test/mailrx.mjs';

/** Runs the `mailrx` command with these settings. Resolves to `{ code, stdout, stderr }`. */
export function mailrx(settings, ...args) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [MAILRX, ...args],
      { env: { PATH: process.env.PATH, ...settings } },
      (error, stdout, stderr) =>
        resolve({
          code: error ? (error.code ?? error.signal) : 0,
          stdout,
          stderr,
        }),
    );
  });
}
