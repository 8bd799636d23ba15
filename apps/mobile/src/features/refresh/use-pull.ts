import { useEffect, useState } from 'react';
import { useRefresh } from './use-refresh';

const SPIN_MS = 600;

export interface Pull {
  refreshing: boolean;
  onRefresh(): void;
}

/** The spinner only confirms the pull: the progress bar takes over, and the list can be pulled again. */
export function usePull(): Pull {
  const refresh = useRefresh();
  const [refreshing, setRefreshing] = useState(false);
  useEffect(() => {
    if (!refreshing) return;
    const timer = setTimeout(() => setRefreshing(false), SPIN_MS);
    return () => clearTimeout(timer);
  }, [refreshing]);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      refresh();
    },
  };
}
