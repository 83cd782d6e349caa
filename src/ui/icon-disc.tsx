import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { corner, tones, type Tone } from './theme';

export function IconDisc({
  name,
  tone = 'good',
  size = 44,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: tones[tone].tint },
      ]}
    >
      <Icon name={name} size={size / 2} color={tones[tone].ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
  },
});
