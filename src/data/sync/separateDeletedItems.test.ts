import { buildCreditEntry, buildPerson } from '@test/builders';
import { createHrUser } from '@test/hrAccount';
import { startFakeServer } from '@test/startFakeServer';
import { createTestDevice, startDataLayer } from '@test/testDevice';

async function startOfflineHrDevice() {
  const server = await startFakeServer();
  const [deletedPerson, keptPerson] = [buildPerson(), buildPerson()];
  const user = await createHrUser(server, [deletedPerson, keptPerson]);
  const device = await createTestDevice(server, user);
  const app = await startDataLayer(device);

  device.setOnline(false);
  await user.deleteRecord('people', deletedPerson.id);

  async function reconnect() {
    device.setOnline(true);
    await app.syncScheduler.requestSync();
  }

  return { app, user, people: [deletedPerson, keptPerson], deletedPerson, keptPerson, reconnect };
}

it("saves the other people's entries of a write that names a deleted person", async () => {
  const { app, user, people, keptPerson, reconnect } = await startOfflineHrDevice();
  await app.recordWriter.createRecords(
    'credits',
    people.map(({ id }) => buildCreditEntry({ personId: id })),
  );

  await reconnect();

  expect(await user.listRecords('credits')).toMatchObject([{ personId: keptPerson.id }]);
});

it("shows only the deleted person's entry as Failed", async () => {
  const { app, people, deletedPerson, reconnect } = await startOfflineHrDevice();
  await app.recordWriter.createRecords(
    'credits',
    people.map(({ id }) => buildCreditEntry({ personId: id })),
  );

  await reconnect();

  expect(app.writeQueue.listWrites()).toMatchObject([
    { failure: { status: 410 }, operation: { items: [{ personId: deletedPerson.id }] } },
  ]);
});

it('saves the other edits of a write that edits a deleted record', async () => {
  const { app, user, people, keptPerson, reconnect } = await startOfflineHrDevice();
  const editedPeople = people.map((person) => ({ ...person, department: 'Stroke unit' }));
  await app.recordWriter.updateRecords('people', editedPeople, ['department']);

  await reconnect();

  expect(await user.listRecords('people')).toMatchObject([
    { id: keptPerson.id, department: 'Stroke unit' },
  ]);
});

it('sends the other edits before a newer edit of the same record', async () => {
  const { app, user, people, keptPerson, reconnect } = await startOfflineHrDevice();
  const editedPeople = people.map((person) => ({ ...person, department: 'Older' }));

  await app.recordWriter.updateRecords('people', editedPeople, ['department']);
  await app.recordWriter.updateRecord('people', keptPerson, { department: 'Newer' });
  await reconnect();

  expect(await user.listRecords('people')).toMatchObject([{ department: 'Newer' }]);
});

it('lists a deleted record with the newer of its two edits', async () => {
  const { app, people, deletedPerson, reconnect } = await startOfflineHrDevice();
  const editedPeople = people.map((person) => ({ ...person, department: 'Older' }));

  await app.recordWriter.updateRecords('people', editedPeople, ['department']);
  await app.recordWriter.updateRecord('people', deletedPerson, { department: 'Newer' });
  await reconnect();

  expect(app.recordReader.getCollection('people').listedRecords).toContainEqual({
    ...deletedPerson,
    department: 'Newer',
  });
});

it('downloads once a sync while a write of only deleted records stays Failed', async () => {
  const { app, deletedPerson, reconnect } = await startOfflineHrDevice();
  const entries = [6, 12].map((points) => buildCreditEntry({ personId: deletedPerson.id, points }));
  await app.recordWriter.createRecords('credits', entries);
  await reconnect();
  const getSpy = jest.spyOn(app.http, 'get');

  await app.syncScheduler.requestSync();

  expect(getSpy.mock.calls.filter(([url]) => url === '/account')).toHaveLength(1);
});
