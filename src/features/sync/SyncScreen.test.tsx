import { screen } from '@testing-library/react-native';

import { buildCreditEntry, buildPerson, getDateFromToday } from '@test/builders';
import { renderApp, setOnline } from '@test/renderApp';
import { pressButton } from '@test/screenSteps';
import { startSpecialistDevice } from '@test/startSpecialistDevice';

async function renderWithOfflineEntry() {
  const { app, device, entry } = await startSpecialistDevice();

  device.setOnline(false);
  await app.recordWriter.createRecords('credits', [entry]);
  app.session.close();
  await renderApp(device, '/sync');

  return { device, entry };
}

async function renderWithFailedPerson() {
  const { app, device } = await startSpecialistDevice();
  const secondPerson = buildPerson();

  await app.recordWriter.createRecords('people', [secondPerson]);
  await app.recordWriter.createRecords('credits', [
    buildCreditEntry({ personId: secondPerson.id }),
  ]);
  await app.syncScheduler.requestSync();
  app.session.close();
  await renderApp(device, '/sync');
}

async function renderWithFailedBatch() {
  const { app, device, entry } = await startSpecialistDevice();
  const { personId } = entry;

  await app.recordWriter.createRecords('credits', [
    entry,
    buildCreditEntry({ personId, title: 'Future congress', completedOn: getDateFromToday(5) }),
    buildCreditEntry({ personId }),
  ]);
  app.session.close();
  await renderApp(device, '/sync');
}

async function createEditOfDeletedEntry() {
  const { app, user, device, entry } = await startSpecialistDevice();

  await user.putRecords('credits', [entry]);
  await user.deleteRecord('credits', entry.id);
  await app.recordWriter.updateRecord('credits', entry, { points: 3 });
  app.session.close();

  return { device, entry };
}

it('lists a change made offline as Pending', async () => {
  const { entry } = await renderWithOfflineEntry();

  expect(await screen.findByText(entry.title)).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

it('empties when the device comes back online', async () => {
  const { device } = await renderWithOfflineEntry();
  await screen.findByText('Pending');

  await setOnline(device, true);

  expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
});

it('gives the reason for a Failed change', async () => {
  await renderWithFailedPerson();

  expect(await screen.findByText(/^A specialist account holds one profile/)).toBeOnTheScreen();
});

it('gives the count of blocked changes before discarding', async () => {
  await renderWithFailedPerson();

  await pressButton('Discard');

  expect(await screen.findByText(/^1 later change depends on it/)).toBeOnTheScreen();
});

it('offers only Discard for an edit of a deleted record', async () => {
  const { device } = await createEditOfDeletedEntry();

  await renderApp(device, '/sync');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

it('edits the record for which a batch was rejected', async () => {
  await renderWithFailedBatch();

  await pressButton('Edit');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Future congress');
});

it("gives the count of a batch's other records before discarding", async () => {
  await renderWithFailedBatch();

  await pressButton('Discard');

  expect(await screen.findByText(/^This change also holds 2 other records/)).toBeOnTheScreen();
});

it('names the record of a pending deletion', async () => {
  const { app, user, device, entry } = await startSpecialistDevice();
  await user.putRecords('credits', [entry]);
  await app.syncScheduler.requestSync();
  device.setOnline(false);
  await app.recordWriter.deleteRecord('credits', entry.id);
  app.session.close();

  await renderApp(device, '/sync');

  expect(await screen.findByText(entry.title)).toBeOnTheScreen();
});
