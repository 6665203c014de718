import type { ApiError } from '@/api/apiError';
import type { PutOperation, WriteOperation } from '@/api/writes';

export interface WriteFailure extends Pick<ApiError, 'status' | 'code' | 'fields'> {
  /** After a 410, true once the items that are not deleted have been taken out of the write. */
  isSeparated?: boolean;
}

export interface QueuedWrite {
  /** The idempotency key. Another operation is never sent under the same id. */
  id: string;
  /** Orders the queue, and is the storage key. An inserted write has a fractional one. */
  sequence: number;
  createdAt: string;
  operation: WriteOperation;
  /** The server's rejection. A write that has one is not sent again. */
  failure?: WriteFailure;
}

export type QueuedPut = QueuedWrite & { operation: PutOperation };

export type SyncState = { status: 'pending' } | { status: 'failed'; write: QueuedWrite };

export function getSyncState(write: QueuedWrite): SyncState {
  return write.failure ? { status: 'failed', write } : { status: 'pending' };
}

/** A write to a deleted record (410) cannot succeed, whatever the user changes. */
export function isRejectedAsDeleted(write: QueuedWrite): boolean {
  return write.failure?.status === 410;
}

/** Tells whether saving a form can succeed, given the state of its record. */
export function canSaveRecord(syncState: SyncState | undefined): boolean {
  return syncState?.status !== 'failed' || !isRejectedAsDeleted(syncState.write);
}
