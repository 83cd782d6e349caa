import { router } from 'expo-router';
import {
  useCallback,
  useDeferredValue,
  useState,
  type ReactElement,
} from 'react';

import { IconButton, PageFrame } from '@/ui';

import { FillList } from './fill-list';
import { FilterSheet } from './filter-sheet';
import { useHistoryView, type HistoryView } from './history-filters';

/** A typed letter, or a choice in the sheet that hides the list, shows first with its total. The rows follow. */
function Filterable({ view }: { view: HistoryView }): ReactElement {
  const [filtering, setFiltering] = useState(false);
  const openFilters = useCallback(() => setFiltering(true), []);
  const following = useDeferredValue(view);
  const typing = following.filters.search !== view.filters.search;
  return (
    <>
      <FillList
        view={filtering ? following : view}
        rowsOf={filtering || typing ? following : view}
        onOpenFilters={openFilters}
      />
      <FilterSheet
        view={view}
        open={filtering}
        onClose={() => setFiltering(false)}
      />
    </>
  );
}

export function HistoryPage(): ReactElement {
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
      <Filterable view={useHistoryView()} />
    </PageFrame>
  );
}
