import { clickButton, fillFields } from '../support/formControls';
import { test } from '../support/scenes';

test('adding education', async ({ server, device, page, captureScene }) => {
  await device.openAs(await server.createSpecialist(), '/education');
  await page.getByText('No education recorded yet').waitFor();
  await captureScene('education-empty');

  await clickButton(page, 'Add education');
  await clickButton(page, 'Save');
  await captureScene('education-form-errors');

  await clickButton(page, 'Kind: Diploma');
  await captureScene('education-kind');

  await page.getByRole('radio', { name: /Retraining/ }).click();
  await fillFields(page, {
    Title: 'Ultrasound and functional diagnostics of the heart '.repeat(5),
    'Issued on': '21.12.2018',
  });
  await device.setOnline(false);
  await clickButton(page, 'Save');
  await page.getByText('Pending').waitFor();
  await captureScene('education-offline');
});

test.describe('sample data', () => {
  test.use({ hasSampleData: true });

  test('editing education', async ({ device, page, captureScene }) => {
    await device.openAs({ email: 'specialist@pentad.example' }, '/education');
    await page.getByText('Diplomas').waitFor();
    await captureScene('education-filled');

    await page.getByRole('button', { name: /General Medicine/ }).click();
    await page.getByAltText('Photo').waitFor();
    await captureScene('education-edit');

    await clickButton(page, 'Delete record');
    await captureScene('education-delete');
  });
});
