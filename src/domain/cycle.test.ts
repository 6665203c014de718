import fc from 'fast-check';

import { buildPerson } from '@test/builders';
import { setTimeZoneForEachTest, TIME_ZONES } from '@test/timeZones';

import { calculateCycleEnd, findCycle, getCyclePhase, listCycles, listCycleYears } from './cycle';
import { addDaysToDate } from './dates';

function listFullCycleYears(startDate: string) {
  return listCycleYears({ startDate, endDate: calculateCycleEnd(startDate) });
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  setTimeZoneForEachTest(timeZone);

  it.each([
    ['2024-03-15', '2029-03-14'],
    ['2024-01-01', '2028-12-31'],
    ['2023-03-01', '2028-02-29'],
    ['2024-02-29', '2029-02-27'],
    ['2024-09-08', '2029-09-07'],
  ])('ends a cycle from %s on %s', (startDate, expected) => {
    expect(calculateCycleEnd(startDate)).toBe(expected);
  });

  it('returns to 29 February in a leap year', () => {
    const yearStarts = listFullCycleYears('2024-02-29').map((year) => year.startDate);

    expect(yearStarts).toEqual([
      '2024-02-29',
      '2025-02-28',
      '2026-02-28',
      '2027-02-28',
      '2028-02-29',
    ]);
  });

  it('starts each year on the day after the previous one ends', () => {
    const property = fc.property(fc.nat(3000), (dayOffset) => {
      const years = listFullCycleYears(addDaysToDate('2020-01-01', dayOffset));
      const expected = years.slice(0, 4).map((year) => addDaysToDate(year.endDate, 1));

      expect(years.slice(1).map((year) => year.startDate)).toEqual(expected);
    });

    fc.assert(property, { seed: 1 });
  });
});

it('shortens the last year of a cycle that ended early', () => {
  expect(listCycleYears({ startDate: '2024-03-15', endDate: '2025-06-30' })).toEqual([
    { yearNumber: 1, startDate: '2024-03-15', endDate: '2025-03-14' },
    { yearNumber: 2, startDate: '2025-03-15', endDate: '2025-06-30' },
  ]);
});

it.each([
  ['2024-03-14', 'notStarted'],
  ['2024-03-15', 'active'],
  ['2029-03-14', 'active'],
  ['2029-03-15', 'ended'],
])('gives a cycle on %s the phase %s', (today, expected) => {
  expect(getCyclePhase({ startDate: '2024-03-15', endDate: '2029-03-14' }, today)).toBe(expected);
});

describe('a person with previous cycles', () => {
  const targets = { yearlyTarget: 50, cycleTarget: 250 };
  const person = buildPerson({
    cycleStart: '2024-03-15',
    previousCycles: [
      { startDate: '2014-01-01', endDate: '2018-12-31', ...targets },
      { startDate: '2019-01-01', endDate: '2023-12-31', ...targets },
    ],
  });

  it('lists the newest cycle first', () => {
    const cycleStarts = listCycles(person).map((cycle) => cycle.startDate);

    expect(cycleStarts).toEqual(['2024-03-15', '2019-01-01', '2014-01-01']);
  });

  it.each([
    ['2013-12-31', undefined],
    ['2023-12-31', '2019-01-01'],
    ['2024-01-01', undefined],
    ['2024-03-15', '2024-03-15'],
  ])('finds for %s the cycle from %s', (date, expected) => {
    expect(findCycle(person, date)?.startDate).toBe(expected);
  });
});
