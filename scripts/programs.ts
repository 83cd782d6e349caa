import { existsSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { delimiter, join } from 'node:path';

/** The first of these programs that is in one of `folders` or on the PATH. */
export function findProgram(
  names: string[],
  folders: string[] = [],
): string | undefined {
  const places = [...folders, ...(process.env.PATH ?? '').split(delimiter)];
  return names
    .flatMap((name) => places.map((folder) => join(folder, name)))
    .find((file) => existsSync(file));
}

export function chromiumPath(): string {
  const found =
    process.env.CHROMIUM_PATH ??
    findProgram(['chromium', 'chromium-browser', 'google-chrome']);
  if (!found)
    throw new Error(
      'Chromium is missing. Install it (apt-get install chromium), or set CHROMIUM_PATH.',
    );
  return found;
}

export async function freePort(): Promise<number> {
  const server = createServer();
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address() as AddressInfo;
  await new Promise((resolve) => server.close(resolve));
  return port;
}
