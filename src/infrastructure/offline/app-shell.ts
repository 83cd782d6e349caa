/** A phone app has its own files already. */
export const keepAppShell = (): Promise<void> => Promise.resolve();
