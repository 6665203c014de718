import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListedThread } from '@/data/support/queuedMessages';

import { ChatNote } from './ChatNote';
import { useIsConsultant } from './useIsConsultant';

/** Says what happens next, under the newest message. */
export function StatusNotice({ thread }: { thread: ListedThread }): ReactElement | null {
  const { t } = useTranslation('support');
  const isConsultant = useIsConsultant();

  const isResolved = thread.status === 'resolved';
  const isAwaitingReply = thread.status === 'open' && !thread.syncState && !isConsultant;

  if (!isResolved && !isAwaitingReply) {
    return null;
  }

  const resolvedText = t(isConsultant ? 'inbox.resolved' : 'chat.resolvedNotice');

  return <ChatNote text={isResolved ? resolvedText : t('chat.waitingNotice')} />;
}
