import type { QueryClient } from '@tanstack/react-query';

import type { PutOperation, RecordIdentity } from '@/api/writes';
import { isEditable } from '@/data/queue/queuedWrite';
import type { WriteQueue } from '@/data/queue/writeQueue';
import { indexById } from '@/domain/grouping';

import { getCachedFeed } from './feedCache';

/**
 * The server rejects a whole PUT with 410 if another device has deleted one of its records or their
 * person. This queues the other items again, so that only the deleted ones end as Failed.
 * The cache must be newer than the rejection.
 */
export async function separateDeletedItems(
  writeQueue: WriteQueue,
  queryClient: QueryClient,
): Promise<void> {
  for (const write of writeQueue.listWrites()) {
    const { operation } = write;

    if (operation.type !== 'put' || isEditable(write)) {
      continue;
    }

    const isDeleted = createDeletionCheck(operation, queryClient);
    const deletedItems = operation.items.filter(isDeleted);
    const otherItems = operation.items.filter((item) => !isDeleted(item));

    if (deletedItems.length > 0 && otherItems.length > 0) {
      await writeQueue.enqueueWrites([{ ...operation, items: deletedItems }]);
      await writeQueue.replaceWrite(write, { ...operation, items: otherItems });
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

  return ({ id, personId }) =>
    (isEdit && !recordsById.has(id)) || (personId !== undefined && !peopleById.has(personId));
}
