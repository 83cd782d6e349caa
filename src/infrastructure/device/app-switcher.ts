import {
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

/** iOS blurs the app's preview. Android can only blank it together with screenshots. */
export function hideFromAppSwitcher(): Promise<void> {
  return Platform.OS === 'ios'
    ? enableAppSwitcherProtectionAsync(1)
    : preventScreenCaptureAsync();
}
