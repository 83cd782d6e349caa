/** A browser has no lock to ask. */
export const deviceLock = {
  hasBiometrics: (): boolean => false,
  hasAnyLock: async (): Promise<boolean> => false,
  confirmOwner: async (): Promise<boolean> => false,
  readGatedToken: async (): Promise<string | null> => null,
  writeGatedToken: (): Promise<void> =>
    Promise.reject(new Error('A browser cannot keep a biometric token.')),
  removeGatedToken: async (): Promise<void> => undefined,
};
