import type { DateRange, DateString } from './dates';
import type { Course, CourseFormat, CourseKind } from './models';

export const COURSE_FORMATS: readonly CourseFormat[] = ['online', 'inPerson', 'mixed'];
export const COURSE_KINDS: readonly CourseKind[] = ['program', 'event'];

/** The fields of a course that stay in memory. */
export type CourseSummary = Omit<Course, 'description' | 'updatedAt'>;

export type CoursePhase = 'upcoming' | 'running' | 'ended';

/** A course that starts on `today` is upcoming, because it can still be joined from its start. */
export function getCoursePhase(course: DateRange, today: DateString): CoursePhase {
  if (course.startDate >= today) {
    return 'upcoming';
  }

  return course.endDate >= today ? 'running' : 'ended';
}

/** Lists upcoming courses from the nearest, then running and ended ones from the latest start. */
export function orderCourses(
  courses: readonly CourseSummary[],
  today: DateString,
): CourseSummary[] {
  // Sorting a few hundred dates is several times faster than sorting the courses.
  const coursesByStartDate: Record<DateString, CourseSummary[]> = {};

  courses.forEach((course) => (coursesByStartDate[course.startDate] ??= []).push(course));

  function listCourses(startDates: DateString[]): CourseSummary[] {
    return ([] as CourseSummary[]).concat(
      ...startDates.map((date) => coursesByStartDate[date] ?? []),
    );
  }

  const dates = Object.keys(coursesByStartDate).sort();
  const startedCourses = listCourses(dates.filter((date) => date < today).reverse());

  return listCourses(dates.filter((date) => date >= today)).concat(
    startedCourses.filter((course) => course.endDate >= today),
    startedCourses.filter((course) => course.endDate < today),
  );
}

/** Returns the link only if it is a web address, since other schemes can start other apps. */
export function getRegistrationUrl({ registrationUrl = '' }: CourseSummary): string | undefined {
  return /^https?:\/\//i.test(registrationUrl) ? registrationUrl : undefined;
}
