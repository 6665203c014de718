import type { QueryClient } from '@tanstack/react-query';

import type { PutOperation, RecordIdentity } from '@/api/writes';
import {
  isRejectedAsDeleted,
  type QueuedPut,
  type QueuedWrite,
  type WriteFailure,
} from '@/data/queue/queuedWrite';
import type { WriteQueue } from '@/data/queue/writeQueue';
import { indexById } from '@/domain/grouping';
import { countGroups, getGroupId } from '@/domain/splitGroups';

import { getCachedFeed } from './feedCache';

/** Tells whether a write of several records was rejected because one of them is deleted. */
export function needsSeparation(
  write: QueuedWrite,
): write is QueuedPut & { failure: WriteFailure } {
  const { operation } = write;

  return (
    isRejectedAsDeleted(write) &&
    !write.failure?.isSeparated &&
    operation.type === 'put' &&
    countGroups(operation.items) > 1
  );
}

/**
 * The server rejects a whole PUT with 410 if another device has deleted one of its records or their
 * person. This queues the other items again, so that only the deleted ones end as Failed.
 * The cache must be newer than the rejection.
 */
export async function separateDeletedItems(
  writeQueue: WriteQueue,
  queryClient: QueryClient,
): Promise<void> {
  for (const write of writeQueue.listWrites().filter(needsSeparation)) {
    const { operation } = write;
    const isDeleted = createDeletionCheck(operation, queryClient);
    const deletedItems = operation.items.filter(isDeleted);
    const otherItems = operation.items.filter((item) => !isDeleted(item));
    const failure = { ...write.failure, isSeparated: true };

    if (deletedItems.length > 0 && otherItems.length > 0) {
      await writeQueue.insertWriteAfter(write, { ...operation, items: otherItems });
      await writeQueue.markFailed(
        { ...write, operation: { ...operation, items: deletedItems } },
        failure,
      );
    } else {
      await writeQueue.markFailed(write, failure);
    }
  }
}

function createDeletionCheck(
  { collection, updateMask }: PutOperation,
  queryClient: QueryClient,
): (item: RecordIdentity) => boolean {
  const peopleById = indexById(getCachedFeed(queryClient, 'people').records);
  const recordsById = indexById(getCachedFeed(queryClient, collection).records);
  const isEdit = updateMask !== undefined;

  return (item) =>
    (isEdit && !recordsById.has(getGroupId(item))) ||
    (item.personId !== undefined && !peopleById.has(item.personId));
}
