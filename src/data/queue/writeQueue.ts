import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WriteOperation } from '@/api/writes';
import { createScopedStorage, readJsonValues } from '@/data/storage/scopedStorage';
import { createSerialExecutor } from '@/lib/serialExecutor';
import type { KeyValueStorage } from '@/platform/keyValueStorage';

import type { QueuedWrite, WriteFailure } from './queuedWrite';

const FORMAT_VERSION = 1;

interface StoredWrite {
  formatVersion: number;
  write: QueuedWrite;
}

/** The durable, ordered list of unsent writes. `store` changes only after storage has. */
export interface WriteQueue {
  store: StoreApi<{ writes: readonly QueuedWrite[] }>;
  listWrites(): readonly QueuedWrite[];
  /** Appends all of `operations`, or rejects and appends none. */
  enqueueWrites(operations: readonly WriteOperation[]): Promise<void>;
  insertWriteAfter(write: QueuedWrite, operation: WriteOperation): Promise<void>;
  /** Puts a pending write with a new id at the index of `write`. */
  replaceWrite(write: QueuedWrite, operation: WriteOperation): Promise<void>;
  markFailed(write: QueuedWrite, failure: WriteFailure): Promise<void>;
  removeWrites(writeIds: ReadonlySet<string>): Promise<void>;
}

export async function loadWriteQueue(
  durableStorage: KeyValueStorage,
  createId: () => string,
): Promise<WriteQueue> {
  // Each write has its own key, so saving one costs the same however long the queue is.
  const storage = createScopedStorage(durableStorage, 'queue:');
  const storedWrites = await readWrites(storage);
  const store: WriteQueue['store'] = createStore(() => ({ writes: storedWrites }));
  const runSerially = createSerialExecutor();

  function listWrites(): readonly QueuedWrite[] {
    return store.getState().writes;
  }

  async function enqueueWrites(operations: readonly WriteOperation[]): Promise<void> {
    const firstSequence = (listWrites().at(-1)?.sequence ?? 0) + 1;
    const createdAt = new Date().toISOString();
    const newWrites = operations.map((operation, index) => ({
      id: createId(),
      sequence: firstSequence + index,
      createdAt,
      operation,
    }));

    try {
      for (const write of newWrites) {
        await saveWrite(storage, write);
      }
    } catch (error) {
      await storage.removeItems(newWrites.map(getStorageKey));
      throw error;
    }

    store.setState({ writes: [...listWrites(), ...newWrites] });
  }

  async function insertWriteAfter(previous: QueuedWrite, operation: WriteOperation): Promise<void> {
    const next = listWrites().find((write) => write.sequence > previous.sequence);
    const sequence = next ? (previous.sequence + next.sequence) / 2 : previous.sequence + 1;
    const write = { id: createId(), sequence, createdAt: previous.createdAt, operation };

    await saveWrite(storage, write);
    store.setState({ writes: [...listWrites(), write].sort(compareWrites) });
  }

  async function overwriteWrite(writeId: string, replacement: QueuedWrite): Promise<void> {
    if (!listWrites().some((write) => write.id === writeId)) {
      throw new Error(`write ${writeId} is not in the queue`);
    }

    await saveWrite(storage, replacement);
    store.setState({
      writes: listWrites().map((write) => (write.id === writeId ? replacement : write)),
    });
  }

  async function removeWrites(writeIds: ReadonlySet<string>): Promise<void> {
    const removedWrites = listWrites().filter((write) => writeIds.has(write.id));

    if (removedWrites.length > 0) {
      await storage.removeItems(removedWrites.map(getStorageKey));
      store.setState({ writes: listWrites().filter((write) => !writeIds.has(write.id)) });
    }
  }

  return {
    store,
    listWrites,
    enqueueWrites: (operations) => runSerially(() => enqueueWrites(operations)),
    insertWriteAfter: (write, operation) => runSerially(() => insertWriteAfter(write, operation)),
    replaceWrite: ({ id, sequence, createdAt }, operation) =>
      runSerially(() => overwriteWrite(id, { id: createId(), sequence, createdAt, operation })),
    markFailed: (write, failure) =>
      runSerially(() => overwriteWrite(write.id, { ...write, failure })),
    removeWrites: (writeIds) => runSerially(() => removeWrites(writeIds)),
  };
}

function compareWrites(first: QueuedWrite, second: QueuedWrite): number {
  return first.sequence - second.sequence;
}

function getStorageKey(write: QueuedWrite): string {
  return String(write.sequence);
}

function saveWrite(storage: KeyValueStorage, write: QueuedWrite): Promise<void> {
  const storedWrite: StoredWrite = { formatVersion: FORMAT_VERSION, write };

  return storage.setItem(getStorageKey(write), JSON.stringify(storedWrite));
}

async function readWrites(storage: KeyValueStorage): Promise<readonly QueuedWrite[]> {
  const storedWrites = await readJsonValues<StoredWrite>(storage);

  for (const { formatVersion } of storedWrites) {
    if (formatVersion !== FORMAT_VERSION) {
      throw new Error(`queue formatVersion must be ${FORMAT_VERSION}, got ${formatVersion}`);
    }
  }

  return storedWrites.map(({ write }) => write).sort(compareWrites);
}
