/** The stand-in phone that the mocked device modules read. It is reset before each test. */
export const device = {};

export function resetDevice() {
  Object.assign(device, {
    storage: new Map(),
    storageLimit: 6 * 1024 * 1024,
    keychain: new Map(),
    /** Any of `storage`, `keychain` and `files`. Every use of one throws. */
    broken: new Set(),
    hasPasscode: true,
    /** How many fingerprints are enrolled. Changing it invalidates gated keychain entries. */
    fingerprints: 0,
    cancelsPrompts: false,
    prompts: [],
    connected: true,
    networkListeners: new Set(),
    openedUrls: [],
    hiddenInAppSwitcher: false,
    /** Files by URI, and what was handed to the share sheet or the printer. */
    files: new Map(),
    shared: [],
    printed: [],
  });
}
resetDevice();

export function failIfBroken(part) {
  if (device.broken.has(part)) throw new Error(`The ${part} cannot be used`);
}
