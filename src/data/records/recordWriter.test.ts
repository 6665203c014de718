import { StorageError } from '@/data/storage/scopedStorage';
import { buildCreditEntry, buildPerson, getDateFromToday } from '@test/builders';
import { startSpecialistDevice } from '@test/startSpecialistDevice';

const FUTURE_DATE = getDateFromToday(5);

it('keeps a field that another device changed while this one edited another', async () => {
  const { app, user, entry } = await startSpecialistDevice();
  await user.putRecords('credits', [{ ...entry, points: 30 }]);

  await app.recordWriter.updateRecord('credits', entry, { title: 'Edited', points: entry.points });
  await app.syncScheduler.requestSync();

  expect(await user.listRecords('credits')).toMatchObject([{ title: 'Edited', points: 30 }]);
});

it('queues nothing for an edit that changes no field', async () => {
  const { app, entry } = await startSpecialistDevice();

  await app.recordWriter.updateRecord('credits', entry, {
    title: entry.title,
    provider: '',
    courseId: null,
  });

  expect(app.writeQueue.listWrites()).toEqual([]);
});

it('rejects a save when the device storage is full', async () => {
  const { app, device, entry } = await startSpecialistDevice();
  device.services.storage.capacityBytes = 0;

  await expect(app.recordWriter.createRecords('credits', [entry])).rejects.toThrow(StorageError);
});

it('saves a Failed create once it is edited', async () => {
  const { app, user, entry } = await startSpecialistDevice();
  const futureEntry = { ...entry, completedOn: FUTURE_DATE };
  await app.recordWriter.createRecords('credits', [futureEntry]);
  await app.syncScheduler.requestSync();

  await app.recordWriter.updateRecord('credits', futureEntry, { completedOn: entry.completedOn });
  await app.syncScheduler.requestSync();

  expect(await user.listRecords('credits')).toMatchObject([entry]);
  expect(app.writeQueue.listWrites()).toEqual([]);
});

it('does not let a blocked older edit override the correction of a Failed create', async () => {
  const { app, user, device, entry } = await startSpecialistDevice();
  const futureEntry = { ...entry, completedOn: FUTURE_DATE };
  device.setOnline(false);
  await app.recordWriter.createRecords('credits', [futureEntry]);
  await app.recordWriter.updateRecord('credits', futureEntry, { title: 'Older' });
  device.setOnline(true);
  await app.syncScheduler.requestSync();

  await app.recordWriter.updateRecord('credits', futureEntry, {
    title: 'Newer',
    completedOn: entry.completedOn,
  });
  await app.syncScheduler.requestSync();

  expect(await user.listRecords('credits')).toMatchObject([{ title: 'Newer' }]);
});

it('saves the rest of a Failed write when its invalid record is deleted', async () => {
  const { app, user, entry } = await startSpecialistDevice();
  const futureEntry = buildCreditEntry({ personId: entry.personId, completedOn: FUTURE_DATE });
  await app.recordWriter.createRecords('credits', [entry, futureEntry]);
  await app.syncScheduler.requestSync();

  await app.recordWriter.deleteRecord('credits', futureEntry.id);
  await app.syncScheduler.requestSync();

  expect(await user.listRecords('credits')).toMatchObject([entry]);
  expect(app.writeQueue.listWrites()).toEqual([]);
});

it('discards a Failed create with the writes that it blocks', async () => {
  const { app } = await startSpecialistDevice();
  const secondPerson = buildPerson();
  await app.recordWriter.createRecords('people', [secondPerson]);
  await app.recordWriter.createRecords('credits', [
    buildCreditEntry({ personId: secondPerson.id }),
  ]);
  await app.syncScheduler.requestSync();

  await app.recordWriter.discardWrite(app.writeQueue.listWrites()[0]!);

  expect(app.writeQueue.listWrites()).toEqual([]);
});
