import { downloadFile } from '@test/attachments';
import type { TestUser } from '@test/server/testUser';

import { expect, test } from './support/fixtures';
import { clickButton, fillFields } from './support/formControls';
import { addCameraMetadata, drawPhoto, measureImage, pickFiles } from './support/photos';

/** Waits until the server has the entry named `title` and its certificate. */
async function waitForCertificate(user: TestUser, title: string): Promise<Buffer> {
  async function downloadCertificate() {
    const entry = (await user.listRecords('credits')).find((item) => item.title === title);

    return downloadFile(user, entry?.certificateUri);
  }

  await expect(downloadCertificate).toPass();

  return downloadCertificate();
}

test('a 12-megapixel photo reaches a second device upright, within the limits and without its location', async ({
  server,
  device,
  secondDevice,
  page,
}) => {
  const user = await server.createSpecialist();
  await device.openAs(user, '/credit/new');
  const photo = await drawPhoto(page, 'Congress', { width: 4000, height: 3000, noise: 160 });

  await fillFields(page, { Title: 'Congress', Points: '12' });
  await pickFiles(page, 'Photos', [addCameraMetadata(photo)]);
  await clickButton(page, 'Save');

  const certificate = await waitForCertificate(user, 'Congress');
  expect(certificate.length).toBeLessThan(1_000_000);
  expect(certificate.includes('Exif\0')).toBe(false);
  expect(await measureImage(page, certificate)).toEqual([1200, 1600]);

  await secondDevice.openAs(user, '/points');
  await secondDevice.page.getByRole('button', { name: /Congress/ }).click();
  await expect(secondDevice.page.getByAltText('Photo')).toHaveJSProperty('naturalHeight', 1600);
});

test('a slow upload delays no other write', async ({ server, device, page }) => {
  const user = await server.createSpecialist();
  await device.openAs(user, '/credit/new');
  await page.route('**/files/*', () => undefined);
  await fillFields(page, { Title: 'Congress', Points: '12' });
  await pickFiles(page, 'Photos', [await drawPhoto(page, 'Congress')]);
  await Promise.all([page.waitForRequest('**/files/*'), clickButton(page, 'Save and add another')]);

  await fillFields(page, { Title: 'Forum', Points: '6', 'Completed on': '15.03.2024' });
  await clickButton(page, 'Save');

  await expect.poll(() => user.listRecords('credits')).toHaveLength(2);
});

test('a photo saved offline survives a restart and uploads on reconnect', async ({
  server,
  device,
  page,
}) => {
  const user = await server.createSpecialist();
  await device.openAs(user, '/credit/new');
  await fillFields(page, { Title: 'Congress', Points: '12' });
  await device.setOnline(false);
  await pickFiles(page, 'Photos', [await drawPhoto(page, 'Congress')]);
  await clickButton(page, 'Save');
  await page.getByText('12 points recorded').waitFor();

  await page.goto('/sync');
  await page.getByText('2 unsent changes').waitFor();
  await device.setOnline(true);

  expect(await measureImage(page, await waitForCertificate(user, 'Congress'))).toEqual([1200, 900]);
});

test('several photos open one form each, and every entry gets its own photo', async ({
  server,
  device,
  page,
}) => {
  const user = await server.createSpecialist();
  await device.openAs(user, '/credit/new');
  const photos = await Promise.all(
    [1001, 1002, 1003].map((width) => drawPhoto(page, 'Congress', { width })),
  );

  await pickFiles(page, 'Photos', photos);
  await page.getByRole('heading', { name: 'Photo 1 of 3' }).waitFor();
  await fillFields(page, { Title: 'First', Points: '12', 'Completed on': '15.03.2024' });
  await clickButton(page, 'Save and next');
  await page.getByRole('heading', { name: 'Photo 2 of 3' }).waitFor();
  await clickButton(page, 'Skip photo');
  await page.getByRole('heading', { name: 'Photo 3 of 3' }).waitFor();
  await fillFields(page, { Title: 'Third', Points: '6', 'Completed on': '16.03.2024' });
  await clickButton(page, 'Save');

  expect(await measureImage(page, await waitForCertificate(user, 'First'))).toEqual([1001, 900]);
  expect(await measureImage(page, await waitForCertificate(user, 'Third'))).toEqual([1003, 900]);
  expect(await user.listRecords('credits')).toHaveLength(2);
});
