import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '@/data/sync/useSyncStatus';

import { ConnectionBanner } from './ConnectionBanner';
import { Banner } from './ui/Banner';

/** Shows the most urgent sync problem: Failed changes first, then the connection. */
export function SyncBanner(): ReactElement {
  const { t } = useTranslation('sync');
  const { failedCount } = useSyncStatus();

  if (failedCount === 0) {
    return <ConnectionBanner />;
  }

  return (
    <Banner
      tone="danger"
      title={t('banner.failed', { count: failedCount })}
      actions={[{ label: t('banner.review'), onPress: () => router.navigate('/sync') }]}
    />
  );
}
