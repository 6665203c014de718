import { useMemo, useSyncExternalStore } from 'react';

import type { CollectionName } from '@/api/feeds';
import { useAccountScope } from '@/data/account/AccountScopeContext';
import type { SyncState } from '@/data/queue/queuedWrite';

import type { Collection, CollectionRecords, PersonCollectionName } from './collections';

export function useCollection<Name extends CollectionName>(
  name: Name,
): Collection<CollectionRecords[Name]> {
  const { recordReader } = useAccountScope();

  return useSyncExternalStore(recordReader.subscribe, () => recordReader.getCollection(name));
}

/** The collection is empty when `personId` is undefined. */
export function usePersonCollection<Name extends PersonCollectionName>(
  name: Name,
  personId: string | undefined,
): Collection<CollectionRecords[Name]> {
  const collection = useCollection(name);

  return {
    records: usePersonRecords(collection.records, personId),
    listedRecords: usePersonRecords(collection.listedRecords, personId),
    syncStates: collection.syncStates,
  };
}

/** Returns undefined for a record that the server has, and for a new one without `recordId`. */
export function useSyncState(
  name: CollectionName,
  recordId: string | undefined,
): SyncState | undefined {
  const { syncStates } = useCollection(name);

  return recordId === undefined ? undefined : syncStates.get(recordId);
}

function usePersonRecords<Item extends { personId: string }>(
  records: readonly Item[],
  personId: string | undefined,
): readonly Item[] {
  return useMemo(
    () => records.filter((record) => record.personId === personId),
    [records, personId],
  );
}
