import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import {
  column,
  corner,
  Icon,
  palette,
  pressedLook,
  space,
  TOUCH_SIZE,
  Txt,
  useCoveredLook,
  type IconName,
} from '@/ui';

const TABS: Record<
  string,
  { label: string; icon: IconName; currentIcon: IconName }
> = {
  index: { label: 'Home', icon: 'home-outline', currentIcon: 'home' },
  prescriptions: {
    label: 'Prescriptions',
    icon: 'medkit-outline',
    currentIcon: 'medkit',
  },
  history: { label: 'History', icon: 'time-outline', currentIcon: 'time' },
  more: { label: 'More', icon: 'grid-outline', currentIcon: 'grid' },
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const covered = useCoveredLook();
  const current = state.routes[state.index]?.name;
  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: insets.bottom }, covered]}
    >
      <View role="tablist" style={styles.tabs}>
        {Object.entries(TABS).map(([name, { label, icon, currentIcon }]) => {
          const selected = name === current;
          const ink = selected ? palette.deepGreen : palette.softInk;
          return (
            <Pressable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={({ pressed }) => [styles.tab, pressed && pressedLook]}
            >
              <View style={[styles.icon, selected && styles.currentIcon]}>
                <Icon name={selected ? currentIcon : icon} color={ink} />
              </View>
              <Txt look="tab" color={ink}>
                {label}
              </Txt>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  tabs: { ...column, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: TOUCH_SIZE,
    paddingVertical: space.xs + 2,
  },
  icon: {
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderRadius: corner.round,
  },
  currentIcon: { backgroundColor: palette.paleGreen },
});
