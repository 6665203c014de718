import type { CourseSummary } from './courses';
import type { Course } from './models';
import { normalizeSearchText } from './textSearch';

export interface IndexedCourse extends CourseSummary {
  /** The normalized title, code and provider. */
  searchText: string;
}

export interface CourseIndex<Item extends IndexedCourse = IndexedCourse> {
  /** Every course, archived ones included. */
  coursesById: Map<string, Item>;
}

export function toIndexedCourse({ description, updatedAt, ...summary }: Course): IndexedCourse {
  const searchText = normalizeSearchText(`${summary.title} ${summary.code} ${summary.provider}`);

  return { ...summary, searchText };
}

export function createCourseIndex<Item extends IndexedCourse>(): CourseIndex<Item> {
  return { coursesById: new Map() };
}

/** Changes `index` in place. A course replaces the one with the same id. */
export function updateCourseIndex<Item extends IndexedCourse>(
  index: CourseIndex<Item>,
  courses: readonly Item[],
  deletedIds: readonly string[] = [],
): void {
  courses.forEach((course) => index.coursesById.set(course.id, course));
  deletedIds.forEach((id) => index.coursesById.delete(id));
}

/** Keeps the order of loading, in which a scan reads memory sequentially and is fastest. */
export function listActiveCourses(index: CourseIndex): IndexedCourse[] {
  return Array.from(index.coursesById.values()).filter((course) => course.status === 'active');
}
