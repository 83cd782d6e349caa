import { useIsFocused } from 'expo-router';
import { Platform } from 'react-native';

/** Unlike `display: none`, this keeps the layout and scroll position. React Native's types do not know it. */
const HIDDEN: object = { visibility: 'hidden' };

/** A browser keeps covered screens behind the current one, where the Tab key would still reach them. */
export function useCoveredLook(): object | undefined {
  return !useIsFocused() && Platform.OS === 'web' ? HIDDEN : undefined;
}
