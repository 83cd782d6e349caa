import {
  createContext,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { corner, palette, space, textLooks, tones, TOUCH_SIZE } from './theme';

/** The input to use. A sheet has its own. */
export const InputKind = createContext({ Input: TextInput });

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The outlined box that every text input sits in. The outline shows focus. */
export function InputBox({
  invalid = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const { Input } = useContext(InputKind);
  const accent = invalid ? tones.bad.ink : palette.green;
  return (
    <View
      style={[
        styles.box,
        (focused || invalid) && { borderColor: accent },
        focused && { boxShadow: `0 0 0 2px ${accent}` },
      ]}
    >
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <Input
        placeholderTextColor={palette.softInk}
        aria-invalid={invalid}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={styles.input}
      />
      {trailing}
    </View>
  );
}

const { fontFamily, fontSize, color } = textLooks.body;

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: palette.card,
    borderColor: palette.outline,
    borderWidth: 1,
    borderRadius: corner.control,
  },
  leading: { paddingLeft: space.m },
  input: {
    fontFamily,
    fontSize,
    color,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
