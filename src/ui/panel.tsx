import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { cardSurface, palette, space } from './theme';
import { Txt } from './txt';

interface PanelProps {
  title?: string;
  /** Makes the whole card a button. It must then hold no other control. */
  onPress?: () => void;
  children: ReactNode;
}

/** A card. */
export function Panel({ title, onPress, children }: PanelProps): ReactElement {
  const content = (
    <>
      {title ? <Txt look="heading">{title}</Txt> : null}
      {children}
    </>
  );
  if (!onPress) return <View style={styles.panel}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.panel, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  panel: { ...cardSurface, padding: space.l, gap: space.m },
  pressed: { backgroundColor: palette.paleGreen },
});
