import { getSyncState, type QueuedWrite, type SyncState } from '@/data/queue/queuedWrite';
import type { Message, Thread, ThreadTopic } from '@/domain/models';
import { collapseWhitespace } from '@/domain/text';
import { appendMessage, type AuthorRole } from '@/domain/threads';

/** `syncState` is undefined for a message that the server has. */
export interface ListedMessage extends Message {
  syncState?: SyncState;
}

export interface QueuedMessage extends ListedMessage {
  syncState: SyncState;
  topic: ThreadTopic | undefined;
}

export interface ListedThread extends Thread {
  /** Failed if any of the thread's queued messages is, otherwise Pending if it has one. */
  syncState?: SyncState;
  /** True while the thread exists only in the queue. */
  isLocal?: boolean;
}

export function listQueuedMessages(
  writes: readonly QueuedWrite[],
  authorRole: AuthorRole,
): QueuedMessage[] {
  return writes.flatMap((write) => {
    if (write.operation.type !== 'sendMessage') {
      return [];
    }

    const { threadId, message } = write.operation;

    return {
      id: message.id,
      threadId,
      authorRole,
      body: message.body,
      topic: message.topic,
      sentAt: write.createdAt,
      syncState: getSyncState(write),
    };
  });
}

/** Returns `threads` as they will be once the queue is sent. A Failed message changes no status. */
export function applyQueuedMessages(
  threads: readonly Thread[],
  queuedMessages: readonly QueuedMessage[],
  userId: string,
): ListedThread[] {
  const threadsById = new Map<string, ListedThread>(threads.map((thread) => [thread.id, thread]));

  for (const message of queuedMessages) {
    const thread = threadsById.get(message.threadId) ?? createLocalThread(message, userId);

    if (thread) {
      threadsById.set(thread.id, applyQueuedMessage(thread, message));
    }
  }

  return Array.from(threadsById.values());
}

/** Appends the queued messages, except those that the server already lists. */
export function mergeMessages(
  storedMessages: readonly Message[],
  queuedMessages: readonly QueuedMessage[],
): ListedMessage[] {
  const storedIds = new Set(storedMessages.map((message) => message.id));

  return [...storedMessages, ...queuedMessages.filter((message) => !storedIds.has(message.id))];
}

function applyQueuedMessage(thread: ListedThread, message: QueuedMessage): ListedThread {
  const syncState = thread.syncState?.status === 'failed' ? thread.syncState : message.syncState;

  return message.syncState.status === 'failed'
    ? { ...thread, syncState }
    : { ...appendMessage(thread, message), syncState };
}

// A reply has no topic, so it cannot bring back a thread that has left the inbox.
function createLocalThread(message: QueuedMessage, userId: string): ListedThread | undefined {
  if (!message.topic) {
    return undefined;
  }

  return {
    id: message.threadId,
    userId,
    topic: message.topic,
    status: 'open',
    subject: collapseWhitespace(message.body),
    lastMessage: message,
    updatedAt: message.sentAt,
    isLocal: true,
  };
}
