import type { CollectionName } from '@/api/feeds';
import type { RecordIdentity } from '@/api/writes';
import { listSendableWrites } from '@/data/queue/blockedWrites';
import { getSyncState, type QueuedWrite, type SyncState } from '@/data/queue/queuedWrite';
import { groupBy } from '@/domain/grouping';
import { getGroupId, isLaterPart } from '@/domain/splitGroups';

import { applyEdit } from './applyEdit';
import type { Collection } from './collections';

/** What one write does to one record or split group. A deletion has no `items`. */
interface RecordChange<Item> {
  id: string;
  items: readonly Item[];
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

  return { records, listedRecords, syncStates: collectSyncStates(name, listedRecords, writes) };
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
  const laterPartsById = groupBy(
    records.filter((record) => record.splitGroupId && isLaterPart(record)),
    getGroupId,
  );
  const newRecordChanges = new Map(changesById);
  const result: Item[] = [];

  for (const record of records) {
    const changes = changesById.get(getGroupId(record));

    if (!changes) {
      result.push(record);
    } else if (!isLaterPart(record)) {
      newRecordChanges.delete(record.id);
      result.push(...applyChanges([record, ...(laterPartsById.get(record.id) ?? [])], changes));
    }
  }
  for (const changes of newRecordChanges.values()) {
    result.push(...applyChanges([], changes));
  }

  return deletedPersonIds.size === 0
    ? result
    : result.filter((record) => !deletedPersonIds.has(record.personId));
}

function affectsCollection({ operation }: QueuedWrite, name: CollectionName): boolean {
  return operation.type === 'delete'
    ? operation.collection === name || operation.collection === 'people'
    : operation.type === 'put' && operation.collection === name;
}

function listChanges<Item extends RecordIdentity>(
  { operation }: QueuedWrite,
  name: CollectionName,
): RecordChange<Item>[] {
  if (!('collection' in operation) || operation.collection !== name) {
    return [];
  }
  if (operation.type === 'delete') {
    return [{ id: operation.recordId, items: [] }];
  }

  const { updateMask } = operation;
  const itemsById = groupBy(operation.items as readonly Item[], getGroupId);

  return Array.from(itemsById, ([id, items]) => ({ id, items, updateMask }));
}

function applyChanges<Item extends RecordIdentity>(
  records: readonly Item[],
  changes: readonly RecordChange<Item>[],
): readonly Item[] {
  return changes.reduce(
    (result, { items, updateMask }) => applyEdit(result, items, updateMask),
    records,
  );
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
  records: readonly RecordIdentity[],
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

  // The later parts of a split credit have the state of its first part.
  for (const { id, splitGroupId } of records) {
    const syncState = splitGroupId && syncStates.get(splitGroupId);

    if (syncState) {
      syncStates.set(id, syncState);
    }
  }

  return syncStates;
}
