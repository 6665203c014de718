import type { QueryClient } from '@tanstack/react-query';

import type { WriteQueue } from '@/data/queue/writeQueue';
import { getCachedFeed } from '@/data/sync/feedCache';
import type { AttachmentRecord } from '@/domain/attachments';

/** Lists the records that the server had at the last sync. */
export function listServerRecords(queryClient: QueryClient): AttachmentRecord[] {
  return [
    ...getCachedFeed(queryClient, 'credits').records,
    ...getCachedFeed(queryClient, 'education').records,
  ];
}

/** Lists every version of a record that a Pending or Failed write holds. */
export function listQueuedRecords(writeQueue: WriteQueue): AttachmentRecord[] {
  return writeQueue
    .listWrites()
    .flatMap(({ operation }) =>
      operation.type === 'put' && ['credits', 'education'].includes(operation.collection)
        ? (operation.items as readonly AttachmentRecord[])
        : [],
    );
}
