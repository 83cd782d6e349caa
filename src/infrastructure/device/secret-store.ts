import * as SecureStore from 'expo-secure-store';

/** Kept out of backups and off other devices. */
const OPTIONS = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

export const secretStore = {
  /** Whether secrets outlast the sign-in, so that the member can unlock saved records later. */
  durable: true,
  read: (key: string): Promise<string | null> =>
    SecureStore.getItemAsync(key, OPTIONS),
  write: (key: string, value: string): Promise<void> =>
    SecureStore.setItemAsync(key, value, OPTIONS),
  remove: (key: string): Promise<void> =>
    SecureStore.deleteItemAsync(key, OPTIONS),
};
