import fc from 'fast-check';

import { buildCreditEntry, buildPerson } from '@test/builders';

import { calculateCycleEnd, countCompletedYears, listCycleYears } from './cycle';
import { addDaysToDate } from './dates';
import { countByStatus, listStaffByUrgency } from './staff';

const TODAY = '2027-01-09';

it('lists the most urgent status first', () => {
  const people = ['2026-06-01', '2024-06-01', '2022-03-01', '2021-06-01'].map((cycleStart) =>
    buildPerson({ cycleStart }),
  );

  const statuses = listStaffByUrgency(people, [], TODAY).map(({ status }) => status);

  expect(statuses).toEqual(['expired', 'atRisk', 'noRecords', 'onTrack']);
});

it('orders one status by the nearest cycle end', () => {
  const people = ['2022-05-01', '2022-03-01'].map((cycleStart) => buildPerson({ cycleStart }));

  const endDates = listStaffByUrgency(people, [], TODAY).map(({ totals }) => totals.endDate);

  expect(endDates).toEqual(['2027-02-28', '2027-04-30']);
});

it("totals only a person's own entries in the current cycle", () => {
  const person = buildPerson({ cycleStart: '2026-01-01' });
  const entries = [
    buildCreditEntry({
      personId: person.id,
      points: 36,
      kind: 'program',
      completedOn: '2026-01-01',
    }),
    buildCreditEntry({ personId: person.id, points: 10, completedOn: '2025-12-31' }),
    buildCreditEntry({ points: 7, completedOn: '2026-06-01' }),
  ];

  expect(listStaffByUrgency([person], entries, TODAY)).toMatchObject([
    { status: 'behind', totals: { earnedPoints: 36, shortfall: 214 }, programShortfall: 36 },
  ]);
});

it('counts the people in each status', () => {
  const people = ['2021-06-01', '2026-06-01', '2026-07-01'].map((cycleStart) =>
    buildPerson({ cycleStart }),
  );

  expect(countByStatus(listStaffByUrgency(people, [], TODAY))).toMatchObject({
    expired: 1,
    atRisk: 0,
    onTrack: 2,
  });
});

it('counts the same completed years as the list of cycle years', () => {
  const cycleStarts = fc.constantFrom(
    '2024-02-28',
    '2024-02-29',
    '2023-03-01',
    '2023-12-31',
    '2024-01-01',
  );
  const yearOffsets = fc.integer({ min: -1, max: 6 });
  const dayOffsets = fc.integer({ min: -1, max: 3 });

  const property = fc.property(cycleStarts, yearOffsets, dayOffsets, (startDate, years, days) => {
    const today = addDaysToDate(startDate, years * 365 + days);
    const cycleYears = listCycleYears({ startDate, endDate: calculateCycleEnd(startDate) });
    const expected = cycleYears.filter(({ endDate }) => endDate < today).length;

    expect(countCompletedYears(startDate, today)).toBe(expected);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
