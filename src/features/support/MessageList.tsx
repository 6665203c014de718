import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { useGoBack } from '@/components/ui/useGoBack';
import type { ListedThread } from '@/data/support/queuedMessages';
import type { ThreadMessages } from '@/data/support/useThreadMessages';
import { spacing } from '@/lib/theme/tokens';

import { HistoryPlaceholder } from './HistoryPlaceholder';
import { MessageItem } from './MessageItem';
import { buildMessageLayouts, type MessageLayout } from './messageLayout';
import { StatusNotice } from './StatusNotice';
import { THREADS_HREF } from './supportHrefs';

/** Within this distance of the newest message, the list follows incoming ones. */
const FOLLOW_DISTANCE = 160;

interface MessageListProps {
  thread: ListedThread;
  history: ThreadMessages;
  onEdit: (messageId: string) => void;
}

/** The list is inverted, which keeps the newest message above the composer and the keyboard. */
export function MessageList({ thread, history, onEdit }: MessageListProps): ReactElement {
  const { t } = useTranslation('support');
  const { messages, isLoaded } = history;
  const listRef = useRef<FlatList<MessageLayout>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const layouts = useMemo(() => buildMessageLayouts(messages).reverse(), [messages]);

  // Discarding the only message of an unsent question also removes its thread.
  const goBack = useGoBack(THREADS_HREF);
  const onDiscarded = thread.isLocal && messages.length === 1 ? goBack : undefined;

  const newestMessage = messages.at(-1);
  const queuedMessageId = newestMessage?.syncState && newestMessage.id;

  function scrollToLatest(): void {
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  useEffect(() => {
    if (queuedMessageId) {
      scrollToLatest();
    }
  }, [queuedMessageId]);

  return (
    <Column flex={1}>
      <FlatList
        ref={listRef}
        inverted
        tabIndex={0}
        role="log"
        aria-label={t('chat.messages')}
        data={layouts}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => (
          <MessageItem {...item} onEdit={onEdit} onDiscarded={onDiscarded} />
        )}
        ListHeaderComponent={<StatusNotice thread={thread} />}
        ListFooterComponent={isLoaded ? null : <HistoryPlaceholder history={history} />}
        initialNumToRender={20}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: FOLLOW_DISTANCE,
        }}
        onScroll={(event) => setIsScrolledBack(event.nativeEvent.contentOffset.y > FOLLOW_DISTANCE)}
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <View style={styles.scrollButton}>
          <IconButton
            isRound
            icon={ChevronDown}
            label={t('chat.scrollToLatest')}
            onPress={scrollToLatest}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  scrollButton: { position: 'absolute', right: spacing.gutter, bottom: spacing.md },
});
