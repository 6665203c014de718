import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/tokens';

import type { ButtonAction } from './Button';
import { EmptyState } from './EmptyState';

interface NoMatchesStateProps {
  title?: string;
  message?: string;
  /** Clears the search and the filters. */
  action?: ButtonAction;
}

/** An empty search result. It stays under the search field, where the keyboard does not cover it. */
export function NoMatchesState({ title, message, action }: NoMatchesStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <EmptyState
        isCompact
        icon={SearchX}
        tone="neutral"
        title={title ?? t('search.emptyTitle')}
        message={message ?? t('search.emptyMessage')}
        action={action}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingVertical: spacing.md } });
