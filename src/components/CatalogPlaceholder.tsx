import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useCatalog, useCatalogSync } from '@/data/catalog/useCatalog';
import { useIsOnline } from '@/data/sync/useIsOnline';
import { usePullToRefresh } from '@/data/sync/usePullToRefresh';

import { useErrorMessage } from './useErrorMessage';

/** Replaces courses that are not on the device yet: a skeleton, or why the download stopped. */
export function CatalogPlaceholder({ rowCount }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation('catalog');
  const { isLoaded } = useCatalog();
  const { error, requestSync } = useCatalogSync();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();

  // Only the user's retry shows a spinner. Automatic retries would make the button flicker.
  const { isRefreshing, onRefresh } = usePullToRefresh(requestSync);

  if (!error && (isOnline || !isLoaded)) {
    return <SkeletonList rowCount={rowCount} />;
  }

  return (
    <ErrorState
      title={t(isOnline ? 'download.failedTitle' : 'download.offlineTitle')}
      message={isOnline ? getErrorMessage(error) : t('download.offlineMessage')}
      isOffline={!isOnline}
      isRetrying={isRefreshing}
      onRetry={onRefresh}
    />
  );
}
