import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space, tones, type Tone } from './theme';
import { Txt } from './txt';

/** A short status in words, on a tint. */
export function Tag({
  label,
  tone = 'neutral',
}: {
  label: string;
  tone?: Tone;
}): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: tones[tone].tint }]}>
      <Txt look="label" color={tones[tone].ink}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: corner.control,
    paddingHorizontal: space.m - 2,
    paddingVertical: 2,
  },
});
