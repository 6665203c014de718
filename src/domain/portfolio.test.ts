import { buildCreditEntry, buildEducationRecord, buildPerson } from '@test/builders';

import { buildPortfolio, listPortfolioPeriods } from './portfolio';

const person = buildPerson({
  cycleStart: '2024-03-15',
  previousCycles: [
    { startDate: '2019-01-01', endDate: '2023-12-31', yearlyTarget: 36, cycleTarget: 144 },
  ],
});
const periods = listPortfolioPeriods(person, '2025-06-01');

const entries = [
  buildCreditEntry({ title: 'Year 2', points: 8, completedOn: '2025-04-01' }),
  buildCreditEntry({ title: 'Year 1', points: 4, completedOn: '2024-04-01' }),
  buildCreditEntry({ title: 'Between cycles', points: 2, completedOn: '2024-02-01' }),
  buildCreditEntry({ title: 'Previous cycle', points: 1, completedOn: '2020-01-01' }),
];

it('offers the current cycle, its started years, previous cycles and all records', () => {
  expect(periods.map((period) => period.type)).toEqual([
    'currentCycle',
    'year',
    'year',
    'previousCycle',
    'all',
  ]);
});

it.each([
  ['cycle:2024-03-15', ['Year 1', 'Year 2'], 12],
  ['year:2025-03-15', ['Year 2'], 8],
  ['cycle:2019-01-01', ['Previous cycle'], 1],
  ['all', ['Previous cycle', 'Year 1', 'Year 2', 'Between cycles'], 13],
])(
  'selects for the period %s the entries %j, counting %i points',
  (periodId, expectedTitles, expectedPoints) => {
    const period = periods.find(({ id }) => id === periodId)!;

    const portfolio = buildPortfolio(person, period, { entries, education: [] });

    expect(portfolio.entries.map((entry) => entry.title)).toEqual(expectedTitles);
    expect(portfolio.totals.earnedPoints).toBe(expectedPoints);
  },
);

it('keeps the target that a previous cycle had', () => {
  expect(periods.find(({ type }) => type === 'previousCycle')).toMatchObject({ target: 144 });
});

it('numbers certificates by date, and then education scans', () => {
  const { attachments } = buildPortfolio(person, periods[0], {
    entries: [
      buildCreditEntry({ completedOn: '2025-01-01', certificateUri: '/files/later' }),
      buildCreditEntry({ completedOn: '2024-06-01', certificateUri: '/files/earlier' }),
    ],
    education: [buildEducationRecord({ scanUri: '/files/diploma' })],
  });

  expect(attachments).toMatchObject([
    { fileNumber: 1, fileUri: '/files/earlier' },
    { fileNumber: 2, fileUri: '/files/later' },
    { fileNumber: 3, fileUri: '/files/diploma' },
  ]);
});

it('lists a split group as one entry, as on its certificate', () => {
  const part = { completedOn: '2025-01-01', splitGroupId: 'group' };
  const parts = [
    buildCreditEntry({ ...part, title: 'ECG (1 of 2)', points: 50 }),
    buildCreditEntry({ ...part, title: 'ECG (2 of 2)', points: 22 }),
  ];

  expect(
    buildPortfolio(person, periods[0], { entries: parts, education: [] }).entries,
  ).toMatchObject([{ title: 'ECG', points: 72 }]);
});
