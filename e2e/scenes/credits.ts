import { createEntryWithCertificate } from '@test/attachments';
import { buildCourse, buildCreditEntry } from '@test/builders';
import { PDF_CONTENT } from '@test/fakes/files';

import { clickButton, fillFields } from '../support/formControls';
import { drawPhoto, pickFiles } from '../support/photos';
import { test } from '../support/scenes';

const LONG_TITLE = 'Current approaches to chronic heart failure care. '.repeat(5).trim();
const PDF_FILE = { name: 'certificate.pdf', mimeType: 'application/pdf', buffer: PDF_CONTENT };

test('credit form', async ({ server, device, page, captureScene }) => {
  await device.openAs(await server.createSpecialist(), '/points');
  await clickButton(page, 'Add credit');
  await page.getByText('For Olga Lebedeva').waitFor();
  await captureScene('credit-empty');

  await fillFields(page, { 'Completed on': '12.12.2099' });
  await clickButton(page, 'Save');
  await captureScene('credit-errors');

  await fillFields(page, { Title: LONG_TITLE, 'Completed on': '15.03.2001', Points: '144' });
  await captureScene('credit-split-offer');

  await clickButton(page, 'Back');
  await captureScene('credit-discard');

  await clickButton(page, 'Keep editing');
  await clickButton(page, 'Record as 50 + 50 + 44');
  await page.getByRole('button', { name: /2 of 3/ }).click();
  await page.getByText('144 points recorded').waitFor({ state: 'hidden' });
  await captureScene('credit-split-part');

  await clickButton(page, 'Delete entry');
  await captureScene('credit-delete');
});

test('credit conflicts', async ({ server, device, page, captureScene }) => {
  const user = await server.createSpecialist();
  const [course] = await server.importCourses([buildCourse()]);
  const entry = buildCreditEntry({ personId: user.person.id, courseId: course.id });
  await device.openAs(user, `/credit/new?courseId=${course.id}`);
  await page.getByRole('button', { name: `Course: ${course.title}` }).waitFor();
  await captureScene('credit-prefilled');

  await device.setOnline(false);
  await clickButton(page, 'Save');
  await user.putRecords('credits', [entry]);
  await device.setOnline(true);
  await page.getByRole('button', { name: /Failed/ }).click();
  await page.getByText('18 points recorded').waitFor({ state: 'hidden' });
  await captureScene('credit-failed');

  await page.goto(`/credit/new?courseId=${course.id}`);
  await page.getByText('Already recorded').waitFor();
  await captureScene('credit-already-recorded');

  await clickButton(page, 'Clear: Course');
  await fillFields(page, { Title: entry.title, Points: '12' });
  await captureScene('credit-duplicate');
});

test('picking a certificate', async ({ server, device, page, captureScene }) => {
  await device.openAs(await server.createSpecialist(), '/credit/new');
  // Chromium denies every permission that is not granted.
  await page.context().grantPermissions([]);
  await clickButton(page, 'Camera');
  await page.getByText('Open settings').scrollIntoViewIfNeeded();
  await captureScene('certificate-camera-denied');

  await pickFiles(page, 'PDF', [{ ...PDF_FILE, buffer: Buffer.from('text') }]);
  await page.getByText(/isn't a PDF/).scrollIntoViewIfNeeded();
  await captureScene('certificate-invalid');

  const photo = await drawPhoto(page, 'National Cardiology Congress');
  await pickFiles(page, 'Photos', [photo, photo, photo]);
  await page.getByAltText('Photo').waitFor();
  await captureScene('certificate-several-photos');
});

test('transferring a certificate', async ({ server, device, page, captureScene }) => {
  const user = await server.createSpecialist();
  const entry = await createEntryWithCertificate(user);
  await device.openAs(user, `/credit/${entry.id}`);
  await page.getByText(/hasn't sent it yet/).scrollIntoViewIfNeeded();
  await captureScene('certificate-not-uploaded');

  await device.setOnline(false);
  await captureScene('certificate-offline');

  await clickButton(page, 'Replace');
  await captureScene('certificate-replace');

  await pickFiles(page, 'PDF', [PDF_FILE]);
  await clickButton(page, 'Save');
  await page.getByText('Changes saved').waitFor();
  await page.goto(`/credit/${entry.id}`);
  await page.getByText('Open PDF').scrollIntoViewIfNeeded();
  await captureScene('certificate-pending');

  await page.route('**/files/*', (route) =>
    route.fulfill({ status: 409, json: { code: 'file_quota_reached', message: 'quota' } }),
  );
  await device.setOnline(true);
  await page.getByText(/500 MB/).scrollIntoViewIfNeeded();
  await captureScene('certificate-rejected');

  await page.goto('/sync');
  await page.getByText(/500 MB/).waitFor();
  await captureScene('certificate-rejected-in-sync');
});

test.describe('sample data', () => {
  test.use({ hasSampleData: true });

  test('viewing a certificate', async ({ server, device, page, captureScene }) => {
    const user = await server.signIn('specialist@pentad.example');
    const entry = (await user.listRecords('credits')).find((item) => item.certificateUri);
    await device.openAs(user, `/credit/${entry?.id}`);
    await page.getByAltText('Photo').scrollIntoViewIfNeeded();
    await captureScene('certificate-photo');

    await clickButton(page, 'View photo');
    await captureScene('certificate-viewer');

    await clickButton(page, 'Zoom in');
    await captureScene('certificate-viewer-zoomed');
  });
});
