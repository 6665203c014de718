import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SyncBadge } from '@/components/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { ListedThread } from '@/data/support/queuedMessages';
import { useMessageDraft } from '@/data/support/useMessageDraft';
import { useIsThreadUnread } from '@/data/support/useUnreadMarks';
import { collapseWhitespace } from '@/domain/text';
import { joinDetails } from '@/lib/format/joinDetails';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { ThreadStatusBadge } from './ThreadStatusBadge';
import { TOPIC_APPEARANCES } from './topicAppearance';
import { useDayLabel } from './useDayLabel';
import { useIsConsultant } from './useIsConsultant';
import { useWaitingTime } from './useWaitingTime';

export function ThreadRow({ thread }: { thread: ListedThread }): ReactElement {
  const { t } = useTranslation('support');
  const styles = useStyles();
  const isUnread = useIsThreadUnread(thread);
  const dayLabel = useDayLabel(thread.lastMessage.sentAt);

  return (
    <Card onPress={() => router.navigate(`/thread/${thread.id}`)}>
      <Row gap="md" align="flex-start">
        <IconTile {...TOPIC_APPEARANCES[thread.topic]} size={40} />
        <Column flex={1} gap="xs">
          <Row align="flex-start">
            <Text variant="rowTitle" numberOfLines={2} style={styles.subject}>
              {thread.subject}
            </Text>
            {isUnread && (
              <View accessible role="img" aria-label={t('questions.unread')} style={styles.mark} />
            )}
          </Row>
          <MessagePreview thread={thread} />
          <Row wrap justify="space-between">
            <Text variant="caption" color="secondary">
              {joinDetails([t(`topics.${thread.topic}`), dayLabel])}
            </Text>
            <RowBadge thread={thread} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

/** Shows the draft, or else the last message unless the subject already does. */
function MessagePreview({ thread }: { thread: ListedThread }): ReactElement | null {
  const { t } = useTranslation('support');
  const isConsultant = useIsConsultant();
  const [draft] = useMessageDraft(thread.id);
  const { authorRole, body } = thread.lastMessage;
  const text = collapseWhitespace(draft || body);

  if (!draft && text.startsWith(thread.subject.replace(/…$/, ''))) {
    return null;
  }

  // A reply does not record which consultant wrote it.
  const author = t(`authors.${authorRole === 'user' && !isConsultant ? 'self' : authorRole}`);

  return (
    <Text variant="caption" color={draft ? 'warning' : 'text'} numberOfLines={2}>
      {t('questions.preview', { author: draft ? t('draft') : author, text })}
    </Text>
  );
}

function RowBadge({ thread }: { thread: ListedThread }): ReactElement {
  const isConsultant = useIsConsultant();
  const waitingTime = useWaitingTime(thread.waitingSince);

  if (thread.syncState) {
    return <SyncBadge state={thread.syncState} />;
  }
  if (!isConsultant || !waitingTime) {
    return <ThreadStatusBadge status={thread.status} />;
  }

  const { label, isOverdue } = waitingTime;

  return <Badge icon={Clock} label={label} tone={isOverdue ? 'warning' : 'primary'} />;
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  subject: { flex: 1 },
  mark: {
    width: 10,
    height: 10,
    marginTop: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
