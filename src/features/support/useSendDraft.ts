import { useErrorToast } from '@/components/useErrorToast';
import { useMessageDraft } from '@/data/support/useMessageDraft';
import type { Thread } from '@/domain/models';
import { useServices } from '@/platform/ServicesContext';

import { useSendMessage } from './useSendMessage';

/** Returns a function that sends the thread's draft. It resolves to false if that fails. */
export function useSendDraft(thread: Thread): () => Promise<boolean> {
  const { createId } = useServices();
  const sendMessage = useSendMessage(thread);
  const showErrorToast = useErrorToast();
  const [draft, setDraft] = useMessageDraft(thread.id);

  return async function sendDraft() {
    // The field is cleared at once, so a second tap sends nothing and typing can go on.
    setDraft('');

    try {
      await sendMessage(createId(), draft.trim());

      return true;
    } catch (error) {
      setDraft(draft);
      showErrorToast(error);

      return false;
    }
  };
}
