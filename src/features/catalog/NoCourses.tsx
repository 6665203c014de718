import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogPlaceholder } from '@/components/CatalogPlaceholder';
import { EmptyState } from '@/components/ui/EmptyState';
import { NoMatchesState } from '@/components/ui/NoMatchesState';
import { useCatalog, useCatalogSync } from '@/data/catalog/useCatalog';

interface NoCoursesProps {
  isFiltered: boolean;
  onReset: () => void;
}

export function NoCourses({ isFiltered, onReset }: NoCoursesProps): ReactElement {
  const { t } = useTranslation('catalog');
  const { index, isComplete } = useCatalog();
  const { isSyncing, requestSync } = useCatalogSync();

  if (!isComplete && (index.coursesById.size === 0 || !isFiltered)) {
    return <CatalogPlaceholder rowCount={6} />;
  }

  if (isFiltered) {
    return (
      <NoMatchesState
        title={t('noMatches.title')}
        message={t(isComplete ? 'noMatches.message' : 'noMatches.incomplete')}
        action={{ label: t('noMatches.reset'), onPress: onReset }}
      />
    );
  }

  return (
    <EmptyState
      icon={BookOpen}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), isLoading: isSyncing, onPress: requestSync }}
    />
  );
}
