/** Without a DSN the bundler drops the import, and Sentry with it. With one, a browser fetches it separately. */
export function importReporter(): Promise<typeof import('./reporter')> | null {
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) return import('./reporter');
  return null;
}
