import { buildCourse, buildCreditEntry } from '@test/builders';

import { buildCourseCredit, findCourseEntry } from './credits';

describe('buildCourseCredit', () => {
  it.each([
    ['2027-01-05', '2027-01-05'],
    ['2027-02-01', '2027-01-09'],
  ])('dates a course that ends on %s as %s', (endDate, expected) => {
    const credit = buildCourseCredit(buildCourse({ endDate }), 'person', '2027-01-09');

    expect(credit.completedOn).toBe(expected);
  });

  it('keeps points over the limit of an entry', () => {
    const credit = buildCourseCredit(buildCourse({ points: 144 }), 'person', '2027-01-09');

    expect(credit.points).toBe(144);
  });
});

describe('findCourseEntry', () => {
  const entry = buildCreditEntry({ personId: 'person', courseId: 'course' });

  it("finds the person's entry", () => {
    expect(findCourseEntry([entry], 'person', 'course')).toBe(entry);
  });

  it("ignores another person's entry", () => {
    expect(findCourseEntry([entry], 'colleague', 'course')).toBeUndefined();
  });
});
