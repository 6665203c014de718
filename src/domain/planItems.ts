import { v5 as createUuidV5 } from 'uuid';

import type { CourseSummary } from './courses';
import { MAX_ENTRY_POINTS } from './credits';
import type { DateString } from './dates';
import type { CreditEntry, PlanItem, PlanItemStatus } from './models';
import { compareCodeUnits } from './text';

/** Two devices that add the same course for the same person create the same item. */
export function buildPlanItemId(personId: string, courseId: string): string {
  return createUuidV5(courseId, personId);
}

/** Tells whether the person still intends to take the course. */
export function isOpenStatus(status: PlanItemStatus | undefined): boolean {
  return status === 'planned' || status === 'inProgress';
}

/**
 * Returns one person's status for each course that has a plan item or an entry, by course id.
 * A course is `done` exactly when it has an entry, whatever its item's stored status.
 */
export function deriveCourseStatuses(
  items: readonly PlanItem[],
  entries: readonly CreditEntry[],
): Map<string, PlanItemStatus> {
  const statuses = new Map<string, PlanItemStatus>();

  for (const { courseId, status } of items) {
    statuses.set(courseId, status === 'done' ? 'inProgress' : status);
  }

  for (const { courseId } of entries) {
    if (courseId) {
      statuses.set(courseId, 'done');
    }
  }

  return statuses;
}

/** Tells whether marking `course` done records its entry at once, without the form. */
export function canCompleteAtOnce(course: CourseSummary, today: DateString): boolean {
  return course.startDate <= today && course.points <= MAX_ENTRY_POINTS;
}

/** Two devices can assign the same position, so the id breaks ties. */
export function sortPlanItems(items: readonly PlanItem[]): PlanItem[] {
  return [...items].sort(
    (first, second) => first.position - second.position || compareCodeUnits(first.id, second.id),
  );
}

/**
 * Builds the items that append `courseIds` to a person's plan, given that person's `items` and
 * `entries`. A dropped course is restored; an open or completed one is skipped.
 */
export function buildAddedPlanItems(
  personId: string,
  courseIds: readonly string[],
  items: readonly PlanItem[],
  entries: readonly CreditEntry[],
): PlanItem[] {
  const statuses = deriveCourseStatuses(items, entries);
  const lastPosition = items.reduce((maximum, item) => Math.max(maximum, item.position), -1);

  return [...new Set(courseIds)]
    .filter((courseId) => !statuses.has(courseId) || statuses.get(courseId) === 'dropped')
    .map((courseId, index) => ({
      id: buildPlanItemId(personId, courseId),
      personId,
      courseId,
      position: lastPosition + 1 + index,
      status: 'planned',
    }));
}

/** Moves one of the sorted `items`, and returns those whose position changed. */
export function movePlanItem(
  items: readonly PlanItem[],
  fromIndex: number,
  toIndex: number,
): PlanItem[] {
  const reorderedItems = [...items];

  reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1));

  return reorderedItems.flatMap((item, position) =>
    item.position === position ? [] : [{ ...item, position }],
  );
}
