import type { QueryClient } from '@tanstack/react-query';

import type { HttpClient } from '@/api/httpClient';
import { fetchMessages, fetchThreads } from '@/api/threads';
import type { WriteQueue } from '@/data/queue/writeQueue';
import type { Message, Thread } from '@/domain/models';
import { sortByLastMessage } from '@/domain/threads';

const THREADS_QUERY_KEY = ['threads'] as const;
const MESSAGES_QUERY_KEY = ['messages'] as const;
const NO_THREADS: readonly Thread[] = [];

/** This many of the user's own threads are downloaded before they are opened. */
const PREFETCHED_THREAD_COUNT = 20;

export interface ThreadCacheContext {
  userId: string;
  http: HttpClient;
  queryClient: QueryClient;
  writeQueue: WriteQueue;
}

export function getMessagesQueryKey(threadId: string): readonly string[] {
  return [...MESSAGES_QUERY_KEY, threadId];
}

export function getCachedThreads(queryClient: QueryClient): readonly Thread[] {
  return queryClient.getQueryData(THREADS_QUERY_KEY) ?? NO_THREADS;
}

export function isMessageCached(queryClient: QueryClient, { id, threadId }: Message): boolean {
  const messages = queryClient.getQueryData<Message[]>(getMessagesQueryKey(threadId)) ?? [];

  return messages.some((message) => message.id === id);
}

/**
 * Downloads the thread list, and the new messages of the threads that this device keeps. A sent
 * message is therefore in the cache before its write leaves the queue. Calls must not overlap.
 */
export async function updateCachedThreads(context: ThreadCacheContext): Promise<void> {
  const { http, queryClient } = context;
  const threads = await fetchThreads(http);

  for (const thread of listKeptThreads(context, threads)) {
    if (!isMessageCached(queryClient, thread.lastMessage)) {
      await updateCachedMessages(context, thread.id);
    }
  }

  queryClient.setQueryData(THREADS_QUERY_KEY, threads);
  removeUnlistedMessages(queryClient, threads);
}

/** Lists the threads that were opened here, have a queued message, or are the user's recent ones. */
function listKeptThreads(
  { userId, queryClient, writeQueue }: ThreadCacheContext,
  threads: readonly Thread[],
): Thread[] {
  const queuedThreadIds = writeQueue
    .listWrites()
    .flatMap(({ operation }) => (operation.type === 'sendMessage' ? [operation.threadId] : []));

  return sortByLastMessage(threads).filter(
    (thread, index) =>
      queryClient.getQueryState(getMessagesQueryKey(thread.id)) !== undefined ||
      queuedThreadIds.includes(thread.id) ||
      (thread.userId === userId && index < PREFETCHED_THREAD_COUNT),
  );
}

async function updateCachedMessages(
  { http, queryClient }: ThreadCacheContext,
  threadId: string,
): Promise<void> {
  const queryKey = getMessagesQueryKey(threadId);
  const messages = await fetchMessages(http, threadId);

  // A slower request from the open thread must not replace these messages with older ones.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, messages);
}

// A deleted user's messages must not stay on a consultant's device.
function removeUnlistedMessages(queryClient: QueryClient, threads: readonly Thread[]): void {
  const threadIds = new Set<unknown>(threads.map((thread) => thread.id));

  queryClient.removeQueries({
    queryKey: MESSAGES_QUERY_KEY,
    predicate: ({ queryKey, state }) => state.data !== undefined && !threadIds.has(queryKey.at(-1)),
  });
}
