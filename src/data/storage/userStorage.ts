import type { KeyValueStorage } from '@/platform/keyValueStorage';

import { createScopedStorage } from './scopedStorage';

export interface UserStorage {
  /** Copies of server data. Signing in discards them. */
  cacheStorage: KeyValueStorage;
  /** Data that exists only on this device, such as the write queue. Only sign-out discards it. */
  durableStorage: KeyValueStorage;
}

export function createUserStorage(
  storage: KeyValueStorage,
  userId: string,
  signal?: AbortSignal,
): UserStorage {
  return {
    cacheStorage: createScopedStorage(storage, `user:${userId}:cache:`, signal),
    durableStorage: createScopedStorage(storage, `user:${userId}:durable:`, signal),
  };
}
