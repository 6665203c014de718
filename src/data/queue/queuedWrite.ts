import type { ApiError } from '@/api/apiError';
import type { PutOperation, WriteOperation } from '@/api/writes';

export type WriteFailure = Pick<ApiError, 'status' | 'code' | 'fields'>;

export interface QueuedWrite {
  /** The idempotency key. A write with another operation always has another id. */
  id: string;
  /** The position in the queue, and the storage key. */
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
