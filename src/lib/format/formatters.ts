import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { ru } from 'date-fns/locale/ru';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '@/lib/i18n/languages';

/** A `YYYY-MM-DD` date, an ISO 8601 date and time, epoch milliseconds or a Date. */
export type DateValue = string | number | Date;

const DATE_LOCALES = { en: enUS, ru };
const NUMBER_FORMATS = { en: new Intl.NumberFormat('en'), ru: new Intl.NumberFormat('ru') };

export function convertToDate(value: DateValue): Date {
  // `new Date('2027-03-01')` is UTC midnight, which is the previous day west of UTC.
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

/** The result has no-break spaces, so that a date stays on one line. */
function formatPattern(value: DateValue, pattern: string, language: Language): string {
  return format(convertToDate(value), pattern, { locale: DATE_LOCALES[language] }).replaceAll(
    ' ',
    '\u00a0',
  );
}

function isSameYear(first: DateValue, second: DateValue): boolean {
  return convertToDate(first).getFullYear() === convertToDate(second).getFullYear();
}

/** "14 Mar 2029". */
export function formatFullDate(value: DateValue, language: Language): string {
  return formatPattern(value, 'd MMM yyyy', language);
}

/** "14 Mar" in the year of `now`, otherwise "14 Mar 2029". */
export function formatDate(value: DateValue, language: Language, now: DateValue): string {
  return isSameYear(value, now)
    ? formatPattern(value, 'd MMM', language)
    : formatFullDate(value, language);
}

function joinDateRange(start: string, end: string, endText: string, language: Language): string {
  if (start === end) {
    return endText;
  }

  if (!isSameYear(start, end)) {
    return `${formatFullDate(start, language)}\u00a0– ${formatFullDate(end, language)}`;
  }

  if (convertToDate(start).getMonth() === convertToDate(end).getMonth()) {
    return `${formatPattern(start, 'd', language)}–${endText}`;
  }

  return `${formatPattern(start, 'd MMM', language)}\u00a0– ${endText}`;
}

/** "8–12 Feb" in the year of `now`, otherwise with years. `start` and `end` are `YYYY-MM-DD`. */
export function formatDateRange(
  start: string,
  end: string,
  language: Language,
  now: DateValue,
): string {
  return joinDateRange(start, end, formatDate(end, language, now), language);
}

/** "8–12 Feb 2027" or "15 Mar 2026 – 14 Mar 2027". */
export function formatFullDateRange(start: string, end: string, language: Language): string {
  return joinDateRange(start, end, formatFullDate(end, language), language);
}

/** "09:15", in the device's time zone. */
export function formatTime(value: DateValue): string {
  return format(convertToDate(value), 'HH:mm');
}

/** "14 Mar, 09:15". */
export function formatDateTime(value: DateValue, language: Language, now: DateValue): string {
  return `${formatDate(value, language, now)},\u00a0${formatTime(value)}`;
}

/** "5 minutes ago" or "in 3 days". */
export function formatRelativeTime(value: DateValue, language: Language, now: DateValue): string {
  return formatDistanceStrict(convertToDate(value), convertToDate(now), {
    addSuffix: true,
    locale: DATE_LOCALES[language],
  });
}

/** The time between `value` and `now` in its largest unit: "3 hours". */
export function formatElapsedTime(value: DateValue, language: Language, now: DateValue): string {
  return formatDistanceStrict(convertToDate(value), convertToDate(now), {
    roundingMethod: 'floor',
    locale: DATE_LOCALES[language],
  });
}

export function formatNumber(value: number, language: Language): string {
  return NUMBER_FORMATS[language].format(value);
}
