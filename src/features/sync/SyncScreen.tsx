import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsentUploadRow } from '@/components/attachments/UnsentUploadRow';
import { ConnectionBanner } from '@/components/ConnectionBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackScreen } from '@/components/ui/StackScreen';
import { useUnsentUploads } from '@/data/files/useUnsentUploads';
import { listSendableWrites } from '@/data/queue/blockedWrites';
import { useQueuedWrites } from '@/data/queue/useQueuedWrites';
import { usePullToRefresh } from '@/data/sync/usePullToRefresh';
import { useSyncStatus } from '@/data/sync/useSyncStatus';
import { useFormatters } from '@/lib/format/useFormatters';

import { QueuedWriteRow } from './QueuedWriteRow';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const { formatRelativeTime } = useFormatters();
  const { syncedAt } = useSyncStatus();
  const { isRefreshing, onRefresh } = usePullToRefresh();
  const writes = useQueuedWrites();
  const sendableWrites = useMemo(() => new Set(listSendableWrites(writes)), [writes]);
  const changes = [...writes, ...useUnsentUploads()];

  return (
    <StackScreen
      hasList
      title={t('title')}
      subtitle={syncedAt && t('lastSync', { time: formatRelativeTime(syncedAt) })}
      fallbackHref="/profile"
      footer={
        <Button
          label={t('syncNow')}
          icon={RefreshCw}
          isLoading={isRefreshing}
          onPress={onRefresh}
        />
      }
    >
      <ScreenList
        data={changes}
        keyExtractor={(change) => ('operation' in change ? change.id : change.fileUri)}
        renderItem={({ item }) =>
          'operation' in item ? (
            <QueuedWriteRow write={item} isBlocked={!item.failure && !sendableWrites.has(item)} />
          ) : (
            <UnsentUploadRow upload={item} />
          )
        }
        header={
          <>
            <ConnectionBanner />
            {changes.length > 0 && (
              <SectionHeader
                variant="overline"
                title={t('unsentChanges', { count: changes.length })}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon={CloudCheck}
            tone="success"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </StackScreen>
  );
}
