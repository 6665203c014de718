import { useCourseStatuses } from '@/data/plan/useCourseStatuses';
import { usePersonCollection } from '@/data/records/useCollection';
import { findCourseEntry } from '@/domain/credits';
import type { CreditEntry, PlanItem } from '@/domain/models';
import { isOpenStatus } from '@/domain/planItems';

interface CourseRecords {
  entry: CreditEntry | undefined;
  /** The person's plan item, if it is planned or in progress. */
  openItem: PlanItem | undefined;
}

export function useCourseRecords(personId: string, courseId: string): CourseRecords {
  const entries = usePersonCollection('credits', personId).records;
  const items = usePersonCollection('plan', personId).records;
  const isOpen = isOpenStatus(useCourseStatuses(personId).get(courseId));

  return {
    entry: findCourseEntry(entries, personId, courseId),
    openItem: isOpen ? items.find((item) => item.courseId === courseId) : undefined,
  };
}
