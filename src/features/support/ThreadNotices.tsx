import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Column';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useErrorMessage } from '@/components/useErrorMessage';
import type { ListedThread } from '@/data/support/queuedMessages';
import type { ThreadMessages } from '@/data/support/useThreadMessages';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { useIsConsultant } from './useIsConsultant';

/** Says what happens next, under the newest message. */
export function StatusNotice({ thread }: { thread: ListedThread }): ReactElement | null {
  const { t } = useTranslation('support');
  const isConsultant = useIsConsultant();
  const styles = useStyles();
  const isResolved = thread.status === 'resolved';
  const isAwaitingReply = thread.status === 'open' && !thread.syncState && !isConsultant;

  if (!isResolved && !isAwaitingReply) {
    return null;
  }

  const resolvedText = t(isConsultant ? 'inbox.resolved' : 'chat.resolvedNotice');

  return (
    <View style={styles.notice}>
      <Text variant="caption" color="secondary" align="center">
        {isResolved ? resolvedText : t('chat.waitingNotice')}
      </Text>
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

const useStyles = createThemedStyles(({ tones, radii, spacing }) => ({
  notice: {
    alignSelf: 'center',
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: tones.neutral.tint,
  },
}));
