import type { DateString } from './dates';
import { INTEGER_RANGES } from './fieldLimits';
import type { Course, CreditEntry } from './models';

export const MAX_ENTRY_POINTS = INTEGER_RANGES.creditPoints.maximum;
export const MAX_PERSON_ENTRY_COUNT = 2000;

/** Completed training that is not recorded yet. Its points may exceed `MAX_ENTRY_POINTS`. */
export type CreditDraft = Omit<CreditEntry, 'id' | 'splitGroupId' | 'createdAt' | 'updatedAt'>;

export function buildCourseCredit(
  course: Pick<Course, 'id' | 'title' | 'kind' | 'points' | 'endDate' | 'provider'>,
  personId: string,
  today: DateString,
): CreditDraft {
  return {
    personId,
    courseId: course.id,
    title: course.title,
    kind: course.kind,
    points: course.points,
    completedOn: course.endDate < today ? course.endDate : today,
    provider: course.provider,
  };
}

export function findCourseEntry(
  entries: readonly CreditEntry[],
  personId: string,
  courseId: string,
): CreditEntry | undefined {
  return entries.find((entry) => entry.personId === personId && entry.courseId === courseId);
}

export function convertToDraft(entry: CreditEntry): CreditDraft {
  const { id, splitGroupId, createdAt, updatedAt, ...draft } = entry;

  return draft;
}
