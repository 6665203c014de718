import { buildCreditEntry, getDateFromToday } from '@test/builders';
import { startSpecialistDevice } from '@test/startSpecialistDevice';
import { startDataLayer } from '@test/testDevice';

it('restores the cached records without a network', async () => {
  const { app, user, device } = await startSpecialistDevice();
  app.session.close();
  device.setOnline(false);

  const restartedApp = await startDataLayer(device);

  expect(restartedApp.recordReader.getCollection('people').records).toMatchObject([user.person]);
});

it('sends a write that was queued offline before a restart', async () => {
  const { app, user, device, entry } = await startSpecialistDevice();
  device.setOnline(false);
  await app.recordWriter.createRecords('credits', [entry]);
  app.session.close();

  device.setOnline(true);
  await startDataLayer(device);

  expect(await user.listRecords('credits')).toMatchObject([entry]);
});

it('keeps an acknowledged write queued until the cache is saved', async () => {
  const { app, user, device, entry } = await startSpecialistDevice();
  await app.recordWriter.createRecords('credits', [entry]);
  device.services.storage.capacityBytes = 0;

  await app.syncScheduler.requestSync();

  expect(await user.listRecords('credits')).toHaveLength(1);
  expect(app.writeQueue.listWrites()).toHaveLength(1);
});

it("does not undo another device's edit when it sends an acknowledged write again", async () => {
  const { app, user, device, entry } = await startSpecialistDevice();
  await app.recordWriter.createRecords('credits', [entry]);
  device.services.storage.capacityBytes = 0;
  await app.syncScheduler.requestSync();
  app.session.close();
  await user.putRecords('credits', [{ ...entry, title: 'Edited elsewhere' }]);

  device.services.storage.capacityBytes = Infinity;
  await startDataLayer(device);

  expect(await user.listRecords('credits')).toMatchObject([{ title: 'Edited elsewhere' }]);
});

it('marks a rejected write Failed and sends the next one', async () => {
  const { app, user, entry } = await startSpecialistDevice();
  const futureEntry = buildCreditEntry({
    personId: entry.personId,
    completedOn: getDateFromToday(5),
  });

  await app.recordWriter.createRecords('credits', [futureEntry]);
  await app.recordWriter.createRecords('credits', [entry]);
  await app.syncScheduler.requestSync();

  expect(app.writeQueue.listWrites()).toMatchObject([{ failure: { status: 422 } }]);
  expect(await user.listRecords('credits')).toMatchObject([entry]);
});

it('removes a record that another device deleted', async () => {
  const { app, user, entry } = await startSpecialistDevice();
  await user.putRecords('credits', [entry]);
  await app.syncScheduler.requestSync();

  await user.deleteRecord('credits', entry.id);
  await app.syncScheduler.requestSync();

  expect(app.recordReader.getCollection('credits').records).toEqual([]);
});

it('downloads every page of a feed', async () => {
  const { app, user } = await startSpecialistDevice();
  const entries = Array.from({ length: 1200 }, () =>
    buildCreditEntry({ personId: user.person.id }),
  );
  await user.putRecords('credits', entries);

  await app.syncScheduler.requestSync();

  expect(app.recordReader.getCollection('credits').records).toHaveLength(1200);
});

it('does not store the feeds again after a sync that finds no change', async () => {
  const { app, device } = await startSpecialistDevice();
  const setItem = jest.spyOn(device.services.storage, 'setItem');

  await app.syncScheduler.requestSync();

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([expect.stringContaining('["account"]')]);
});
