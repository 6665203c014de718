import {
  formatDate,
  formatDateRange,
  formatDateTime,
  formatElapsedTime,
  formatFullDateRange,
  formatNumber,
  formatRelativeTime,
} from './formatters';

const NOW = '2027-01-09T12:00';

function normalizeSpaces(text: string) {
  return text.replaceAll('\u00a0', ' ');
}

it('omits the current year from a date', () => {
  expect(normalizeSpaces(formatDate('2027-03-01', 'en', NOW))).toBe('1 Mar');
});

it('shows the year of a date outside the current year', () => {
  expect(normalizeSpaces(formatDate('2026-12-31', 'en', NOW))).toBe('31 Dec 2026');
});

it('declines a Russian month after the day', () => {
  expect(normalizeSpaces(formatDate('2026-05-19', 'ru', NOW))).toBe('19 мая 2026');
});

it.each([
  ['2027-02-08', '2027-02-08', '8 Feb'],
  ['2027-02-08', '2027-02-12', '8–12 Feb'],
  ['2027-02-25', '2027-03-03', '25 Feb – 3 Mar'],
  ['2028-02-08', '2028-02-12', '8–12 Feb 2028'],
  ['2026-03-15', '2027-03-14', '15 Mar 2026 – 14 Mar 2027'],
])('formats the range from %s to %s as "%s"', (start, end, expected) => {
  expect(normalizeSpaces(formatDateRange(start, end, 'en', NOW))).toBe(expected);
});

it('always shows the year of a full range', () => {
  expect(normalizeSpaces(formatFullDateRange('2027-02-08', '2027-02-12', 'en'))).toBe(
    '8–12 Feb 2027',
  );
});

it('formats a time on the 24-hour clock', () => {
  expect(normalizeSpaces(formatDateTime('2027-01-11T19:05', 'en', NOW))).toBe('11 Jan, 19:05');
});

it('lets a range break only after its dash', () => {
  expect(formatFullDateRange('2026-03-15', '2027-03-14', 'en').split(' ')).toEqual([
    '15\u00a0Mar\u00a02026\u00a0–',
    '14\u00a0Mar\u00a02027',
  ]);
});

it.each([
  ['2027-01-09T11:55', 'en', '5 minutes ago'],
  ['2027-01-12T12:00', 'ru', 'через 3 дня'],
] as const)('formats %s relative to now in %s', (value, language, expected) => {
  expect(formatRelativeTime(value, language, NOW)).toBe(expected);
});

it('rounds elapsed time down', () => {
  expect(formatElapsedTime('2027-01-09T08:10', 'en', NOW)).toBe('3 hours');
});

it.each([
  ['en', '50,000'],
  ['ru', '50\u00a0000'],
] as const)('groups digits in %s', (language, expected) => {
  expect(formatNumber(50_000, language)).toBe(expected);
});
