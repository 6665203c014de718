import { buildCourse } from '@test/builders';
import { buildCourseIndex } from '@test/planBuilders';

import { listActiveCourses, updateCourseIndex } from './courseIndex';

describe('updateCourseIndex', () => {
  const course = buildCourse({ startDate: '2027-04-01' });

  it('lists a rescheduled course once, at its new date', () => {
    const index = buildCourseIndex([course, { ...course, startDate: '2027-03-20' }]);

    expect(listActiveCourses(index)).toMatchObject([{ startDate: '2027-03-20' }]);
  });

  it('keeps an archived course readable by id but unlisted', () => {
    const index = buildCourseIndex([course, { ...course, status: 'archived' }]);

    expect(index.coursesById.get(course.id)?.status).toBe('archived');
    expect(listActiveCourses(index)).toEqual([]);
  });

  it('removes a deleted course', () => {
    const index = buildCourseIndex([course]);

    updateCourseIndex(index, [], [course.id]);

    expect(index.coursesById.size).toBe(0);
    expect(listActiveCourses(index)).toEqual([]);
  });
});
