import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogDownloadBanner } from '@/components/CatalogDownloadBanner';
import { CourseRow } from '@/components/CourseRow';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { usePlanEditor } from '@/components/usePlanEditor';
import { useCatalog } from '@/data/catalog/useCatalog';
import { useCourseStatuses } from '@/data/plan/useCourseStatuses';
import { useToday } from '@/data/useToday';
import type { Person } from '@/domain/models';
import type { CycleProgress, YearProgress } from '@/domain/progress';
import { recommendCourses } from '@/domain/recommendations';

import { CountedYearBadge } from './CountedYearBadge';
import { NoRecommendations } from './NoRecommendations';
import { type RecommendationScope, ScopePicker } from './ScopePicker';

// These rows are not virtualized, and a cycle's shortfall can take a hundred short events.
const ROWS_PER_PAGE = 20;

interface RecommendationSectionProps {
  person: Person;
  progress: CycleProgress;
  year: YearProgress;
}

export function RecommendationSection({
  person,
  progress,
  year,
}: RecommendationSectionProps): ReactElement {
  const { t } = useTranslation('plan');
  const { index, isComplete: isCatalogComplete } = useCatalog();
  const { addCourses } = usePlanEditor(person.id);
  const statuses = useCourseStatuses(person.id);
  const today = useToday();
  const [rowLimit, setRowLimit] = useState(ROWS_PER_PAGE);

  const scope = useLocalSearchParams<{ scope?: string }>().scope === 'cycle' ? 'cycle' : 'year';
  const target = scope === 'cycle' ? progress : year;
  const { specialtyId } = person;

  const { courses, uncoveredPoints, emptyReason } = useMemo(
    () => recommendCourses({ index, isCatalogComplete, specialtyId, statuses, target, today }),
    [index, isCatalogComplete, specialtyId, statuses, target, today],
  );

  const addAllAction = {
    label: t('recommended.addAll'),
    onPress: () => addCourses(courses.map((course) => course.id)),
  };

  return (
    <>
      <SectionHeader
        title={t('recommended.title')}
        accessory={
          <ScopePicker scope={scope} year={year} cycle={progress} onChange={selectScope} />
        }
        action={emptyReason ? undefined : addAllAction}
      />
      <CatalogDownloadBanner />

      {emptyReason && (
        <NoRecommendations
          reason={emptyReason}
          scope={scope}
          person={person}
          progress={progress}
          onShowCycle={() => selectScope('cycle')}
        />
      )}

      {courses.slice(0, rowLimit).map((course) => (
        <CourseRow
          key={course.id}
          course={course}
          onPress={() => router.navigate(`/course/${course.id}`)}
          control={
            <IconButton
              icon={Plus}
              variant="tinted"
              label={t('recommended.addLabel', { title: course.title })}
              onPress={() => addCourses([course.id])}
            />
          }
        >
          <CountedYearBadge course={course} progress={progress} />
        </CourseRow>
      ))}

      {courses.length > rowLimit && (
        <TextButton
          label={t('recommended.showMore', { total: courses.length - rowLimit })}
          onPress={() => setRowLimit(rowLimit + ROWS_PER_PAGE)}
        />
      )}
      {!emptyReason && isCatalogComplete && uncoveredPoints > 0 && (
        <Banner tone="neutral" message={t('recommended.uncovered', { count: uncoveredPoints })} />
      )}
    </>
  );
}

function selectScope(scope: RecommendationScope): void {
  router.setParams({ scope });
}
