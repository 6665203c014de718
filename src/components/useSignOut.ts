import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/ui/useConfirmation';
import { useSession } from '@/data/session/useSession';
import { useSyncStatus } from '@/data/sync/useSyncStatus';
import { logError } from '@/lib/logError';

/** Returns a function that signs out after a confirmation, which names the count of unsent changes. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('profile');
  const session = useSession();
  const { pendingCount, failedCount } = useSyncStatus();
  const requestConfirmation = useConfirmation();
  const unsentCount = pendingCount + failedCount;
  const hasUnsentChanges = unsentCount > 0;

  return async function requestSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: LogOut,
      title: t('signOut.title'),
      message: hasUnsentChanges
        ? t('signOut.unsent', { count: unsentCount })
        : t('signOut.message'),
      confirmLabel: hasUnsentChanges ? t('signOut.discard') : t('signOut.action'),
      isDestructive: hasUnsentChanges,
    });

    if (isConfirmed) {
      // The session ends even if clearing storage fails, so this screen cannot show the error.
      await session.signOut().catch(logError);
    }
  };
}
