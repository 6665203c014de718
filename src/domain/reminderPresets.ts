import { addMinutes } from 'date-fns/addMinutes';

import { addDaysToDate } from './dates';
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
  const hasElapsed = timing.preset === 'once' && toInstant(timing) <= now;

  return buildReminderRule(hasElapsed ? { ...timing, preset: 'afterDelay' } : timing, now);
}

/** Returns `time` today, or tomorrow if it has passed. */
export function findNextDateTime(time: string, now: Date): LocalDateTime {
  const { date } = toLocalDateTime(now);

  return { date: toInstant({ date, time }) > now ? date : addDaysToDate(date, 1), time };
}
