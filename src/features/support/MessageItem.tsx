import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FailedWriteNotice } from '@/components/FailedWriteNotice';
import { Column } from '@/components/ui/Column';
import { IconLabel } from '@/components/ui/IconLabel';
import { Text } from '@/components/ui/Text';
import type { ListedMessage } from '@/data/support/queuedMessages';
import { useAuthorRole } from '@/data/support/useThreads';
import { splitLinks } from '@/domain/links';
import { formatTime } from '@/lib/format/formatters';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { getRaisedSurface } from '@/lib/theme/surfaces';

import { InlineLink } from './InlineLink';
import type { MessageLayout } from './messageLayout';
import { useDayLabel } from './useDayLabel';

interface MessageItemProps extends MessageLayout {
  onEdit: (messageId: string) => void;
  onDiscarded: (() => void) | undefined;
}

export const MessageItem = memo(function MessageItem({
  message,
  startsDay,
  startsGroup,
  endsGroup,
  onEdit,
  onDiscarded,
}: MessageItemProps): ReactElement {
  const { t } = useTranslation('support');
  const styles = useStyles();
  const isOutgoing = message.authorRole === useAuthorRole();
  const { syncState } = message;

  return (
    <Column gap="sm" style={startsGroup ? styles.groupStart : styles.groupContinuation}>
      {startsDay && <DaySeparator time={message.sentAt} />}
      <Column gap="xs" align={isOutgoing ? 'flex-end' : 'flex-start'}>
        {startsGroup && !isOutgoing && (
          <Text variant="label" color="secondary">
            {t(`authors.${message.authorRole}`)}
          </Text>
        )}
        <View style={[styles.bubble, isOutgoing ? styles.outgoing : styles.incoming]}>
          <Text selectable color={isOutgoing ? 'onPrimary' : 'text'}>
            {splitLinks(message.body).map(({ text, isLink }, index) =>
              isLink ? (
                <InlineLink key={index} url={text}>
                  {text}
                </InlineLink>
              ) : (
                text
              ),
            )}
          </Text>
        </View>
        {endsGroup && <DeliveryLabel message={message} />}
      </Column>
      {syncState?.status === 'failed' && (
        <FailedWriteNotice
          write={syncState.write}
          onEdit={() => onEdit(message.id)}
          onDiscarded={onDiscarded}
        />
      )}
    </Column>
  );
});

function DaySeparator({ time }: { time: string }): ReactElement {
  return (
    <Text role="heading" variant="caption" color="secondary" align="center">
      {useDayLabel(time)}
    </Text>
  );
}

function DeliveryLabel({ message }: { message: ListedMessage }): ReactElement {
  const { t } = useTranslation('sync');

  switch (message.syncState?.status) {
    case 'pending':
      return <IconLabel icon={Clock} label={t('pending')} />;
    case 'failed':
      return <IconLabel icon={CircleAlert} label={t('failed')} color="danger" />;
    default:
      return (
        <Text variant="caption" color="secondary">
          {formatTime(message.sentAt)}
        </Text>
      );
  }
}

const useStyles = createThemedStyles((theme) => ({
  groupStart: { paddingTop: theme.spacing.md },
  groupContinuation: { paddingTop: theme.spacing.xs },
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: theme.radii.card,
  },
  outgoing: { backgroundColor: theme.colors.primary, borderBottomRightRadius: theme.radii.small },
  incoming: { ...getRaisedSurface(theme), borderBottomLeftRadius: theme.radii.small },
}));
