import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { MOST_GROWTH, textLooks } from './theme';

interface TxtProps extends TextProps {
  look?: keyof typeof textLooks;
  color?: string;
  centered?: boolean;
}

const LOOK_PROPS: Partial<Record<keyof typeof textLooks, object>> = {
  title: {
    role: 'heading',
    'aria-level': 1,
    maxFontSizeMultiplier: MOST_GROWTH.title,
  },
  pageTitle: {
    role: 'heading',
    'aria-level': 1,
    maxFontSizeMultiplier: MOST_GROWTH.pageTitle,
  },
  heading: { role: 'heading', 'aria-level': 2 },
  tab: { maxFontSizeMultiplier: MOST_GROWTH.tab },
};

/** All text. It wraps and is never cut short. Titles and headings are announced as headings. */
export function Txt({
  look = 'body',
  color,
  centered,
  style,
  ...props
}: TxtProps): ReactElement {
  return (
    <Text
      {...LOOK_PROPS[look]}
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
