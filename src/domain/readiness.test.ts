import { buildCreditEntry, buildPerson } from '@test/builders';

import { calculateReadiness } from './readiness';

const person = buildPerson({ cycleStart: '2024-01-01', cycleTarget: 100, programTarget: 36 });
const completedOn = '2024-06-01';

it('suggests filing 90 days before the cycle ends', () => {
  expect(calculateReadiness(person, [], '2027-01-01').filingDate).toBe('2028-10-02');
});

it.each([
  ['up to the filing date', '2027-10-02', { deadline: '2028-10-02', pointsPerMonth: 9 }],
  ['from the start of a future cycle', '2014-01-01', { deadline: '2028-10-02', pointsPerMonth: 2 }],
  [
    'up to the cycle end after the filing date',
    '2028-10-31',
    { deadline: '2028-12-31', pointsPerMonth: 50 },
  ],
  [
    'without a monthly rate on the last day',
    '2028-12-31',
    { deadline: '2028-12-31', pointsPerMonth: undefined },
  ],
])('calculates the pace %s', (_name, today, expected) => {
  expect(calculateReadiness(person, [], today).pace).toEqual(expected);
});

it('has no pace after the cycle ends', () => {
  expect(calculateReadiness(person, [], '2029-01-01').pace).toBeUndefined();
});

it('has no pace when both targets are met', () => {
  const entries = [50, 50].map((points) =>
    buildCreditEntry({ kind: 'program', points, completedOn }),
  );

  expect(calculateReadiness(person, entries, '2027-01-01').pace).toBeUndefined();
});

it('still misses the program points when events meet the cycle target', () => {
  const entries = [50, 50].map((points) =>
    buildCreditEntry({ kind: 'event', points, completedOn }),
  );

  expect(calculateReadiness(person, entries, '2027-01-01').missingPoints).toBe(36);
});

it('lists only this cycle’s entries as lacking a certificate', () => {
  const expected = buildCreditEntry({ completedOn });
  const entries = [
    expected,
    buildCreditEntry({ completedOn, certificateUri: '/files/1' }),
    buildCreditEntry({ completedOn: '2023-12-31' }),
  ];

  expect(calculateReadiness(person, entries, '2027-01-01').entriesWithoutCertificate).toEqual([
    expected,
  ]);
});

it('lists a split program without a certificate once', () => {
  const entries = ['ECG (2 of 2)', 'ECG (1 of 2)'].map((title) =>
    buildCreditEntry({ title, completedOn, splitGroupId: 'group' }),
  );

  expect(calculateReadiness(person, entries, '2027-01-01').entriesWithoutCertificate).toMatchObject(
    [{ title: 'ECG' }],
  );
});
