/** A phone runs one copy of the app. */
export const announceSignOut = (_accountId: string): void => undefined;

export const watchSignOuts =
  (_onSignOut: (accountId: unknown) => void): (() => void) =>
  () =>
    undefined;
