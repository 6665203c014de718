import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { downloadFile } from '@test/attachments';
import { buildCourse, buildCreditEntry, buildPerson, getDateFromToday } from '@test/builders';
import { buildEnglishEntries } from '@test/creditEntries';
import { JPEG_CONTENT } from '@test/fakes/files';
import { setUpFormTest } from '@test/formScreen';
import { renderApp, setOnline, waitUntilSynced } from '@test/renderApp';
import { fillFields, pressButton } from '@test/screenSteps';
import { startFakeServer } from '@test/startFakeServer';
import { createTestDevice, startDataLayer } from '@test/testDevice';

function buildSplitEntries(personId: string) {
  return buildEnglishEntries(buildCreditEntry({ personId, title: 'Cardiology', points: 72 }));
}

describe('a new entry', () => {
  it('names every missing value', async () => {
    const { openForm } = await setUpFormTest();
    await openForm('/credit/new');

    await pressButton('Save');

    expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
    expect(screen.getByText('Enter 1 to 50')).toBeOnTheScreen();
  });

  it('says that a date outside every cycle does not count', async () => {
    const { openForm } = await setUpFormTest();
    await openForm('/credit/new');

    fillFields({ 'Completed on': '15.03.2001' });

    expect(await screen.findByText(/outside every cycle/)).toBeOnTheScreen();
  });

  it('shows the range error for over 50 points', async () => {
    const { openForm } = await setUpFormTest();
    await openForm('/credit/new');

    fillFields({ Title: 'Cardiology', Points: '144' });

    expect(await screen.findByText('Enter 1 to 50')).toBeOnTheScreen();
  });

  it('records over 50 points in parts', async () => {
    const { openForm, listSavedRecords } = await setUpFormTest();
    await openForm('/credit/new');

    fillFields({ Title: 'Cardiology', Points: '144' });
    await pressButton('Record as 50 + 50 + 44');

    expect(await listSavedRecords('credits', '144 points recorded')).toMatchObject([
      { title: 'Cardiology (1 of 3)', points: 50 },
      { title: 'Cardiology (2 of 3)', points: 50 },
      { title: 'Cardiology (3 of 3)', points: 44 },
    ]);
  });

  it("refuses a person's 2,001st entry", async () => {
    const { user, openForm } = await setUpFormTest();
    await user.putRecords(
      'credits',
      Array.from({ length: 2000 }, () => buildCreditEntry({ personId: user.person.id })),
    );
    await openForm('/credit/new');

    fillFields({ Title: 'Arrhythmia Day', Points: '6' });
    await pressButton('Save');

    expect(screen.getByText(/^A profile holds up to 2,000 records/)).toBeOnTheScreen();
    expect(screen.queryByText('6 points recorded')).toBeNull();
  });

  it('starts an empty form after "Save and add another"', async () => {
    const { openForm, listSavedRecords } = await setUpFormTest();
    await openForm('/credit/new');

    fillFields({ Title: ' Arrhythmia\nDay ', Points: '6', 'Completed on': '15.03.2024' });
    await pressButton('Save and add another');

    expect(await listSavedRecords('credits', '6 points recorded')).toMatchObject([
      { title: 'Arrhythmia Day', points: 6, completedOn: '2024-03-15' },
    ]);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Completed on')).toHaveDisplayValue('');
  });

  it('warns about a duplicate and still saves it', async () => {
    const { user, openForm, listSavedRecords } = await setUpFormTest();
    const entry = buildCreditEntry({ personId: user.person.id });
    await user.putRecords('credits', [entry]);
    await openForm('/credit/new');

    fillFields({ Title: entry.title, Points: '12' });
    await screen.findByText(/already exists/);
    await pressButton('Save');

    expect(await listSavedRecords('credits', '12 points recorded')).toHaveLength(2);
  });

  it('keeps typed values when a course is linked, and fills the rest', async () => {
    const { server, openForm, listSavedRecords } = await setUpFormTest();
    const [course] = await server.importCourses([buildCourse({ kind: 'event' })]);
    await openForm('/credit/new');

    fillFields({ Points: '7' });
    await pressButton('Course: Link a catalog course');
    await pressButton(/Clinical Electrocardiography/);
    await pressButton('Save');

    expect(await listSavedRecords('credits', '7 points recorded')).toMatchObject([
      { courseId: course.id, title: course.title, kind: 'event', provider: course.provider },
    ]);
  });

  it('blocks a course that is already recorded', async () => {
    const { server, user, openForm } = await setUpFormTest();
    const [course] = await server.importCourses([buildCourse()]);
    await user.putRecords('credits', [
      buildCreditEntry({ personId: user.person.id, courseId: course.id }),
    ]);
    await openForm(`/credit/new?courseId=${course.id}`);

    await pressButton('Save');

    expect(screen.getByText('Already recorded')).toBeOnTheScreen();
    expect(screen.queryByText('18 points recorded')).toBeNull();
  });

  it('stays open with its values when the device is full', async () => {
    const { device, openForm } = await setUpFormTest();
    await openForm('/credit/new');
    fillFields({ Title: 'Arrhythmia Day', Points: '6' });

    device.services.storage.capacityBytes = 0;
    await pressButton('Save');

    expect(await screen.findByText(/Couldn't save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Arrhythmia Day');
  });

  it('belongs to the person it was opened for, not the active one', async () => {
    const server = await startFakeServer();
    const user = await server.createUser('hr');
    const person = buildPerson({ displayLabel: 'Igor Sokolov' });
    await user.putRecords('people', [buildPerson(), person]);
    const device = await createTestDevice(server, user);
    await renderApp(device, `/credit/new?personId=${person.id}`);
    await screen.findByText('For Igor Sokolov');

    fillFields({ Title: 'Arrhythmia Day', Points: '6' });
    await pressButton('Save');
    await screen.findByText('6 points recorded');
    await waitUntilSynced(device);

    expect(await user.listRecords('credits')).toMatchObject([{ personId: person.id }]);
  });
});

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
