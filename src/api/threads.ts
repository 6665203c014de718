import type { components } from '@/generated/api';

import type { HttpClient } from './httpClient';

type Schemas = components['schemas'];

export async function fetchThreads(http: HttpClient): Promise<Schemas['Thread'][]> {
  const response = await http.get<Schemas['ThreadList']>('/threads');

  return response.data.items;
}

export async function fetchMessages(
  http: HttpClient,
  threadId: string,
): Promise<Schemas['Message'][]> {
  const response = await http.get<Schemas['MessageList']>(`/threads/${threadId}/messages`);

  return response.data.items;
}

/** Rejects with `newer_message_exists` unless `lastMessageId` is the thread's newest message. */
export async function resolveThread(
  http: HttpClient,
  threadId: string,
  lastMessageId: string,
): Promise<void> {
  await http.post(`/threads/${threadId}/resolve`, { lastMessageId });
}
