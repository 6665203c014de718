import type { Locator } from '@playwright/test';

import { buildCourse, buildCreditEntry, getDateFromToday } from '@test/builders';
import { buildPlanItems } from '@test/planBuilders';

import { t } from '../support/appTexts';
import { LONG_TITLE } from '../support/longTitle';
import { expect, test } from '../support/scenes';

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

test.describe('with sample data', () => {
  test.use({ hasSampleData: true });

  test('plan of a specialist', async ({ device, page, captureScene }) => {
    await device.openAs({ email: 'specialist@pentad.example' }, '/plan');
    await expect(page.getByRole('button', { name: t('plan:recommended.addAll') })).toBeVisible();
    await expect(page.getByText(t('catalog:download.title'))).toBeHidden();
    await captureScene('plan-filled');

    await page
      .getByRole('button', { name: t('plan:status.planned') })
      .first()
      .click();
    await captureScene('plan-item-sheet');
    await page.getByRole('button', { name: t('common:actions.close') }).click();

    await page.getByRole('button', { name: t('plan:scope.year') }).click();
    await captureScene('plan-scope-sheet');
  });

  test('plan of a staff member', async ({ device, page, captureScene }) => {
    await device.openAs({ email: 'hr@pentad.example' }, '/plan');
    await expect(page.getByRole('heading', { name: t('plan:items.title') })).toBeVisible();
    await expect(page.getByText(t('catalog:download.title'))).toBeHidden();
    await captureScene('plan-hr');
  });
});

test('plan items in every state', async ({ server, device, page, captureScene }) => {
  const user = await server.createSpecialist();
  const courses = await server.importCourses([
    buildCourse({
      title: 'Hypertension Update',
      kind: 'event',
      points: 2,
      startDate: getDateFromToday(-9),
    }),
    buildCourse({
      title: 'Echocardiography in Practice',
      startDate: getDateFromToday(-2),
      endDate: getDateFromToday(3),
    }),
    buildCourse({ title: 'Cardiac Rehabilitation', code: 'OLD-1', points: 6 }),
    buildCourse({ title: LONG_TITLE, points: 144, endDate: getDateFromToday(400) }),
    buildCourse({ title: 'Lipid Management', points: 4 }),
  ]);

  await server.archiveCourse('OLD-1');
  await user.putRecords(
    'plan',
    buildPlanItems(user.person.id, courses, [
      'planned',
      'inProgress',
      'planned',
      'planned',
      'dropped',
    ]),
  );
  await user.putRecords('credits', [
    buildCreditEntry({ personId: user.person.id, courseId: courses[0].id, points: 2 }),
  ]);
  await device.openAs(user, '/plan');
  await expect(page.getByText(t('catalog:archived'))).toBeVisible();
  await scrollToTop(page.getByRole('heading', { name: t('plan:items.title') }));
  await captureScene('plan-statuses');

  await page.getByRole('button', { name: t('plan:items.history', { total: 1 }) }).click();
  await scrollToTop(page.getByRole('heading', { name: t('plan:recommended.title') }));
  await captureScene('plan-too-late-and-dropped');

  await device.setOnline(false);
  await page
    .getByRole('button', { name: t('plan:items.markDoneLabel', { title: courses[1].title }) })
    .click();
  await expect(page.getByText(t('sync:pending'))).toBeVisible();
  await page.getByText(t('sync:banner.offline')).scrollIntoViewIfNeeded();
  await captureScene('plan-offline-pending');

  await user.putRecords('credits', [
    buildCreditEntry({ personId: user.person.id, courseId: courses[1].id }),
  ]);
  await device.setOnline(true);
  await expect(page.getByText(t('sync:failed'), { exact: true })).toBeVisible();
  await scrollToTop(page.getByRole('heading', { name: t('plan:items.title') }));
  await captureScene('plan-failed');
});

const CYCLE_SCENES = [
  { name: 'plan-no-courses', startOffset: -30, entryOffsets: [], textKey: 'plan:empty.noCourses' },
  {
    name: 'plan-no-records',
    startOffset: -800,
    entryOffsets: [],
    textKey: 'plan:cycle.addEarlier',
  },
  {
    name: 'plan-year-met',
    startOffset: -800,
    entryOffsets: [-1],
    textKey: 'plan:empty.showCycle',
  },
  { name: 'plan-not-started', startOffset: 40, entryOffsets: [], textKey: 'cycle:countsFromStart' },
  {
    name: 'plan-ended',
    startOffset: -1850,
    entryOffsets: [-100, -500, -900, -1700],
    textKey: 'cycle:startNew',
  },
] as const;

for (const { name, startOffset, entryOffsets, textKey } of CYCLE_SCENES) {
  test(name, async ({ server, device, page, captureScene }) => {
    const user = await server.createSpecialist({ cycleStart: getDateFromToday(startOffset) });
    const entries = entryOffsets.map((offset) =>
      buildCreditEntry({
        personId: user.person.id,
        points: 50,
        completedOn: getDateFromToday(offset),
      }),
    );

    await user.putRecords('credits', entries);
    await device.openAs(user, '/plan');
    await expect(page.getByText(t(textKey))).toBeVisible();
    await captureScene(name);
  });
}

test('plan during the first download', async ({ server, device, page, captureScene }) => {
  const user = await server.createSpecialist();

  await user.putRecords(
    'plan',
    buildPlanItems(user.person.id, await server.importCourses([buildCourse()])),
  );
  await page.route('**/courses?*', () => undefined);
  await device.openAs(user, '/plan');
  await expect(page.getByText(t('catalog:download.title'))).toBeVisible();
  await captureScene('plan-downloading');
});
