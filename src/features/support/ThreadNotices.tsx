import CircleCheck from 'lucide-react-native/icons/circle-check';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Column';
import type { IconComponent } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import { useErrorMessage } from '@/components/useErrorMessage';
import type { ListedThread } from '@/data/support/queuedMessages';
import type { ThreadMessages } from '@/data/support/useThreadMessages';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { useIsConsultant } from './useIsConsultant';

/** Says what happens next, under the newest message. */
export function StatusNotice({ thread }: { thread: ListedThread }): ReactElement | null {
  const { t } = useTranslation('support');
  const isConsultant = useIsConsultant();

  if (thread.status === 'resolved') {
    const message = t(isConsultant ? 'inbox.resolved' : 'chat.resolvedNotice');

    return <Notice icon={CircleCheck} message={message} />;
  }

  const isAwaitingReply = thread.status === 'open' && !thread.isLocal && !isConsultant;

  return isAwaitingReply ? <Notice icon={Mail} message={t('chat.waitingNotice')} /> : null;
}

function Notice(props: { icon: IconComponent; message: string }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.notice}>
      <Banner tone="neutral" {...props} />
    </View>
  );
}

/** Takes the place of the earlier messages until they have been downloaded. */
export function HistoryPlaceholder({ history }: { history: ThreadMessages }): ReactElement {
  const { t } = useTranslation(['support', 'common']);
  const getErrorMessage = useErrorMessage();

  if (history.error) {
    return (
      <Banner
        title={t('chat.historyFailed')}
        message={getErrorMessage(history.error)}
        actions={[{ label: t('common:actions.retry'), onPress: history.retryLoad }]}
      />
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

const useStyles = createThemedStyles(({ spacing }) => ({ notice: { paddingTop: spacing.md } }));
