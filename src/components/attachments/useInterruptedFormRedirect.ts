import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAccountScope } from '@/data/account/AccountScopeContext';

/** Reopens the form whose picker was showing when the system ended the app. */
export function useInterruptedFormRedirect(): void {
  const { draftStore } = useAccountScope().attachments;

  useEffect(() => {
    const draft = draftStore.getInterruptedDraft();

    if (draft) {
      router.navigate(draft.href);
    }
  }, [draftStore]);
}
