/** Lets the page reload with no connection. Browsers allow this on HTTPS and on loopback. */
export async function keepAppShell(): Promise<void> {
  if ('serviceWorker' in navigator && !__DEV__)
    await navigator.serviceWorker.register('/service-worker.js');
}
