import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { addDaysToDate, type DateString } from './dates';
import { type Period, type PeriodUnit, type ReminderRule, toInstant } from './reminderRule';

const DAY_MINUTES = 24 * 60;

// A month counts as its longest, so a period count that is estimated from it is never too high.
const UNIT_MINUTES: Record<PeriodUnit, number> = {
  minute: 1,
  hour: 60,
  day: DAY_MINUTES,
  week: 7 * DAY_MINUTES,
  month: 31 * DAY_MINUTES,
};

const QUIET_HOURS = { start: 22, end: 8 };
const COURSE_REMINDER_DAY_OFFSETS = [-3, -2, -1, 0];
const COURSE_REMINDER_TIME = '09:00';

/** Lists at most `limit` times of `rule` that are later than `after`, in order. */
export function listRuleTimes(rule: ReminderRule, after: Date, limit: number): Date[] {
  const { period } = rule;

  if (!period) {
    return [toInstant(rule)].filter((time) => time > after);
  }

  const firstDay = parseISO(rule.date);
  const elapsedMinutes = differenceInCalendarDays(addDays(after, -1), firstDay) * DAY_MINUTES;
  const elapsedPeriodCount = Math.max(0, Math.floor(elapsedMinutes / getPeriodMinutes(period)));
  const times: Date[] = [];

  for (let index = elapsedPeriodCount; times.length < limit; index += 1) {
    const time = addPeriods(firstDay, rule.time, period, index);
    const isSkipped = index > 0 && hasQuietHours(period) && isInQuietHours(time);

    if (time > (times.at(-1) ?? after) && !isSkipped) {
      times.push(time);
    }
  }

  return times;
}

/** A rule that repeats more than twice a day does not repeat from 22:00 to 08:00. */
export function hasQuietHours(period: Period): boolean {
  return getPeriodMinutes(period) < DAY_MINUTES / 2;
}

/** Returns the first 09:00 after `enabledAt`, from three days before `startDate` up to that date. */
export function findCourseReminderTime(startDate: DateString, enabledAt: Date): Date | undefined {
  return COURSE_REMINDER_DAY_OFFSETS.map((dayOffset) =>
    toInstant({ date: addDaysToDate(startDate, dayOffset), time: COURSE_REMINDER_TIME }),
  ).find((time) => time > enabledAt);
}

// Each time is computed from the first, on the wall clock. So a rule from the 31st returns to the
// 31st after a short month, and daylight saving does not shift the hour.
function addPeriods(firstDay: Date, time: string, period: Period, periodCount: number): Date {
  const isMonthly = period.unit === 'month';
  const day = isMonthly ? addMonths(firstDay, period.count * periodCount) : firstDay;
  const addedMinutes = isMonthly ? 0 : getPeriodMinutes(period) * periodCount;
  const hours = Number(time.slice(0, 2));
  const minutes = Number(time.slice(3)) + addedMinutes;

  return new Date(day.getFullYear(), day.getMonth(), day.getDate(), hours, minutes);
}

function getPeriodMinutes({ count, unit }: Period): number {
  return count * UNIT_MINUTES[unit];
}

function isInQuietHours(time: Date): boolean {
  return time.getHours() >= QUIET_HOURS.start || time.getHours() < QUIET_HOURS.end;
}
