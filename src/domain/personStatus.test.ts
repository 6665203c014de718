import { buildCreditEntry, buildPerson } from '@test/builders';

import { getCurrentCycle } from './cycle';
import { calculatePersonStatus } from './personStatus';
import { calculateCycleProgress } from './progress';

// The cycle ends on 2028-12-31, which is 180 days after 2028-07-04.
const person = buildPerson({ cycleStart: '2024-01-01' });

it.each`
  situation                                       | today           | programPoints | eventPoints | expected
  ${'after the cycle, even with the targets met'} | ${'2029-01-01'} | ${250}        | ${0}        | ${'expired'}
  ${'with both targets met on the last day'}      | ${'2028-12-31'} | ${72}         | ${178}      | ${'complete'}
  ${'with only the cycle target met'}             | ${'2027-01-01'} | ${71}         | ${179}      | ${'onTrack'}
  ${'one program point short with 180 days left'} | ${'2028-07-04'} | ${71}         | ${179}      | ${'atRisk'}
  ${'one point short with 180 days left'}         | ${'2028-07-04'} | ${249}        | ${0}        | ${'atRisk'}
  ${'one point short with 181 days left'}         | ${'2028-07-03'} | ${249}        | ${0}        | ${'onTrack'}
  ${'without entries and with 180 days left'}     | ${'2028-07-04'} | ${0}          | ${0}        | ${'atRisk'}
  ${'without entries on the first day of year 2'} | ${'2025-01-01'} | ${0}          | ${0}        | ${'noRecords'}
  ${'without entries on the last day of year 1'}  | ${'2024-12-31'} | ${0}          | ${0}        | ${'onTrack'}
  ${'before the cycle starts'}                    | ${'2023-12-31'} | ${0}          | ${0}        | ${'onTrack'}
  ${'a whole yearly target under expected'}       | ${'2026-01-01'} | ${50}         | ${0}        | ${'atRisk'}
  ${'49 points under expected'}                   | ${'2026-01-01'} | ${51}         | ${0}        | ${'behind'}
  ${'one point under expected'}                   | ${'2026-01-01'} | ${99}         | ${0}        | ${'behind'}
  ${'with exactly the expected points'}           | ${'2026-01-01'} | ${100}        | ${0}        | ${'onTrack'}
`('is $expected $situation', ({ today, programPoints, eventPoints, expected }) => {
  const entries = [
    buildCreditEntry({ kind: 'program', points: programPoints, completedOn: person.cycleStart }),
    buildCreditEntry({ kind: 'event', points: eventPoints, completedOn: person.cycleStart }),
  ].filter((entry) => entry.points > 0);
  const progress = calculateCycleProgress(getCurrentCycle(person), entries, today);

  expect(calculatePersonStatus(person, progress, today)).toBe(expected);
});
