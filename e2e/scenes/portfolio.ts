import { createEntryWithCertificate } from '@test/attachments';

import { buildPrefixPattern, t } from '../support/appTexts';
import { clickButton, openPickerField } from '../support/formControls';
import { test } from '../support/scenes';
import { scrollToEnd } from '../support/scrolling';

test.describe('with sample data', () => {
  test.use({ hasSampleData: true });

  test('portfolio: preview, period, progress and failure', async ({
    device,
    page,
    captureScene,
  }) => {
    await device.openAs({ email: 'specialist@pentad.example' }, '/portfolio');
    await page.getByText(t('portfolio:contents.title')).waitFor();
    await captureScene('portfolio-preview');

    await openPickerField(page, t('portfolio:period'));
    await captureScene('portfolio-period');
    await page.getByRole('radio', { name: buildPrefixPattern(t('portfolio:periods.all')) }).click();

    await page.route('**/dev/print', () => undefined);
    await clickButton(page, t('portfolio:share'));
    await page.getByText(t('portfolio:stages.printing')).waitFor();
    await scrollToEnd(page);
    await captureScene('portfolio-progress');

    await clickButton(page, t('common:actions.cancel'));
    await page.route('**/dev/print', (route) => route.abort());
    await clickButton(page, t('portfolio:share'));
    await page.getByText(t('portfolio:failure.title')).waitFor();
    await captureScene('portfolio-error');
  });
});

test('portfolio: offline with missing files', async ({ server, device, page, captureScene }) => {
  const user = await server.createSpecialist();

  await createEntryWithCertificate(user);
  await createEntryWithCertificate(user);
  await device.openAs(user, '/portfolio');
  await page.getByText(t('portfolio:contents.title')).waitFor();
  await device.setOnline(false);
  await clickButton(page, t('portfolio:share'));
  await page.getByRole('alertdialog').waitFor();
  await captureScene('portfolio-missing-files');

  await device.setOnline(true);
  await clickButton(page, t('portfolio:missing.shareAnyway'));
  await page.getByText(t('portfolio:finished')).waitFor();
  await captureScene('portfolio-finished');
});

test('portfolio: empty', async ({ server, device, page, captureScene }) => {
  await device.openAs(await server.createSpecialist(), '/portfolio');
  await page.getByText(t('portfolio:empty.title')).waitFor();
  await captureScene('portfolio-empty');
});
