import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { useSyncStatus } from '@/data/sync/useSyncStatus';
import { useFormatters } from '@/lib/format/useFormatters';

export function SyncRow(): ReactElement {
  const { t } = useTranslation('profile');
  const { formatDateTime } = useFormatters();
  const { syncedAt, pendingCount, failedCount } = useSyncStatus();

  return (
    <ListRow
      icon={RefreshCw}
      title={t('sync.title')}
      subtitle={syncedAt && t('sync.syncedAt', { time: formatDateTime(syncedAt) })}
      onPress={() => router.navigate('/sync')}
    >
      {pendingCount + failedCount > 0 && (
        <Row wrap>
          {pendingCount > 0 && (
            <Badge tone="warning" label={t('sync.pending', { count: pendingCount })} />
          )}
          {failedCount > 0 && (
            <Badge tone="danger" label={t('sync.failed', { count: failedCount })} />
          )}
        </Row>
      )}
    </ListRow>
  );
}
