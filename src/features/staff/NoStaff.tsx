import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function NoStaff(): ReactElement {
  const { t } = useTranslation('staff');

  return (
    <EmptyState
      icon={Users}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('add.people'), onPress: () => router.navigate('/staff/import') }}
      secondaryAction={{ label: t('add.person'), onPress: () => router.navigate('/person/new') }}
    />
  );
}
