import { ApiError } from '@/api/apiError';
import { ATTACHMENT_EXTENSIONS } from '@/domain/attachments';
import type { PortfolioAttachment } from '@/domain/portfolio';
import { buildFileName } from '@/lib/export/fileNames';

import { type ExportContext, startStep } from './exportContext';

export interface IncludedFile extends PortfolioAttachment {
  status: 'included';
  localUri: string;
  /** The file's path in the archive. */
  path: string;
  isPhoto: boolean;
}

export interface MissingFile extends PortfolioAttachment {
  status: 'notUploaded' | 'downloadFailed';
}

export type CollectedFile = IncludedFile | MissingFile;

/** Gets each attachment of the portfolio, one at a time, since a download is held in memory. */
export async function collectFiles(context: ExportContext): Promise<CollectedFile[]> {
  const { attachments } = context.portfolio;
  const files: CollectedFile[] = [];

  for (const attachment of attachments) {
    startStep(context, { stage: 'collecting', fraction: files.length / attachments.length });
    files.push(await collectFile(context, attachment));
  }

  return files;
}

/** The number that a file has in the summary, and with which its name starts. */
export function formatFileNumber({ fileNumber }: PortfolioAttachment): string {
  return String(fileNumber).padStart(3, '0');
}

async function collectFile(
  { getFile }: ExportContext,
  attachment: PortfolioAttachment,
): Promise<CollectedFile> {
  try {
    const { uri, contentType } = await getFile(attachment.fileUri);
    const name = buildFileName(
      [formatFileNumber(attachment), attachment.date, attachment.title],
      ATTACHMENT_EXTENSIONS[contentType],
    );

    return {
      ...attachment,
      status: 'included',
      localUri: uri,
      path: `${attachment.source}/${name}`,
      isPhoto: contentType === 'image/jpeg',
    };
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }

    return { ...attachment, status: error.status === 404 ? 'notUploaded' : 'downloadFailed' };
  }
}
