import { v5 as createUuidV5 } from 'uuid';

import type { PutOperation, RecordIdentity } from '@/api/writes';
import { listSendableWrites } from '@/data/queue/blockedWrites';
import type { QueuedPut, QueuedWrite } from '@/data/queue/queuedWrite';
import { groupBy, indexById } from '@/domain/grouping';
import { countGroups, getGroupId, isLaterPart } from '@/domain/splitGroups';

import { applyEdit } from './applyEdit';

/** `operation` takes the index of `write` in the queue. With no items, it removes `write`. */
export interface Correction {
  write: QueuedWrite;
  operation: PutOperation;
}

/** Merges `edit` into each Failed write that holds one of its records. */
export function mergeIntoFailedWrites(
  writes: readonly QueuedWrite[],
  edit: PutOperation,
): Correction[] {
  const editedItemsById = groupBy(edit.items, getGroupId);

  function mergeItems(write: QueuedPut): RecordIdentity[] {
    return [...groupBy(write.operation.items, getGroupId)].flatMap(([id, group]) => {
      const editedItems = editedItemsById.get(id);

      return editedItems
        ? applyEdit(group, assignPartIds(editedItems, write), edit.updateMask)
        : group;
    });
  }

  return listPutsOfRecords(writes, edit)
    .filter((write) => write.failure)
    .map((write) => ({
      write,
      operation: {
        ...write.operation,
        items: mergeItems(write),
        updateMask: mergeUpdateMasks(write.operation, edit),
      },
    }));
}

/**
 * Tells whether `corrections` carry all of `edit`, with no later write to override them.
 * Otherwise the edit must also be appended to the queue.
 */
export function isEditCovered(
  writes: readonly QueuedWrite[],
  edit: PutOperation,
  corrections: readonly Correction[],
): boolean {
  const lastPut = listPutsOfRecords(writes, edit).at(-1);
  const operation = corrections.find(({ write }) => write === lastPut)?.operation;

  if (!operation) {
    return false;
  }

  const correctedItems = indexById(operation.items);
  const { updateMask } = operation;
  const hasAllFields = !updateMask || edit.updateMask?.every((field) => updateMask.includes(field));

  return Boolean(hasAllFields) && edit.items.every((item) => correctedItems.has(getGroupId(item)));
}

/** Takes a deleted record, or a deleted person's records, out of the Failed and blocked writes. */
export function removeFromUnsendableWrites(
  writes: readonly QueuedWrite[],
  deletedId: string,
): Correction[] {
  const sendableWrites = new Set(listSendableWrites(writes));

  function isDeleted(item: RecordIdentity): boolean {
    return getGroupId(item) === deletedId || item.personId === deletedId;
  }

  return writes
    .filter(isPut)
    .filter((write) => !sendableWrites.has(write) && write.operation.items.some(isDeleted))
    .map((write) => ({
      write,
      operation: {
        ...write.operation,
        items: write.operation.items.filter((item) => !isDeleted(item)),
      },
    }));
}

// The edit can also be appended to the queue, after a write that deletes the correction's later parts.
function assignPartIds(items: readonly RecordIdentity[], write: QueuedWrite): RecordIdentity[] {
  return items.map((item) =>
    isLaterPart(item) ? { ...item, id: createUuidV5(write.id, item.id) } : item,
  );
}

function isPut(write: QueuedWrite): write is QueuedPut {
  return write.operation.type === 'put';
}

function listPutsOfRecords(writes: readonly QueuedWrite[], edit: PutOperation): QueuedPut[] {
  const editedItems = indexById(edit.items);

  return writes
    .filter(isPut)
    .filter((write) => write.operation.items.some((item) => editedItems.has(item.id)));
}

function mergeUpdateMasks(failed: PutOperation, edit: PutOperation): PutOperation['updateMask'] {
  // A wider mask would overwrite fields of the write's other records with stale values.
  if (!failed.updateMask || countGroups(failed.items) > 1) {
    return failed.updateMask;
  }

  return edit.updateMask && [...new Set([...failed.updateMask, ...edit.updateMask])];
}
