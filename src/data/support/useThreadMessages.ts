import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchMessages } from '@/api/threads';
import { useAccountScope } from '@/data/account/AccountScopeContext';

import { type ListedMessage, type ListedThread, mergeMessages } from './queuedMessages';
import { getMessagesQueryKey } from './threadCache';
import { useCachedThreads, useQueuedMessages } from './useThreads';

export interface ThreadMessages {
  /** Oldest first, with the queued messages last. */
  messages: readonly ListedMessage[];
  /** False before the first download, when only the thread's last message is known. */
  isLoaded: boolean;
  /** Why the last download failed. It is null while one is running. */
  error: Error | null;
  retryLoad: () => void;
}

/** Downloads a thread's messages. From then on, each thread refresh updates them. */
export function useThreadMessages({ id: threadId, isLocal = false }: ListedThread): ThreadMessages {
  const { http } = useAccountScope();
  const lastStoredMessage = useCachedThreads().find(({ id }) => id === threadId)?.lastMessage;
  const queuedMessages = useQueuedMessages();
  const { data, error, refetch } = useQuery({
    queryKey: getMessagesQueryKey(threadId),
    queryFn: () => fetchMessages(http, threadId),
    enabled: !isLocal,
  });

  const messages = useMemo(
    () =>
      mergeMessages(
        data ?? (lastStoredMessage ? [lastStoredMessage] : []),
        queuedMessages.filter((message) => message.threadId === threadId),
      ),
    [data, lastStoredMessage, queuedMessages, threadId],
  );

  return { messages, isLoaded: isLocal || data !== undefined, error, retryLoad: () => refetch() };
}
