import { useDeferredValue, useMemo } from 'react';

import { useSpecialties } from '@/data/specialties/useSpecialties';
import { useToday } from '@/data/useToday';
import { listOrderedCourses } from '@/domain/courseIndex';
import type { CourseSummary } from '@/domain/courses';
import { type CourseFilters, filterCourses, toIndexedSpecialty } from '@/domain/courseSearch';

import { useCatalog } from './useCatalog';

/** Lists the active courses that match `filters`, which the caller must memoize. */
export function useCourseSearch(filters: CourseFilters): readonly CourseSummary[] {
  const specialties = useSpecialties();
  const today = useToday();

  // A keystroke renders first, and the search follows in a separate task.
  const deferredFilters = useDeferredValue(filters);
  const { index } = useCatalog();

  const orderedCourses = useMemo(() => listOrderedCourses(index, today), [index, today]);
  const indexedSpecialties = useMemo(() => specialties.map(toIndexedSpecialty), [specialties]);

  return useMemo(
    () => filterCourses(orderedCourses, deferredFilters, indexedSpecialties),
    [orderedCourses, deferredFilters, indexedSpecialties],
  );
}
