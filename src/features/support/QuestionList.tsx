import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '@/components/SyncBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenList } from '@/components/ui/ScreenList';
import { useThreads } from '@/data/support/useThreads';
import { usePullToRefresh } from '@/data/sync/usePullToRefresh';
import { sortByLastMessage } from '@/domain/threads';

import { ThreadRow } from './ThreadRow';

export function QuestionList(): ReactElement {
  const { t } = useTranslation('support');
  const threads = useThreads();
  const refresh = usePullToRefresh();

  return (
    <ScreenList
      data={sortByLastMessage(threads)}
      keyExtractor={(thread) => thread.id}
      renderItem={({ item }) => <ThreadRow thread={item} />}
      refresh={refresh}
      header={<SyncBanner />}
      ListEmptyComponent={
        <EmptyState
          icon={MessagesSquare}
          title={t('questions.emptyTitle')}
          message={t('questions.emptyMessage')}
          action={{ label: t('ask.title'), onPress: () => router.navigate('/thread/new') }}
        />
      }
    />
  );
}
