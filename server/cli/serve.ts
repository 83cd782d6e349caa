import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { buildServer } from '../http/build-server';
import { startJobs } from '../jobs';
import type { Services } from '../services';
import type { Settings } from '../settings';

/** The web build sits beside the bundled program. */
const WEB_ROOT = join(dirname(fileURLToPath(import.meta.url)), 'web');

export function refuseUnprotectedHost({
  HOST,
  TLS_CERT_FILE,
  TLS_PROXY,
}: Settings): void {
  if (
    /^(localhost|::1|127(\.\d+){3})$/.test(HOST) ||
    TLS_CERT_FILE ||
    TLS_PROXY
  )
    return;
  throw new Error(
    `Serving on ${HOST} needs TLS. Set TLS_CERT_FILE and TLS_KEY_FILE, or set TLS_PROXY to the address of the proxy that provides it.`,
  );
}

/** Serves until SIGINT or SIGTERM, then finishes the requests in hand. Returns the address. */
export async function serve(services: Services): Promise<string> {
  const server = await buildServer(services, {
    webRoot: existsSync(WEB_ROOT) ? WEB_ROOT : undefined,
  });
  const address = await server.listen({
    host: services.settings.HOST,
    port: services.settings.PORT,
  });
  const stopJobs = startJobs(services, server.log);
  async function stop(): Promise<void> {
    await Promise.all([server.close(), stopJobs()]);
    await services.db.destroy();
  }
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void stop());
  return address;
}
