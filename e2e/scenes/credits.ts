import { createEntryWithCertificate } from '@test/attachments';
import { buildCourse, buildCreditEntry } from '@test/builders';
import { PDF_CONTENT } from '@test/fakes/files';

import { t } from '../support/appTexts';
import { clickButton, fillFields, openPickerField } from '../support/formControls';
import { LONG_TITLE } from '../support/longTitle';
import { drawPhoto, pickFiles } from '../support/photos';
import { test } from '../support/scenes';

const PDF_FILE = { name: 'certificate.pdf', mimeType: 'application/pdf', buffer: PDF_CONTENT };

test('credit form', async ({ server, device, page, captureScene }) => {
  await device.openAs(await server.createSpecialist(), '/points');
  await clickButton(page, t('credits:newTitle'));
  await page.getByText(t('credits:portalNote')).waitFor();
  await captureScene('credit-empty');

  await fillFields(page, { [t('credits:fields.completedOn')]: '12.12.2099' });
  await clickButton(page, t('common:actions.save'));
  await captureScene('credit-errors');

  await fillFields(page, {
    [t('credits:fields.title')]: LONG_TITLE,
    [t('credits:fields.completedOn')]: '15.03.2001',
    [t('credits:fields.points')]: '144',
  });
  await captureScene('credit-split-offer');

  await clickButton(page, t('common:actions.back'));
  await captureScene('credit-discard');

  await clickButton(page, t('common:discardEdits.keep'));
  await page.getByRole('button', { name: '50 + 50 + 44' }).click();
  await page
    .getByRole('button', { name: t('credits:split.partLabel', { partNumber: 2, partCount: 3 }) })
    .click();
  await page
    .getByText(t('credits:recorded', { points: t('common:points', { count: 144 }) }))
    .waitFor({ state: 'hidden' });
  await captureScene('credit-split-part');

  await clickButton(page, t('credits:delete.action'));
  await captureScene('credit-delete');
});

test('credit conflicts', async ({ server, device, page, captureScene }) => {
  const user = await server.createSpecialist();
  const [course] = await server.importCourses([buildCourse()]);
  const entry = buildCreditEntry({ personId: user.person.id, courseId: course.id });
  await device.openAs(user, `/credit/new?courseId=${course.id}`);
  await page.getByRole('button', { name: course.title }).waitFor();
  await captureScene('credit-prefilled');

  await device.setOnline(false);
  await clickButton(page, t('common:actions.save'));
  await user.putRecords('credits', [entry]);
  await device.setOnline(true);
  await page.getByRole('button', { name: t('sync:failed') }).click();
  await page
    .getByText(t('credits:recorded', { points: t('common:points', { count: 18 }) }))
    .waitFor({ state: 'hidden' });
  await captureScene('credit-failed');

  await page.goto(`/credit/new?courseId=${course.id}`);
  await page.getByText(t('catalog:course.alreadyRecorded')).waitFor();
  await captureScene('credit-already-recorded');

  await pickFiles(page, t('attachments:sources.pdf'), [PDF_FILE]);
  await page.getByText(t('credits:alreadyRecorded.moveCertificate')).scrollIntoViewIfNeeded();
  await captureScene('credit-move-certificate');

  await clickButton(page, t('common:field.clear', { label: t('credits:fields.course') }));
  await fillFields(page, {
    [t('credits:fields.title')]: entry.title,
    [t('credits:fields.points')]: '12',
  });
  await captureScene('credit-duplicate');
});

test('credit form on a full device', async ({ server, device, page, captureScene }) => {
  await device.openAs(await server.createSpecialist(), '/credit/new');
  await fillFields(page, {
    [t('credits:fields.title')]: 'Hypertension Update',
    [t('credits:fields.points')]: '6',
  });

  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('the storage is full', 'QuotaExceededError');
    };
  });
  await clickButton(page, t('common:actions.save'));
  await page.getByText(t('errors:storage')).waitFor();
  await captureScene('credit-storage-full');
});

test('picking a certificate', async ({ server, device, page, captureScene }) => {
  await device.openAs(await server.createSpecialist(), '/credit/new');
  // Chromium denies every permission that is not granted.
  await page.context().grantPermissions([]);
  await clickButton(page, t('attachments:sources.camera'));
  await page.getByText(t('attachments:cameraDenied.action')).scrollIntoViewIfNeeded();
  await captureScene('certificate-camera-denied');

  await pickFiles(page, t('attachments:sources.pdf'), [
    { ...PDF_FILE, buffer: Buffer.from('text') },
  ]);
  await page.getByText(t('attachments:invalid.notPdf')).scrollIntoViewIfNeeded();
  await captureScene('certificate-invalid');

  const photo = await drawPhoto(page, 'National Cardiology Congress');
  await pickFiles(page, t('attachments:sources.photos'), [photo, photo, photo]);
  await page.getByAltText(t('attachments:photo')).waitFor();
  await captureScene('certificate-several-photos');

  // The file chooser stays open, so the form keeps waiting for its file.
  page.on('filechooser', () => undefined);
  await clickButton(page, t('common:actions.remove'));
  await clickButton(page, t('attachments:sources.pdf'));
  await page.getByText(t('attachments:preparing')).waitFor();
  await captureScene('certificate-preparing');
});

test('transferring a certificate', async ({ server, device, page, captureScene }) => {
  const user = await server.createSpecialist();
  const entry = await createEntryWithCertificate(user);
  await device.openAs(user, `/credit/${entry.id}`);
  await page.getByText(t('attachments:download.notUploaded')).scrollIntoViewIfNeeded();
  await captureScene('certificate-not-uploaded');

  await device.setOnline(false);
  await captureScene('certificate-offline');

  await clickButton(page, t('attachments:replace'));
  await captureScene('certificate-replace');

  await pickFiles(page, t('attachments:sources.pdf'), [PDF_FILE]);
  await clickButton(page, t('common:actions.save'));
  await page.getByText(t('credits:saved')).waitFor();
  await page.goto(`/credit/${entry.id}`);
  await page.getByText(t('attachments:openPdf')).scrollIntoViewIfNeeded();
  await captureScene('certificate-pending');

  await page.route('**/files/*', (route) =>
    route.fulfill({ status: 409, json: { code: 'file_quota_reached', message: 'quota' } }),
  );
  await device.setOnline(true);
  await page.getByText(t('errors:codes.file_quota_reached')).scrollIntoViewIfNeeded();
  await captureScene('certificate-rejected');

  await page.goto('/sync');
  await page.getByText(t('errors:codes.file_quota_reached')).waitFor();
  await captureScene('certificate-rejected-in-sync');
});

test.describe('sample data', () => {
  test.use({ hasSampleData: true });

  test('linking a course', async ({ device, page, captureScene }) => {
    await device.openAs({ email: 'specialist@pentad.example' }, '/credit/new');
    await openPickerField(page, t('credits:fields.course'));
    await page.getByRole('searchbox').fill('electrocardiography');
    await page.getByText('Clinical Electrocardiography').first().waitFor();
    await captureScene('credit-course-picker');
  });

  test('viewing a certificate', async ({ server, device, page, captureScene }) => {
    const user = await server.signIn('specialist@pentad.example');
    const entry = (await user.listRecords('credits')).find((item) => item.certificateUri);
    await device.openAs(user, `/credit/${entry?.id}`);
    await page.getByAltText(t('attachments:photo')).scrollIntoViewIfNeeded();
    await captureScene('certificate-photo');

    await clickButton(page, t('attachments:viewPhoto'));
    await captureScene('certificate-viewer');

    await clickButton(page, t('attachments:zoomIn'));
    await captureScene('certificate-viewer-zoomed');
  });
});
