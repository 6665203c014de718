import type { CreditEntry, Person } from '@/domain/models';

import { renderApp } from './renderApp';
import { createSpecialistWithEntries } from './specialistWithEntries';
import { startFakeServer } from './startFakeServer';
import { createTestDevice } from './testDevice';

/** Starts a server, and the app at `url` for a new specialist with the given entries. */
export async function renderAsSpecialist(
  url: string,
  entryOverrides: Partial<CreditEntry>[] = [],
  personOverrides?: Partial<Person>,
) {
  const server = await startFakeServer();
  const user = await createSpecialistWithEntries(server, entryOverrides, personOverrides);
  const device = await createTestDevice(server, user);

  await renderApp(device, url);

  return { user, device };
}
