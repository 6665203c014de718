import { randomUUID } from 'node:crypto';

import type { WriteOperation } from '@/api/writes';
import { StorageError } from '@/data/storage/scopedStorage';
import { FakeStorage } from '@test/fakes/storage';

import { loadWriteQueue } from './writeQueue';

function buildDeletions(count: number): WriteOperation[] {
  return Array.from({ length: count }, () => ({
    type: 'delete',
    collection: 'credits',
    recordId: randomUUID(),
  }));
}

async function createQueue(operations: WriteOperation[]) {
  const storage = new FakeStorage();
  const queue = await loadWriteQueue(storage, randomUUID);

  await queue.enqueueWrites(operations);

  return {
    storage,
    queue,
    reloadWrites: async () => (await loadWriteQueue(storage, randomUUID)).listWrites(),
  };
}

it('restores more than nine writes in their order', async () => {
  const operations = buildDeletions(12);
  const { reloadWrites } = await createQueue(operations);

  expect((await reloadWrites()).map((write) => write.operation)).toEqual(operations);
});

it('restores the failure of a write', async () => {
  const { queue, reloadWrites } = await createQueue(buildDeletions(1));
  const failure = { status: 403, code: 'forbidden', fields: undefined } as const;

  await queue.markFailed(queue.listWrites()[0]!, failure);

  expect((await reloadWrites())[0]?.failure).toEqual(failure);
});

it('replaces a write at the same index', async () => {
  const [first, second, replacement] = buildDeletions(3);
  const { queue, reloadWrites } = await createQueue([first!, second!]);

  await queue.replaceWrite(queue.listWrites()[0]!, replacement!);

  expect((await reloadWrites()).map((write) => write.operation)).toEqual([replacement, second]);
});

it('gives a replacement a new idempotency key', async () => {
  const { queue } = await createQueue(buildDeletions(1));
  const write = queue.listWrites()[0]!;

  await queue.replaceWrite(write, write.operation);

  expect(queue.listWrites()[0]?.id).not.toBe(write.id);
});

it('appends none of the operations when storage has room for only some', async () => {
  const { storage, queue, reloadWrites } = await createQueue([]);
  storage.capacityBytes = 400;

  await expect(queue.enqueueWrites(buildDeletions(3))).rejects.toThrow(StorageError);

  expect([...queue.listWrites(), ...(await reloadWrites())]).toEqual([]);
});

it('opens a write stored in format version 1', async () => {
  const storage = new FakeStorage();
  await storage.setItem(
    'queue:7',
    '{"formatVersion":1,"write":{"id":"a","sequence":7,"createdAt":"2027-01-09T10:00:00.000Z","operation":{"type":"setRole","role":"hr"}}}',
  );

  const queue = await loadWriteQueue(storage, randomUUID);

  expect(queue.listWrites()).toMatchObject([
    { id: 'a', operation: { type: 'setRole', role: 'hr' } },
  ]);
});

it('refuses to open an unknown format version', async () => {
  const storage = new FakeStorage();
  await storage.setItem('queue:1', '{"formatVersion":2}');

  await expect(loadWriteQueue(storage, randomUUID)).rejects.toThrow(
    'formatVersion must be 1, got 2',
  );
});

it('restores an inserted write between its neighbours', async () => {
  const [first, inserted, last] = buildDeletions(3);
  const { queue, reloadWrites } = await createQueue([first!, last!]);

  await queue.insertWriteAfter(queue.listWrites()[0]!, inserted!);

  expect((await reloadWrites()).map(({ operation }) => operation)).toEqual([first, inserted, last]);
});
