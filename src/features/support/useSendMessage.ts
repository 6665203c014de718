import { useRecordWriter } from '@/data/records/useRecordWriter';
import type { Thread } from '@/domain/models';

import { useIsConsultant } from './useIsConsultant';

export function useSendMessage(thread: Thread): (id: string, body: string) => Promise<void> {
  const { sendMessage } = useRecordWriter();

  // Each of a user's messages can create the thread, in case an earlier one was discarded.
  const topic = useIsConsultant() ? undefined : thread.topic;

  return (id, body) => sendMessage(thread.id, { id, body, topic });
}
