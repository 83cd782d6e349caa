import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import { corner, palette, TOUCH_SIZE } from './theme';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
  },
  pressed: { backgroundColor: palette.line },
});
