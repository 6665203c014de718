import { buildCourse } from '@test/builders';
import { buildCourseIndex } from '@test/planBuilders';

import { listOrderedCourses, updateCourseIndex } from './courseIndex';

const TODAY = '2027-03-10';

describe('listOrderedCourses', () => {
  it('lists upcoming courses by date, then running ones, then ended ones', () => {
    const index = buildCourseIndex([
      buildCourse({ title: 'ended in January', startDate: '2027-01-05' }),
      buildCourse({ title: 'next month', startDate: '2027-04-01' }),
      buildCourse({ title: 'ended yesterday', startDate: '2027-03-09' }),
      buildCourse({ title: 'running', startDate: '2027-01-01', endDate: TODAY }),
      buildCourse({ title: 'today', startDate: TODAY }),
    ]);

    expect(listOrderedCourses(index, TODAY).map((course) => course.title)).toEqual([
      'today',
      'next month',
      'running',
      'ended yesterday',
      'ended in January',
    ]);
  });
});

describe('updateCourseIndex', () => {
  const course = buildCourse({ startDate: '2027-04-01' });

  it('lists a rescheduled course once, at its new date', () => {
    const index = buildCourseIndex([course, { ...course, startDate: '2027-03-20' }]);

    expect(listOrderedCourses(index, TODAY)).toMatchObject([{ startDate: '2027-03-20' }]);
  });

  it('keeps an archived course readable by id but unlisted', () => {
    const index = buildCourseIndex([course, { ...course, status: 'archived' }]);

    expect(index.coursesById.get(course.id)?.status).toBe('archived');
    expect(listOrderedCourses(index, TODAY)).toEqual([]);
  });

  it('removes a deleted course', () => {
    const index = buildCourseIndex([course]);

    updateCourseIndex(index, [], [course.id]);

    expect(index.coursesById.size).toBe(0);
    expect(listOrderedCourses(index, TODAY)).toEqual([]);
  });
});
