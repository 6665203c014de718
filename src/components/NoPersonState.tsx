import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './ui/EmptyState';

/** Replaces content that needs the active person, when the account has none. */
export function NoPersonState({ isCompact }: { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation('person');

  return (
    <EmptyState
      isCompact={isCompact}
      icon={UserPlus}
      title={t('none.title')}
      message={t('none.message')}
      action={{ label: t('none.action'), onPress: () => router.navigate('/person/new') }}
    />
  );
}
