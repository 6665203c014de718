import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { downloadFile } from '@test/attachments';
import { buildCourse, buildCreditEntry, getDateFromToday } from '@test/builders';
import { buildEnglishEntries } from '@test/creditEntries';
import { JPEG_CONTENT } from '@test/fakes/files';
import { setUpFormTest } from '@test/formScreen';
import { setOnline, waitUntilSynced } from '@test/renderApp';
import { fillFields, pressButton } from '@test/screenSteps';
import { startDataLayer } from '@test/testDevice';

function buildSplitEntries(personId: string) {
  return buildEnglishEntries(buildCreditEntry({ personId, title: 'Cardiology', points: 72 }));
}

describe('an existing entry', () => {
  it('is split when it is raised over 50 points', async () => {
    const { user, openForm, listSavedRecords } = await setUpFormTest();
    const entry = buildCreditEntry({ personId: user.person.id, title: 'Cardiology' });
    await user.putRecords('credits', [entry]);
    await openForm(`/credit/${entry.id}`);

    fillFields({ Points: '72' });
    await pressButton('Record as 50 + 22');

    expect(await listSavedRecords('credits', 'Changes saved')).toMatchObject([
      { id: entry.id, title: 'Cardiology (1 of 2)', points: 50 },
      { title: 'Cardiology (2 of 2)', points: 22 },
    ]);
  });

  it('keeps a certificate that another device attached during the edit', async () => {
    const { user, openForm, listSavedRecords } = await setUpFormTest();
    const entry = buildCreditEntry({ personId: user.person.id });
    const certificateUri = `/files/${randomUUID()}`;
    await user.putRecords('credits', [entry]);
    await openForm(`/credit/${entry.id}`);

    await user.putRecords('credits', [{ ...entry, certificateUri }]);
    fillFields({ Title: 'Corrected' });
    await pressButton('Save');

    expect(await listSavedRecords('credits', 'Changes saved')).toMatchObject([
      { title: 'Corrected', certificateUri },
    ]);
  });

  it('gives a new certificate to every part of a split group', async () => {
    const { user, device, openForm, listSavedRecords } = await setUpFormTest();
    const parts = buildSplitEntries(user.person.id);
    await user.putRecords('credits', parts);
    await openForm(`/credit/${parts[0]?.id}`);

    device.services.filePicker.selectPhotos();
    await pressButton('Camera');
    await pressButton('Save');

    const [first, second] = await listSavedRecords('credits', 'Changes saved');
    expect(first?.certificateUri).toEqual(expect.any(String));
    expect(second?.certificateUri).toBe(first?.certificateUri);
  });

  it.each<[Record<string, string>, object[]]>([
    [
      { Title: 'ECG' },
      [
        { title: 'ECG (1 of 2)', points: 50 },
        { title: 'ECG (2 of 2)', points: 22 },
      ],
    ],
    [{ Points: '36' }, [{ title: 'Cardiology', points: 36 }]],
    [{ Points: '144' }, [{ title: 'Cardiology (1 of 3)' }, { points: 50 }, { points: 44 }]],
  ])('applies %j to a whole split group', async (fields, expected) => {
    const { user, openForm, listSavedRecords } = await setUpFormTest();
    const parts = buildSplitEntries(user.person.id);
    await user.putRecords('credits', parts);
    await openForm(`/credit/${parts[1]?.id}`);

    fillFields(fields);
    await pressButton('Save');

    expect(await listSavedRecords('credits', 'Changes saved')).toMatchObject(expected);
  });

  it('deletes the parts of a split group together', async () => {
    const { user, openForm, listSavedRecords } = await setUpFormTest();
    const parts = buildSplitEntries(user.person.id);
    await user.putRecords('credits', parts);
    await openForm(`/credit/${parts[1]?.id}`);

    await pressButton('Delete entry');
    await screen.findByText(/“Cardiology” and its 72 points will be removed/);
    await pressButton('Delete');

    expect(await listSavedRecords('credits', 'Entry deleted')).toEqual([]);
  });
});

describe('an entry with a photo, whose course another device recorded first', () => {
  async function openRejectedEntry() {
    const context = await setUpFormTest();
    const { server, user, device, openForm } = context;
    const [course] = await server.importCourses([buildCourse()]);
    const acceptedEntry = buildCreditEntry({ personId: user.person.id, courseId: course.id });

    await openForm(`/credit/new?courseId=${course.id}`);
    await setOnline(device, false);
    device.services.filePicker.selectPhotos();
    await pressButton('Camera');
    await pressButton('Save');
    await user.putRecords('credits', [acceptedEntry]);
    await setOnline(device, true);
    await pressButton(/Failed/);

    return { ...context, acceptedEntry };
  }

  it('can give its photo to the accepted entry', async () => {
    const { user, acceptedEntry, listSavedRecords } = await openRejectedEntry();

    await pressButton('Attach certificate to it');

    const entries = await listSavedRecords('credits', 'Certificate attached');
    expect(entries).toMatchObject([{ id: acceptedEntry.id }]);
    expect(await waitFor(() => downloadFile(user, entries[0]?.certificateUri))).toEqual(
      JPEG_CONTENT,
    );
  });

  it('names the photo before it is discarded', async () => {
    await openRejectedEntry();

    await pressButton('Discard');

    expect(await screen.findByText(/attached file is only on this phone/)).toBeOnTheScreen();
  });
});

it('restores a split credit that another device deleted, with the changes in the form', async () => {
  const { user, device, openForm, listSavedRecords } = await setUpFormTest();
  const parts = buildSplitEntries(user.person.id);
  await user.putRecords('credits', parts);
  const scope = await startDataLayer(device);
  await user.deleteRecord('credits', parts[0]!.id);
  await scope.recordWriter.updateRecords('credits', parts, ['provider']);
  await scope.syncScheduler.requestSync();
  scope.session.close();
  await openForm(`/credit/${parts[0]!.id}`);

  fillFields({ Title: 'ECG' });
  await pressButton('Save');

  expect(await listSavedRecords('credits', 'Changes saved')).toMatchObject([
    { title: 'ECG (1 of 2)' },
    { title: 'ECG (2 of 2)' },
  ]);
});

describe('a Failed entry', () => {
  async function openFailedEntry() {
    const context = await setUpFormTest();
    const scope = await startDataLayer(context.device);
    const entry = buildCreditEntry({
      personId: context.user.person.id,
      completedOn: getDateFromToday(5),
    });

    await scope.recordWriter.createRecords('credits', [entry]);
    await scope.syncScheduler.requestSync();
    scope.session.close();
    await context.openForm(`/credit/${entry.id}`);
    await screen.findByText("The date is in the future. Check this phone's clock.");

    return context;
  }

  it('reaches the server after a correction', async () => {
    const { listSavedRecords } = await openFailedEntry();

    fillFields({ 'Completed on': '15.03.2024' });
    await pressButton('Save');

    expect(await listSavedRecords('credits', 'Changes saved')).toMatchObject([
      { completedOn: '2024-03-15' },
    ]);
  });

  it('closes its form when discarded', async () => {
    const { device } = await openFailedEntry();

    await pressButton('Discard');
    await screen.findByText('Discard this change?');
    await pressButton('Discard');
    await waitUntilSynced(device);

    expect(screen.queryByText('Edit credit')).toBeNull();
  });
});
