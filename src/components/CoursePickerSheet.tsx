import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useCatalog } from '@/data/catalog/useCatalog';
import { useCourseSearch } from '@/data/catalog/useCourseSearch';
import { useCourseStatuses } from '@/data/plan/useCourseStatuses';
import type { CourseSummary } from '@/domain/courses';
import { NO_COURSE_FILTERS } from '@/domain/courseSearch';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { CatalogPlaceholder } from './CatalogPlaceholder';
import { CoursePlanBadge } from './CoursePlanBadge';
import { CourseRow } from './CourseRow';
import { NoMatchesState } from './ui/NoMatchesState';
import { RecyclingList } from './ui/RecyclingList';
import { useScrollReset } from './useScrollReset';

interface CoursePickerProps {
  /** Labels the courses that this person has planned or completed. */
  personId?: string;
  onSelect: (course: CourseSummary) => void;
}

interface CoursePickerSheetProps extends CoursePickerProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  subtitle?: string;
}

/** A searchable list of the active courses. Choosing one closes the sheet. */
export function CoursePickerSheet({
  personId,
  onSelect,
  title,
  ...sheet
}: CoursePickerSheetProps): ReactElement {
  const { t } = useTranslation('catalog');

  function selectCourse(course: CourseSummary): void {
    sheet.onClose();
    onSelect(course);
  }

  return (
    <Sheet {...sheet} title={title ?? t('pickerTitle')} hasList>
      <CoursePicker personId={personId} onSelect={selectCourse} />
    </Sheet>
  );
}

function CoursePicker({ personId, onSelect }: CoursePickerProps): ReactElement {
  const { t } = useTranslation('catalog');
  const styles = useStyles();
  const { isComplete } = useCatalog();
  const statuses = useCourseStatuses(personId);
  const [query, setQuery] = useState('');
  const filters = useMemo(() => ({ ...NO_COURSE_FILTERS, query }), [query]);
  const { courses, showMore } = useCourseSearch(filters);
  const listRef = useScrollReset<CourseSummary>(filters);

  return (
    <>
      <View style={styles.search}>
        <SearchField value={query} onChangeText={setQuery} placeholder={t('searchPlaceholder')} />
      </View>
      <RecyclingList
        ref={listRef}
        data={courses}
        onEndReached={showMore}
        keyExtractor={(course) => course.id}
        renderItem={({ item: course }) => (
          <View style={styles.row}>
            <CourseRow course={course} onPress={() => onSelect(course)}>
              <CoursePlanBadge status={statuses.get(course.id)} />
            </CourseRow>
          </View>
        )}
        ListEmptyComponent={isComplete ? <NoMatchesState /> : <CatalogPlaceholder />}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  list: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  row: { paddingBottom: spacing.md },
}));
