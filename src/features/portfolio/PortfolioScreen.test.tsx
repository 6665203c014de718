import { act, screen } from '@testing-library/react-native';

import { openArchive } from '@test/archive';
import { createEntryWithCertificate } from '@test/attachments';
import {
  buildCreditEntry,
  buildPerson,
  buildPreviousCycle,
  getDateFromToday,
} from '@test/builders';
import { JPEG_CONTENT } from '@test/fakes/files';
import { createHrUser } from '@test/hrAccount';
import { renderApp, setOnline } from '@test/renderApp';
import { renderAsSpecialist } from '@test/renderAsSpecialist';
import { pressButton, pressRadio } from '@test/screenSteps';
import { setUpSpecialist } from '@test/setUpSpecialist';
import { startFakeServer } from '@test/startFakeServer';
import { createTestDevice, type TestDevice } from '@test/testDevice';

async function renderWithCertificate(uploadedContent?: Buffer) {
  const { user, device } = await setUpSpecialist();

  await createEntryWithCertificate(user, uploadedContent);
  await renderApp(device, '/portfolio');
  await screen.findByText('1 file');

  return device;
}

async function waitForArchive(device: TestDevice) {
  await screen.findByText('The archive was created');

  return openArchive(device.services.exporter.sharedFiles[0]!.content);
}

it('downloads a certificate from another device into the archive', async () => {
  const device = await renderWithCertificate(JPEG_CONTENT);

  await pressButton('Share ZIP');

  const archive = await waitForArchive(device);
  const path = `certificates/001_${getDateFromToday()}_national-cardiology-congress.jpg`;

  expect(archive.readBytes(path)).toEqual(JPEG_CONTENT);
});

it('names a file that cannot be downloaded, and shares nothing if the user declines', async () => {
  const device = await renderWithCertificate(JPEG_CONTENT);

  await setOnline(device, false);
  await pressButton('Share ZIP');
  await screen.findByRole('button', { name: 'Share anyway' });
  await pressButton('Cancel');
  await screen.findByRole('button', { name: 'Share ZIP' });

  expect(
    screen.getByText(/^National Cardiology Congress .*could not be downloaded/),
  ).toBeOnTheScreen();
  expect(device.services.exporter.sharedFiles).toEqual([]);
});

it('shares without a file that is not uploaded if the user agrees', async () => {
  const device = await renderWithCertificate();

  await pressButton('Share ZIP');
  await pressButton('Share anyway');

  expect((await waitForArchive(device)).readText('missing-files.txt')).toContain(
    'not uploaded yet',
  );
});

it('exports the chosen period', async () => {
  const entries = [
    { title: 'Current entry' },
    { title: 'Earlier entry', completedOn: getDateFromToday(-31) },
  ];
  const { device } = await renderAsSpecialist('/portfolio', entries, {
    previousCycles: [buildPreviousCycle()],
  });

  await pressButton('Period: Current cycle');
  await pressRadio(/Earlier cycle/);
  await pressButton('Share ZIP');

  const table = (await waitForArchive(device)).readText('entries.csv');

  expect(table.match(/\w+ entry/g)).toEqual(['Earlier entry']);
});

it('shares nothing after Cancel', async () => {
  const { device } = await renderAsSpecialist('/portfolio', [{}]);
  const { exporter } = device.services;
  let finishPrinting = () => {};

  exporter.onPrint = () => new Promise((resolve) => (finishPrinting = resolve));
  await pressButton('Share ZIP');
  await screen.findByRole('progressbar', { name: 'Preparing the PDF' });

  await pressButton('Cancel');
  await act(async () => finishPrinting());

  expect(screen.getByRole('button', { name: 'Share ZIP' })).toBeOnTheScreen();
  expect(exporter.sharedFiles).toEqual([]);
});

it('offers another attempt after a failure', async () => {
  const { device } = await renderAsSpecialist('/portfolio', [{}]);

  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  device.services.exporter.onPrint = jest.fn().mockRejectedValueOnce(new Error('print failed'));

  await pressButton('Share ZIP');
  await pressButton('Try again');

  expect((await waitForArchive(device)).paths).toEqual(['entries.csv', 'portfolio.pdf']);
});

it('offers no export for a period without records', async () => {
  await renderAsSpecialist('/portfolio');

  expect(await screen.findByText('Nothing to export for this period')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share ZIP' })).not.toBeOnTheScreen();
});

it('lets HR switch to the next person without leaving the screen', async () => {
  const server = await startFakeServer();
  const colleague = buildPerson({ displayLabel: 'Igor Sokolov' });
  const entries = [buildCreditEntry({ personId: colleague.id, title: 'Suture Workshop' })];
  const user = await createHrUser(server, [buildPerson(), colleague], entries);
  const device = await createTestDevice(server, user);
  await renderApp(device, '/portfolio');

  await pressButton(/^Switch person/);
  await pressRadio(/Igor Sokolov/);
  await pressButton('Share ZIP');

  expect((await waitForArchive(device)).readText('entries.csv')).toContain('Suture Workshop');
});
