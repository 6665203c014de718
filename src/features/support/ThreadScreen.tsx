import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ConnectionBanner } from '@/components/ConnectionBanner';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { StackScreen } from '@/components/ui/StackScreen';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useBottomInsets } from '@/components/ui/useBottomInsets';
import type { ListedThread } from '@/data/support/queuedMessages';
import { useThreadMessages } from '@/data/support/useThreadMessages';
import { useThreads } from '@/data/support/useThreads';
import { useIsThreadUnread, useMarkRead } from '@/data/support/useUnreadMarks';
import { spacing } from '@/lib/theme/tokens';

import { ConsultantActions } from './ConsultantActions';
import { MessageList } from './MessageList';
import { THREADS_HREF } from './supportHrefs';
import { DraftComposer, FailedMessageComposer } from './ThreadComposers';
import { ThreadStatusBadge } from './ThreadStatusBadge';
import { useIsConsultant } from './useIsConsultant';
import { useWaitingTime } from './useWaitingTime';

export function ThreadScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const thread = useThreads().find((candidate) => candidate.id === id);

  return thread ? <Conversation key={thread.id} thread={thread} /> : <NotFoundScreen />;
}

function Conversation({ thread }: { thread: ListedThread }): ReactElement {
  const { t } = useTranslation('support');
  const { systemInset } = useBottomInsets();
  const isConsultant = useIsConsultant();
  const waitingTime = useWaitingTime(thread.waitingSince);
  const history = useThreadMessages(thread);
  const [editedMessageId, setEditedMessageId] = useState<string>();
  const editedMessage = history.messages.find(
    ({ id, syncState }) => id === editedMessageId && syncState?.status === 'failed',
  );

  useReadMark(thread);

  const composer = editedMessage ? (
    <FailedMessageComposer
      key={editedMessage.id}
      thread={thread}
      message={editedMessage}
      onClose={() => setEditedMessageId(undefined)}
    />
  ) : (
    <DraftComposer thread={thread} />
  );

  return (
    // The keyboard covers the home indicator, so the footer's inset goes under it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={spacing.md - systemInset}
      style={styles.screen}
    >
      <StackScreen
        hasList
        title={t(`topics.${thread.topic}`)}
        subtitle={
          isConsultant ? (waitingTime?.label ?? t('inbox.userQuestion')) : t('chat.subtitle')
        }
        actions={!thread.isLocal && <ThreadStatusBadge status={thread.status} />}
        fallbackHref={THREADS_HREF}
        footer={
          <>
            {isConsultant && <ConsultantActions thread={thread} />}
            {composer}
          </>
        }
      >
        <View style={styles.banner}>
          <ConnectionBanner />
        </View>
        <MessageList thread={thread} history={history} onEdit={setEditedMessageId} />
      </StackScreen>
    </KeyboardAvoidingView>
  );
}

/** Announces each incoming message, and marks it read while the screen is in front. */
function useReadMark(thread: ListedThread): void {
  const { lastMessage } = thread;
  const isUnread = useIsThreadUnread(thread);
  const markRead = useMarkRead();

  useAnnouncement(isUnread ? lastMessage.body : undefined);

  useFocusEffect(
    useCallback(() => {
      if (isUnread) {
        markRead(lastMessage);
      }
    }, [isUnread, lastMessage, markRead]),
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  banner: { paddingHorizontal: spacing.gutter },
});
