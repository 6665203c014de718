import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isNetworkError } from '@/api/apiError';
import { StorageError } from '@/data/storage/scopedStorage';
import { useIsOnline } from '@/data/sync/useIsOnline';
import { useSyncStatus } from '@/data/sync/useSyncStatus';

import { Banner } from './ui/Banner';

/** Says why changes are not syncing. Shows nothing while they are. */
export function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation(['sync', 'errors']);
  const isOnline = useIsOnline();
  const { error } = useSyncStatus();
  const message = t('banner.syncsLater');

  if (!isOnline) {
    return <Banner icon={CloudOff} title={t('banner.offline')} message={message} />;
  }
  if (error instanceof StorageError) {
    return <Banner tone="danger" title={t('errors:storage')} />;
  }
  if (isNetworkError(error)) {
    return <Banner icon={CloudOff} title={t('banner.unreachable')} message={message} />;
  }

  return error ? <Banner title={t('banner.serverError')} message={message} /> : null;
}
