import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { type DateString, toDateString } from './dates';

export type PeriodUnit = 'minute' | 'hour' | 'day' | 'week' | 'month';

export interface Period {
  count: number;
  unit: PeriodUnit;
}

/** A wall-clock time, which holds in whichever time zone the device is. */
export interface LocalDateTime {
  date: DateString;
  /** `HH:mm`. */
  time: string;
}

/** The first occurrence, and the period if there are more. */
export interface ReminderRule extends LocalDateTime {
  period?: Period;
}

// The ISO 8601 form of each unit, where `n` stands for the count.
const PERIOD_FORMATS: Record<PeriodUnit, string> = {
  minute: 'PTnM',
  hour: 'PTnH',
  day: 'PnD',
  week: 'PnW',
  month: 'PnM',
};
const PERIOD_UNITS = Object.keys(PERIOD_FORMATS) as PeriodUnit[];

/** `text` is `Reminder.rule`, which the server validates: `2027-01-11T19:00/P1W`. */
export function parseReminderRule(text: string): ReminderRule {
  return { date: text.slice(0, 10), time: text.slice(11, 16), period: parsePeriod(text.slice(17)) };
}

export function formatReminderRule({ date, time, period }: ReminderRule): string {
  return period ? `${date}T${time}/${formatPeriod(period)}` : `${date}T${time}`;
}

/** Returns undefined unless `text` is an ISO 8601 period of one unit, such as `P2W`. */
export function parsePeriod(text: string): Period | undefined {
  const count = Number(text.replace(/\D/g, ''));

  return PERIOD_UNITS.map((unit) => ({ count, unit })).find(
    (period) => formatPeriod(period) === text,
  );
}

export function formatPeriod({ count, unit }: Period): string {
  return PERIOD_FORMATS[unit].replace('n', String(count));
}

export function toLocalDateTime(instant: Date): LocalDateTime {
  return { date: toDateString(instant), time: lightFormat(instant, 'HH:mm') };
}

/** A time that daylight saving skips moves forward. A time that it repeats is the first one. */
export function toInstant({ date, time }: LocalDateTime): Date {
  return parseISO(`${date}T${time}`);
}
