/** A page cannot hide from the browser's tab previews. */
export const hideFromAppSwitcher = (): Promise<void> => Promise.resolve();
