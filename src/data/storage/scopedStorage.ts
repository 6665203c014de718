import type { KeyValueStorage } from '@/platform/keyValueStorage';

/** The device could not store a value, usually because its storage is full. */
export class StorageError extends Error {
  constructor(key: string, cause: unknown) {
    super(`cannot store key "${key}"`, { cause });

    this.name = 'StorageError';
  }
}

/**
 * Returns the part of `storage` under `prefix`. After `signal` aborts it refuses changes, so work
 * that outlives a sign-out cannot leave data behind or alter the next session's.
 */
export function createScopedStorage(
  storage: KeyValueStorage,
  prefix: string,
  signal?: AbortSignal,
): KeyValueStorage {
  async function applyChange(key: string, change: () => Promise<void>): Promise<void> {
    if (signal?.aborted) {
      throw new StorageError(key, new Error(`storage scope "${prefix}" is closed`));
    }

    try {
      await change();
    } catch (error) {
      throw new StorageError(key, error);
    }
  }

  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => applyChange(key, () => storage.setItem(prefix + key, value)),
    removeItems: (keys) =>
      applyChange(keys.join(), () => storage.removeItems(keys.map((key) => prefix + key))),
    listKeys: async () =>
      (await storage.listKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export async function clearStorage(storage: KeyValueStorage): Promise<void> {
  await storage.removeItems(await storage.listKeys());
}

/** Parses every value of `storage` as JSON, in no particular order. */
export async function readJsonValues<Value>(storage: KeyValueStorage): Promise<Value[]> {
  const keys = await storage.listKeys();
  const values = await Promise.all(keys.map((key) => storage.getItem(key)));

  return values.filter((value) => value !== null).map((value) => JSON.parse(value) as Value);
}
