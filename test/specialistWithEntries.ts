import type { CreditEntry, Person } from '@/domain/models';

import { buildCreditEntry } from './builders';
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
