import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { cardSurface, Icon, palette, space, textWidth, Txt } from '@/ui';

import { TOOLS } from '../navigation/destinations';

/** Two tiles to a row on a phone. A tile whose words need more room takes a row of its own. */
export function ToolTiles(): ReactElement {
  return (
    <View style={styles.grid}>
      {TOOLS.map(({ href, icon, title }) => (
        <Pressable
          key={title}
          role="button"
          aria-label={title}
          onPress={() => router.push(href)}
          style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
        >
          <Icon name={icon} size={26} />
          <Txt look="strong">{title}</Txt>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  tile: {
    ...cardSurface,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textWidth(136),
    gap: space.xs,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  pressed: { backgroundColor: palette.paleGreen },
});
