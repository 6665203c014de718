import type { CreditEntry, Person } from '@/domain/models';

import { buildCreditEntry, getDateFromToday } from './builders';
import type { TestServer } from './server/testServer';

export async function createSpecialistWithEntries(
  server: TestServer,
  entryOverrides: Partial<CreditEntry>[],
  personOverrides?: Partial<Person>,
) {
  const user = await server.createSpecialist(personOverrides);
  const entries = entryOverrides.map((overrides) =>
    buildCreditEntry({ personId: user.person.id, ...overrides }),
  );

  await user.putRecords('credits', entries);

  return { ...user, entries };
}

/** Ends on the day before the default cycle of `buildPerson` starts. */
export function buildPreviousCycle(): Person['previousCycles'][number] {
  return {
    startDate: getDateFromToday(-1800),
    endDate: getDateFromToday(-31),
    yearlyTarget: 36,
    cycleTarget: 144,
  };
}
