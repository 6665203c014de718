import type { IndexedCourse } from './courseIndex';
import type { DateRange } from './dates';
import type { CourseFormat, CourseKind, Specialty } from './models';
import { normalizeSearchText, splitSearchWords } from './textSearch';

/** Both bounds are inclusive. Programs usually give 18, 36, 72 or 144 points. */
export const POINT_RANGES = {
  from1: { minimum: 1, maximum: 5 },
  from6: { minimum: 6, maximum: 17 },
  from18: { minimum: 18, maximum: 35 },
  from36: { minimum: 36, maximum: 71 },
  from72: { minimum: 72, maximum: Infinity },
} as const;

export type PointRangeName = keyof typeof POINT_RANGES;

/** A course must match every field, and any one value of a list. An empty field matches all. */
export interface CourseFilters {
  query: string;
  /** The specialty of "For my specialty". */
  requiredSpecialtyId?: string;
  specialtyIds: readonly string[];
  formats: readonly CourseFormat[];
  kinds: readonly CourseKind[];
  pointRanges: readonly PointRangeName[];
  dateRange: Partial<DateRange>;
}

export const NO_COURSE_FILTERS: CourseFilters = {
  query: '',
  specialtyIds: [],
  formats: [],
  kinds: [],
  pointRanges: [],
  dateRange: {},
};

export interface IndexedSpecialty {
  id: string;
  /** The normalized names in both languages. */
  searchText: string;
}

type CoursePredicate = (course: IndexedCourse) => boolean;

export function toIndexedSpecialty({ id, name, nameRu }: Specialty): IndexedSpecialty {
  return { id, searchText: normalizeSearchText(`${name} ${nameRu}`) };
}

export function hasActiveFilters(filters: CourseFilters): boolean {
  return filters.query !== '' || listFieldPredicates(filters).length > 0;
}

/** Keeps the order of `courses`. */
export function filterCourses(
  courses: readonly IndexedCourse[],
  filters: CourseFilters,
  specialties: readonly IndexedSpecialty[],
): readonly IndexedCourse[] {
  // The first predicate that fails rejects a course, so the cheap and selective ones go first.
  const words = splitSearchWords(filters.query).sort(
    (first, second) => second.length - first.length,
  );
  const predicates = [
    ...listFieldPredicates(filters),
    ...words.map((word) => createWordPredicate(word, specialties)),
  ];

  return predicates.length === 0 ? courses : courses.filter(predicates.reduce(combinePredicates));
}

function combinePredicates(first: CoursePredicate, second: CoursePredicate): CoursePredicate {
  return (course) => first(course) && second(course);
}

function listFieldPredicates(filters: CourseFilters): CoursePredicate[] {
  const { requiredSpecialtyId, formats, kinds } = filters;
  const { startDate, endDate } = filters.dateRange;
  const pointRanges = filters.pointRanges.map((name) => POINT_RANGES[name]);
  const predicates: CoursePredicate[] = [];

  if (requiredSpecialtyId) {
    predicates.push((course) => course.specialtyIds.includes(requiredSpecialtyId));
  }
  if (filters.specialtyIds.length > 0) {
    const isChosen = createMembershipTest(filters.specialtyIds);

    predicates.push((course) => course.specialtyIds.some(isChosen));
  }
  if (formats.length > 0) {
    predicates.push((course) => formats.includes(course.format));
  }
  if (kinds.length > 0) {
    predicates.push((course) => kinds.includes(course.kind));
  }
  if (startDate) {
    predicates.push((course) => course.endDate >= startDate);
  }
  if (endDate) {
    predicates.push((course) => course.startDate <= endDate);
  }
  if (pointRanges.length > 0) {
    predicates.push(({ points }) =>
      pointRanges.some((range) => range.minimum <= points && points <= range.maximum),
    );
  }

  return predicates;
}

function createMembershipTest(ids: readonly string[]): (id: string) => boolean {
  const idSet = new Set(ids);

  // Without a JIT, a bound built-in costs less per call than a closure around it.
  return idSet.has.bind(idSet);
}

function createWordPredicate(
  word: string,
  specialties: readonly IndexedSpecialty[],
): CoursePredicate {
  const namedSpecialties = specialties.filter(({ searchText }) => searchText.includes(word));
  const isNamed = createMembershipTest(namedSpecialties.map(({ id }) => id));

  if (namedSpecialties.length === 0) {
    return (course) => course.searchText.includes(word);
  }

  return (course) => course.searchText.includes(word) || course.specialtyIds.some(isNamed);
}
