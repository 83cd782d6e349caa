import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { palette, space } from './theme';
import { Txt } from './txt';

export function Spinner({ label }: { label: string }): ReactElement {
  return (
    <View role="status" style={styles.spinner}>
      <ActivityIndicator color={palette.green} aria-hidden />
      <Txt look="detail">{label}</Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.xl,
  },
});
