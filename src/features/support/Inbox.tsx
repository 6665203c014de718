import InboxIcon from 'lucide-react-native/icons/inbox';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '@/components/SyncBanner';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { NoMatchesState } from '@/components/ui/NoMatchesState';
import { ScreenList } from '@/components/ui/ScreenList';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatisticStrip } from '@/components/ui/StatisticStrip';
import { useThreads } from '@/data/support/useThreads';
import { usePullToRefresh } from '@/data/sync/usePullToRefresh';
import type { Thread, ThreadStatus } from '@/domain/models';
import { filterByText } from '@/domain/textSearch';
import { listInboxThreads, MAX_THREADS_PER_STATUS, THREAD_STATUSES } from '@/domain/threads';

import { ThreadRow } from './ThreadRow';
import { STATUS_TONES } from './ThreadStatusBadge';

export function Inbox(): ReactElement {
  const { t } = useTranslation('support');
  const threads = useThreads();
  const refresh = usePullToRefresh();
  const [selectedStatus, setSelectedStatus] = useState<ThreadStatus>('open');
  const [query, setQuery] = useState('');

  const foundThreads = filterByText(
    threads,
    query,
    (thread) => `${t(`topics.${thread.topic}`)} ${thread.subject} ${thread.lastMessage.body}`,
  );
  const listedThreads = listInboxThreads(foundThreads, selectedStatus);

  const filters = THREAD_STATUSES.map((status) => ({
    value: formatThreadCount(foundThreads, status),
    label: t(`inbox.filters.${status}`),
    tone: STATUS_TONES[status],
    isSelected: status === selectedStatus,
    onPress: () => setSelectedStatus(status),
  }));

  const emptyState =
    query === '' ? (
      <EmptyState
        icon={InboxIcon}
        title={t(`inbox.empty.${selectedStatus}.title`)}
        message={t(`inbox.empty.${selectedStatus}.message`)}
      />
    ) : (
      <NoMatchesState message={foundThreads.length > 0 ? t('inbox.foundElsewhere') : undefined} />
    );

  return (
    <ScreenList
      data={listedThreads}
      keyExtractor={(thread) => thread.id}
      renderItem={({ item }) => <ThreadRow thread={item} />}
      refresh={refresh}
      ListEmptyComponent={emptyState}
      header={
        <>
          <SyncBanner />
          <Card variant="summary">
            <StatisticStrip items={filters} />
          </Card>
          <SearchField value={query} onChangeText={setQuery} placeholder={t('inbox.search')} />
          {listedThreads.length > 0 && (
            <SectionHeader
              variant="overline"
              title={t(selectedStatus === 'open' ? 'inbox.oldestFirst' : 'inbox.newestFirst')}
            />
          )}
        </>
      }
    />
  );
}

function formatThreadCount(threads: readonly Thread[], status: ThreadStatus): string {
  const count = threads.filter((thread) => thread.status === status).length;
  const isTruncated = status !== 'open' && count >= MAX_THREADS_PER_STATUS;

  return isTruncated ? `${MAX_THREADS_PER_STATUS}+` : String(count);
}
