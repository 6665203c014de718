import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { resolveThread } from '@/api/threads';
import { useAccountScope } from '@/data/account/AccountScopeContext';

import type { ListedThread } from './queuedMessages';

/**
 * Resolves a thread as the consultant sees it. This needs a connection and is never queued,
 * because the consultant must learn at once that a newer message exists.
 */
export function useResolveThread(): UseMutationResult<void, Error, ListedThread> {
  const { http, support, syncScheduler } = useAccountScope();

  return useMutation({
    mutationFn: async (thread) => {
      // A reply that arrived after the resolution would set the status back to answered.
      if (thread.syncState) {
        await syncScheduler.requestSync();
      }

      await resolveThread(http, thread.id, thread.lastMessage.id);
    },
    onSettled: support.refreshThreads,
  });
}
