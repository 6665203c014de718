import type { CreditEntry, EducationRecord } from './models';

export const MAX_PHOTO_DIMENSION = 1600;
/** A photo must be smaller than this. */
export const PHOTO_SIZE_LIMIT_BYTES = 1_000_000;
export const MAX_PDF_BYTES = 10 * 1024 * 1024;

export const ATTACHMENT_EXTENSIONS = { 'image/jpeg': 'jpg', 'application/pdf': 'pdf' } as const;

export type AttachmentContentType = keyof typeof ATTACHMENT_EXTENSIONS;

/** A record that can refer to a file. */
export type AttachmentRecord = CreditEntry | EducationRecord;

const FILE_URI_PREFIX = '/files/';

// PDF readers accept other bytes before the header.
const PDF_HEADER_SEARCH_BYTES = 1024;

export function buildFileUri(fileId: string): string {
  return FILE_URI_PREFIX + fileId;
}

export function getFileId(fileUri: string): string {
  return fileUri.slice(FILE_URI_PREFIX.length);
}

export function getAttachedFileUri(record: AttachmentRecord): string | undefined {
  return ('issuedOn' in record ? record.scanUri : record.certificateUri) ?? undefined;
}

export function hasPdfHeader(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, PDF_HEADER_SEARCH_BYTES)).includes('%PDF-');
}
