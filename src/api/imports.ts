import type { components } from '@/generated/api';

import type { HttpClient } from './httpClient';

type Schemas = components['schemas'];

export const MAX_IMPORT_FILE_MB = 5;

// The largest file takes about five minutes at 150 kbit/s.
const IMPORT_TIMEOUT_MS = 5 * 60 * 1000;

export interface ParsedFiles {
  people: Schemas['PeopleImport'];
  credits: Schemas['CreditsImport'];
}

export type ImportKind = keyof ParsedFiles;

export interface ParseOptions {
  dateOrder?: Schemas['DateOrder'];
  encoding?: Schemas['TextEncoding'];
}

/** The server only reads the spreadsheet in `body`. It stores nothing. */
export async function parseImportFile<Kind extends ImportKind>(
  http: HttpClient,
  kind: Kind,
  body: FormData,
  options: ParseOptions,
): Promise<ParsedFiles[Kind]> {
  const response = await http.post<ParsedFiles[Kind]>(`/imports/${kind}`, body, {
    params: options,
    timeout: IMPORT_TIMEOUT_MS,
  });

  return response.data;
}
