import { screen, waitFor } from '@testing-library/react-native';

import { createEntryWithCertificate, downloadFile } from '@test/attachments';
import { JPEG_CONTENT, PDF_CONTENT } from '@test/fakes/files';
import { setUpFormTest } from '@test/formScreen';
import { restartApp, setOnline } from '@test/renderApp';
import { fillFields, pressButton } from '@test/screenSteps';
import { startDataLayer } from '@test/testDevice';

it('leads to system settings when the camera is denied', async () => {
  const { device, openForm } = await setUpFormTest();
  device.services.filePicker.isCameraAllowed = false;
  await openForm('/credit/new');

  await pressButton('Camera');
  await pressButton('Open settings');

  expect(device.services.systemSettings.openCount).toBe(1);
});

it('keeps the readable photos of a selection and counts the others', async () => {
  const { device, openForm } = await setUpFormTest();
  await openForm('/credit/new');

  device.services.filePicker.selectPhotos([JPEG_CONTENT, Buffer.from('text'), JPEG_CONTENT]);
  await pressButton('Photos');

  expect(await screen.findByText('Photo 1 of 2')).toBeOnTheScreen();
  expect(screen.getByText('Photos not added: 1 of 3')).toBeOnTheScreen();
});

it('restores the form and its photo after the system ends the app behind the camera', async () => {
  const { device, openForm } = await setUpFormTest();
  const takePhoto = jest.spyOn(device.services.filePicker, 'takePhoto');
  takePhoto.mockReturnValue(new Promise(() => {}));
  await openForm('/credit/new');
  fillFields({ Title: 'Arrhythmia Day' });
  await pressButton('Camera');
  await waitFor(() => expect(takePhoto).toHaveBeenCalled());

  device.services.filePicker.selectPhotos();
  await restartApp(device);

  expect(await screen.findByRole('button', { name: 'View photo' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Arrhythmia Day');
});

it('replaces a photo with a PDF', async () => {
  const { user, device, openForm, listSavedRecords } = await setUpFormTest();
  const entry = await createEntryWithCertificate(user, JPEG_CONTENT);
  await openForm(`/credit/${entry.id}`);

  device.services.filePicker.selectDocument('certificate.pdf', PDF_CONTENT);
  await pressButton('Replace');
  await pressButton('PDF');
  await screen.findByText('Open PDF');
  await pressButton('Save');

  const [savedEntry] = await listSavedRecords('credits', 'Changes saved');
  expect(await waitFor(() => downloadFile(user, savedEntry?.certificateUri))).toEqual(PDF_CONTENT);
});

it('removes a certificate', async () => {
  const { user, openForm, listSavedRecords } = await setUpFormTest();
  const entry = await createEntryWithCertificate(user, JPEG_CONTENT);
  await openForm(`/credit/${entry.id}`);

  await pressButton('Remove');
  await pressButton('Save');

  expect(await listSavedRecords('credits', 'Changes saved')).toMatchObject([
    { certificateUri: null },
  ]);
});

it('downloads a PDF on reconnect and opens it', async () => {
  const { user, device, openForm } = await setUpFormTest();
  const entry = await createEntryWithCertificate(user, PDF_CONTENT);
  (await startDataLayer(device)).session.close();
  device.setOnline(false);
  await openForm(`/credit/${entry.id}`);
  await screen.findByText('Not on this phone yet. Connect to download it.');

  await setOnline(device, true);
  await pressButton(/Open PDF/);

  const { fileStore } = device.services;
  expect(fileStore.openedPdfUris.map((uri) => fileStore.getContent(uri))).toEqual([PDF_CONTENT]);
});

it('says when the other device has not uploaded the file', async () => {
  const { user, openForm } = await setUpFormTest();
  const entry = await createEntryWithCertificate(user);

  await openForm(`/credit/${entry.id}`);

  expect(await screen.findByText(/hasn't sent it yet/)).toBeOnTheScreen();
});

it('lists a rejected file with its reason, and keeps its entry', async () => {
  const { device, openForm, listSavedRecords } = await setUpFormTest();
  const { filePicker, fileStore } = device.services;
  await openForm('/credit/new');
  fillFields({ Title: 'Arrhythmia Day', Points: '6' });
  filePicker.selectPhotos();
  await pressButton('Camera');
  await screen.findByRole('button', { name: 'View photo' });

  fileStore.contents.forEach((content) => content.fill(0));
  await pressButton('Save');
  const entries = await listSavedRecords('credits', '6 points recorded');
  await restartApp(device, '/sync');

  expect(await screen.findByText("The file isn't a readable photo or PDF")).toBeOnTheScreen();
  expect(entries).toHaveLength(1);
});
