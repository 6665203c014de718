import { randomUUID } from 'node:crypto';

import type { CollectionName } from '@/api/feeds';
import type { RecordIdentity, WriteOperation } from '@/api/writes';
import type { QueuedWrite } from '@/data/queue/queuedWrite';

function buildWrite(operation: WriteOperation): QueuedWrite {
  return { id: randomUUID(), sequence: 1, createdAt: '2027-01-09T10:00:00.000Z', operation };
}

export function buildPutWrite<Item extends RecordIdentity>(
  collection: CollectionName,
  item: Item,
  updateMask?: string[],
): QueuedWrite {
  return buildWrite({ type: 'put', collection, items: [item], updateMask });
}

export function buildDeleteWrite(collection: CollectionName, recordId: string): QueuedWrite {
  return buildWrite({ type: 'delete', collection, recordId });
}

export function addFailure(write: QueuedWrite): QueuedWrite {
  return { ...write, failure: { status: 422, code: 'invalid_field', fields: undefined } };
}
