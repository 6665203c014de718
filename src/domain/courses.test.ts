import { buildCourse } from '@test/builders';

import { getCoursePhase, getRegistrationUrl, orderCourses } from './courses';

describe('getCoursePhase', () => {
  it.each([
    ['2027-03-09', 'upcoming'],
    ['2027-03-10', 'upcoming'],
    ['2027-03-12', 'running'],
    ['2027-03-13', 'ended'],
  ])('on %s a course of 10 to 12 March is %s', (today, expected) => {
    expect(getCoursePhase({ startDate: '2027-03-10', endDate: '2027-03-12' }, today)).toBe(
      expected,
    );
  });
});

describe('orderCourses', () => {
  it('lists upcoming courses by date, then running ones, then ended ones', () => {
    const today = '2027-03-10';
    const courses = [
      buildCourse({ title: 'ended in January', startDate: '2027-01-05' }),
      buildCourse({ title: 'next month', startDate: '2027-04-01' }),
      buildCourse({ title: 'ended yesterday', startDate: '2027-03-09' }),
      buildCourse({ title: 'running', startDate: '2027-01-01', endDate: today }),
      buildCourse({ title: 'today', startDate: today }),
    ];

    expect(orderCourses(courses, today).map((course) => course.title)).toEqual([
      'today',
      'next month',
      'running',
      'ended yesterday',
      'ended in January',
    ]);
  });
});

describe('getRegistrationUrl', () => {
  it.each(['https://example.com/a', 'HTTP://example.com'])('returns %s', (registrationUrl) => {
    expect(getRegistrationUrl(buildCourse({ registrationUrl }))).toBe(registrationUrl);
  });

  it.each(['tel:+70000000000', 'pentad://settings', '', undefined])(
    'rejects %s',
    (registrationUrl) => {
      expect(getRegistrationUrl(buildCourse({ registrationUrl }))).toBeUndefined();
    },
  );
});
