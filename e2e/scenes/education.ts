import { t } from '../support/appTexts';
import { clickButton, fillFields, openPickerField } from '../support/formControls';
import { test } from '../support/scenes';

test('adding education', async ({ server, device, page, captureScene }) => {
  await device.openAs(await server.createSpecialist(), '/education');
  await page.getByText(t('education:empty.title')).waitFor();
  await captureScene('education-empty');

  await clickButton(page, t('education:newTitle'));
  await clickButton(page, t('common:actions.save'));
  await captureScene('education-form-errors');

  await openPickerField(page, t('education:fields.kind'));
  await captureScene('education-kind');

  await page.getByRole('radio', { name: t('education:kinds.retraining') }).click();
  await fillFields(page, {
    [t('education:fields.title')]: 'Ultrasound and functional diagnostics of the heart '.repeat(5),
    [t('education:fields.issuedOn')]: '21.12.2018',
  });
  await device.setOnline(false);
  await clickButton(page, t('common:actions.save'));
  await page.getByText(t('sync:pending')).waitFor();
  await captureScene('education-offline');
});

test.describe('sample data', () => {
  test.use({ hasSampleData: true });

  test('editing education', async ({ device, page, captureScene }) => {
    await device.openAs({ email: 'specialist@pentad.example' }, '/education');
    await page.getByText(t('education:sections.diploma')).waitFor();
    await captureScene('education-filled');

    await page.getByRole('button', { name: /General Medicine/ }).click();
    await page.getByAltText(t('attachments:photo')).waitFor();
    await captureScene('education-edit');

    await clickButton(page, t('education:delete.action'));
    await captureScene('education-delete');
  });
});
