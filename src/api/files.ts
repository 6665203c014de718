import type { AxiosResponseHeaders } from 'axios';

import type { HttpClient } from './httpClient';

// A 10 MB PDF takes about nine minutes at 150 kbit/s.
const TRANSFER_TIMEOUT_MS = 10 * 60 * 1000;

export interface DownloadedFile {
  contentType: 'image/jpeg' | 'application/pdf';
  bytes: Uint8Array<ArrayBuffer>;
}

export async function putFile(http: HttpClient, fileUri: string, body: FormData): Promise<void> {
  await http.put(fileUri, body, { timeout: TRANSFER_TIMEOUT_MS });
}

export async function fetchFile(http: HttpClient, fileUri: string): Promise<DownloadedFile> {
  const response = await http.get<ArrayBuffer>(fileUri, {
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
    transformResponse: parseErrorBody,
  });
  const contentType = response.headers['content-type'];

  if (contentType !== 'image/jpeg' && contentType !== 'application/pdf') {
    throw new Error(`${fileUri} must be a JPEG or a PDF, got content type "${contentType}"`);
  }

  return { contentType, bytes: new Uint8Array(response.data) };
}

function parseErrorBody(body: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  return headers.has('Content-Type', /json/) ? JSON.parse(new TextDecoder().decode(body)) : body;
}
