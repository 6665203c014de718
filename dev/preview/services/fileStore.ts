import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import type { FileStore } from '@/platform/files';

const database = createStore('pentad-files', 'files');
const objectUrls = new Map<string, string>();

/** Keeps blobs in IndexedDB under `<user id>/<name>`. A file's URI is an object URL. */
export const fileStore: FileStore = {
  saveFile: (userId, name, bytes) => {
    const type = name.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg';

    return set(`${userId}/${name}`, new Blob([bytes], { type }), database);
  },

  findFile: async (userId, name) => {
    const key = `${userId}/${name}`;
    const blob = await get<Blob>(key, database);

    if (!blob) {
      return undefined;
    }

    const uri = objectUrls.get(key) ?? URL.createObjectURL(blob);

    objectUrls.set(key, uri);

    return { uri, sizeBytes: blob.size };
  },

  listFileNames: async (userId) =>
    (await listUserKeys(userId)).map((key) => key.slice(userId.length + 1)),

  removeFile: (userId, name) => del(`${userId}/${name}`, database),

  removeAllFiles: async (userId) => {
    objectUrls.forEach((uri) => URL.revokeObjectURL(uri));
    objectUrls.clear();

    await delMany(await listUserKeys(userId), database);
  },

  removeTemporaryFile: async (uri) => URL.revokeObjectURL(uri),

  readBytes,

  createFormData: async ({ uri, name, contentType }) => {
    const formData = new FormData();

    formData.append('file', new File([await readBytes(uri)], name, { type: contentType }));

    return formData;
  },

  openPdf: async (uri) => void window.open(uri),
};

async function listUserKeys(userId: string): Promise<string[]> {
  return (await keys<string>(database)).filter((key) => key.startsWith(`${userId}/`));
}

async function readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(uri);

  return new Uint8Array(await response.arrayBuffer());
}
