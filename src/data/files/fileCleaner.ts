import type { QueryClient } from '@tanstack/react-query';

import type { WriteQueue } from '@/data/queue/writeQueue';
import { getAttachedFileUri } from '@/domain/attachments';
import type { FileStore } from '@/platform/files';

import { parseFileUri } from './attachmentFiles';
import { listQueuedRecords, listServerRecords } from './attachmentRecords';
import type { FormDraftStore } from './formDraftStore';
import type { UploadQueue } from './uploadQueue';

interface CleanerContext {
  userId: string;
  fileStore: FileStore;
  queryClient: QueryClient;
  writeQueue: WriteQueue;
  uploadQueue: UploadQueue;
  draftStore: FormDraftStore;
}

export interface FileCleaner {
  /** Call it only after a complete sync: an incomplete cache makes files look unused. */
  removeUnusedFiles: () => Promise<void>;
  /** Protects the files of an open form, which no record refers to yet. Returns the undo function. */
  suspendCleanup: () => () => void;
}

export function createFileCleaner(context: CleanerContext): FileCleaner {
  const { userId, fileStore, uploadQueue, draftStore } = context;
  let suspensionCount = 0;

  async function removeUnusedFiles(): Promise<void> {
    const fileNames = await fileStore.listFileNames(userId);

    if (suspensionCount > 0 || draftStore.getInterruptedDraft()) {
      return;
    }

    const usedFileUris = collectUsedFileUris(context);

    for (const name of fileNames) {
      const fileUri = parseFileUri(name);

      if (!usedFileUris.has(fileUri)) {
        await uploadQueue.removeUpload(fileUri);
        await fileStore.removeFile(userId, name);
      }
    }
  }

  function suspendCleanup(): () => void {
    suspensionCount += 1;

    return () => {
      suspensionCount -= 1;
    };
  }

  return { removeUnusedFiles, suspendCleanup };
}

// A file that was attached here is kept until its records are deleted, even after a replacement.
function collectUsedFileUris(context: CleanerContext): Set<string | undefined> {
  const records = [
    ...listServerRecords(context.queryClient),
    ...listQueuedRecords(context.writeQueue),
  ];
  const recordIds = new Set(records.map((record) => record.id));
  const keptUploads = context.uploadQueue
    .listUploads()
    .filter((upload) => upload.recordIds.some((id) => recordIds.has(id)));

  return new Set([
    ...records.map(getAttachedFileUri),
    ...keptUploads.map((upload) => upload.fileUri),
  ]);
}
