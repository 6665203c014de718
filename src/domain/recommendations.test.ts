import { buildCourse } from '@test/builders';
import { buildCourseIndex } from '@test/planBuilders';

import type { Course, PlanItemStatus } from './models';
import { recommendCourses, sumPlannedPoints } from './recommendations';

const TODAY = '2027-03-10';
const YEAR_END = '2027-12-31';

type CourseCase = Partial<Course> & { id: string; planStatus?: PlanItemStatus };

function buildInput(cases: CourseCase[], shortfall = 50) {
  return {
    index: buildCourseIndex(
      cases.map((overrides) => buildCourse({ startDate: TODAY, points: 1, ...overrides })),
    ),
    statuses: new Map(
      cases.flatMap(({ id, planStatus }) => (planStatus ? [[id, planStatus]] : [])),
    ),
    isCatalogComplete: true,
    specialtyId: 'cardiology',
    target: { shortfall, endDate: YEAR_END },
    today: TODAY,
  };
}

function listRecommendedIds(cases: CourseCase[], shortfall?: number) {
  return recommendCourses(buildInput(cases, shortfall)).courses.map((course) => course.id);
}

describe('recommendCourses', () => {
  it('sorts by start date, then by points descending, then by id', () => {
    expect(
      listRecommendedIds([
        { id: 'later', startDate: '2027-03-11', points: 9 },
        { id: 'b' },
        { id: 'a' },
        { id: 'larger', points: 2 },
      ]),
    ).toEqual(['larger', 'a', 'b', 'later']);
  });

  it.each<CourseCase>([
    { id: 'archived', status: 'archived' },
    { id: 'started', startDate: '2027-03-09', endDate: '2027-04-01' },
    { id: 'for another specialty', specialtyIds: ['neurology'] },
    { id: 'planned', planStatus: 'planned' },
    { id: 'in progress', planStatus: 'inProgress' },
    { id: 'completed', planStatus: 'done' },
  ])('omits a course that is $id', (course) => {
    expect(listRecommendedIds([course])).toEqual([]);
  });

  it('lists a dropped course again', () => {
    expect(listRecommendedIds([{ id: 'a', planStatus: 'dropped' }])).toEqual(['a']);
  });

  it('lists courses that share a code once, at the earliest upcoming date', () => {
    expect(
      listRecommendedIds([
        { id: 'May', code: 'ECG', startDate: '2027-05-01' },
        { id: 'April', code: 'ECG', startDate: '2027-04-01' },
        { id: 'January', code: 'ECG', startDate: '2027-01-01' },
      ]),
    ).toEqual(['April']);
  });

  it.each(['planned', 'done'] as const)('omits other dates of a %s course', (planStatus) => {
    expect(
      listRecommendedIds([
        { id: 'May', code: 'ECG', startDate: '2027-05-01', planStatus },
        { id: 'March', code: 'ECG' },
      ]),
    ).toEqual([]);
  });

  it('stops with the course that makes planned and listed points cover the shortfall', () => {
    const cases: CourseCase[] = [
      { id: 'planned', points: 6, planStatus: 'planned' },
      { id: 'a', points: 8 },
      { id: 'b', points: 4 },
      { id: 'c', points: 2 },
    ];

    expect(listRecommendedIds(cases, 18)).toEqual(['a', 'b']);
  });

  it('reports the points that the scheduled courses leave uncovered', () => {
    expect(recommendCourses(buildInput([{ id: 'a', points: 18 }]))).toMatchObject({
      uncoveredPoints: 32,
      emptyReason: undefined,
    });
  });

  it.each<[string, CourseCase[], number]>([
    ['targetMet', [{ id: 'a' }], 0],
    ['covered', [{ id: 'a', planStatus: 'planned', endDate: YEAR_END }, { id: 'b' }], 1],
    ['coveredTooLate', [{ id: 'a', planStatus: 'planned', endDate: '2028-01-01' }, { id: 'b' }], 1],
    ['noCourses', [], 1],
  ])('explains an empty list as %s', (expected, cases, shortfall) => {
    expect(recommendCourses(buildInput(cases, shortfall))).toMatchObject({
      courses: [],
      emptyReason: expected,
    });
  });

  it('does not report an unfinished download as having no courses', () => {
    expect(recommendCourses({ ...buildInput([]), isCatalogComplete: false }).emptyReason).toBe(
      'downloading',
    );
  });
});

describe('sumPlannedPoints', () => {
  const { index, statuses } = buildInput([
    { id: 'a', points: 1, planStatus: 'planned' },
    { id: 'b', points: 2, planStatus: 'inProgress', endDate: '2028-01-01' },
    { id: 'c', points: 4, planStatus: 'done' },
    { id: 'd', points: 8, planStatus: 'dropped' },
    { id: 'e', points: 16, planStatus: 'planned', status: 'archived' },
  ]);

  it('counts only open items with an active course', () => {
    expect(sumPlannedPoints(index, statuses)).toBe(3);
  });

  it('omits courses that end after the given date', () => {
    expect(sumPlannedPoints(index, statuses, YEAR_END)).toBe(1);
  });
});
