import { v5 as createUuidV5 } from 'uuid';

import { createEntryWithCertificate, downloadFile } from '@test/attachments';
import { buildCreditEntry } from '@test/builders';
import { JPEG_CONTENT } from '@test/fakes/files';
import { startSpecialistDevice } from '@test/startSpecialistDevice';
import { buildPutWrite } from '@test/writeBuilders';

import { listRestorableRecords, restoreRecords } from './restoreRecords';

/** Edits an entry that has a certificate, after another device has deleted it. */
async function editDeletedEntry({ hasLocalFile }: { hasLocalFile: boolean }) {
  const { app, user } = await startSpecialistDevice();
  const entry = await createEntryWithCertificate(user, JPEG_CONTENT);

  await app.syncScheduler.requestSync();

  if (hasLocalFile) {
    await app.attachments.getFile(entry.certificateUri);
  }

  await user.deleteRecord('credits', entry.id);
  await app.recordWriter.updateRecord('credits', entry, { title: 'Edited' });
  await app.syncScheduler.requestSync();

  const records = listRestorableRecords(app.recordReader, app.writeQueue.listWrites()[0]!);

  async function restoreAndSync() {
    await restoreRecords(app, records);
    await app.syncScheduler.requestSync();
    await app.attachments.uploadScheduler.requestSync();
  }

  return { app, user, entry, restoreAndSync };
}

it('saves the edited entry again, in place of its Failed write', async () => {
  const { app, user, restoreAndSync } = await editDeletedEntry({ hasLocalFile: true });

  await restoreAndSync();

  expect(await user.listRecords('credits')).toMatchObject([{ title: 'Edited' }]);
  expect(app.writeQueue.listWrites()).toEqual([]);
});

it("uploads the device's copy of the certificate again", async () => {
  const { user, entry, restoreAndSync } = await editDeletedEntry({ hasLocalFile: true });

  await restoreAndSync();

  expect(await downloadFile(user, entry.certificateUri)).toEqual(JPEG_CONTENT);
});

it('omits a certificate that is not on the device', async () => {
  const { user, restoreAndSync } = await editDeletedEntry({ hasLocalFile: false });

  await restoreAndSync();

  expect(await user.listRecords('credits')).toMatchObject([{ certificateUri: null }]);
});

it('creates one entry when it runs twice', async () => {
  const { user, restoreAndSync } = await editDeletedEntry({ hasLocalFile: false });

  await restoreAndSync();
  await restoreAndSync();

  expect(await user.listRecords('credits')).toHaveLength(1);
});

it('keeps the other fields of an entry that another device has restored', async () => {
  const { user, entry, restoreAndSync } = await editDeletedEntry({ hasLocalFile: false });
  await user.putRecords('credits', [{ ...entry, id: createUuidV5('restored', entry.id) }]);

  await restoreAndSync();

  expect(await user.listRecords('credits')).toMatchObject([
    { title: 'Edited', certificateUri: entry.certificateUri },
  ]);
});

it('does not offer a live entry of the same write', async () => {
  const { app, user } = await startSpecialistDevice();
  const entry = buildCreditEntry({ personId: user.person.id });
  await user.putRecords('credits', [entry]);
  await app.syncScheduler.requestSync();

  const failure = { status: 410, code: 'record_deleted', fields: undefined } as const;
  const write = { ...buildPutWrite('credits', entry, ['title']), failure };

  expect(listRestorableRecords(app.recordReader, write)).toEqual([]);
});

it('offers nothing once the person is deleted too', async () => {
  const { app, user } = await editDeletedEntry({ hasLocalFile: false });
  await user.http.put('/account', { role: 'hr' });
  await user.deleteRecord('people', user.person.id);

  await app.syncScheduler.requestSync();

  expect(listRestorableRecords(app.recordReader, app.writeQueue.listWrites()[0]!)).toEqual([]);
});
