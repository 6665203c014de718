import type { CollectionName } from '@/api/feeds';
import type { RecordIdentity } from '@/api/writes';
import { listSendableWrites } from '@/data/queue/blockedWrites';
import { getSyncState, type QueuedWrite, type SyncState } from '@/data/queue/queuedWrite';

import type { Collection } from './collections';

/** Combines a collection's cached records with the write queue into what screens show. */
export function buildCollection<Item extends RecordIdentity>(
  name: CollectionName,
  cachedRecords: readonly Item[],
  writes: readonly QueuedWrite[],
): Collection<Item> {
  const sendableWrites = listSendableWrites(writes);
  const records = applyWrites(name, cachedRecords, sendableWrites);

  // A record stays listed when its deletion Failed, so that it can show the failure.
  const listedWrites = writes.filter(
    (write) => !write.failure || write.operation.type !== 'delete',
  );
  const listedRecords =
    sendableWrites.length === writes.length
      ? records
      : applyWrites(name, cachedRecords, listedWrites);

  return { records, listedRecords, syncStates: collectSyncStates(name, writes) };
}

/** Returns the records that the server will hold after it accepts `writes`. */
export function applyWrites<Item extends RecordIdentity>(
  name: CollectionName,
  records: readonly Item[],
  writes: readonly QueuedWrite[],
): readonly Item[] {
  if (!writes.some((write) => affectsCollection(write, name))) {
    return records;
  }

  const recordsById = indexById(records);
  const deletedPersonIds = new Set<string | undefined>();

  for (const { operation } of writes) {
    if (operation.type === 'put' && operation.collection === name) {
      putItems(recordsById, operation.items as readonly Item[], operation.updateMask);
    } else if (operation.type === 'delete' && operation.collection === name) {
      recordsById.delete(operation.recordId);
    } else if (operation.type === 'delete' && operation.collection === 'people') {
      deletedPersonIds.add(operation.recordId);
    }
  }

  const result = Array.from(recordsById.values());

  return deletedPersonIds.size === 0
    ? result
    : result.filter((record) => !deletedPersonIds.has(record.personId));
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  const itemsById = new Map<string, Item>();

  items.forEach((item) => itemsById.set(item.id, item));

  return itemsById;
}

/** Returns `target` with the `fields` of `source`. */
export function copyFields<Item extends object>(
  target: Item,
  source: Item,
  fields: readonly string[],
): Item {
  const result = { ...target };

  for (const field of fields as readonly (keyof Item)[]) {
    result[field] = source[field];
  }

  return result;
}

function affectsCollection({ operation }: QueuedWrite, name: CollectionName): boolean {
  return operation.type === 'delete'
    ? operation.collection === name || operation.collection === 'people'
    : operation.type === 'put' && operation.collection === name;
}

function putItems<Item extends RecordIdentity>(
  recordsById: Map<string, Item>,
  items: readonly Item[],
  updateMask: readonly string[] | undefined,
): void {
  for (const item of items) {
    const existing = recordsById.get(item.id);

    recordsById.set(
      item.id,
      existing && updateMask ? copyFields(existing, item, updateMask) : item,
    );
  }
}

function collectSyncStates(
  name: CollectionName,
  writes: readonly QueuedWrite[],
): Map<string, SyncState> {
  const syncStates = new Map<string, SyncState>();

  for (const write of writes) {
    for (const id of listChangedIds(write, name)) {
      if (syncStates.get(id)?.status !== 'failed') {
        syncStates.set(id, getSyncState(write));
      }
    }
  }

  return syncStates;
}

function listChangedIds({ operation }: QueuedWrite, name: CollectionName): string[] {
  if (!('collection' in operation) || operation.collection !== name) {
    return [];
  }

  return operation.type === 'put' ? operation.items.map((item) => item.id) : [operation.recordId];
}
