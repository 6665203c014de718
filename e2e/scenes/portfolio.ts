import { createEntryWithCertificate } from '@test/attachments';

import { clickButton } from '../support/formControls';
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
    await page.getByText('In the archive').waitFor();
    await captureScene('portfolio-preview');

    await clickButton(page, 'Period: Current cycle');
    await captureScene('portfolio-period');
    await page.getByRole('radio', { name: /^All records/ }).click();

    await page.route('**/dev/print', () => undefined);
    await clickButton(page, 'Share ZIP');
    await page.getByText('Preparing the PDF').waitFor();
    await scrollToEnd(page);
    await captureScene('portfolio-progress');

    await clickButton(page, 'Cancel');
    await page.route('**/dev/print', (route) => route.abort());
    await clickButton(page, 'Share ZIP');
    await page.getByText("Couldn't create the archive").waitFor();
    await captureScene('portfolio-error');
  });
});

test('portfolio: offline with missing files', async ({ server, device, page, captureScene }) => {
  const user = await server.createSpecialist();

  await createEntryWithCertificate(user);
  await createEntryWithCertificate(user);
  await device.openAs(user, '/portfolio');
  await page.getByText('In the archive').waitFor();
  await device.setOnline(false);
  await clickButton(page, 'Share ZIP');
  await page.getByRole('alertdialog').waitFor();
  await captureScene('portfolio-missing-files');

  await device.setOnline(true);
  await clickButton(page, 'Share anyway');
  await page.getByText('The archive was created').waitFor();
  await captureScene('portfolio-finished');
});

test('portfolio: empty', async ({ server, device, page, captureScene }) => {
  await device.openAs(await server.createSpecialist(), '/portfolio');
  await page.getByText('Nothing to export').waitFor();
  await captureScene('portfolio-empty');
});
