import { buildPerson } from '@test/builders';

import { buildCycleChange, getNewCycleStartRange } from './newCycle';

const person = buildPerson({ cycleStart: '2022-03-15', yearlyTarget: 36, cycleTarget: 144 });

it('closes the current cycle on the day before an early start, with its targets', () => {
  expect(buildCycleChange(person, '2027-01-10').personChanges).toEqual({
    cycleStart: '2027-01-10',
    previousCycles: [
      { startDate: '2022-03-15', endDate: '2027-01-09', yearlyTarget: 36, cycleTarget: 144 },
    ],
  });
});

it('never extends the closed cycle past five years', () => {
  expect(buildCycleChange(person, '2027-06-01')).toMatchObject({
    closedCycle: { endDate: '2027-03-14' },
    gap: { startDate: '2027-03-15', endDate: '2027-05-31' },
  });
});

it('leaves no gap when the new cycle starts on the next day', () => {
  expect(buildCycleChange(person, '2027-03-15').gap).toBeUndefined();
});

it('appends the closed cycle to the earlier ones', () => {
  const renewedPerson = { ...person, ...buildCycleChange(person, '2027-01-10').personChanges };

  const { previousCycles } = buildCycleChange(renewedPerson, '2031-12-01').personChanges;

  expect(previousCycles.map((cycle) => cycle.startDate)).toEqual(['2022-03-15', '2027-01-10']);
});

it('allows a start from the cycle’s second day to a year from today', () => {
  expect(getNewCycleStartRange(person, '2027-01-10')).toEqual({
    startDate: '2022-03-16',
    endDate: '2028-01-10',
  });
});
