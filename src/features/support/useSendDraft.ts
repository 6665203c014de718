import { useErrorToast } from '@/components/useErrorToast';
import { useMessageDraft } from '@/data/support/useMessageDraft';
import type { Thread } from '@/domain/models';
import { useServices } from '@/platform/ServicesContext';

import { useSendMessage } from './useSendMessage';

/** Returns a function that sends the thread's draft. It resolves to the message's id, unless it fails. */
export function useSendDraft(thread: Thread): () => Promise<string | undefined> {
  const { createId } = useServices();
  const sendMessage = useSendMessage(thread);
  const showErrorToast = useErrorToast();
  const [draft, setDraft] = useMessageDraft(thread.id);

  return async function sendDraft() {
    const messageId = createId();

    // The field is cleared at once, so a second tap sends nothing and typing can go on.
    setDraft('');

    try {
      await sendMessage(messageId, draft.trim());

      return messageId;
    } catch (error) {
      setDraft(draft);
      showErrorToast(error);

      return undefined;
    }
  };
}
