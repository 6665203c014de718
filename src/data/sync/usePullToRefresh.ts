import { useState } from 'react';

import { useAccountScope } from '@/data/account/AccountScopeContext';

export interface PullToRefresh {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Syncs the account, along with whatever else the screen shows through `refreshScreenData`. */
export function usePullToRefresh(refreshScreenData?: () => Promise<unknown>): PullToRefresh {
  const { syncScheduler } = useAccountScope();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await Promise.allSettled([syncScheduler.requestSync(), refreshScreenData?.()]);
    setIsRefreshing(false);
  }

  return { isRefreshing, onRefresh: refresh };
}
