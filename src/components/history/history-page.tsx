import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { groupBy, type Entry } from '@/domain/history/entries';
import { monthOfEntry } from '@/domain/history/spending';
import { formatMonth } from '@/domain/shared/calendar';
import {
  ActionButton,
  column,
  IconButton,
  PageFrame,
  Placeholder,
  space,
  Txt,
  usePullToRefresh,
} from '@/ui';

import { NotLoaded } from '../shared/not-loaded';
import { FillRow } from './fill-row';
import { FilterSheet } from './filter-sheet';
import { useHistoryView, type HistoryView } from './history-filters';
import { HistoryHeader } from './history-header';

/** A month's heading, or a fill. */
type Line = string | Entry;

const keyOf = (line: Line): string =>
  typeof line === 'string' ? line : line.fill.id;
const typeOf = (line: Line): string => typeof line;

/** A new filter is a new list, so there is no row to hold in place. */
const NO_ANCHOR = { disabled: true };

function NoFills({ view }: { view: HistoryView }): ReactElement {
  if (view.entries.length > 0) {
    return (
      <Placeholder
        icon="search-outline"
        title="No fills match"
        text="Try a longer date range or fewer filters."
      >
        <ActionButton
          label="Show all time"
          kind="secondary"
          onPress={() =>
            view.change({ range: { kind: 'all' }, medicines: [], search: '' })
          }
        />
      </Placeholder>
    );
  }
  if (!view.complete) return <NotLoaded what="this history" state={view} />;
  return (
    <Placeholder
      icon="time-outline"
      title="No history yet"
      text="Fills appear here once a pharmacy bills the plan."
    >
      <ActionButton
        label="Submit a new prescription"
        onPress={() => router.push('/new-prescription')}
      />
    </Placeholder>
  );
}

export function HistoryPage(): ReactElement {
  const view = useHistoryView();
  const [filtering, setFiltering] = useState(false);
  const pull = usePullToRefresh(view.refresh);
  const { shown, people } = view;
  const lines = useMemo(
    () =>
      [...groupBy(shown, monthOfEntry)].flatMap(([month, entries]): Line[] => [
        month,
        ...entries,
      ]),
    [shown],
  );
  const named = people.length > 1 || people[0]?.scope !== 'self';
  const renderItem = useCallback(
    ({ item }: { item: Line }) =>
      typeof item === 'string' ? (
        <Txt look="heading" style={styles.month}>
          {formatMonth(item)}
        </Txt>
      ) : (
        <FillRow entry={item} named={named} />
      ),
    [named],
  );
  return (
    <PageFrame
      title="History"
      root
      actions={
        <IconButton
          icon="list-outline"
          label="Medicine list"
          onPress={() => router.push('/medicines')}
        />
      }
    >
      <View style={styles.list}>
        <FlashList
          {...pull}
          data={lines}
          renderItem={renderItem}
          keyExtractor={keyOf}
          getItemType={typeOf}
          maintainVisibleContentPosition={NO_ANCHOR}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <HistoryHeader
              view={view}
              onOpenFilters={() => setFiltering(true)}
            />
          }
          ListEmptyComponent={<NoFills view={view} />}
        />
      </View>
      <FilterSheet
        view={view}
        open={filtering}
        onClose={() => setFiltering(false)}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  list: { ...column, flex: 1 },
  content: {
    paddingHorizontal: space.l,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
  month: { paddingVertical: space.s },
});
