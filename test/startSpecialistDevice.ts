import { buildCreditEntry } from './builders';
import { startFakeServer } from './startFakeServer';
import { createTestDevice, startDataLayer } from './testDevice';

/** Starts a server and the data layer of a specialist's device. `entry` is not saved yet. */
export async function startSpecialistDevice() {
  const server = await startFakeServer();
  const user = await server.createSpecialist();
  const device = await createTestDevice(server, user);
  const app = await startDataLayer(device);

  return { server, user, device, app, entry: buildCreditEntry({ personId: user.person.id }) };
}
