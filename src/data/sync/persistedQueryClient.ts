import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createScopedStorage } from '@/data/storage/scopedStorage';
import { logError } from '@/lib/logError';
import type { KeyValueStorage } from '@/platform/keyValueStorage';

import { FEED_QUERY_KEY } from './feedCache';
import { createQueryPersister } from './queryPersister';

export interface PersistedQueryClient {
  queryClient: QueryClient;
  /** Resolves once every query's current data is stored, and rejects if it cannot be. */
  saveCache: () => Promise<void>;
}

/** Restores the stored queries, then saves each fetch's result until `signal` aborts. */
export async function loadQueryClient(
  cacheStorage: KeyValueStorage,
  signal: AbortSignal,
): Promise<PersistedQueryClient> {
  const persister = createQueryPersister(createScopedStorage(cacheStorage, 'query:'));
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, retry: false, networkMode: 'always', refetchOnReconnect: true },
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  });

  // Feeds keep their unchanged records by reference, so a deep comparison would only cost time.
  queryClient.setQueryDefaults(FEED_QUERY_KEY, { structuralSharing: false });

  function saveCache(): Promise<void> {
    return persistQueryClientSave({
      queryClient,
      persister,
      dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
    });
  }

  // An unreadable cache is removed by the restore, and the next sync downloads it again.
  await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).catch(logError);

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success' && !event.action.manual) {
      saveCache().catch(logError);
    }
  });

  signal.addEventListener('abort', unsubscribe);

  return { queryClient, saveCache };
}
