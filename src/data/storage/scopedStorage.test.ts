import { FakeStorage } from '@test/fakes/storage';

import { clearStorage, createScopedStorage, StorageError } from './scopedStorage';

it("clears only its own prefix's keys", async () => {
  const storage = new FakeStorage();
  await storage.setItem('first:key', '1');
  await storage.setItem('second:key', '2');

  await clearStorage(createScopedStorage(storage, 'first:'));

  expect(await storage.listKeys()).toEqual(['second:key']);
});

it('refuses a write after its signal aborts', async () => {
  const storage = createScopedStorage(new FakeStorage(), 'first:', AbortSignal.abort());

  await expect(storage.setItem('key', '1')).rejects.toThrow(StorageError);
});
