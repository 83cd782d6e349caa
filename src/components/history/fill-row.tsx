import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { Entry } from '@/domain/history/entries';
import { CHANNEL_NAMES, describeDaySupply } from '@/domain/history/fill-facts';
import { labelOf } from '@/domain/history/medicine';
import { formatKnownCents } from '@/domain/history/totals';
import { formatDate } from '@/domain/shared/calendar';
import { dotted } from '@/domain/shared/wording';
import { cardSurface, palette, Row, space, Tag, Txt } from '@/ui';

import { fillHref } from '../navigation/links';

export const FillRow = memo(function FillRow({
  entry: { fill, person },
  named,
}: {
  entry: Entry;
  named: boolean;
}): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => router.push(fillHref(fill.id, person.id))}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Row wrap spread gap="xs">
        <Txt look="strong">{labelOf(fill)}</Txt>
        {fill.status === 'reversed' ? (
          <Tag label="Reversed" tone="caution" />
        ) : (
          <Txt look="strong">
            {formatKnownCents(fill.memberCostCents) ?? 'Cost unknown'}
          </Txt>
        )}
      </Row>
      <Txt look="detail">
        {dotted(
          named && person.firstName,
          formatDate(fill.fillDate),
          describeDaySupply(fill),
          fill.channel && CHANNEL_NAMES[fill.channel],
        )}
      </Txt>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    ...cardSurface,
    gap: 2,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  pressed: { backgroundColor: palette.paleGreen },
});
