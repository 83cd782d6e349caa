import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

const TOKEN_KEY = 'mailrx.biometric-token';

/** A gated entry needs a keychain service of its own. */
const GATED = {
  keychainService: 'mailrx.biometric',
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  requireAuthentication: true,
  authenticationPrompt: 'Sign in to MailRx',
};

/** The phone's own locks: its biometrics and its passcode. */
export const deviceLock = {
  hasBiometrics: (): boolean => SecureStore.canUseBiometricAuthentication(),

  hasAnyLock: async (): Promise<boolean> =>
    (await LocalAuthentication.getEnrolledLevelAsync()) !==
    LocalAuthentication.SecurityLevel.NONE,

  /** Asks for the passcode, or for a fingerprint or face that the phone accepts in its place. */
  confirmOwner: async (promptMessage: string): Promise<boolean> =>
    (await LocalAuthentication.authenticateAsync({ promptMessage })).success,

  /** Prompts. Rejects when the member cancels, and gives null when the enrolled biometrics have changed. */
  readGatedToken: (): Promise<string | null> =>
    SecureStore.getItemAsync(TOKEN_KEY, GATED),

  /** Prompts, and rejects when the member cancels. */
  async writeGatedToken(token: string): Promise<void> {
    // Android's keystore prompts for a new entry. The iOS keychain does so only for one that it replaces.
    if (Platform.OS === 'ios') {
      const { success } = await LocalAuthentication.authenticateAsync({
        promptMessage: 'Turn on biometric sign-in',
        disableDeviceFallback: true,
      });
      if (!success) throw new Error('The biometric prompt was not passed.');
    }
    await SecureStore.setItemAsync(TOKEN_KEY, token, GATED);
  },

  removeGatedToken: (): Promise<void> =>
    SecureStore.deleteItemAsync(TOKEN_KEY, GATED),
};
