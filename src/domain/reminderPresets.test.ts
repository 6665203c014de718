import type { ReminderType } from './models';
import {
  applyPreset,
  buildReminderRule,
  getDefaultTiming,
  getRuleOnEnable,
} from './reminderPresets';

const NOW = new Date('2027-01-09T12:20');

it.each<[ReminderType, string]>([
  ['points', '2027-01-10T10:00/P1M'],
  ['periodicStudy', '2027-01-09T19:00/P1W'],
  ['break', '2027-01-09T13:05'],
  ['upcomingCourse', '2027-01-09T12:20'],
])('builds the default rule of a %s reminder', (type, expected) => {
  expect(buildReminderRule(getDefaultTiming(type, NOW), NOW)).toBe(expected);
});

it('counts the delay of a break from the time of saving, past midnight too', () => {
  const timing = getDefaultTiming('break', NOW);

  expect(buildReminderRule(timing, new Date('2027-01-09T23:30'))).toBe('2027-01-10T00:15');
});

it.each<[string, ReminderType, string, string]>([
  ['keeps a repeating rule', 'points', '2026-01-31T10:00/P1M', '2026-01-31T10:00/P1M'],
  ['keeps a future break', 'break', '2027-01-09T18:00', '2027-01-09T18:00'],
  ['restarts an elapsed break', 'break', '2027-01-08T18:00', '2027-01-09T13:05'],
  ['records the time for a course', 'upcomingCourse', '2026-12-01T08:00', '2027-01-09T12:20'],
])('on enabling, %s', (_description, type, rule, expected) => {
  expect(getRuleOnEnable({ type, rule }, NOW)).toBe(expected);
});

it('starts a daily preset today, whatever date was chosen before', () => {
  const timing = { preset: 'P1M', date: '2027-03-01', time: '19:00' };

  expect(applyPreset(timing, 'P1D', NOW).date).toBe('2027-01-09');
});

it('starts a one-time preset tomorrow when its time has passed today', () => {
  const timing = { preset: 'P1D', date: '2026-03-01', time: '09:00' };

  expect(applyPreset(timing, 'once', NOW).date).toBe('2027-01-10');
});
