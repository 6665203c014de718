import type { AxiosRequestConfig } from 'axios';

import type { components } from '@/generated/api';

import { type CollectionName, FEED_PATHS } from './feeds';
import type { HttpClient } from './httpClient';

type Schemas = components['schemas'];

/** The fields by which the write queue relates the records of any collection. */
export interface RecordIdentity {
  id: string;
  personId?: string;
  splitGroupId?: string | null;
}

/** Without `updateMask` it creates its items; with it, it edits them. A split credit is sent whole. */
export interface PutOperation {
  type: 'put';
  collection: CollectionName;
  items: readonly RecordIdentity[];
  updateMask?: readonly string[];
}

export type WriteOperation =
  | PutOperation
  | { type: 'delete'; collection: CollectionName; recordId: string }
  | { type: 'setRole'; role: Schemas['AccountUpdate']['role'] }
  | { type: 'sendMessage'; threadId: string; message: Schemas['NewMessage'] };

export function isCreation(
  operation: WriteOperation,
): operation is PutOperation & { updateMask: undefined } {
  return operation.type === 'put' && !operation.updateMask;
}

export async function sendWrite(
  http: HttpClient,
  operation: WriteOperation,
  idempotencyKey: string,
): Promise<void> {
  await http.request({
    ...buildRequest(operation),
    headers: { 'Idempotency-Key': idempotencyKey },
    // A captive portal's 200 must not count as an acknowledgement.
    validateStatus: (status) => status === 204,
  });
}

function buildRequest(operation: WriteOperation): AxiosRequestConfig {
  switch (operation.type) {
    case 'put':
      return {
        method: 'PUT',
        url: FEED_PATHS[operation.collection],
        data: { items: operation.items, updateMask: operation.updateMask },
      };
    case 'delete':
      return { method: 'DELETE', url: `${FEED_PATHS[operation.collection]}/${operation.recordId}` };
    case 'setRole':
      return { method: 'PUT', url: '/account', data: { role: operation.role } };
    case 'sendMessage':
      return {
        method: 'POST',
        url: `/threads/${operation.threadId}/messages`,
        data: operation.message,
      };
  }
}
