import type { CollectionName } from '@/api/feeds';
import type { PutOperation, WriteOperation } from '@/api/writes';
import { listBlockedWrites } from '@/data/queue/blockedWrites';
import type { QueuedWrite } from '@/data/queue/queuedWrite';
import type { WriteQueue } from '@/data/queue/writeQueue';
import type { NewMessage, SelectableRole } from '@/domain/models';

import type { CollectionRecords } from './collections';
import {
  type Correction,
  isEditCovered,
  mergeIntoFailedWrites,
  removeFromUnsendableWrites,
} from './correctFailedWrites';
import { splitIntoBatches } from './splitIntoBatches';

type ReadOnlyField = 'id' | 'personId' | 'ownerUserId' | 'createdAt' | 'updatedAt' | 'publishedAt';

export type RecordChanges<Name extends CollectionName> = Partial<
  Omit<CollectionRecords[Name], ReadOnlyField>
>;

/**
 * Turns the user's changes into queued writes. Each function resolves once the write is stored,
 * and rejects if the device cannot store it. Saving a record whose write Failed corrects that write.
 */
export interface RecordWriter {
  createRecords: <Name extends CollectionName>(
    collection: Name,
    items: readonly CollectionRecords[Name][],
  ) => Promise<void>;
  /**
   * Sends only the fields that differ from `record`. A form passes the record that it opened
   * with, so it cannot undo a change that another device made meanwhile.
   */
  updateRecord: <Name extends CollectionName>(
    collection: Name,
    record: CollectionRecords[Name],
    changes: RecordChanges<Name>,
  ) => Promise<void>;
  updateRecords: <Name extends CollectionName>(
    collection: Name,
    items: readonly CollectionRecords[Name][],
    updateMask: readonly (keyof RecordChanges<Name> & string)[],
  ) => Promise<void>;
  /** The id of a split credit's first part deletes all of its parts. */
  deleteRecord: (collection: CollectionName, id: string) => Promise<void>;
  setRole: (role: SelectableRole) => Promise<void>;
  sendMessage: (threadId: string, message: NewMessage) => Promise<void>;
  retryWrite: (write: QueuedWrite) => Promise<void>;
  /** Removes a Failed write and the writes that it blocks. */
  discardWrite: (write: QueuedWrite) => Promise<void>;
}

export function createRecordWriter(queue: WriteQueue): RecordWriter {
  // Later writes go first: correcting a Failed create releases the writes that it blocks.
  async function applyCorrections(corrections: readonly Correction[]): Promise<void> {
    for (const { write, operation } of [...corrections].reverse()) {
      if (operation.items.length > 0) {
        await queue.replaceWrite(write, operation);
      } else {
        await queue.removeWrites(new Set([write.id]));
      }
    }
  }

  async function putRecords(edit: PutOperation): Promise<void> {
    const writes = queue.listWrites();
    const corrections = mergeIntoFailedWrites(writes, edit);

    if (edit.updateMask?.length !== 0 && !isEditCovered(writes, edit, corrections)) {
      await queue.enqueueWrites(splitIntoBatches(edit.items).map((items) => ({ ...edit, items })));
    }

    await applyCorrections(corrections);
  }

  async function deleteRecord(collection: CollectionName, recordId: string): Promise<void> {
    await queue.enqueueWrites([{ type: 'delete', collection, recordId }]);
    await applyCorrections(removeFromUnsendableWrites(queue.listWrites(), recordId));
  }

  function sendMessage(threadId: string, message: NewMessage): Promise<void> {
    const operation: WriteOperation = { type: 'sendMessage', threadId, message };
    const failedWrite = queue
      .listWrites()
      .find(
        (write) =>
          write.failure &&
          write.operation.type === 'sendMessage' &&
          write.operation.message.id === message.id,
      );

    return failedWrite
      ? queue.replaceWrite(failedWrite, operation)
      : queue.enqueueWrites([operation]);
  }

  function discardWrite(write: QueuedWrite): Promise<void> {
    const discardedWrites = [write, ...listBlockedWrites(queue.listWrites(), [write])];

    return queue.removeWrites(new Set(discardedWrites.map(({ id }) => id)));
  }

  return {
    createRecords: (collection, items) => putRecords({ type: 'put', collection, items }),
    updateRecord: (collection, record, changes) =>
      putRecords({
        type: 'put',
        collection,
        items: [{ ...record, ...changes }],
        updateMask: listChangedFields(record, changes),
      }),
    updateRecords: (collection, items, updateMask) =>
      putRecords({ type: 'put', collection, items, updateMask }),
    deleteRecord,
    setRole: (role) => queue.enqueueWrites([{ type: 'setRole', role }]),
    sendMessage,
    retryWrite: (write) => queue.replaceWrite(write, write.operation),
    discardWrite,
  };
}

export function listChangedFields(record: object, changes: object): string[] {
  const previousValues = new Map(Object.entries(record));

  // The API treats an absent field, null and an empty string alike.
  return Object.entries(changes)
    .filter(
      ([field, value]) =>
        JSON.stringify(value ?? '') !== JSON.stringify(previousValues.get(field) ?? ''),
    )
    .map(([field]) => field);
}
