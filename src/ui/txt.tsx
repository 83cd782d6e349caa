import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { textLooks } from './theme';

interface TxtProps extends TextProps {
  look?: keyof typeof textLooks;
  color?: string;
  centered?: boolean;
}

const HEADING_PROPS = {
  title: { role: 'heading', 'aria-level': 1 },
  heading: { role: 'heading', 'aria-level': 2 },
} as const;

/** All text. It wraps and is never cut short. `title` and `heading` are announced as headings. */
export function Txt({
  look = 'body',
  color,
  centered,
  style,
  ...props
}: TxtProps): ReactElement {
  const heading =
    look === 'title' || look === 'heading' ? HEADING_PROPS[look] : undefined;
  return (
    <Text
      {...heading}
      {...props}
      style={[
        looks[look],
        styles.wraps,
        centered && styles.centered,
        color !== undefined && { color },
        style,
      ]}
    />
  );
}

const looks = StyleSheet.create(textLooks);
const styles = StyleSheet.create({
  wraps: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
