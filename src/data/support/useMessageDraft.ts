import { useStore } from 'zustand';

import { useAccountScope } from '@/data/account/AccountScopeContext';

/** Like `useState`, for the unsent text of a thread. It survives a restart. */
export function useMessageDraft(threadId: string): [string, (text: string) => void] {
  const { draftStore } = useAccountScope().support;
  const draft = useStore(draftStore, (drafts) => drafts.messagesByThreadId[threadId] ?? '');

  function setDraft(text: string): void {
    draftStore.setState(({ messagesByThreadId }) => ({
      messagesByThreadId: { ...messagesByThreadId, [threadId]: text || undefined },
    }));
  }

  return [draft, setDraft];
}
