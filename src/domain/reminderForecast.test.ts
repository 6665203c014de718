import { buildCourse, buildCreditEntry, buildPerson, buildReminder } from '@test/builders';

import type { Reminder } from './models';
import { forecastReminder, type ReminderContext } from './reminderForecast';

const NOW = '2027-01-09T12:00';

// Year 3 runs from 2026-03-15 to 2027-03-14, and the cycle ends on 2029-03-14.
const person = buildPerson({ cycleStart: '2024-03-15' });

function getForecast(reminder: Reminder, overrides: Partial<ReminderContext>, now = NOW) {
  const context = { person, entries: [], planItems: [], course: undefined, ...overrides };

  return forecastReminder(reminder, context, new Date(now), 4);
}

function buildYearlyEntries(pointsByYear: number[]) {
  return pointsByYear.map((points, index) =>
    buildCreditEntry({ points, kind: 'program', completedOn: `${2024 + index}-04-01` }),
  );
}

it('has no occurrence for a disabled reminder', () => {
  expect(getForecast(buildReminder({ enabled: false }), {})).toEqual({
    occurrences: [],
    inactiveReason: 'disabled',
  });
});

it('reports a one-time break in the past as elapsed', () => {
  const reminder = buildReminder({ type: 'break', rule: '2027-01-09T11:45' });

  expect(getForecast(reminder, {}).inactiveReason).toBe('elapsed');
});

describe('points', () => {
  const reminder = buildReminder({ type: 'points', rule: '2026-12-15T00:00/P1M' });

  it('states the shortfall of the cycle year in which each occurrence falls', () => {
    const { occurrences } = getForecast(reminder, { entries: buildYearlyEntries([70, 50, 32]) });

    expect(occurrences).toMatchObject([
      {
        firesAt: new Date('2027-01-15T00:00'),
        shortfall: { yearPoints: 18, yearEnd: '2027-03-14' },
      },
      { firesAt: new Date('2027-02-15T00:00'), shortfall: { yearPoints: 18 } },
      {
        firesAt: new Date('2027-03-15T00:00'),
        shortfall: { yearPoints: 50, yearEnd: '2028-03-14' },
      },
      { firesAt: new Date('2027-04-15T00:00'), shortfall: { yearPoints: 50 } },
    ]);
  });

  it('is silent until the next year once the yearly target is met', () => {
    const { occurrences } = getForecast(reminder, { entries: buildYearlyEntries([50, 50, 50]) });

    expect(occurrences[0]?.firesAt).toEqual(new Date('2027-03-15T00:00'));
  });

  it('states the cycle shortfall when a met year hides a failing cycle', () => {
    const { occurrences } = getForecast(reminder, { entries: buildYearlyEntries([10, 10, 50]) });

    expect(occurrences[0]).toMatchObject({ shortfall: { yearPoints: 0, cyclePoints: 180 } });
  });

  it('adds the cycle shortfall from the day on which the person falls behind', () => {
    const { occurrences } = getForecast(reminder, { entries: buildYearlyEntries([50, 50, 32]) });

    expect(occurrences).toMatchObject(
      [0, 0, 118, 118].map((cyclePoints) => ({ shortfall: { cyclePoints } })),
    );
  });

  it('resumes 180 days before the end of a cycle that is short of its target', () => {
    const context = {
      person: { ...person, cycleTarget: 260 },
      entries: buildYearlyEntries([50, 50, 50, 50, 50]),
    };

    expect(getForecast(reminder, context, '2028-05-01T12:00').occurrences[0]).toMatchObject({
      firesAt: new Date('2028-09-15T00:00'),
      shortfall: { yearPoints: 0, cyclePoints: 10 },
    });
  });

  it('waits for a future cycle to start', () => {
    const { occurrences } = getForecast(reminder, {
      person: { ...person, cycleStart: '2027-06-01' },
    });

    expect(occurrences[0]?.firesAt).toEqual(new Date('2027-06-15T00:00'));
  });

  it('is silent after the cycle ends', () => {
    expect(getForecast(reminder, {}, '2029-03-14T12:00').inactiveReason).toBe('noShortfall');
  });
});

describe('upcomingCourse', () => {
  const course = buildCourse({ startDate: '2027-02-08' });
  const courseId = course.id;
  const reminder = buildReminder({ type: 'upcomingCourse', rule: '2027-01-05T15:00', courseId });

  it('fires once, three days before the start at 09:00', () => {
    expect(getForecast(reminder, { course }).occurrences).toEqual([
      { type: 'upcomingCourse', course, firesAt: new Date('2027-02-05T09:00') },
    ]);
  });

  it('follows a moved course', () => {
    const { occurrences } = getForecast(reminder, {
      course: { ...course, startDate: '2027-03-01' },
    });

    expect(occurrences).toMatchObject([{ firesAt: new Date('2027-02-26T09:00') }]);
  });

  it('does not fire again on the remaining days', () => {
    expect(getForecast(reminder, { course }, '2027-02-05T09:01').inactiveReason).toBe('elapsed');
  });

  it('reports that the course has started once no 09:00 is left', () => {
    expect(getForecast(reminder, { course }, '2027-02-08T09:01').inactiveReason).toBe(
      'courseStarted',
    );
  });

  it.each<[string, Partial<ReminderContext>]>([
    ['courseArchived', { course: { ...course, status: 'archived' } }],
    ['courseCompleted', { entries: [buildCreditEntry({ courseId })] }],
    [
      'courseDropped',
      {
        planItems: [{ id: 'item', personId: person.id, courseId, position: 0, status: 'dropped' }],
      },
    ],
    ['courseUnknown', {}],
  ])('has no occurrence for the reason %s', (inactiveReason, context) => {
    expect(getForecast(reminder, context)).toEqual({ occurrences: [], inactiveReason });
  });
});
