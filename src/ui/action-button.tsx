import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import {
  corner,
  palette,
  pressedLook,
  space,
  tones,
  TOUCH_SIZE,
} from './theme';
import { Txt } from './txt';

const KINDS = {
  primary: {
    ink: palette.card,
    backgroundColor: palette.green,
    borderColor: palette.green,
  },
  secondary: {
    ink: palette.green,
    backgroundColor: palette.card,
    borderColor: palette.green,
  },
  quiet: {
    ink: palette.green,
    backgroundColor: 'transparent',
    borderColor: 'transparent',
  },
  destructive: {
    ink: tones.bad.ink,
    backgroundColor: palette.card,
    borderColor: tones.bad.ink,
  },
} as const;

const DISABLED = {
  ink: palette.softInk,
  backgroundColor: palette.well,
  borderColor: palette.line,
};

interface ActionButtonProps {
  label: string;
  /** What a screen reader says, when the label alone does not tell this button from its neighbors. */
  spokenLabel?: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function ActionButton({
  label,
  spokenLabel,
  onPress,
  kind = 'primary',
  icon,
  disabled = false,
  busy = false,
}: ActionButtonProps): ReactElement {
  const { ink, ...surface } = disabled ? DISABLED : KINDS[kind];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => !busy && onPress()}
      style={({ pressed }) => [styles.button, surface, pressed && pressedLook]}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Txt look="strong" color={ink} centered>
        {label}
      </Txt>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    maxWidth: '100%',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: corner.control,
    borderWidth: 1.5,
  },
});
