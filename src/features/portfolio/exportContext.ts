import type { TFunction } from 'i18next';

import type { Attachments } from '@/data/files/attachments';
import type { DateString } from '@/domain/dates';
import type { Portfolio } from '@/domain/portfolio';
import type { Language } from '@/lib/i18n/languages';
import type { Services } from '@/platform/services';

export const PORTFOLIO_NAMESPACES = [
  'portfolio',
  'common',
  'cycle',
  'points',
  'education',
] as const;

/** What the portfolio's documents are written from. */
export interface DocumentContext {
  portfolio: Portfolio;
  specialtyName: string;
  today: DateString;
  language: Language;
  t: TFunction<typeof PORTFOLIO_NAMESPACES>;
}

export interface ExportProgress {
  stage: 'collecting' | 'printing' | 'archiving';
  /** The completed part of `stage`, from 0 to 1. */
  fraction: number;
}

export interface ExportContext extends DocumentContext {
  services: Pick<Services, 'exporter' | 'decodeImage'>;
  getFile: Attachments['getFile'];
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
}

/** Reports `progress`, or throws if the export is cancelled. */
export function startStep({ signal, onProgress }: ExportContext, progress: ExportProgress): void {
  if (signal.aborted) {
    throw new Error(`portfolio export was cancelled at stage "${progress.stage}"`);
  }

  onProgress(progress);
}
