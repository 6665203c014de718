import { type CoursePhase, type CourseSummary, getCoursePhase } from './courses';
import type { DateString } from './dates';
import type { Course } from './models';
import { normalizeSearchText } from './textSearch';

export interface IndexedCourse extends CourseSummary {
  /** The normalized title, code and provider. */
  searchText: string;
}

export interface CourseIndex<Item extends IndexedCourse = IndexedCourse> {
  /** Every course, archived ones included. */
  coursesById: Map<string, Item>;
  /** Ordering the catalog sorts only these keys, of which there are a few hundred. */
  activeCoursesByStartDate: Map<DateString, Set<Item>>;
}

export function toIndexedCourse({ description, updatedAt, ...summary }: Course): IndexedCourse {
  const searchText = normalizeSearchText(`${summary.title} ${summary.code} ${summary.provider}`);

  return { ...summary, searchText };
}

export function createCourseIndex<Item extends IndexedCourse>(): CourseIndex<Item> {
  return { coursesById: new Map(), activeCoursesByStartDate: new Map() };
}

/** Changes `index` in place. A course replaces the one with the same id. */
export function updateCourseIndex<Item extends IndexedCourse>(
  index: CourseIndex<Item>,
  courses: readonly Item[],
  deletedIds: readonly string[] = [],
): void {
  for (const course of courses) {
    removeCourse(index, course.id);
    addCourse(index, course);
  }

  deletedIds.forEach((id) => removeCourse(index, id));
}

/** Returns the active courses in groups of one start date, from the earliest date. */
export function listStartDateGroups(
  index: CourseIndex,
): [startDate: DateString, courses: ReadonlySet<IndexedCourse>][] {
  const groups = index.activeCoursesByStartDate;

  return [...groups.keys()].sort().map((date) => [date, groups.get(date) ?? new Set()]);
}

/** Lists upcoming courses from the nearest, then running and ended ones from the latest start. */
export function listOrderedCourses(index: CourseIndex, today: DateString): IndexedCourse[] {
  const groups = listStartDateGroups(index);
  const upcomingGroups = groups.filter(([startDate]) => startDate >= today);
  const startedGroups = groups.filter(([startDate]) => startDate < today).reverse();
  const byPhase: Record<CoursePhase, IndexedCourse[]> = { upcoming: [], running: [], ended: [] };

  for (const [, courses] of [...upcomingGroups, ...startedGroups]) {
    courses.forEach((course) => byPhase[getCoursePhase(course, today)].push(course));
  }

  return byPhase.upcoming.concat(byPhase.running, byPhase.ended);
}

function addCourse<Item extends IndexedCourse>(index: CourseIndex<Item>, course: Item): void {
  index.coursesById.set(course.id, course);

  if (course.status === 'active') {
    const group = index.activeCoursesByStartDate.get(course.startDate) ?? new Set();

    index.activeCoursesByStartDate.set(course.startDate, group.add(course));
  }
}

function removeCourse(index: CourseIndex, id: string): void {
  const course = index.coursesById.get(id);

  if (course) {
    index.coursesById.delete(id);
    index.activeCoursesByStartDate.get(course.startDate)?.delete(course);
  }
}
