import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { PERSON_LIMITS } from '@/domain/people';

export function PersonLimitNotice({ isStaff }: { isStaff: boolean }): ReactElement {
  const { t } = useTranslation('person');

  if (isStaff) {
    return (
      <EmptyState
        icon={Users}
        tone="warning"
        title={t('limit.staffTitle', { limit: PERSON_LIMITS.hr })}
        message={t('limit.staffMessage')}
        action={{ label: t('limit.openStaff'), onPress: () => router.dismissTo('/staff') }}
      />
    );
  }

  return (
    <EmptyState
      icon={Users}
      title={t('limit.ownTitle')}
      message={t('limit.ownMessage')}
      action={{ label: t('limit.openSettings'), onPress: () => router.dismissTo('/settings') }}
    />
  );
}
