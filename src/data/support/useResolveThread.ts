import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { fetchMessages, resolveThread } from '@/api/threads';
import { useAccountScope } from '@/data/account/AccountScopeContext';
import { findLastUserMessage } from '@/domain/threads';

/**
 * Resolves a thread, given the id of the user's last message on the screen. This needs a connection
 * and is never queued, because the consultant must learn at once that a newer message exists.
 */
export function useResolveThread(threadId: string): UseMutationResult<void, Error, string> {
  const { http, support, syncScheduler, writeQueue } = useAccountScope();

  return useMutation({
    mutationFn: async (shownMessageId) => {
      // A reply that arrived after the resolution would set the status back to answered.
      if (writeQueue.listWrites().length > 0) {
        await syncScheduler.requestSync();
      }

      const messages = await fetchMessages(http, threadId);
      const isUpToDate = findLastUserMessage(messages)?.id === shownMessageId;
      const lastMessageId = messages.at(-1)?.id ?? shownMessageId;

      // The server refuses any id but the newest, which can be the consultant's own reply.
      await resolveThread(http, threadId, isUpToDate ? lastMessageId : shownMessageId);
    },
    onSettled: support.refreshThreads,
  });
}
