import { buildCreditEntry } from './builders';
import { setUpSpecialist } from './setUpSpecialist';
import { startDataLayer } from './testDevice';

/** Starts a server and the data layer of a specialist's device. `entry` is not saved yet. */
export async function startSpecialistDevice() {
  const { server, user, device } = await setUpSpecialist();
  const app = await startDataLayer(device);

  return { server, user, device, app, entry: buildCreditEntry({ personId: user.person.id }) };
}
