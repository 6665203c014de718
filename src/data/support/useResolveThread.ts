import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { resolveThread } from '@/api/threads';
import { useAccountScope } from '@/data/account/AccountScopeContext';

/**
 * Resolves a thread up to the message whose id is given. This needs a connection and is never
 * queued, because the consultant must learn at once that a newer message exists.
 */
export function useResolveThread(threadId: string): UseMutationResult<void, Error, string> {
  const { http, support, syncScheduler, writeQueue } = useAccountScope();

  return useMutation({
    mutationFn: async (lastMessageId) => {
      // A reply that arrived after the resolution would set the status back to answered.
      if (writeQueue.listWrites().length > 0) {
        await syncScheduler.requestSync();
      }

      await resolveThread(http, threadId, lastMessageId);
    },
    onSettled: support.refreshThreads,
  });
}
