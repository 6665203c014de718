import { fetchFile } from '@/api/files';
import type { HttpClient } from '@/api/httpClient';
import { StorageError } from '@/data/storage/scopedStorage';
import {
  ATTACHMENT_EXTENSIONS,
  type AttachmentContentType,
  buildFileUri,
  getFileId,
} from '@/domain/attachments';
import type { Bytes, FileStore, LocalFile } from '@/platform/files';

export interface AttachmentFile extends LocalFile {
  contentType: AttachmentContentType;
}

export interface AttachmentContent {
  contentType: AttachmentContentType;
  bytes: Bytes;
}

/** The device's copies of one user's attachments, by `/files/<id>` URI. */
export interface AttachmentFiles {
  saveFile: (fileUri: string, content: AttachmentContent) => Promise<void>;
  findFile: (fileUri: string) => Promise<AttachmentFile | undefined>;
  /**
   * Downloads the file unless the device has it. The `ApiError` has status 404 while the device
   * that attached the file has not uploaded it.
   */
  getFile: (fileUri: string) => Promise<AttachmentFile>;
}

export function createAttachmentFiles(
  fileStore: FileStore,
  http: HttpClient,
  userId: string,
  signal: AbortSignal,
): AttachmentFiles {
  async function saveFile(fileUri: string, content: AttachmentContent): Promise<void> {
    const name = getFileName(fileUri, content.contentType);

    // Work that outlives a sign-out must leave no file behind.
    if (signal.aborted) {
      throw new StorageError(name, new Error('the session has ended'));
    }

    try {
      await fileStore.saveFile(userId, name, content.bytes);
    } catch (error) {
      throw new StorageError(name, error);
    }
  }

  async function findFile(fileUri: string): Promise<AttachmentFile | undefined> {
    for (const contentType of Object.keys(ATTACHMENT_EXTENSIONS) as AttachmentContentType[]) {
      const name = getFileName(fileUri, contentType);
      const file = await fileStore.findFile(userId, name);

      if (file) {
        return { ...file, name, contentType };
      }
    }

    return undefined;
  }

  async function downloadFile(fileUri: string): Promise<AttachmentFile> {
    await saveFile(fileUri, await fetchFile(http, fileUri));

    const file = await findFile(fileUri);

    if (!file) {
      throw new Error(`${fileUri} was removed during its download`);
    }

    return file;
  }

  return {
    saveFile,
    findFile,
    getFile: async (fileUri) => (await findFile(fileUri)) ?? downloadFile(fileUri),
  };
}

/** The inverse of `getFileName`. */
export function parseFileUri(fileName: string): string {
  return buildFileUri(fileName.replace(/\..*/, ''));
}

function getFileName(fileUri: string, contentType: AttachmentContentType): string {
  return `${getFileId(fileUri)}.${ATTACHMENT_EXTENSIONS[contentType]}`;
}
