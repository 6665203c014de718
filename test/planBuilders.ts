import {
  type CourseIndex,
  createCourseIndex,
  toIndexedCourse,
  updateCourseIndex,
} from '@/domain/courseIndex';
import type { Course, PlanItem, PlanItemStatus } from '@/domain/models';
import { buildPlanItemId } from '@/domain/planItems';

/** Builds a plan in the order of `courses`. A course without an entry in `statuses` is planned. */
export function buildPlanItems(
  personId: string,
  courses: readonly { id: string }[],
  statuses: readonly PlanItemStatus[] = [],
): PlanItem[] {
  return courses.map(({ id: courseId }, position) => ({
    id: buildPlanItemId(personId, courseId),
    personId,
    courseId,
    position,
    status: statuses[position] ?? 'planned',
  }));
}

export function buildCourseIndex(courses: readonly Course[]): CourseIndex {
  const index = createCourseIndex();

  updateCourseIndex(index, courses.map(toIndexedCourse));

  return index;
}
