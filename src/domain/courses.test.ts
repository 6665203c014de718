import { buildCourse } from '@test/builders';

import { getCoursePhase, getRegistrationUrl } from './courses';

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
