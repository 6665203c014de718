import { buildCourse, getDateFromToday } from '@test/builders';
import { createSpecialistWithEntries } from '@test/specialistWithEntries';

import { expect, test } from './support/fixtures';
import { clickButton } from './support/formControls';
import { drawPhoto, pickFiles } from './support/photos';

test('missing cycle points lead to the courses that would cover them', async ({
  server,
  device,
  page,
}) => {
  await server.importCourses([buildCourse({ title: 'Heart Failure' })]);
  await device.openAs(await createSpecialistWithEntries(server, [{ points: 50 }]), '/plan');
  await page.getByText('Readiness', { exact: true }).first().click();

  await page.getByRole('button', { name: /^Cycle points/ }).click();

  await expect(page.getByRole('button', { name: 'Add to plan: Heart Failure' })).toBeVisible();
});

test('missing program points lead to programs only', async ({ server, device, page }) => {
  await server.importCourses([
    buildCourse({ title: 'Heart Failure', kind: 'program' }),
    buildCourse({ title: 'Winter Congress', kind: 'event' }),
  ]);
  await device.openAs(await server.createSpecialist(), '/readiness');

  await page.getByRole('button', { name: /^Points from courses/ }).click();

  await expect(page.getByText('Heart Failure')).toBeVisible();
  await expect(page.getByText('Winter Congress')).toBeHidden();
});

test('attaching the last missing certificate completes that check', async ({
  server,
  device,
  page,
}) => {
  await device.openAs(
    await createSpecialistWithEntries(server, [{ title: 'Webinar' }]),
    '/readiness',
  );

  await page.getByRole('button', { name: /^Webinar/ }).click();
  await pickFiles(page, 'Photos', [await drawPhoto(page, 'Webinar')]);
  await page.getByRole('button', { name: /^Remove/ }).waitFor();
  await clickButton(page, 'Save');

  await expect(page.getByText('Attached to every entry')).toBeVisible();
});

test('a cycle started early leaves its points in the history of a second device', async ({
  server,
  device,
  page,
  secondDevice,
}) => {
  const user = await createSpecialistWithEntries(server, [
    { points: 12, completedOn: getDateFromToday(-10) },
  ]);

  await device.openAs(user, '/readiness');
  await page.getByRole('button', { name: /^Start new cycle/ }).click();
  await clickButton(page, 'Start new cycle');
  await clickButton(page, 'Start cycle');
  await expect(page.getByText('250 points short')).toBeVisible();
  await device.waitUntilSynced();

  await secondDevice.openAs(user, '/points');
  await secondDevice.page.getByRole('radio', { checked: false }).click();

  await expect(secondDevice.page.getByText('12 earned that cycle')).toBeVisible();
});
