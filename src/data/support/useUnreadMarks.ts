import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useAccountScope } from '@/data/account/AccountScopeContext';
import type { Message, Thread } from '@/domain/models';
import { isThreadUnread } from '@/domain/threads';

import { useAuthorRole, useThreads } from './useThreads';

export function useIsThreadUnread(thread: Thread): boolean {
  const authorRole = useAuthorRole();

  return useStore(useAccountScope().support.readMarkStore, (readMessageIds) =>
    isThreadUnread(thread, authorRole, readMessageIds),
  );
}

/** Returns a function that marks a message's thread as read up to that message. */
export function useMarkRead(): (message: Message) => void {
  const { readMarkStore } = useAccountScope().support;

  return useCallback(
    (message) => readMarkStore.setState({ [message.threadId]: message.id }),
    [readMarkStore],
  );
}

/** Counts the threads that need attention: the unread ones, or for a consultant the open ones. */
export function useSupportBadgeCount(): number {
  const threads = useThreads();
  const authorRole = useAuthorRole();
  const readMessageIds = useStore(useAccountScope().support.readMarkStore);

  return threads.filter((thread) =>
    authorRole === 'consultant'
      ? thread.status === 'open'
      : isThreadUnread(thread, authorRole, readMessageIds),
  ).length;
}
