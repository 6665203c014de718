import { buildCreditEntry } from '@test/builders';

import { calculateCycleProgress } from './progress';

const CYCLE = {
  startDate: '2024-03-15',
  endDate: '2029-03-14',
  yearlyTarget: 50,
  cycleTarget: 250,
};
const TODAY = '2025-06-01';

it('subtracts the current year’s points from the yearly target', () => {
  const entries = [buildCreditEntry({ points: 12, completedOn: TODAY })];

  expect(calculateCycleProgress(CYCLE, entries, TODAY).currentYear).toMatchObject({
    yearNumber: 2,
    earnedPoints: 12,
    shortfall: 38,
  });
});

it('counts a surplus toward the cycle, not the next year', () => {
  const entries = [50, 30].map((points) => buildCreditEntry({ points, completedOn: '2024-05-01' }));

  const progress = calculateCycleProgress(CYCLE, entries, TODAY);

  expect(progress.shortfall).toBe(170);
  expect(progress.years.map((year) => year.shortfall)).toEqual([0, 50, 50, 50, 50]);
});

it.each([
  ['2024-03-14', [0, 0, 0, 0, 0]],
  ['2024-03-15', [5, 0, 0, 0, 0]],
  ['2025-03-14', [5, 0, 0, 0, 0]],
  ['2025-03-15', [0, 5, 0, 0, 0]],
  ['2029-03-14', [0, 0, 0, 0, 5]],
  ['2029-03-15', [0, 0, 0, 0, 0]],
])('assigns an entry dated %s to the years as %j', (completedOn, expected) => {
  const { years } = calculateCycleProgress(
    CYCLE,
    [buildCreditEntry({ points: 5, completedOn })],
    TODAY,
  );

  expect(years.map((year) => year.earnedPoints)).toEqual(expected);
});

it('totals the points by kind', () => {
  const entries = [
    buildCreditEntry({ kind: 'program', points: 36, completedOn: TODAY }),
    buildCreditEntry({ kind: 'event', points: 6, completedOn: TODAY }),
  ];

  expect(calculateCycleProgress(CYCLE, entries, TODAY)).toMatchObject({
    earnedPoints: 42,
    programPoints: 36,
    eventPoints: 6,
  });
});

it.each(['2024-03-14', '2029-03-15'])('has no current year on %s', (today) => {
  expect(calculateCycleProgress(CYCLE, [], today).currentYear).toBeUndefined();
});
