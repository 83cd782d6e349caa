import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import BouncyCheckbox from 'react-native-bouncy-checkbox';

import { Icon } from './icon';
import { Column } from './layout';
import { pressOnSpace } from './space-key';
import { palette, pressedLook, space, TOUCH_SIZE } from './theme';
import { Txt } from './txt';

interface OptionRowProps {
  kind: 'checkbox' | 'radio';
  label: string;
  detail?: string;
  checked: boolean;
  onPress: () => void;
  disabled?: boolean;
}

/** A checkbox or radio button with its label. The row is the control; the box only draws, as it has no role of its own. */
export function OptionRow({
  kind,
  label,
  detail,
  checked,
  onPress,
  disabled,
}: OptionRowProps): ReactElement {
  return (
    <Pressable
      role={kind}
      aria-checked={checked}
      aria-label={detail ? `${label}, ${detail}` : label}
      disabled={disabled}
      onPress={() => onPress()}
      {...(!disabled && pressOnSpace(onPress))}
      style={({ pressed }) => [
        styles.row,
        (pressed || disabled) && pressedLook,
      ]}
    >
      {kind === 'radio' ? (
        <Icon
          name={checked ? 'radio-button-on' : 'radio-button-off'}
          size={28}
        />
      ) : (
        <View aria-hidden style={styles.drawing}>
          <BouncyCheckbox
            disabled
            disableText
            useBuiltInState={false}
            isChecked={checked}
            size={26}
            fillColor={palette.green}
            iconStyle={styles.box}
            innerIconStyle={styles.outline}
            iconComponent={
              checked && (
                <Icon name="checkmark" size={20} color={palette.card} />
              )
            }
          />
        </View>
      )}
      <Column grow>
        <Txt look="strong">{label}</Txt>
        {detail ? <Txt look="detail">{detail}</Txt> : null}
      </Column>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: TOUCH_SIZE,
    paddingVertical: space.xs,
  },
  drawing: { pointerEvents: 'none' },
  box: { borderRadius: 7 },
  outline: { borderRadius: 7, borderWidth: 2 },
});
