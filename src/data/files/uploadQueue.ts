import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ErrorCode } from '@/api/apiError';
import { createScopedStorage, readJsonValues } from '@/data/storage/scopedStorage';
import { createSerialExecutor } from '@/lib/serialExecutor';
import type { KeyValueStorage } from '@/platform/keyValueStorage';

const FORMAT_VERSION = 1;

export type UploadState =
  { status: 'pending' } | { status: 'failed'; code: ErrorCode } | { status: 'finished' };

/** A file that was attached on this device. It stays listed for as long as the file is kept. */
export interface Upload {
  fileUri: string;
  /** The records that were saved with the file. */
  recordIds: readonly string[];
  createdAtMs: number;
  state: UploadState;
}

interface StoredUpload {
  formatVersion: number;
  upload: Upload;
}

/** The durable list of uploads, oldest first. `store` changes only after storage has. */
export interface UploadQueue {
  store: StoreApi<{ uploads: readonly Upload[] }>;
  listUploads: () => readonly Upload[];
  /** Call it before saving the records, so that a crash cannot leave them without their file. */
  enqueueUpload: (fileUri: string, recordIds: readonly string[]) => Promise<void>;
  /** Does nothing if the upload has been removed. */
  setUploadState: (fileUri: string, state: UploadState) => Promise<void>;
  removeUpload: (fileUri: string) => Promise<void>;
}

export async function loadUploadQueue(durableStorage: KeyValueStorage): Promise<UploadQueue> {
  const storage = createScopedStorage(durableStorage, 'upload:');
  const store: UploadQueue['store'] = createStore(() => ({ uploads: [] as readonly Upload[] }));
  const runSerially = createSerialExecutor();

  function listUploads(): readonly Upload[] {
    return store.getState().uploads;
  }

  function listOtherUploads(fileUri: string): Upload[] {
    return listUploads().filter((upload) => upload.fileUri !== fileUri);
  }

  function publishUploads(uploads: Upload[]): void {
    store.setState({
      uploads: uploads.sort((first, second) => first.createdAtMs - second.createdAtMs),
    });
  }

  async function saveUpload(upload: Upload): Promise<void> {
    const storedUpload: StoredUpload = { formatVersion: FORMAT_VERSION, upload };

    await storage.setItem(upload.fileUri, JSON.stringify(storedUpload));
    publishUploads([...listOtherUploads(upload.fileUri), upload]);
  }

  async function setUploadState(fileUri: string, state: UploadState): Promise<void> {
    const upload = listUploads().find((candidate) => candidate.fileUri === fileUri);

    if (upload) {
      await saveUpload({ ...upload, state });
    }
  }

  async function removeUpload(fileUri: string): Promise<void> {
    await storage.removeItems([fileUri]);
    publishUploads(listOtherUploads(fileUri));
  }

  publishUploads((await readJsonValues<StoredUpload>(storage)).map(parseStoredUpload));

  return {
    store,
    listUploads,
    enqueueUpload: (fileUri, recordIds) =>
      runSerially(() =>
        saveUpload({ fileUri, recordIds, createdAtMs: Date.now(), state: { status: 'pending' } }),
      ),
    setUploadState: (fileUri, state) => runSerially(() => setUploadState(fileUri, state)),
    removeUpload: (fileUri) => runSerially(() => removeUpload(fileUri)),
  };
}

function parseStoredUpload({ formatVersion, upload }: StoredUpload): Upload {
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`upload formatVersion must be ${FORMAT_VERSION}, got ${formatVersion}`);
  }

  return upload;
}
