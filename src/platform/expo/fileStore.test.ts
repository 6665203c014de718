import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { fileStore } from './fileStore';

jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const BYTES = new Uint8Array([1, 2, 3]);

async function createUserWithFile() {
  const userId = randomUUID();

  await fileStore.saveFile(userId, 'photo.jpg', BYTES);

  return userId;
}

function createFile(...path: ConstructorParameters<typeof File>) {
  const file = new File(...path);

  file.create({ intermediates: true, overwrite: true });

  return file;
}

it("stores a file under the user's id in the documents directory", async () => {
  const userId = await createUserWithFile();

  expect(await fileStore.findFile(userId, 'photo.jpg')).toEqual({
    uri: `${Paths.document.uri}attachments/${userId}/photo.jpg`,
    sizeBytes: 3,
  });
});

it('leaves no partial file after a save', async () => {
  expect(await fileStore.listFileNames(await createUserWithFile())).toEqual(['photo.jpg']);
});

it('does not find a file whose write failed', async () => {
  const userId = randomUUID();
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('no space left on device');
  });

  await expect(fileStore.saveFile(userId, 'photo.jpg', BYTES)).rejects.toThrow('no space');

  expect(await fileStore.findFile(userId, 'photo.jpg')).toBeUndefined();
});

it("removes one user's files and keeps another's", async () => {
  const userIds = [await createUserWithFile(), await createUserWithFile()] as const;

  await fileStore.removeAllFiles(userIds[0]);

  expect(await Promise.all(userIds.map(fileStore.listFileNames))).toEqual([[], ['photo.jpg']]);
});

it("clears the pickers' copies and the image cache with the user's files", async () => {
  const pickedFile = createFile(Paths.cache, 'ImagePicker', 'original.heic');

  await fileStore.removeAllFiles(randomUUID());

  expect(pickedFile.exists).toBe(false);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

it('removes a temporary file only from the cache', async () => {
  const files = [createFile(Paths.cache, 'copy.jpg'), createFile(Paths.document, 'original.jpg')];

  await Promise.all(files.map((file) => fileStore.removeTemporaryFile(file.uri)));

  expect(files.map((file) => file.exists)).toEqual([false, true]);
});
