import { useState } from 'react';

/** Shows the pull indicator for the member's own refresh, and not for one in the background. */
export function usePullToRefresh(
  refresh: (() => Promise<unknown>) | undefined,
): { refreshing: boolean; onRefresh: () => void } {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void refresh?.().finally(() => setRefreshing(false));
    },
  };
}
