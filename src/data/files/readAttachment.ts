import { hasPdfHeader, MAX_PDF_BYTES } from '@/domain/attachments';
import { logError } from '@/lib/logError';
import type { FileServices, LocalFile } from '@/platform/files';

import type { AttachmentContent } from './attachmentFiles';
import { compressPhoto } from './compressPhoto';

export type InvalidAttachmentReason = 'unreadablePhoto' | 'notPdf' | 'pdfTooLarge';

export class InvalidAttachmentError extends Error {
  readonly reason: InvalidAttachmentReason;

  constructor(reason: InvalidAttachmentReason, cause?: unknown) {
    super(`the picked file cannot be attached: ${reason}`, { cause });

    this.name = 'InvalidAttachmentError';
    this.reason = reason;
  }
}

/** Re-encodes a picked photo, and deletes the picker's copy, which may hold location data. */
export async function readPhoto(services: FileServices, uri: string): Promise<AttachmentContent> {
  try {
    const image = await services.decodeImage(uri);
    const bytes = await compressPhoto(image).finally(image.release);

    return { contentType: 'image/jpeg', bytes };
  } catch (error) {
    throw new InvalidAttachmentError('unreadablePhoto', error);
  } finally {
    await services.fileStore.removeTemporaryFile(uri).catch(logError);
  }
}

/** Checks a picked PDF, and deletes the picker's copy. */
export async function readPdf(services: FileServices, file: LocalFile): Promise<AttachmentContent> {
  try {
    if (file.sizeBytes > MAX_PDF_BYTES) {
      throw new InvalidAttachmentError('pdfTooLarge');
    }

    const bytes = await services.fileStore.readBytes(file.uri);

    if (!hasPdfHeader(bytes)) {
      throw new InvalidAttachmentError('notPdf');
    }

    return { contentType: 'application/pdf', bytes };
  } finally {
    await services.fileStore.removeTemporaryFile(file.uri).catch(logError);
  }
}
