import type { DehydratedState } from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';

import { clearStorage, readJsonValues } from '@/data/storage/scopedStorage';
import { createSerialExecutor } from '@/lib/serialExecutor';
import type { KeyValueStorage } from '@/platform/keyValueStorage';

type DehydratedQuery = DehydratedState['queries'][number];

/** Stores each query under its own key, and rewrites only those whose data changed. */
export function createQueryPersister(storage: KeyValueStorage): Persister {
  const savedDataByHash = new Map<string, unknown>();
  const runSerially = createSerialExecutor();

  async function saveChangedQueries(queries: readonly DehydratedQuery[]): Promise<void> {
    for (const query of queries) {
      if (savedDataByHash.get(query.queryHash) !== query.state.data) {
        await storage.setItem(query.queryHash, JSON.stringify(clearFetchError(query)));
        savedDataByHash.set(query.queryHash, query.state.data);
      }
    }
  }

  async function deleteRemovedQueries(queries: readonly DehydratedQuery[]): Promise<void> {
    const currentHashes = new Set(queries.map((query) => query.queryHash));

    for (const hash of savedDataByHash.keys()) {
      if (!currentHashes.has(hash)) {
        await storage.removeItems([hash]);
        savedDataByHash.delete(hash);
      }
    }
  }

  return {
    persistClient: ({ clientState }) =>
      runSerially(async () => {
        await deleteRemovedQueries(clientState.queries);
        await saveChangedQueries(clientState.queries);
      }),

    restoreClient: async () => {
      const queries = await readJsonValues<DehydratedQuery>(storage);

      queries.forEach((query) => savedDataByHash.set(query.queryHash, query.state.data));

      return { buster: '', timestamp: Date.now(), clientState: { queries, mutations: [] } };
    },

    removeClient: async () => {
      savedDataByHash.clear();
      await clearStorage(storage);
    },
  };
}

// An error does not survive JSON, and says nothing about the next launch's fetch.
function clearFetchError(query: DehydratedQuery): DehydratedQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}
