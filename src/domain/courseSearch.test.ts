import { buildCourse, buildSpecialty } from '@test/builders';

import { toIndexedCourse } from './courseIndex';
import {
  type CourseFilters,
  filterCourses,
  hasActiveFilters,
  NO_COURSE_FILTERS,
  POINT_RANGES,
  toIndexedSpecialty,
} from './courseSearch';
import { INTEGER_RANGES } from './fieldLimits';

const SPECIALTIES = [
  buildSpecialty(),
  buildSpecialty({ id: 'neurology', name: 'Neurology', nameRu: 'Неврология' }),
].map(toIndexedSpecialty);

const COURSE = toIndexedCourse(
  buildCourse({
    title: 'Heart Failure',
    code: 'CRD-270208',
    provider: 'Northern Institute',
    description: 'Bedside practice',
    specialtyIds: ['cardiology', 'therapy'],
    kind: 'program',
    format: 'online',
    points: 18,
    startDate: '2027-03-10',
    endDate: '2027-03-20',
  }),
);

function isMatch(filters: Partial<CourseFilters>) {
  return filterCourses([COURSE], { ...NO_COURSE_FILTERS, ...filters }, SPECIALTIES).length === 1;
}

describe('filterCourses', () => {
  it.each<[string, Partial<CourseFilters>]>([
    ['no filter', {}],
    ['a part of the code', { query: 'crd-2702' }],
    ['the specialty name in Russian', { query: 'кардиология' }],
    ['words from three fields in any order', { query: 'northern cardiology heart' }],
    ['one of two specialties', { specialtyIds: ['neurology', 'therapy'] }],
    ['one of two formats', { formats: ['mixed', 'online'] }],
    ['one of two point ranges', { pointRanges: ['from1', 'from18'] }],
    ['a period that ends on its first day', { dateRange: { endDate: '2027-03-10' } }],
    ['a period that starts on its last day', { dateRange: { startDate: '2027-03-20' } }],
    ['a period inside it', { dateRange: { startDate: '2027-03-12', endDate: '2027-03-13' } }],
    [
      "the person's specialty with another",
      { requiredSpecialtyId: 'cardiology', specialtyIds: ['therapy'] },
    ],
  ])('keeps a course for %s', (_, filters) => {
    expect(isMatch(filters)).toBe(true);
  });

  it.each<[string, Partial<CourseFilters>]>([
    ['a word that is only in the description', { query: 'bedside' }],
    ['the name of a specialty that it lacks', { query: 'heart neurology' }],
    [
      'another specialty of the person',
      { requiredSpecialtyId: 'neurology', specialtyIds: ['therapy'] },
    ],
    ['another kind with its own format', { kinds: ['event'], formats: ['online'] }],
    ['the adjacent point ranges', { pointRanges: ['from6', 'from36'] }],
    ['a period before it', { dateRange: { endDate: '2027-03-09' } }],
    ['a period after it', { dateRange: { startDate: '2027-03-21' } }],
  ])('omits a course for %s', (_, filters) => {
    expect(isMatch(filters)).toBe(false);
  });
});

describe('POINT_RANGES', () => {
  it('puts every valid number of points in exactly one range', () => {
    for (let points = 1; points <= INTEGER_RANGES.coursePoints.maximum; points += 1) {
      const ranges = Object.values(POINT_RANGES).filter(
        ({ minimum, maximum }) => minimum <= points && points <= maximum,
      );

      expect(ranges).toHaveLength(1);
    }
  });
});

describe('hasActiveFilters', () => {
  it.each<[Partial<CourseFilters>, boolean]>([
    [{ dateRange: { startDate: undefined } }, false],
    [{ query: 'heart' }, true],
    [{ kinds: ['event'] }, true],
  ])('for %j is %s', (filters, expected) => {
    expect(hasActiveFilters({ ...NO_COURSE_FILTERS, ...filters })).toBe(expected);
  });
});
