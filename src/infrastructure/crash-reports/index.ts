import type { FailedRequest, Reporter } from './reporter';

let reporter: Promise<Reporter | null> = Promise.resolve(null);

/** Without a DSN the bundler drops this branch, and Sentry with it. */
export function startCrashReports(): void {
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
    reporter = import('./reporter')
      .then(({ startReporter }) => startReporter(dsn))
      .catch(() => null);
  }
}

/** Leaves a breadcrumb for the next report. */
export function noteFailedRequest(request: FailedRequest): void {
  void reporter.then((started) => started?.noteFailedRequest(request));
}

/** For an error that a boundary caught, which Sentry's own handlers never see. */
export function reportCrash(error: unknown): void {
  void reporter.then((started) => started?.reportCrash(error));
}
