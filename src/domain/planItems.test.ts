import { buildCourse, buildCreditEntry } from '@test/builders';
import { buildPlanItems } from '@test/planBuilders';
import fc from 'fast-check';

import {
  buildAddedPlanItems,
  buildPlanItemId,
  canCompleteAtOnce,
  deriveCourseStatuses,
  movePlanItem,
  sortPlanItems,
} from './planItems';

const PERSON_ID = '3f2b8c1e-5a4d-4e6f-9b7a-1c2d3e4f5a6b';
const COURSES = [{ id: 'a' }, { id: 'b' }, { id: 'c' }, { id: 'd' }];

describe('buildPlanItemId', () => {
  it("is the UUIDv5 of the course id in the person's namespace", () => {
    expect(buildPlanItemId(PERSON_ID, '7d9e0f1a-2b3c-4d5e-8f60-718293a4b5c6')).toBe(
      '3a737603-8b65-5f2e-a1d4-279a328a8c28',
    );
  });
});

describe('deriveCourseStatuses', () => {
  it.each(['planned', 'inProgress', 'dropped'] as const)(
    'shows a %s item with an entry as done',
    (status) => {
      const items = buildPlanItems(PERSON_ID, COURSES, [status]);

      expect(deriveCourseStatuses(items, [buildCreditEntry({ courseId: 'a' })]).get('a')).toBe(
        'done',
      );
    },
  );

  it('returns a done item to in progress when its entry is unlinked', () => {
    const items = buildPlanItems(PERSON_ID, COURSES, ['done']);

    expect(deriveCourseStatuses(items, [buildCreditEntry({ courseId: null })]).get('a')).toBe(
      'inProgress',
    );
  });
});

describe('buildAddedPlanItems', () => {
  it('appends new courses in the given order', () => {
    expect(
      buildAddedPlanItems(PERSON_ID, ['y', 'x'], buildPlanItems(PERSON_ID, COURSES), []),
    ).toMatchObject([
      { courseId: 'y', position: 4, status: 'planned' },
      { courseId: 'x', position: 5, status: 'planned' },
    ]);
  });

  it('restores a dropped item under the same id', () => {
    const items = buildPlanItems(PERSON_ID, COURSES, ['dropped']);

    expect(buildAddedPlanItems(PERSON_ID, ['a'], items, [])).toMatchObject([
      { id: items[0]?.id, status: 'planned' },
    ]);
  });

  it('skips open and completed courses', () => {
    const items = buildPlanItems(PERSON_ID, COURSES, ['inProgress']);
    const entries = [buildCreditEntry({ courseId: 'x' })];

    expect(buildAddedPlanItems(PERSON_ID, ['a', 'b', 'x'], items, entries)).toEqual([]);
  });
});

describe('canCompleteAtOnce', () => {
  it.each([
    ['2027-03-10', 50, true],
    ['2027-03-11', 50, false],
    ['2027-03-01', 51, false],
  ])('on 10 March, for a start on %s and %i points, is %s', (startDate, points, expected) => {
    expect(canCompleteAtOnce(buildCourse({ startDate, points }), '2027-03-10')).toBe(expected);
  });
});

describe('movePlanItem', () => {
  it('returns only the items whose position changed', () => {
    expect(movePlanItem(buildPlanItems(PERSON_ID, COURSES), 2, 1)).toMatchObject([
      { courseId: 'c', position: 1 },
      { courseId: 'b', position: 2 },
    ]);
  });

  it('moves the item to its index even when stored positions repeat or have gaps', () => {
    const indexes = fc.nat(COURSES.length - 1);
    const positionLists = fc.array(fc.nat(6), { minLength: COURSES.length });

    const property = fc.property(
      positionLists,
      indexes,
      indexes,
      (positions, fromIndex, toIndex) => {
        const items = sortPlanItems(
          buildPlanItems(PERSON_ID, COURSES).map((item, index) => ({
            ...item,
            position: positions[index]!,
          })),
        );
        const changedItems = movePlanItem(items, fromIndex, toIndex);
        const storedItems = items.map(
          (item) => changedItems.find(({ id }) => id === item.id) ?? item,
        );

        expect(sortPlanItems(storedItems)[toIndex]?.id).toBe(items[fromIndex]?.id);
      },
    );

    fc.assert(property, { seed: 4 });
  });
});
