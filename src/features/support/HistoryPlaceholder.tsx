import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Column';
import { Skeleton } from '@/components/ui/Skeleton';
import { TextButton } from '@/components/ui/TextButton';
import { useErrorMessage } from '@/components/useErrorMessage';
import type { ThreadMessages } from '@/data/support/useThreadMessages';
import { useIsOnline } from '@/data/sync/useIsOnline';

import { ChatNote } from './ChatNote';

/** Takes the place of the earlier messages until they have been downloaded. */
export function HistoryPlaceholder({ history }: { history: ThreadMessages }): ReactElement {
  const { t } = useTranslation(['support', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <ChatNote text={t('chat.historyOffline')} />;
  }

  if (history.error) {
    return (
      <Column>
        <ChatNote text={`${t('chat.historyFailed')}. ${getErrorMessage(history.error)}`} />
        <TextButton label={t('common:actions.retry')} onPress={history.retryLoad} />
      </Column>
    );
  }

  return (
    <Column accessible role="progressbar" aria-label={t('common:loading')} gap="md">
      <Skeleton width="72%" height={84} radius="card" />
      <Column align="flex-end">
        <Skeleton width="60%" height={62} radius="card" />
      </Column>
    </Column>
  );
}
