import { addMinutes } from 'date-fns/addMinutes';

import { addDaysToDate, toDateString } from './dates';
import type { Reminder, ReminderType } from './models';
import {
  formatPeriod,
  formatReminderRule,
  type LocalDateTime,
  parsePeriod,
  parseReminderRule,
  toInstant,
  toLocalDateTime,
} from './reminderRule';
import { hasQuietHours } from './reminderTimes';

export const BREAK_DELAY_MINUTES = 45;

/** A rule as the user chooses it. */
export interface ReminderTiming extends LocalDateTime {
  /** `afterDelay`, `once`, `beforeCourse`, or an ISO 8601 period. */
  preset: string;
}

export const REMINDER_PRESETS: Record<ReminderType, readonly string[]> = {
  points: ['P1W', 'P2W', 'P1M', 'P3M'],
  periodicStudy: ['P1D', 'P1W', 'P2W', 'P1M'],
  break: ['afterDelay', 'once', 'PT1H', 'PT2H', 'P1D'],
  upcomingCourse: ['beforeCourse'],
};

export function getDefaultTiming(type: ReminderType, now: Date): ReminderTiming {
  switch (type) {
    case 'points':
      return { preset: 'P1M', ...findNextDateTime('10:00', now) };
    case 'periodicStudy':
      return { preset: 'P1W', ...findNextDateTime('19:00', now) };
    case 'break':
      return { preset: 'afterDelay', ...toLocalDateTime(addMinutes(now, 60 - now.getMinutes())) };
    case 'upcomingCourse':
      return { preset: 'beforeCourse', ...toLocalDateTime(now) };
  }
}

export function getReminderTiming({ type, rule }: Pick<Reminder, 'type' | 'rule'>): ReminderTiming {
  const { date, time, period } = parseReminderRule(rule);

  if (type === 'upcomingCourse') {
    return { preset: 'beforeCourse', date, time };
  }

  return { preset: period ? formatPeriod(period) : 'once', date, time };
}

export function isIntradayPreset(preset: string): boolean {
  const period = parsePeriod(preset);

  return period !== undefined && hasQuietHours(period);
}

/** Tells how the user chooses the first date under `preset`. */
export function getDateInputKind(preset: string): 'none' | 'weekday' | 'date' {
  if (preset === 'afterDelay' || preset === 'P1D' || isIntradayPreset(preset)) {
    return 'none';
  }

  return preset === 'P1W' ? 'weekday' : 'date';
}

/** Keeps the date only while it stays in the same input, so that no hidden date delays the rule. */
export function applyPreset(timing: ReminderTiming, preset: string, now: Date): ReminderTiming {
  const dateInputKind = getDateInputKind(preset);

  if (dateInputKind === 'none') {
    return { ...timing, preset, date: toDateString(now) };
  }

  return dateInputKind === getDateInputKind(timing.preset)
    ? { ...timing, preset }
    : { preset, ...findNextDateTime(timing.time, now) };
}

export function hasElapsed(timing: ReminderTiming, now: Date): boolean {
  return timing.preset === 'once' && toInstant(timing) <= now;
}

/** The rule of a course reminder is the time at which it was enabled. */
export function buildReminderRule({ preset, date, time }: ReminderTiming, now: Date): string {
  if (preset === 'beforeCourse') {
    return formatReminderRule(toLocalDateTime(now));
  }
  if (preset === 'afterDelay') {
    return formatReminderRule(toLocalDateTime(addMinutes(now, BREAK_DELAY_MINUTES)));
  }

  return formatReminderRule({ date, time, period: parsePeriod(preset) });
}

/** Returns the rule of a reminder that is switched on at `now`. An elapsed one starts again. */
export function getRuleOnEnable(reminder: Pick<Reminder, 'type' | 'rule'>, now: Date): string {
  const timing = getReminderTiming(reminder);
  const preset = hasElapsed(timing, now) ? 'afterDelay' : timing.preset;

  return buildReminderRule({ ...timing, preset }, now);
}

/** Returns `time` today, or tomorrow if it has passed. */
function findNextDateTime(time: string, now: Date): LocalDateTime {
  const date = toDateString(now);

  return { date: toInstant({ date, time }) > now ? date : addDaysToDate(date, 1), time };
}
