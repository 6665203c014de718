import type { Person } from '@/domain/models';

import { startFakeServer } from './startFakeServer';
import { createTestDevice } from './testDevice';

/** Starts a server with one specialist, who is signed in on a new device. */
export async function setUpSpecialist(personOverrides?: Partial<Person>) {
  const server = await startFakeServer();
  const user = await server.createSpecialist(personOverrides);

  return { server, user, device: await createTestDevice(server, user) };
}
