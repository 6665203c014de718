import type { ArticleTopic, Message, Role, Thread, ThreadStatus, ThreadTopic } from './models';

export type AuthorRole = Message['authorRole'];

/** Maps a thread id to the id of the newest message that was shown on this device. */
export type ReadMessageIds = Readonly<Record<string, string>>;

export const ARTICLE_TOPICS = [
  'requirements',
  'procedure',
  'types',
  'orders',
] as const satisfies readonly ArticleTopic[];

export const THREAD_TOPICS = [...ARTICLE_TOPICS, 'other'] as const satisfies readonly ThreadTopic[];

export const THREAD_STATUSES: readonly ThreadStatus[] = ['open', 'answered', 'resolved'];

/** The server lists this many answered threads, as many resolved ones, and every open one. */
export const MAX_THREADS_PER_STATUS = 200;

export function getAuthorRole(role: Role): AuthorRole {
  return role === 'consultant' ? 'consultant' : 'user';
}

export function isThreadUnread(
  { id, lastMessage }: Thread,
  readerRole: AuthorRole,
  readMessageIds: ReadMessageIds,
): boolean {
  return lastMessage.authorRole !== readerRole && readMessageIds[id] !== lastMessage.id;
}

/** Returns `thread` as the server will have it once `message` is its newest. */
export function appendMessage(thread: Thread, message: Message): Thread {
  const isReply = message.authorRole === 'consultant';

  return {
    ...thread,
    status: isReply ? 'answered' : 'open',
    waitingSince: isReply ? undefined : (thread.waitingSince ?? message.sentAt),
    lastMessage: message,
    updatedAt: message.sentAt,
  };
}

export function sortByLastMessage<Item extends Thread>(threads: readonly Item[]): Item[] {
  return [...threads].sort(
    (first, second) => Date.parse(second.lastMessage.sentAt) - Date.parse(first.lastMessage.sentAt),
  );
}

/** Open threads come longest waiting first, and the others newest first. */
export function listInboxThreads<Item extends Thread>(
  threads: readonly Item[],
  status: ThreadStatus,
): Item[] {
  const matchingThreads = threads.filter((thread) => thread.status === status);

  return status === 'open'
    ? matchingThreads.sort((first, second) => getWaitStart(first) - getWaitStart(second))
    : sortByLastMessage(matchingThreads);
}

/**
 * Returns the longest waiting thread. While the current thread is still open, it returns the one
 * after it, so that skipping walks through the whole inbox.
 */
export function findNextOpenThread(
  threads: readonly Thread[],
  currentThreadId: string,
): Thread | undefined {
  const openThreads = listInboxThreads(threads, 'open');
  const currentIndex = openThreads.findIndex(({ id }) => id === currentThreadId);
  const nextThread = openThreads[currentIndex + 1] ?? openThreads[0];

  return nextThread?.id === currentThreadId ? undefined : nextThread;
}

function getWaitStart(thread: Thread): number {
  return Date.parse(thread.waitingSince ?? thread.updatedAt);
}

export function findLastUserMessage(messages: readonly Message[]): Message | undefined {
  return messages.filter(({ authorRole }) => authorRole === 'user').at(-1);
}
