import { router, useScrollToTop } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogDownloadBanner } from '@/components/CatalogDownloadBanner';
import { CoursePlanBadge } from '@/components/CoursePlanBadge';
import { CourseRow } from '@/components/CourseRow';
import { PersonSwitcher } from '@/components/PersonSwitcher';
import { Column } from '@/components/ui/Column';
import { ScreenList } from '@/components/ui/ScreenList';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TabScreen } from '@/components/ui/TabScreen';
import { useScrollReset } from '@/components/useScrollReset';
import { useActivePerson } from '@/data/account/useActivePerson';
import { useCatalog } from '@/data/catalog/useCatalog';
import { useCatalogRefresh } from '@/data/catalog/useCatalogRefresh';
import { useCourseSearch } from '@/data/catalog/useCourseSearch';
import { useCourseStatuses } from '@/data/plan/useCourseStatuses';
import type { CourseSummary } from '@/domain/courses';
import { hasActiveFilters } from '@/domain/courseSearch';
import { useFormatters } from '@/lib/format/useFormatters';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { FilterChips } from './FilterChips';
import { NoCourses } from './NoCourses';
import { SavedCopyBanner } from './SavedCopyBanner';
import { useCatalogFilters } from './useCatalogFilters';

export function CatalogScreen(): ReactElement {
  const { t } = useTranslation(['catalog', 'common']);
  const { formatDate, formatNumber } = useFormatters();
  const styles = useStyles();
  const { syncedAt } = useCatalog();
  const refresh = useCatalogRefresh();
  const person = useActivePerson();
  const statuses = useCourseStatuses(person?.id);
  const { filters, selection, updateSelection, resetSelection } = useCatalogFilters(person);
  const { courses, matchCount, showMore } = useCourseSearch(filters);
  const listRef = useScrollReset<CourseSummary>(filters);

  useScrollToTop(listRef);

  const isFiltered = hasActiveFilters(filters);
  const resetAction = { label: t('common:actions.reset'), onPress: resetSelection };

  return (
    <TabScreen
      hasList
      title={t('title')}
      subtitle={syncedAt ? t('updatedOn', { date: formatDate(syncedAt) }) : t('officialList')}
    >
      <Column gap="sm" style={styles.controls}>
        <SavedCopyBanner />
        <SearchField
          value={selection.query}
          onChangeText={(query) => updateSelection({ query })}
          placeholder={t('searchPlaceholder')}
        />
        <FilterChips
          person={person}
          selection={selection}
          matchCount={matchCount}
          onChange={updateSelection}
        />
      </Column>

      <ScreenList
        ref={listRef}
        data={courses}
        refresh={refresh}
        onEndReached={showMore}
        keyExtractor={(course) => course.id}
        renderItem={({ item: course }) => (
          <CourseRow course={course} onPress={() => router.navigate(`/course/${course.id}`)}>
            <CoursePlanBadge status={statuses.get(course.id)} />
          </CourseRow>
        )}
        header={
          <>
            <PersonSwitcher />
            <CatalogDownloadBanner />
            {matchCount > 0 && (
              <SectionHeader
                variant="overline"
                title={t('courseCount', {
                  count: matchCount,
                  formattedCount: formatNumber(matchCount),
                })}
                action={isFiltered ? resetAction : undefined}
              />
            )}
          </>
        }
        ListEmptyComponent={<NoCourses isFiltered={isFiltered} onReset={resetSelection} />}
      />
    </TabScreen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  controls: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
}));
