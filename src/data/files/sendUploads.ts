import type { QueryClient } from '@tanstack/react-query';

import { ApiError } from '@/api/apiError';
import { putFile } from '@/api/files';
import type { HttpClient } from '@/api/httpClient';
import { getAttachedFileUri } from '@/domain/attachments';
import type { FileStore } from '@/platform/files';

import type { AttachmentFiles } from './attachmentFiles';
import { listServerRecords } from './attachmentRecords';
import type { UploadQueue, UploadState } from './uploadQueue';

interface UploadContext {
  http: HttpClient;
  queryClient: QueryClient;
  fileStore: FileStore;
  files: AttachmentFiles;
  uploadQueue: UploadQueue;
}

/** Uploads, one at a time, each pending file whose record the server has acknowledged. */
export async function sendUploads(context: UploadContext): Promise<void> {
  const { queryClient, uploadQueue } = context;
  const acknowledgedFileUris = new Set(listServerRecords(queryClient).map(getAttachedFileUri));

  for (const { fileUri, state } of uploadQueue.listUploads()) {
    if (state.status === 'pending' && acknowledgedFileUris.has(fileUri)) {
      await uploadQueue.setUploadState(fileUri, await sendUpload(context, fileUri));
    }
  }
}

async function sendUpload(context: UploadContext, fileUri: string): Promise<UploadState> {
  const file = await context.files.findFile(fileUri);

  if (!file) {
    return { status: 'failed', code: 'invalid_file' };
  }

  try {
    await putFile(context.http, fileUri, await context.fileStore.createFormData(file));

    return { status: 'finished' };
  } catch (error) {
    if (error instanceof ApiError && error.kind === 'rejected') {
      return getRejectedState(error);
    }

    throw error;
  }
}

function getRejectedState({ status, code }: ApiError): UploadState {
  // Another device has deleted the record or replaced its file.
  if (status === 410) {
    return { status: 'finished' };
  }

  // A reverse proxy's rejection has no code.
  const defaultCode = status === 413 ? 'payload_too_large' : 'invalid_request';

  return { status: 'failed', code: code ?? defaultCode };
}
