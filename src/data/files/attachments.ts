import type { QueryClient } from '@tanstack/react-query';

import type { HttpClient } from '@/api/httpClient';
import type { WriteQueue } from '@/data/queue/writeQueue';
import { createSyncScheduler, type SyncScheduler } from '@/data/sync/syncScheduler';
import { buildFileUri } from '@/domain/attachments';
import { logError } from '@/lib/logError';
import type { FileServices, LocalFile } from '@/platform/files';
import type { KeyValueStorage } from '@/platform/keyValueStorage';

import {
  type AttachmentContent,
  type AttachmentFiles,
  createAttachmentFiles,
} from './attachmentFiles';
import { createFileCleaner, type FileCleaner } from './fileCleaner';
import { type FormDraftStore, loadFormDraftStore } from './formDraftStore';
import { readPdf, readPhoto } from './readAttachment';
import { sendUploads } from './sendUploads';
import { loadUploadQueue, type UploadQueue } from './uploadQueue';

interface AttachmentDependencies {
  services: FileServices & { createId: () => string };
  userId: string;
  signal: AbortSignal;
  http: HttpClient;
  durableStorage: KeyValueStorage;
  queryClient: QueryClient;
  writeQueue: WriteQueue;
  syncScheduler: SyncScheduler;
}

/** The certificates and scans of the signed-in user. */
export interface Attachments {
  /** Stores a picked photo on the device and returns its new `/files/<id>` URI. */
  importPhoto: (uri: string) => Promise<string>;
  importPdf: (file: LocalFile) => Promise<string>;
  findFile: AttachmentFiles['findFile'];
  getFile: AttachmentFiles['getFile'];
  retryUpload: (fileUri: string) => Promise<void>;
  suspendCleanup: FileCleaner['suspendCleanup'];
  uploadQueue: UploadQueue;
  /** Separate from the account's scheduler, so that a slow upload delays no write. */
  uploadScheduler: SyncScheduler;
  draftStore: FormDraftStore;
}

export async function loadAttachments(dependencies: AttachmentDependencies): Promise<Attachments> {
  const { services, userId, signal, http, durableStorage, syncScheduler } = dependencies;
  const { fileStore } = services;

  const files = createAttachmentFiles(fileStore, http, userId, signal);
  const uploadQueue = await loadUploadQueue(durableStorage);
  const draftStore = await loadFormDraftStore(durableStorage);

  const context = { ...dependencies, fileStore, files, uploadQueue, draftStore };
  const cleaner = createFileCleaner(context);
  const uploadScheduler = createSyncScheduler(() => sendUploads(context), signal);

  syncScheduler.store.subscribe(({ isSyncing, error }) => {
    if (!isSyncing && error === undefined && !signal.aborted) {
      void uploadScheduler.requestSync();
      cleaner.removeUnusedFiles().catch(logError);
    }
  });

  async function addFile(content: AttachmentContent): Promise<string> {
    const fileUri = buildFileUri(services.createId());

    await files.saveFile(fileUri, content);

    return fileUri;
  }

  async function retryUpload(fileUri: string): Promise<void> {
    await uploadQueue.setUploadState(fileUri, { status: 'pending' });
    void uploadScheduler.requestSync();
  }

  return {
    importPhoto: async (uri) => addFile(await readPhoto(services, uri)),
    importPdf: async (file) => addFile(await readPdf(services, file)),
    findFile: files.findFile,
    getFile: files.getFile,
    retryUpload,
    suspendCleanup: cleaner.suspendCleanup,
    uploadQueue,
    uploadScheduler,
    draftStore,
  };
}
