import type { Page } from '@playwright/test';

import { buildCourse, buildCreditEntry, getDateFromToday } from '@test/builders';

import { expect, test } from './support/fixtures';

async function selectFilter(page: Page, chipName: string, optionName: string) {
  await page.getByRole('button', { name: chipName, exact: true }).click();

  if (chipName === 'Specialty') {
    await page.getByPlaceholder('Specialty name').fill(optionName);
  }

  await page.getByRole('checkbox', { name: new RegExp(`^${optionName}`) }).click();
  await page.getByRole('button', { name: /^Show \d+ courses?$/ }).click();
}

test('acceptance check 4: a recorded course cannot be marked completed again', async ({
  server,
  device,
  page,
}) => {
  const [course] = await server.importCourses([buildCourse({ startDate: getDateFromToday(-3) })]);
  const user = await server.createSpecialist();

  await device.openAs(user, `/course/${course.id}`);
  await page.getByRole('button', { name: 'Mark completed' }).click();
  await expect(page.getByLabel('Title')).toHaveValue(course.title);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Mark completed' }).click();

  await expect(page.getByText('Already recorded')).toBeVisible();
  await device.waitUntilSynced();
  expect(await user.listRecords('credits')).toMatchObject([{ courseId: course.id }]);
});

test('acceptance check 5: specialty and format filters list only matching active courses', async ({
  server,
  device,
  page,
}) => {
  await server.importCourses([
    buildCourse({ title: 'Stroke Webinar', specialtyIds: ['neurology'], format: 'online' }),
    buildCourse({ title: 'Stroke Workshop', specialtyIds: ['neurology'], format: 'inPerson' }),
    buildCourse({ title: 'Stroke for Cardiologists', format: 'online' }),
    buildCourse({ title: 'Stroke Archive', code: 'OLD-1', specialtyIds: ['neurology'] }),
  ]);
  await server.archiveCourse('OLD-1');
  await device.openAs(await server.createSpecialist(), '/catalog');
  await expect(page.getByRole('heading', { name: '3 courses' })).toBeVisible();

  await selectFilter(page, 'Specialty', 'Neurology');
  await selectFilter(page, 'Format', 'Online');

  await expect(page.getByRole('heading', { name: '1 course' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Stroke/ })).toHaveText([/Stroke Webinar/]);
});

test('acceptance check 6: filters that match nothing offer a reset', async ({
  server,
  device,
  page,
}) => {
  const [course] = await server.importCourses([buildCourse({ format: 'online' })]);

  await device.openAs(await server.createSpecialist(), '/catalog');
  await selectFilter(page, 'Format', 'Mixed');

  await expect(page.getByText('No courses match these filters')).toBeVisible();
  await page.getByRole('button', { name: 'Reset filters' }).click();
  await expect(page.getByText(course.title)).toBeVisible();
});

test('acceptance check 7: the catalog opens offline as a saved copy', async ({
  server,
  device,
  page,
}) => {
  const [course] = await server.importCourses([buildCourse()]);

  await device.openAs(await server.createSpecialist(), '/catalog');
  await expect(page.getByText(course.title)).toBeVisible();
  await expect(page.getByText('Saved copy')).toBeHidden();

  await device.setOnline(false);
  await page.reload();

  await expect(page.getByText('Saved copy')).toBeVisible();
  await page.getByText(course.title).click();
  await expect(page.getByText(course.description)).toBeVisible();
});

test('a typed date range keeps the courses that overlap it', async ({ server, device, page }) => {
  await server.importCourses([
    buildCourse({ title: 'Spring School', startDate: '2031-03-01', endDate: '2031-04-10' }),
    buildCourse({ title: 'Summer School', startDate: '2031-06-01' }),
  ]);
  await device.openAs(await server.createSpecialist(), '/catalog');

  await page.getByRole('button', { name: 'Dates' }).click();
  await page.getByLabel('From').fill('01.04.2031');
  await page.getByLabel('Until').fill('30.04.2031');
  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(page.getByRole('button', { name: /School/ })).toHaveText([/Spring School/]);
});

test('scrolling reaches the last of several hundred courses', async ({ server, device, page }) => {
  const courses = await server.importCourses(
    Array.from({ length: 450 }, (_, index) =>
      buildCourse({ title: `Module ${index + 1}`, startDate: getDateFromToday(index + 1) }),
    ),
  );
  const user = await server.createSpecialist();

  await user.putRecords('credits', [
    buildCreditEntry({ personId: user.person.id, courseId: courses.at(-1)?.id }),
  ]);
  await device.openAs(user, '/catalog');
  await page.getByText('Module 2', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByRole('button', { name: /Module 450.*Completed/ })).toBeVisible({
      timeout: 500,
    });
  }).toPass();
});
