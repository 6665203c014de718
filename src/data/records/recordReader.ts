import type { QueryClient } from '@tanstack/react-query';

import type { CollectionName } from '@/api/feeds';
import type { QueuedWrite } from '@/data/queue/queuedWrite';
import type { WriteQueue } from '@/data/queue/writeQueue';
import { getCachedFeed } from '@/data/sync/feedCache';

import { buildCollection } from './applyWrites';
import type { Collection, CollectionRecords } from './collections';

export interface RecordReader {
  /** Returns the same object until the collection's cached records or the queue change. */
  getCollection: <Name extends CollectionName>(name: Name) => Collection<CollectionRecords[Name]>;
  /** Calls `listener` after each change of the cache or queue. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}

interface MemoizedCollection {
  cachedRecords: readonly unknown[];
  writes: readonly QueuedWrite[];
  collection: Collection<unknown>;
}

export function createRecordReader(queryClient: QueryClient, queue: WriteQueue): RecordReader {
  const memoizedCollections = new Map<CollectionName, MemoizedCollection>();

  function getCollection<Name extends CollectionName>(
    name: Name,
  ): Collection<CollectionRecords[Name]> {
    const cachedRecords = getCachedFeed(queryClient, name).records;
    const writes = queue.listWrites();
    const memoized = memoizedCollections.get(name);

    if (memoized?.cachedRecords === cachedRecords && memoized.writes === writes) {
      return memoized.collection as Collection<CollectionRecords[Name]>;
    }

    const collection = buildCollection(name, cachedRecords, writes);

    memoizedCollections.set(name, { cachedRecords, writes, collection });

    return collection;
  }

  function subscribe(listener: () => void): () => void {
    const unsubscribeFromCache = queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated') {
        listener();
      }
    });
    const unsubscribeFromQueue = queue.store.subscribe(listener);

    return () => {
      unsubscribeFromCache();
      unsubscribeFromQueue();
    };
  }

  return { getCollection, subscribe };
}
