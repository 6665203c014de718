import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { fetchMessages, resolveThread } from '@/api/threads';
import { useAccountScope } from '@/data/account/AccountScopeContext';
import { findLastUserMessage } from '@/domain/threads';

import { listQueuedMessages, mergeMessages } from './queuedMessages';

type Resolution = 'resolved' | 'replyUnsent' | 'newerMessage';

/**
 * Resolves a thread, given the id of the user's last message on the screen. This needs a connection
 * and is never queued, because the consultant must learn at once that a newer message exists.
 */
export function useResolveThread(threadId: string): UseMutationResult<Resolution, Error, string> {
  const { http, support, syncScheduler, writeQueue } = useAccountScope();

  return useMutation({
    mutationFn: async (shownMessageId) => {
      // A reply that arrived after the resolution would set the status back to answered.
      if (writeQueue.listWrites().length > 0) {
        await syncScheduler.requestSync();
      }

      const messages = await fetchMessages(http, threadId);
      const replies = listQueuedMessages(writeQueue.listWrites(), 'consultant').filter(
        (reply) => reply.threadId === threadId,
      );

      if (mergeMessages(messages, replies).length > messages.length) {
        return 'replyUnsent';
      }
      if (findLastUserMessage(messages)?.id !== shownMessageId) {
        return 'newerMessage';
      }

      await resolveThread(http, threadId, messages.at(-1)?.id ?? shownMessageId);

      return 'resolved';
    },
    onSettled: support.refreshThreads,
  });
}
