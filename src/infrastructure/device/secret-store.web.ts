import { tabId } from './tab';

const ownStorage = (): Promise<Storage> => tabId().then(() => sessionStorage);

/** A browser has no keychain. Secrets last as long as the tab. */
export const secretStore = {
  durable: false,
  read: async (key: string): Promise<string | null> =>
    (await ownStorage()).getItem(key),
  write: async (key: string, value: string): Promise<void> =>
    (await ownStorage()).setItem(key, value),
  remove: async (key: string): Promise<void> =>
    (await ownStorage()).removeItem(key),
};
