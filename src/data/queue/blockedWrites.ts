import { isCreation, type WriteOperation } from '@/api/writes';

import type { QueuedWrite } from './queuedWrite';

/** Lists the writes that can be sent: those neither Failed nor blocked by a Failed create. */
export function listSendableWrites(writes: readonly QueuedWrite[]): readonly QueuedWrite[] {
  const failedWrites = writes.filter((write) => write.failure);

  if (failedWrites.length === 0) {
    return writes;
  }

  const blockedWrites = new Set(listBlockedWrites(writes, failedWrites));

  return writes.filter((write) => !write.failure && !blockedWrites.has(write));
}

/** Lists the writes that need, directly or not, a record that one of `failedWrites` creates. */
export function listBlockedWrites(
  writes: readonly QueuedWrite[],
  failedWrites: readonly QueuedWrite[],
): QueuedWrite[] {
  const failedWriteIds = new Set(failedWrites.map((write) => write.id));
  const missingRecordIds = new Set<string>();
  const blockedWrites: QueuedWrite[] = [];

  for (const write of writes) {
    const isBlocked = listReferencedIds(write.operation).some((id) => missingRecordIds.has(id));

    if (isBlocked) {
      blockedWrites.push(write);
    }
    if (isBlocked || failedWriteIds.has(write.id)) {
      listCreatedIds(write.operation).forEach((id) => missingRecordIds.add(id));
    }
  }

  return blockedWrites;
}

/** Lists the records that `operation` names as `id` or `personId`. */
export function listReferencedIds(operation: WriteOperation): string[] {
  switch (operation.type) {
    case 'put':
      return operation.items.flatMap(({ id, personId }) => (personId ? [id, personId] : [id]));
    case 'delete':
      return [operation.recordId];
    default:
      return [];
  }
}

function listCreatedIds(operation: WriteOperation): string[] {
  return isCreation(operation) ? operation.items.map((item) => item.id) : [];
}
