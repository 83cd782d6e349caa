import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from './theme';
import { Txt } from './txt';

/** A label and its value on one line, or on two when they do not fit. A null value reads as unknown. */
export function Fact({
  label,
  value,
}: {
  label: string;
  value: string | null;
}): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <Txt look="detail">{label}</Txt>
      <Txt look={value === null ? 'detail' : 'strong'}>
        {value ?? 'Unknown'}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.l,
  },
});
