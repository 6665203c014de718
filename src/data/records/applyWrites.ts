import type { CollectionName } from '@/api/feeds';
import type { RecordIdentity } from '@/api/writes';
import { listSendableWrites } from '@/data/queue/blockedWrites';
import { getSyncState, type QueuedWrite, type SyncState } from '@/data/queue/queuedWrite';
import { groupBy } from '@/domain/grouping';

import type { Collection } from './collections';

/** What one write does to one record. A deletion has no `item`. */
interface RecordChange<Item> {
  id: string;
  item?: Item;
  updateMask?: readonly string[];
}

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

  // Only the changes are indexed, because they are far fewer than the records.
  const changesById = groupBy(
    writes.flatMap((write) => listChanges<Item>(write, name)),
    (change) => change.id,
  );
  const deletedPersonIds = listDeletedPersonIds(writes);
  const result: Item[] = [];

  for (const record of records) {
    const changes = changesById.get(record.id);

    if (changes) {
      changesById.delete(record.id);
      result.push(...applyChanges(record, changes));
    } else {
      result.push(record);
    }
  }

  for (const changes of changesById.values()) {
    result.push(...applyChanges(undefined, changes));
  }

  return deletedPersonIds.size === 0
    ? result
    : result.filter((record) => !deletedPersonIds.has(record.personId));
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

function listChanges<Item>({ operation }: QueuedWrite, name: CollectionName): RecordChange<Item>[] {
  if (!('collection' in operation) || operation.collection !== name) {
    return [];
  }
  if (operation.type === 'delete') {
    return [{ id: operation.recordId }];
  }

  const { items, updateMask } = operation;

  return items.map((item) => ({ id: item.id, item: item as Item, updateMask }));
}

/** Returns the changed record, or no record if it ends up deleted. */
function applyChanges<Item extends object>(
  record: Item | undefined,
  changes: readonly RecordChange<Item>[],
): Item[] {
  let result = record;

  for (const { item, updateMask } of changes) {
    result = result && item && updateMask ? copyFields(result, item, updateMask) : item;
  }

  return result ? [result] : [];
}

function listDeletedPersonIds(writes: readonly QueuedWrite[]): Set<string | undefined> {
  return new Set(
    writes.flatMap(({ operation }) =>
      operation.type === 'delete' && operation.collection === 'people' ? [operation.recordId] : [],
    ),
  );
}

function collectSyncStates(
  name: CollectionName,
  writes: readonly QueuedWrite[],
): Map<string, SyncState> {
  const syncStates = new Map<string, SyncState>();

  for (const write of writes) {
    for (const { id } of listChanges(write, name)) {
      if (syncStates.get(id)?.status !== 'failed') {
        syncStates.set(id, getSyncState(write));
      }
    }
  }

  return syncStates;
}
