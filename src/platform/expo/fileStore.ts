import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileStore } from '@/platform/files';

import { deleteIfPresent } from './deleteIfPresent';
import { openPdf } from './openPdf';

// The cache subdirectories into which the Expo modules of these names copy their results.
const TEMPORARY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];

export const fileStore: FileStore = {
  saveFile: async (userId, name, bytes) => {
    const partialFile = getUserFile(userId, `${name}.partial`);

    partialFile.create({ intermediates: true, overwrite: true });
    partialFile.write(bytes);
    partialFile.moveSync(getUserFile(userId, name), { overwrite: true });
  },

  findFile: async (userId, name) => {
    const file = getUserFile(userId, name);

    return file.exists ? { uri: file.uri, sizeBytes: file.size } : undefined;
  },

  listFileNames: async (userId) => {
    const directory = getUserDirectory(userId);

    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  removeFile: async (userId, name) => deleteIfPresent(getUserFile(userId, name)),

  removeAllFiles: async (userId) => {
    deleteIfPresent(getUserDirectory(userId));
    TEMPORARY_DIRECTORY_NAMES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name)));

    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },

  removeTemporaryFile: async (uri) => {
    // A URI outside the cache could be the user's original.
    if (uri.startsWith(Paths.cache.uri)) {
      deleteIfPresent(new File(uri));
    }
  },

  readBytes: (uri) => new File(uri).bytes(),

  createFormData: async ({ uri, name, contentType }) => {
    const formData = new FormData();

    // React Native streams a part of this shape from disk. The DOM's types do not describe it.
    formData.append('file', { uri, name, type: contentType } as unknown as Blob);

    return formData;
  },

  openPdf,
};

function getUserDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'attachments', userId);
}

function getUserFile(userId: string, name: string): File {
  return new File(getUserDirectory(userId), name);
}
