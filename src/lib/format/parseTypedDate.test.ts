import { LANGUAGES } from '@/lib/i18n/languages';

import { formatFullDate } from './formatters';
import { parseTypedDate } from './parseTypedDate';

it.each([
  '12.03.2026',
  '12/3/26',
  '12-03-2026',
  '12,03,2026',
  ' 12 03 2026 ',
  '12032026',
  '120326',
  '2026-03-12',
  '12 Mar 2026',
  '12 MARCH 2026',
  'March 12, 2026',
  '12 марта 2026 г.',
  '«12» марта 2026 года',
  '12.03.2026г.',
  '12\u00a0мар.\u00a02026',
])('reads "%s" as 12 March 2026', (text) => {
  expect(parseTypedDate(text, 2027)).toBe('2026-03-12');
});

it.each([
  '',
  '12.03',
  '12.03.202',
  '1232026',
  '12 ju 2026',
  '12 marble 2026',
  'today',
  '12.03.2026 14.03.2026',
])('rejects "%s", which is not one whole date', (text) => {
  expect(parseTypedDate(text, 2027)).toBeNull();
});

it.each(['31.04.2026', '29.02.2027', '00.03.2026', '03/25/2026'])(
  'rejects the nonexistent date %s',
  (text) => {
    expect(parseTypedDate(text, 2027)).toBeNull();
  },
);

it.each(['31.12.1899', '01.01.2100', '12.03.0026'])(
  'rejects %s, whose year the server would refuse',
  (text) => {
    expect(parseTypedDate(text, 2027)).toBeNull();
  },
);

it.each([
  ['30.06.37', '2037-06-30'],
  ['30.06.98', '1998-06-30'],
])('reads the two-digit year of %s as at most ten years ahead', (text, expected) => {
  expect(parseTypedDate(text, 2027)).toBe(expected);
});

it.each(LANGUAGES)('reads back a formatted date of every month in %s', (language) => {
  const dates = Array.from(
    { length: 12 },
    (_, index) => `2024-${String(index + 1).padStart(2, '0')}-29`,
  );

  expect(dates.map((date) => parseTypedDate(formatFullDate(date, language)))).toEqual(dates);
});
