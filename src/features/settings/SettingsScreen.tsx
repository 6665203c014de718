import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '@/components/SyncBanner';
import { StackScreen } from '@/components/ui/StackScreen';
import { useAccount } from '@/data/account/useAccount';
import { usePullToRefresh } from '@/data/sync/usePullToRefresh';

import { AccountSection } from './AccountSection';
import { PermissionSection } from './PermissionSection';
import { ReminderSection } from './ReminderSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { email, role } = useAccount();
  const refresh = usePullToRefresh();
  const hasReminders = role !== 'consultant';

  return (
    <StackScreen title={t('title')} subtitle={email} fallbackHref="/profile" refresh={refresh}>
      <SyncBanner />
      {hasReminders && <PermissionSection />}
      {hasReminders && <ReminderSection />}
      <AccountSection />
    </StackScreen>
  );
}
