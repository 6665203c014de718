import { buildCourse, buildCreditEntry } from '@test/builders';

import { expect, test } from '../support/scenes';

const SPECIALIST = { email: 'specialist@pentad.example' };
const LONG_TITLE =
  'Актуальные вопросы диагностики и лечения хронической сердечной недостаточности, '
    .repeat(4)
    .slice(0, 250);

test.describe('with sample data', () => {
  test.use({ hasSampleData: true });

  test('catalog and course', async ({ device, page, captureScene }) => {
    await device.openAs(SPECIALIST, '/catalog');
    await expect(page.getByText(/^Updated/)).toBeVisible();
    await page.getByRole('checkbox', { name: 'For my specialty' }).click();
    await captureScene('catalog-filled');

    await device.setOnline(false);
    await captureScene('catalog-saved-copy');

    await page.getByRole('searchbox').fill('veterinary dentistry');
    await expect(page.getByText('No courses match these filters')).toBeVisible();
    await captureScene('catalog-no-matches');

    await page.getByRole('searchbox').fill('clinical electrocardiography');
    await page.getByText('Clinical Electrocardiography', { exact: true }).first().click();
    await expect(page.getByRole('heading', { name: 'About' })).toBeVisible();
    await captureScene('course-filled');
  });

  test('filter sheets', async ({ device, page, captureScene }) => {
    await device.openAs(SPECIALIST, '/catalog');
    await expect(page.getByText(/^Updated/)).toBeVisible();

    for (const name of ['Specialty', 'Format', 'Type', 'Dates', 'Points']) {
      await page.getByRole('button', { name, exact: true }).click();
      await captureScene(`catalog-filter-${name.toLowerCase()}`);
      await page.getByRole('button', { name: 'Close' }).click();
    }
  });

  test('download in progress', async ({ device, page, captureScene }) => {
    await page.route('**/courses?*updatedSince*', () => undefined);
    await device.openAs({ email: 'hr@pentad.example' }, '/catalog');
    await expect(page.getByText(/^500 of/)).toBeVisible();
    await captureScene('catalog-downloading');
  });
});

test('catalog without courses', async ({ server, device, page, captureScene }) => {
  await page.route('**/courses?*', () => undefined);
  await device.openAs(await server.createSpecialist(), '/catalog');
  await expect(page.getByText('Downloading the catalog')).toBeVisible();
  await captureScene('catalog-loading');

  await page.route('**/courses?*', (route) => route.abort());
  await page.reload();
  await expect(page.getByText("Couldn't download the catalog")).toBeVisible();
  await captureScene('catalog-error');

  await device.setOnline(false);
  await captureScene('catalog-first-start-offline');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await device.setOnline(true);
  await expect(page.getByText('The catalog is empty')).toBeVisible();
  await captureScene('catalog-empty');
});

test('archived and completed course', async ({ server, device, page, captureScene }) => {
  const [course] = await server.importCourses([buildCourse({ title: LONG_TITLE, points: 144 })]);
  const user = await server.createSpecialist();

  await server.archiveCourse(course.code);
  await user.putRecords('credits', [
    buildCreditEntry({ personId: user.person.id, courseId: course.id }),
  ]);
  await device.openAs(user, `/course/${course.id}`);
  await expect(page.getByText('Archived')).toBeVisible();
  await captureScene('course-archived-long-title');

  await page.getByRole('button', { name: 'Mark completed' }).click();
  await page.getByText('Cardiology').scrollIntoViewIfNeeded();
  await captureScene('course-already-recorded');
});
