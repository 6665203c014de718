import { setTimeZoneForEachTest, TIME_ZONES } from '@test/timeZones';

import { addDaysToDate, countDaysBetween, isDateInRange, toDateString } from './dates';

describe.each([
  ['Pacific/Pago_Pago', '2027-02-28'],
  ['UTC', '2027-03-01'],
  ['Pacific/Kiritimati', '2027-03-02'],
])('toDateString in %s', (timeZone, expected) => {
  setTimeZoneForEachTest(timeZone);

  it('returns the local date', () => {
    expect(toDateString(new Date('2027-03-01T10:30:00Z'))).toBe(expected);
  });
});

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  setTimeZoneForEachTest(timeZone);

  it.each([
    ['2027-03-01', 0, '2027-03-01'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-01-01', -1, '2026-12-31'],
    ['2026-09-05', 1, '2026-09-06'],
    ['2026-10-31', 2, '2026-11-02'],
  ])('adds to %s %i days', (date, dayCount, expected) => {
    expect(addDaysToDate(date, dayCount)).toBe(expected);
  });

  it('counts whole days across a daylight saving transition', () => {
    expect(countDaysBetween('2026-03-01', '2026-05-01')).toBe(61);
  });
});

it('counts a negative number of days to an earlier date', () => {
  expect(countDaysBetween('2027-01-10', '2027-01-07')).toBe(-3);
});

it.each([
  ['2026-12-31', false],
  ['2027-01-01', true],
  ['2027-01-31', true],
  ['2027-02-01', false],
])('includes both bounds of a range: %s is %s', (date, expected) => {
  expect(isDateInRange(date, { startDate: '2027-01-01', endDate: '2027-01-31' })).toBe(expected);
});
