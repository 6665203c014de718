import { FakeStorage } from '@test/fakes/storage';

import { createChunkedStorage } from './chunkedStorage';

const LONG_VALUE = 'щ'.repeat(2_500_000);

function createStorages() {
  const deviceStorage = new FakeStorage();

  return { deviceStorage, storage: createChunkedStorage(deviceStorage) };
}

it("reads back a value over Android's 2 MB limit", async () => {
  const { storage } = createStorages();

  await storage.setItem('key', LONG_VALUE);

  expect((await storage.getItem('key')) === LONG_VALUE).toBe(true);
});

it('keeps a surrogate pair whole at a chunk boundary', async () => {
  const { storage } = createStorages();
  const value = `a${'😀'.repeat(400_000)}`;

  await storage.setItem('key', value);

  expect((await storage.getItem('key')) === value).toBe(true);
});

it('reads back a value that looks like a manifest', async () => {
  const { storage } = createStorages();

  await storage.setItem('key', '#chunks:text');

  expect(await storage.getItem('key')).toBe('#chunks:text');
});

it('keeps the old value when a long write fails part of the way', async () => {
  const { deviceStorage, storage } = createStorages();
  await storage.setItem('key', LONG_VALUE);
  deviceStorage.capacityBytes = deviceStorage.storedBytes + 1_500_000;

  await expect(storage.setItem('key', 'ж'.repeat(2_500_000))).rejects.toThrow('full');

  expect((await storage.getItem('key')) === LONG_VALUE).toBe(true);
});

it('frees the chunks of a replaced value', async () => {
  const { deviceStorage, storage } = createStorages();
  await storage.setItem('key', LONG_VALUE);

  await storage.setItem('key', 'short');

  expect(await deviceStorage.listKeys()).toEqual(['key']);
});

it('removes the chunks of an interrupted first write with their key', async () => {
  const { deviceStorage, storage } = createStorages();
  deviceStorage.capacityBytes = 1_500_000;
  await expect(storage.setItem('key', LONG_VALUE)).rejects.toThrow('full');

  await storage.removeItems(await storage.listKeys());

  expect(await deviceStorage.listKeys()).toEqual([]);
});
