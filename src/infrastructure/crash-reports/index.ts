import { importReporter } from './import-reporter';
import type { FailedRequest, Reporter } from './reporter';

let reporter: Promise<Reporter | null> = Promise.resolve(null);

export function startCrashReports(): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (!dsn) return;
  reporter = Promise.resolve(importReporter())
    .then((loaded) => loaded?.startReporter(dsn) ?? null)
    .catch(() => null);
}

/** Leaves a breadcrumb for the next report. */
export function noteFailedRequest(request: FailedRequest): void {
  void reporter.then((started) => started?.noteFailedRequest(request));
}

/** For an error that a boundary caught, which Sentry's own handlers never see. */
export function reportCrash(error: unknown): void {
  void reporter.then((started) => started?.reportCrash(error));
}
