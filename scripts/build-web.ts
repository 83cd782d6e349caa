import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { buildSync } from 'esbuild';

import { runExpo } from './expo';

export function filesUnder(folder: string): string[] {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
}

export function buildWeb(folder: string): void {
  rmSync(folder, { recursive: true, force: true });
  runExpo(['export', '--platform', 'web', '--output-dir', folder]);
  rmSync(join(folder, 'metadata.json'), { force: true });

  const files = filesUnder(folder);
  const version = createHash('sha256');
  for (const file of files) {
    const bytes = readFileSync(file);
    version.update(bytes);
    if (!/\.(js|css|ttf)$/.test(file)) continue;
    writeFileSync(`${file}.gz`, gzipSync(bytes));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(bytes, {
        params: { [constants.BROTLI_PARAM_QUALITY]: 9 },
      }),
    );
  }

  buildSync({
    entryPoints: ['src/infrastructure/offline/service-worker.ts'],
    outfile: join(folder, 'service-worker.js'),
    bundle: true,
    define: {
      SHELL_FILES: JSON.stringify(
        files.map((file) => `/${relative(folder, file).replaceAll(sep, '/')}`),
      ),
      SHELL_VERSION: JSON.stringify(version.digest('hex').slice(0, 16)),
    },
  });
}
