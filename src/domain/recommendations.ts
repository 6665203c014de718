import { type CourseIndex, listActiveCourses } from './courseIndex';
import type { CourseSummary } from './courses';
import type { DateString } from './dates';
import type { PlanItemStatus } from './models';
import { isOpenStatus } from './planItems';
import { compareCodeUnits } from './text';

/** The points that a cycle year or a whole cycle lacks, and its last day. */
export interface PlanTarget {
  shortfall: number;
  endDate: DateString;
}

export interface RecommendationInput {
  index: CourseIndex;
  isCatalogComplete: boolean;
  specialtyId: string;
  /** The person's status for each course, by course id. */
  statuses: ReadonlyMap<string, PlanItemStatus>;
  target: PlanTarget;
  today: DateString;
}

export type EmptyReason = 'targetMet' | 'covered' | 'coveredTooLate' | 'downloading' | 'noCourses';

export interface Recommendations {
  courses: CourseSummary[];
  /** The part of the shortfall that neither the plan nor `courses` covers. */
  uncoveredPoints: number;
  /** Set exactly when `courses` is empty. */
  emptyReason?: EmptyReason;
}

/** Sums the planned and in-progress active courses; with `endDate`, those that end by then. */
export function sumPlannedPoints(
  index: CourseIndex,
  statuses: ReadonlyMap<string, PlanItemStatus>,
  endDate?: DateString,
): number {
  return listCoursesWithStatus(index, statuses, isOpenStatus)
    .filter((course) => course.status === 'active' && (!endDate || course.endDate <= endDate))
    .reduce((sum, course) => sum + course.points, 0);
}

/** Lists the earliest suitable courses, up to the one that makes the plan cover the shortfall. */
export function recommendCourses(input: RecommendationInput): Recommendations {
  const { index, statuses, target } = input;
  const chosenCourses = listCoursesWithStatus(index, statuses, (status) => status !== 'dropped');
  const usedCodes = new Set(chosenCourses.map((course) => course.code));
  const courses: CourseSummary[] = [];
  let uncoveredPoints = target.shortfall - sumPlannedPoints(index, statuses);

  for (const course of listUpcomingCourses(input)) {
    if (uncoveredPoints <= 0) {
      break;
    }

    if (!usedCodes.has(course.code)) {
      usedCodes.add(course.code);
      courses.push(course);
      uncoveredPoints -= course.points;
    }
  }

  return {
    courses,
    uncoveredPoints: Math.max(0, uncoveredPoints),
    emptyReason: courses.length === 0 ? findEmptyReason(input) : undefined,
  };
}

function listUpcomingCourses({ index, specialtyId, today }: RecommendationInput): CourseSummary[] {
  return listActiveCourses(index)
    .filter((course) => course.startDate >= today && course.specialtyIds.includes(specialtyId))
    .sort(compareCourses);
}

function compareCourses(first: CourseSummary, second: CourseSummary): number {
  return (
    compareCodeUnits(first.startDate, second.startDate) ||
    second.points - first.points ||
    compareCodeUnits(first.id, second.id)
  );
}

function findEmptyReason(input: RecommendationInput): EmptyReason {
  const { index, statuses, target } = input;

  if (target.shortfall === 0) {
    return 'targetMet';
  }
  if (sumPlannedPoints(index, statuses, target.endDate) >= target.shortfall) {
    return 'covered';
  }
  if (sumPlannedPoints(index, statuses) >= target.shortfall) {
    return 'coveredTooLate';
  }

  return input.isCatalogComplete ? 'noCourses' : 'downloading';
}

function listCoursesWithStatus(
  index: CourseIndex,
  statuses: ReadonlyMap<string, PlanItemStatus>,
  isIncluded: (status: PlanItemStatus) => boolean,
): CourseSummary[] {
  return [...statuses]
    .filter(([, status]) => isIncluded(status))
    .flatMap(([courseId]) => index.coursesById.get(courseId) ?? []);
}
