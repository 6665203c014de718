import type { CreditEntry, Person } from '@/domain/models';

import type { TestServer } from './server/testServer';
import type { TestUser } from './server/testUser';

export async function createHrUser(
  server: TestServer,
  people: Person[],
  entries: CreditEntry[] = [],
): Promise<TestUser> {
  const user = await server.createUser('hr');

  await user.putRecords('people', people);
  await user.putRecords('credits', entries);

  return user;
}
