import { screen, userEvent } from '@testing-library/react-native';

import type { ImportKind } from '@/api/imports';
import { buildCreditEntry, buildPerson } from '@test/builders';
import { buildEnglishEntries } from '@test/creditEntries';
import { createHrUser } from '@test/hrAccount';
import { renderApp, setOnline, waitUntilSynced } from '@test/renderApp';
import { pressButton, pressRadio } from '@test/screenSteps';
import { startFakeServer } from '@test/startFakeServer';
import { createTestDevice, startDataLayer } from '@test/testDevice';

const PEOPLE_HEADER = 'Name,Specialty,Cycle start\n';
const NEW_PERSON_FILE = `${PEOPLE_HEADER}Igor Sokolov,Surgery,15.03.2024\n`;

const anna = buildPerson({ displayLabel: 'Anna Petrova', cycleStart: '2021-03-15' });

async function setUpImportTest(kind: ImportKind = 'people', people = [anna]) {
  const server = await startFakeServer();
  const user = await createHrUser(server, people);
  const device = await createTestDevice(server, user);

  async function openScreen(fileContent: string | Buffer) {
    device.services.filePicker.selectDocument('staff.csv', Buffer.from(fileContent));
    await renderApp(device, `/staff/import?kind=${kind}`);
    await screen.findByText('Choose a file');
  }

  async function chooseFile(content: string | Buffer) {
    await openScreen(content);
    await pressButton('Choose a file');
  }

  async function listSavedRecords() {
    await screen.findByText('Import finished');
    await waitUntilSynced(device);

    return user.listRecords(kind);
  }

  return { user, device, openScreen, chooseFile, listSavedRecords };
}

it('names the row and column of an error', async () => {
  const { chooseFile } = await setUpImportTest();

  await chooseFile(`${NEW_PERSON_FILE}Maria Kim,Surgery,31.02.2024`);

  expect(await screen.findByText('Row 3 · Cycle start')).toBeOnTheScreen();
  expect(screen.getByText('Enter a real date, like 15.03.2024.')).toBeOnTheScreen();
});

it('imports the valid rows after a confirmation', async () => {
  const { chooseFile, listSavedRecords } = await setUpImportTest();
  await chooseFile(`${NEW_PERSON_FILE}Maria Kim,Astrology,15.03.2024`);

  await pressButton('Import 1 row');
  await pressButton('Skip and import');

  expect(await listSavedRecords()).toHaveLength(2);
});

it('names a missing column', async () => {
  const { chooseFile } = await setUpImportTest();

  await chooseFile('Name,Specialty\nIgor Sokolov,Surgery');

  expect(await screen.findByText(/no “Cycle start” or “Valid until” column/)).toBeOnTheScreen();
});

it('keeps the answered encoding while it asks for the date order', async () => {
  const { chooseFile, listSavedRecords } = await setUpImportTest();
  await chooseFile(Buffer.from(`${PEOPLE_HEADER}\xca\xe8\xec,Surgery,03/04/2024`, 'latin1'));

  await pressButton(/^Russian/);
  await pressButton(/^Month first/);
  await pressButton('Import 1 row');

  expect(await listSavedRecords()).toContainEqual(
    expect.objectContaining({ displayLabel: 'Ким', cycleStart: '2024-03-04' }),
  );
});

it('does not save while a question is open', async () => {
  const { chooseFile } = await setUpImportTest();

  await chooseFile(`${PEOPLE_HEADER}Maria Kim,Pharmacy,15.03.2024`);

  expect(await screen.findByRole('button', { name: 'Import 1 row' })).toBeDisabled();
});

it('starts a new cycle when that is the answer', async () => {
  const { chooseFile, listSavedRecords } = await setUpImportTest();
  await chooseFile(`${PEOPLE_HEADER}Anna Petrova,Cardiology,01.02.2026`);

  await pressRadio('New cycle');
  await pressButton('Import 1 row');

  expect(await listSavedRecords()).toMatchObject([
    {
      cycleStart: '2026-02-01',
      previousCycles: [{ startDate: '2021-03-15', endDate: '2026-01-31' }],
    },
  ]);
});

it("keeps another device's edit of a field that the file does not change", async () => {
  const { user, chooseFile, listSavedRecords } = await setUpImportTest();
  await chooseFile(`${PEOPLE_HEADER}Anna Petrova,Surgery,15.03.2021`);
  await screen.findByText('Specialty: Cardiology → Surgery');
  await user.putRecords('people', [{ ...anna, department: 'Trauma' }]);

  await pressButton('Import 1 row');

  expect(await listSavedRecords()).toMatchObject([
    { specialtyId: 'surgery', department: 'Trauma' },
  ]);
});

it('matches a person whom another device has just added', async () => {
  const { user, openScreen } = await setUpImportTest();
  await openScreen(NEW_PERSON_FILE);
  await user.putRecords('people', [
    buildPerson({ displayLabel: 'Igor Sokolov', specialtyId: 'surgery', cycleStart: '2024-03-15' }),
  ]);

  await pressButton('Choose a file');

  expect(await screen.findByText('Everything in this file is already here')).toBeOnTheScreen();
});

it('refuses the 201st person before saving', async () => {
  const { chooseFile } = await setUpImportTest(
    'people',
    Array.from({ length: 200 }, () => buildPerson()),
  );

  await chooseFile(NEW_PERSON_FILE);

  expect(
    await screen.findByText(/holds 200 people, and this file would make it 201/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import 1 row' })).toBeNull();
});

it('refuses a file over 5 MB without sending it', async () => {
  const { device, openScreen } = await setUpImportTest();
  await openScreen(Buffer.alloc(5 * 1024 * 1024 + 1));
  device.setServerReachable(false);

  await pressButton('Choose a file');

  expect(await screen.findByText(/over the limit of 5 MB/)).toBeOnTheScreen();
});

it('needs a connection to choose a file', async () => {
  const { device, openScreen } = await setUpImportTest();
  await openScreen(NEW_PERSON_FILE);

  await setOnline(device, false);

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
});

it('sends the same file again after a network failure', async () => {
  const { device, openScreen } = await setUpImportTest();
  await openScreen(NEW_PERSON_FILE);
  device.setServerReachable(false);
  await pressButton('Choose a file');
  await screen.findByText("Couldn't send the file");
  device.setServerReachable(true);

  await pressButton('Try again');

  expect(await screen.findByText('Igor Sokolov')).toBeOnTheScreen();
});

it('can save again after the device was full', async () => {
  const { device, chooseFile, listSavedRecords } = await setUpImportTest();
  await chooseFile(NEW_PERSON_FILE);
  await screen.findByText('Igor Sokolov');
  device.services.storage.capacityBytes = 0;
  await pressButton('Import 1 row');
  await screen.findByText(/Couldn't save on this phone/);
  device.services.storage.capacityBytes = Infinity;

  await pressButton('Import 1 row');

  expect(await listSavedRecords()).toHaveLength(2);
});

it('waits for a Failed change to be resolved', async () => {
  const { user, device, openScreen } = await setUpImportTest();
  const { recordWriter, syncScheduler, session } = await startDataLayer(device);
  await user.deleteRecord('people', anna.id);
  await recordWriter.updateRecord('people', anna, { department: 'Trauma' });
  await syncScheduler.requestSync();
  session.close();

  await openScreen(NEW_PERSON_FILE);

  expect(screen.getByText(/Correct or discard them/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
});

it('corrects a split credit on the server', async () => {
  const { user, chooseFile, listSavedRecords } = await setUpImportTest('credits');
  const credit = { personId: anna.id, title: 'Triage', points: 72, completedOn: '2025-04-20' };
  await user.putRecords('credits', buildEnglishEntries(buildCreditEntry(credit)));
  await chooseFile('Name,Title,Kind,Points,Date\nAnna Petrova,Triage,Event,36,20.04.2025');

  await pressButton('Import 1 row');

  expect(await listSavedRecords()).toMatchObject([{ title: 'Triage', points: 36 }]);
});

it('asks for the kind of credits whose file has none', async () => {
  const { chooseFile, listSavedRecords } = await setUpImportTest('credits');
  await chooseFile('Name,Title,Points,Date\nAnna Petrova,Triage,6,20.04.2025');

  await userEvent.press(await screen.findByRole('radio', { name: 'Events' }));
  await pressButton('Import 1 row');

  expect(await listSavedRecords()).toMatchObject([{ kind: 'event' }]);
});
