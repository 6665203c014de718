import { getDateFromToday } from '@test/builders';

import { expect, test } from './support/fixtures';
import { clickButton, fillFields } from './support/formControls';
import { drawPhoto, pickFiles } from './support/photos';

const CERTIFICATE_COUNT = 30;

test('thirty certificates entered offline reach the server a week later', async ({
  server,
  device,
  page,
}) => {
  test.slow();
  const user = await server.createSpecialist();
  await page.clock.setSystemTime(`${getDateFromToday(-7)}T12:00`);
  await device.openAs(user, '/points');
  await clickButton(page, 'Add credit');
  await device.setOnline(false);

  await pickFiles(page, 'Photos', Array(CERTIFICATE_COUNT).fill(await drawPhoto(page, 'Seminar')));
  for (let number = 1; number <= CERTIFICATE_COUNT; number += 1) {
    await page.getByRole('heading', { name: `Photo ${number} of` }).waitFor();
    await fillFields(page, {
      Title: `Seminar ${number}`,
      Points: '2',
      'Completed on': getDateFromToday(-10),
    });
    await clickButton(page, number < CERTIFICATE_COUNT ? 'Save and next' : 'Save');
  }
  await expect(page).toHaveURL('/points');
  await page.clock.setSystemTime(new Date());
  await page.goto('/sync');
  await page.getByText(`${2 * CERTIFICATE_COUNT} unsent changes`).waitFor();
  await device.setOnline(true);

  await expect(page.getByText('Everything is saved')).toBeVisible({ timeout: 90_000 });
  const entries = await user.listRecords('credits');
  const downloads = await Promise.all(entries.map((entry) => user.http.get(entry.certificateUri!)));
  expect(downloads.map(({ headers }) => headers['content-type'])).toEqual(
    Array(CERTIFICATE_COUNT).fill('image/jpeg'),
  );
});
