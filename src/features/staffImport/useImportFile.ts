import { useEffect, useState } from 'react';

import {
  type ImportKind,
  MAX_IMPORT_FILE_MB,
  type ParsedFiles,
  parseImportFile,
  type ParseOptions,
} from '@/api/imports';
import { ApiError } from '@/api/apiError';
import { useErrorToast } from '@/components/useErrorToast';
import { useAccountScope } from '@/data/account/AccountScopeContext';
import { logError } from '@/lib/logError';
import type { LocalFile } from '@/platform/files';
import { useServices } from '@/platform/ServicesContext';

// Android's providers give a CSV file any of these types, and messengers often give it none.
const CONTENT_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'application/octet-stream',
  'text/*',
];

export type ParseState<Parsed> =
  | { status: 'reading' }
  | { status: 'tooLarge' }
  | { status: 'failed'; error: unknown }
  | { status: 'parsed'; parsedFile: Parsed };

interface ParseRequest {
  file: LocalFile;
  options: ParseOptions;
}

export interface ImportFile<Kind extends ImportKind> {
  /** Undefined until a file is chosen. */
  attempt: { request: ParseRequest; state: ParseState<ParsedFiles[Kind]> } | undefined;
  chooseFile: () => Promise<void>;
  clearFile: () => void;
  /** Reads the chosen file again, with `options` added to the earlier ones. */
  rereadFile: (options?: ParseOptions) => Promise<void>;
}

export function useImportFile<Kind extends ImportKind>(kind: Kind): ImportFile<Kind> {
  const { filePicker, fileStore } = useServices();
  const { http, syncScheduler } = useAccountScope();
  const showErrorToast = useErrorToast();
  const [attempt, setAttempt] = useState<ImportFile<Kind>['attempt']>();
  const fileUri = attempt?.request.file.uri;

  // The picker's copy of the file holds personal data.
  useEffect(
    () => () => {
      if (fileUri) {
        fileStore.removeTemporaryFile(fileUri).catch(logError);
      }
    },
    [fileStore, fileUri],
  );

  async function parseFile({
    file,
    options,
  }: ParseRequest): Promise<ParseState<ParsedFiles[Kind]>> {
    if (file.sizeBytes > MAX_IMPORT_FILE_MB * 1024 * 1024) {
      return { status: 'tooLarge' };
    }

    try {
      const parsedFile = await parseImportFile(
        http,
        kind,
        await fileStore.createFormData(file),
        options,
      );

      // Rows must be matched against records that another device has added too.
      await syncScheduler.requestSync();

      return { status: 'parsed', parsedFile };
    } catch (error) {
      const isTooLarge = error instanceof ApiError && error.status === 413;

      return isTooLarge ? { status: 'tooLarge' } : { status: 'failed', error };
    }
  }

  async function readFile(request: ParseRequest): Promise<void> {
    setAttempt({ request, state: { status: 'reading' } });

    const state = await parseFile(request);

    setAttempt((latest) => (latest?.request === request ? { request, state } : latest));
  }

  return {
    attempt,
    chooseFile: async () => {
      const file = await filePicker.pickDocument(CONTENT_TYPES).catch(showErrorToast);

      if (file) {
        await readFile({ file, options: {} });
      }
    },
    clearFile: () => setAttempt(undefined),
    rereadFile: async (options) => {
      if (attempt) {
        await readFile({ ...attempt.request, options: { ...attempt.request.options, ...options } });
      }
    },
  };
}
