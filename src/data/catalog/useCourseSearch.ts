import { useDeferredValue, useMemo, useState } from 'react';

import { useSpecialties } from '@/data/specialties/useSpecialties';
import { useToday } from '@/data/useToday';
import { listActiveCourses } from '@/domain/courseIndex';
import { type CourseSummary, orderCourses } from '@/domain/courses';
import { type CourseFilters, filterCourses, toIndexedSpecialty } from '@/domain/courseSearch';

import { useCatalog } from './useCatalog';

// FlashList computes a layout for every item of its data, visible or not.
const RESULT_PAGE_SIZE = 200;

interface CourseSearch {
  /** The first matches. `showMore` extends them. */
  courses: readonly CourseSummary[];
  matchCount: number;
  showMore: () => void;
}

/** Lists the active courses that match `latestFilters`, which the caller must memoize. */
export function useCourseSearch(latestFilters: CourseFilters): CourseSearch {
  const { index } = useCatalog();
  const specialties = useSpecialties();
  const today = useToday();

  // A keystroke renders first, and the search follows in a separate task.
  const filters = useDeferredValue(latestFilters);
  const [paging, setPaging] = useState({ filters, limit: RESULT_PAGE_SIZE });
  const limit = paging.filters === filters ? paging.limit : RESULT_PAGE_SIZE;

  const activeCourses = useMemo(() => listActiveCourses(index), [index]);
  const indexedSpecialties = useMemo(() => specialties.map(toIndexedSpecialty), [specialties]);
  const matches = useMemo(
    () => orderCourses(filterCourses(activeCourses, filters, indexedSpecialties), today),
    [activeCourses, filters, indexedSpecialties, today],
  );

  return {
    courses: useMemo(() => matches.slice(0, limit), [matches, limit]),
    matchCount: matches.length,
    showMore: () => {
      if (limit < matches.length) {
        setPaging({ filters, limit: limit + RESULT_PAGE_SIZE });
      }
    },
  };
}
