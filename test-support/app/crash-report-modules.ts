// Jest cannot run a dynamic import. What it loads, Sentry included, is real.
jest.mock('@/infrastructure/crash-reports/import-reporter', () => ({
  importReporter: async () =>
    require('@/infrastructure/crash-reports/reporter'),
}));
