import { formatCsv } from './csv';

it.each([
  ['en', '\uFEFF2027-01-09,Кардиология,12,\r\n'],
  ['ru', '\uFEFF2027-01-09;Кардиология;12;\r\n'],
] as const)('writes a byte order mark and the list separator of %s', (language, expected) => {
  expect(formatCsv([[{ date: '2027-01-09' }, 'Кардиология', 12, undefined]], language)).toBe(
    expected,
  );
});

it.each([
  ['=1+1', "'=1+1"],
  ['+7 900', "'+7 900"],
  ['-1+A1', "'-1+A1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['\t=1+1', `"'\t=1+1"`],
  ['0012', '"\t0012"'],
  ['772401234567', '"\t772401234567"'],
  ['12/3', '"\t12/3"'],
  ['12 leads', '12 leads'],
  ['a;b', '"a;b"'],
  ['a,b', '"a,b"'],
  ['a\nb', '"a\nb"'],
  ['Курс "ЭКГ"', '"Курс ""ЭКГ"""'],
])('keeps %j as one text cell', (text, expected) => {
  expect(formatCsv([[text]], 'en')).toBe(`\uFEFF${expected}\r\n`);
});
