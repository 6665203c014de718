import { isExists } from 'date-fns/isExists';

const MIN_YEAR = 1900;
const MAX_YEAR = 2099;
const MAX_YEARS_AHEAD = 10;

const MONTH_NAMES = [
  ['january', 'январь', 'января'],
  ['february', 'февраль', 'февраля'],
  ['march', 'март', 'марта'],
  ['april', 'апрель', 'апреля'],
  ['may', 'май', 'мая'],
  ['june', 'июнь', 'июня'],
  ['july', 'июль', 'июля'],
  ['august', 'август', 'августа'],
  ['september', 'сентябрь', 'сентября'],
  ['october', 'октябрь', 'октября'],
  ['november', 'ноябрь', 'ноября'],
  ['december', 'декабрь', 'декабря'],
];

/** Patterns over normalized text, with the capture group index of each date part. */
const DATE_FORMATS = [
  { pattern: /^(\d{4}) (\d{1,2}) (\d{1,2})$/, year: 1, month: 2, day: 3 },
  { pattern: /^(\d{1,2}) (\d{1,2}|[a-zа-я]{3,}) (\d{4}|\d{2})$/, day: 1, month: 2, year: 3 },
  { pattern: /^([a-zа-я]{3,}) (\d{1,2}) (\d{4})$/, month: 1, day: 2, year: 3 },
  { pattern: /^(\d{2})(\d{2})(\d{4}|\d{2})$/, day: 1, month: 2, year: 3 },
];

/** Reduces `text` to its numbers and words, without the Russian year suffix. */
function normalizeDateText(text: string): string {
  const tokens = text.toLowerCase().match(/\d+|[a-zа-я]+/g) ?? [];

  return tokens.join(' ').replace(/ (г|год|года)$/, '');
}

/** Returns 1 to 12 for a month's number, name or abbreviation, and 0 for an unknown word. */
function parseMonth(token = ''): number {
  if (/^\d/.test(token)) {
    return Number(token);
  }

  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(token))) + 1;
}

function parseYear(currentYear: number, token = ''): number {
  if (token.length === 4) {
    return Number(token);
  }

  const year = 2000 + Number(token);

  return year > currentYear + MAX_YEARS_AHEAD ? year - 100 : year;
}

/**
 * Returns the `YYYY-MM-DD` date that `text` names, or null. A numeric date is day first unless it starts with a
 * four-digit year. A two-digit year is at most ten years after `currentYear`.
 */
export function parseTypedDate(
  text: string,
  currentYear: number = new Date().getFullYear(),
): string | null {
  const normalizedText = normalizeDateText(text);
  const dateFormat = DATE_FORMATS.find(({ pattern }) => pattern.test(normalizedText));
  const match = dateFormat?.pattern.exec(normalizedText);

  if (!dateFormat || !match) {
    return null;
  }

  const year = parseYear(currentYear, match[dateFormat.year]);
  const month = parseMonth(match[dateFormat.month]);
  const day = Number(match[dateFormat.day]);

  if (year < MIN_YEAR || year > MAX_YEAR || !isExists(year, month - 1, day)) {
    return null;
  }

  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}
