// Keeps the web app's own files, so that it reloads with no connection. It never sees or stores a reply from /api.
// The build bundles this file by itself and fills in the two constants.
import { within } from '../within';

declare const SHELL_FILES: string[];
declare const SHELL_VERSION: string;

interface WorkerEvent {
  request: Request;
  waitUntil(work: Promise<unknown>): void;
  respondWith(response: Promise<Response>): void;
}

const worker = self as unknown as {
  addEventListener(type: string, listener: (event: WorkerEvent) => void): void;
  skipWaiting(): Promise<void>;
  clients: { claim(): Promise<void> };
};

const CACHE = `mailrx-shell-${SHELL_VERSION}`;
const PAGE = '/index.html';

/** How long a page load waits on a weak connection before it uses the kept page. */
const PATIENCE_MS = 4000;

worker.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(CACHE)
      .then((cache) => cache.addAll(SHELL_FILES))
      .then(() => worker.skipWaiting()),
  );
});

worker.addEventListener('activate', (event) => {
  event.waitUntil(
    caches
      .keys()
      .then((names) =>
        Promise.all(
          names
            .filter((name) => name !== CACHE)
            .map((name) => caches.delete(name)),
        ),
      )
      .then(() => worker.clients.claim()),
  );
});

async function keptFile(path: string, request: Request): Promise<Response> {
  return (await caches.match(path, { ignoreVary: true })) ?? fetch(request);
}

async function page(request: Request): Promise<Response> {
  const response = await within(PATIENCE_MS, fetch(request)).catch(() => null);
  return response && response.status < 500 ? response : keptFile(PAGE, request);
}

worker.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== location.origin || pathname.startsWith('/api/')) return;
  if (request.mode === 'navigate') event.respondWith(page(request));
  else if (SHELL_FILES.includes(pathname))
    event.respondWith(keptFile(pathname, request));
});
