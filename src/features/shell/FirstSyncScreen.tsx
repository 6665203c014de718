import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isNetworkError } from '@/api/apiError';
import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { TabScreen } from '@/components/ui/TabScreen';
import { useErrorMessage } from '@/components/useErrorMessage';
import { useSession } from '@/data/session/useSession';
import { usePullToRefresh } from '@/data/sync/usePullToRefresh';
import { useSyncStatus } from '@/data/sync/useSyncStatus';

export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { error, pendingCount, failedCount } = useSyncStatus();
  const { isRefreshing, onRefresh } = usePullToRefresh();
  const { signOut } = useSession();
  const getErrorMessage = useErrorMessage();

  // Signing out here would discard unsent changes that the user has had no chance to see.
  const canSignOut = pendingCount + failedCount === 0;

  return (
    <TabScreen title={t('common:appName')}>
      {error ? (
        <ErrorState
          title={t('firstSyncFailed')}
          message={getErrorMessage(error)}
          isOffline={isNetworkError(error)}
          isRetrying={isRefreshing}
          onRetry={onRefresh}
          secondaryAction={canSignOut ? { label: t('signOut'), onPress: signOut } : undefined}
        />
      ) : (
        <SkeletonList />
      )}
    </TabScreen>
  );
}
