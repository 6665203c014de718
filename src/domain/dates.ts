import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';

/** A calendar date as `YYYY-MM-DD`. Two such strings compare in date order. */
export type DateString = string;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: DateString;
  endDate: DateString;
}

/** Returns the calendar date of `date` in the device's time zone. */
export function toDateString(date: Date): DateString {
  return formatISO(date, { representation: 'date' });
}

/** Returns noon of `date` in the device's time zone. `parseISO` is too slow for a staff list. */
export function parseDateString(date: DateString): Date {
  return new Date(`${date}T12:00:00`);
}

export function addDaysToDate(date: DateString, dayCount: number): DateString {
  return toDateString(addDays(parseDateString(date), dayCount));
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: DateString, endDate: DateString): number {
  // `Date.parse` reads a date without a time as UTC, where every day has the same length.
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

export function isDateInRange(date: DateString, range: DateRange): boolean {
  return range.startDate <= date && date <= range.endDate;
}
