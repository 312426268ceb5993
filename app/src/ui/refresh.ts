import { useState } from 'react';

/** Pull to refresh. It spins for a pull only, never for a refetch in the background. */
export function useRefresh(
  reload: (() => unknown) | undefined,
): { refreshing: boolean; onRefresh: () => void } | undefined {
  const [refreshing, setRefreshing] = useState(false);
  if (!reload) return undefined;
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void Promise.allSettled([reload()]).then(() => setRefreshing(false));
    },
  };
}
