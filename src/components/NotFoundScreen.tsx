import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './ui/EmptyState';
import { StackScreen } from './ui/StackScreen';
import { useGoBack } from './ui/useGoBack';

/** For an unknown route, and for a route whose record does not exist. */
export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation('errors');
  const goBack = useGoBack();

  return (
    <StackScreen title={t('notFound.title')}>
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('notFound.heading')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: goBack }}
      />
    </StackScreen>
  );
}
