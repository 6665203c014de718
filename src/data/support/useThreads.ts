import { useMemo, useSyncExternalStore } from 'react';

import { useAccountScope } from '@/data/account/AccountScopeContext';
import { useAccount } from '@/data/account/useAccount';
import { useQueuedWrites } from '@/data/queue/useQueuedWrites';
import type { Thread } from '@/domain/models';
import { type AuthorRole, getAuthorRole } from '@/domain/threads';

import {
  applyQueuedMessages,
  type ListedThread,
  listQueuedMessages,
  type QueuedMessage,
} from './queuedMessages';
import { getCachedThreads, isMessageCached } from './threadCache';

/** Returns the side of a conversation that the signed-in user is on. */
export function useAuthorRole(): AuthorRole {
  return getAuthorRole(useAccount().role);
}

export function useCachedThreads(): readonly Thread[] {
  const { queryClient, recordReader } = useAccountScope();

  return useSyncExternalStore(recordReader.subscribe, () => getCachedThreads(queryClient));
}

export function useQueuedMessages(): readonly QueuedMessage[] {
  const writes = useQueuedWrites();
  const authorRole = useAuthorRole();

  return useMemo(() => listQueuedMessages(writes, authorRole), [writes, authorRole]);
}

/** Returns the user's threads, or a consultant's inbox, with the queued messages applied. */
export function useThreads(): readonly ListedThread[] {
  const { userId, queryClient } = useAccountScope();
  const queuedMessages = useQueuedMessages();
  const threads = useCachedThreads();

  return useMemo(() => {
    const unsentMessages = queuedMessages.filter(
      (message) => !isMessageCached(queryClient, message),
    );

    return applyQueuedMessages(threads, unsentMessages, userId);
  }, [threads, queuedMessages, queryClient, userId]);
}
