import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';
import { useAccount } from '@/data/account/useAccount';

import { StaffOverview } from './StaffOverview';

export function StaffScreen(): ReactElement {
  const { t } = useTranslation(['staff', 'person']);
  const { role } = useAccount();

  if (role === 'hr') {
    return <StaffOverview />;
  }
  if (role === 'consultant') {
    return <NotFoundScreen />;
  }

  return (
    <StackScreen title={t('title')}>
      <EmptyState
        icon={Users}
        title={t('hrOnly')}
        message={t('person:limit.ownMessage')}
        action={{
          label: t('person:limit.openSettings'),
          onPress: () => router.dismissTo('/settings'),
        }}
      />
    </StackScreen>
  );
}
