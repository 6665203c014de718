import { useAccountScope } from '@/data/account/AccountScopeContext';
import { type PullToRefresh, usePullToRefresh } from '@/data/sync/usePullToRefresh';

/** Pull to refresh for a screen that shows courses. */
export function useCatalogRefresh(): PullToRefresh {
  const { store, syncScheduler } = useAccountScope().catalog;

  return usePullToRefresh(async () => {
    const sync = syncScheduler.requestSync();

    // The first download can take minutes, and has its own progress bar.
    if (store.getState().isComplete) {
      await sync;
    }
  });
}
