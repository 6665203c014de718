import type { PutOperation, RecordIdentity } from '@/api/writes';
import { listSendableWrites } from '@/data/queue/blockedWrites';
import type { QueuedWrite } from '@/data/queue/queuedWrite';
import { indexById } from '@/domain/grouping';

import { copyFields } from './applyWrites';

type QueuedPut = QueuedWrite & { operation: PutOperation };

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
  const editedItems = indexById(edit.items);

  function mergeItem(item: RecordIdentity): RecordIdentity {
    const editedItem = editedItems.get(item.id) ?? item;

    return edit.updateMask ? copyFields(item, editedItem, edit.updateMask) : editedItem;
  }

  return listPutsOfRecords(writes, edit)
    .filter((write) => write.failure)
    .map((write) => ({
      write,
      operation: {
        ...write.operation,
        items: write.operation.items.map(mergeItem),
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

  return Boolean(hasAllFields) && edit.items.every((item) => correctedItems.has(item.id));
}

/** Takes deleted records, and a deleted person's records, out of the Failed and blocked writes. */
export function removeFromUnsendableWrites(
  writes: readonly QueuedWrite[],
  deletedIds: readonly string[],
): Correction[] {
  const sendableWrites = new Set(listSendableWrites(writes));
  const deletedIdSet = new Set<string | undefined>(deletedIds);

  function isDeleted(item: RecordIdentity): boolean {
    return deletedIdSet.has(item.id) || deletedIdSet.has(item.personId);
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
  if (!failed.updateMask || failed.items.length > 1) {
    return failed.updateMask;
  }

  return edit.updateMask && [...new Set([...failed.updateMask, ...edit.updateMask])];
}
