import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './ui/EmptyState';

/** The body of a screen that acts on the active person, when the account has none. */
export function NoPersonState(): ReactElement {
  const { t } = useTranslation('points');

  return (
    <EmptyState
      icon={UserPlus}
      title={t('noPerson.title')}
      message={t('noPerson.message')}
      action={{ label: t('noPerson.action'), onPress: () => router.navigate('/person/new') }}
    />
  );
}
