import { screen, waitFor } from '@testing-library/react-native';

import { downloadFile } from '@test/attachments';
import { buildEducationRecord } from '@test/builders';
import { JPEG_CONTENT } from '@test/fakes/files';
import { setUpFormTest } from '@test/formScreen';
import { renderApp } from '@test/renderApp';
import { fillFields, pressButton } from '@test/screenSteps';

async function openStoredRecord() {
  const context = await setUpFormTest();

  await context.user.putRecords('education', [
    buildEducationRecord({ personId: context.user.person.id }),
  ]);
  await renderApp(context.device, '/education');
  await pressButton(/General Medicine/);
  await screen.findByLabelText('Title');

  return context;
}

it('lists records by kind, newest first', async () => {
  const { user, device } = await setUpFormTest();
  const personId = user.person.id;
  await user.putRecords('education', [
    buildEducationRecord({
      personId,
      title: 'Record C',
      kind: 'retraining',
      issuedOn: '2020-01-01',
    }),
    buildEducationRecord({ personId, title: 'Record B', issuedOn: '2010-01-01' }),
    buildEducationRecord({ personId, title: 'Record A', issuedOn: '2012-01-01' }),
  ]);

  await renderApp(device, '/education');

  const texts = await screen.findAllByText(/^(Record .|Diplomas|Certifications|Retraining)$/);
  expect(texts.map((text) => text.props.children)).toEqual([
    'Diplomas',
    'Record A',
    'Record B',
    'Retraining',
    'Record C',
  ]);
});

it('saves a new record and uploads its scan', async () => {
  const { user, device, openForm, listSavedRecords } = await setUpFormTest();
  await openForm('/education/new');

  fillFields({ Title: 'General Medicine', 'Issued on': '28.06.2012' });
  device.services.filePicker.selectPhotos();
  await pressButton('Photos');
  await pressButton('Save');

  const [record] = await listSavedRecords('education', 'Education saved');
  expect(record).toMatchObject({ kind: 'diploma', issuedOn: '2012-06-28' });
  expect(await waitFor(() => downloadFile(user, record?.scanUri))).toEqual(JPEG_CONTENT);
});

it('rejects a future date', async () => {
  await openStoredRecord();

  fillFields({ 'Issued on': '01.01.2099' });
  await pressButton('Save');

  expect(await screen.findByText("The date can't be in the future")).toBeOnTheScreen();
});

it('shows an edit in the list', async () => {
  await openStoredRecord();

  fillFields({ Title: 'Pediatrics' });
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Pediatrics/ })).toBeOnTheScreen();
});

it('asks before discarding an edit', async () => {
  await openStoredRecord();

  fillFields({ Title: 'Pediatrics' });
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('deletes a record after confirmation', async () => {
  const { listSavedRecords } = await openStoredRecord();

  await pressButton('Delete record');
  await pressButton('Delete');

  expect(await listSavedRecords('education', 'Record deleted')).toEqual([]);
});
