import { buildCourse, buildCreditEntry } from '@test/builders';

import { buildPrefixPattern, t } from '../support/appTexts';
import { clickButton } from '../support/formControls';
import { LONG_TITLE } from '../support/longTitle';
import { expect, test } from '../support/scenes';

const SPECIALIST = { email: 'specialist@pentad.example' };

test.describe('with sample data', () => {
  test.use({ hasSampleData: true });

  test('catalog and course', async ({ device, page, captureScene }) => {
    await device.openAs(SPECIALIST, '/catalog');
    await expect(
      page.getByText(buildPrefixPattern(t('catalog:updatedOn', { date: '' }))),
    ).toBeVisible();
    await page.getByRole('checkbox', { name: t('catalog:filters.mySpecialty') }).click();
    await captureScene('catalog-filled');

    await device.setOnline(false);
    await captureScene('catalog-saved-copy');

    await page.getByRole('searchbox').fill('veterinary dentistry');
    await expect(page.getByText(t('catalog:noMatches.title'))).toBeVisible();
    await captureScene('catalog-no-matches');

    await page.getByRole('searchbox').fill('clinical electrocardiography');
    await page.getByText('Clinical Electrocardiography', { exact: true }).first().click();
    await expect(page.getByRole('heading', { name: t('catalog:course.about') })).toBeVisible();
    await captureScene('course-filled');
  });

  test('filter sheets', async ({ device, page, captureScene }) => {
    await device.openAs(SPECIALIST, '/catalog');
    await expect(
      page.getByText(buildPrefixPattern(t('catalog:updatedOn', { date: '' }))),
    ).toBeVisible();

    for (const filter of ['specialty', 'format', 'kind', 'dates', 'points'] as const) {
      await clickButton(page, t(`catalog:filters.${filter}`));
      await captureScene(`catalog-filter-${filter}`);
      await page.getByRole('button', { name: t('common:actions.close') }).click();
    }
  });

  test('download in progress', async ({ device, page, captureScene }) => {
    await page.route('**/courses?*updatedSince*', () => undefined);
    await device.openAs({ email: 'hr@pentad.example' }, '/catalog');
    await expect(page.getByRole('heading', { name: /^500 / })).toBeVisible();
    await captureScene('catalog-downloading');
  });
});

test('catalog without courses', async ({ server, device, page, captureScene }) => {
  await page.route('**/courses?*', () => undefined);
  await device.openAs(await server.createSpecialist(), '/catalog');
  await expect(page.getByText(t('catalog:download.title'))).toBeVisible();
  await captureScene('catalog-loading');

  await page.route('**/courses?*', (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('catalog:download.failedTitle'))).toBeVisible();
  await captureScene('catalog-error');

  await device.setOnline(false);
  await captureScene('catalog-first-start-offline');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await device.setOnline(true);
  await expect(page.getByText(t('catalog:empty.title'))).toBeVisible();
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
  await expect(page.getByText(t('catalog:archived'))).toBeVisible();
  await captureScene('course-archived-long-title');

  await page.getByRole('button', { name: t('catalog:course.markCompleted') }).click();
  await page
    .getByRole('heading', { name: t('catalog:course.specialties') })
    .scrollIntoViewIfNeeded();
  await captureScene('course-already-recorded');
});
