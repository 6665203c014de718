import { buildCourse, buildReminder, getDateFromToday } from '@test/builders';

import { buildPrefixPattern, t } from '../support/appTexts';
import { openPickerField } from '../support/formControls';
import { LONG_TITLE } from '../support/longTitle';
import { setNotifierPermission } from '../support/notifications';
import { expect, test } from '../support/scenes';

const SPECIALIST = { email: 'specialist@pentad.example' };

test.describe('with sample data', () => {
  test.use({ hasSampleData: true });

  test('settings and the reminder form', async ({ page, device, captureScene }) => {
    await setNotifierPermission(page, 'granted');
    await device.openAs(SPECIALIST, '/settings');
    await expect(
      page.getByText(buildPrefixPattern(t('reminders:courseStart', { date: '' }))),
    ).toBeVisible();
    await captureScene('settings-filled');

    await page.getByRole('button', { name: t('reminders:add') }).click();
    await expect(page.getByText(t('reminders:form.next'))).toBeVisible();
    await captureScene('reminder-points');

    await page.getByRole('radio', { name: t('reminders:types.break') }).click();
    await captureScene('reminder-break');

    await page.getByRole('radio', { name: t('reminders:types.upcomingCourse') }).click();
    await page.getByRole('button', { name: t('reminders:form.create') }).click();
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScene('reminder-invalid');
  });

  test('editing a reminder', async ({ page, device, captureScene }) => {
    await device.openAs(SPECIALIST, '/settings');
    await expect(
      page.getByText(buildPrefixPattern(t('reminders:courseStart', { date: '' }))),
    ).toBeVisible();
    await captureScene('settings-new-device');

    await page
      .getByRole('button', { name: buildPrefixPattern(t('reminders:types.periodicStudy')) })
      .click();
    await expect(page.getByText(t('reminders:form.next'))).toBeVisible();
    await captureScene('reminder-edit');

    await openPickerField(page, t('reminders:form.time'));
    await captureScene('reminder-time-sheet');

    await page.getByRole('button', { name: t('common:actions.done') }).click();
    await page.getByRole('button', { name: t('reminders:deletion.action') }).click();
    await captureScene('reminder-delete-dialog');
  });

  test('settings for HR', async ({ page, device, captureScene }) => {
    await setNotifierPermission(page, 'granted');
    await device.openAs({ email: 'hr@pentad.example' }, '/settings');
    await expect(page.getByText(t('settings:staffProfiles'))).toBeVisible();
    await captureScene('settings-hr');
  });

  test('account deletion', async ({ page, device, captureScene }) => {
    await device.openAs(SPECIALIST, '/delete-account');
    await expect(page.getByText(t('settings:deletion.records.credits'))).toBeVisible();
    await captureScene('delete-account');

    await page.getByRole('checkbox').click();
    await page.getByRole('button', { name: t('settings:deletion.title') }).click();
    await captureScene('delete-account-dialog');

    device.setServerReachable(false);
    await page.getByRole('button', { name: t('settings:deletion.confirm') }).click();
    await expect(page.getByText(t('errors:network'))).toBeVisible();
    await captureScene('delete-account-error');

    await device.setOnline(false);
    await captureScene('delete-account-offline');
  });
});

test('settings without reminders', async ({ page, server, device, captureScene }) => {
  await device.openAs(await server.createSpecialist(), '/settings');
  await expect(page.getByText(t('reminders:empty.title'))).toBeVisible();
  await captureScene('settings-empty');

  await page
    .getByRole('button', { name: buildPrefixPattern(t('settings:roleChange.hr.action')) })
    .click();
  await captureScene('settings-role-dialog');
});

test('settings with unsent changes', async ({ page, server, device, captureScene }) => {
  const user = await server.createSpecialist();
  const personId = user.person.id;
  const study = buildReminder({ personId });
  const elapsedBreak = buildReminder({
    personId,
    type: 'break',
    rule: `${getDateFromToday(-1)}T15:30`,
  });
  await user.putRecords('reminders', [study, elapsedBreak]);
  await setNotifierPermission(page, 'granted');
  await device.openAs(user, '/settings');
  await expect(page.getByText(t('reminders:types.periodicStudy'))).toBeVisible();

  await device.setOnline(false);
  await page.getByRole('switch', { name: t('reminders:types.periodicStudy') }).click();
  await expect(page.getByText(t('sync:pending'))).toBeVisible();
  await captureScene('settings-offline');

  await user.deleteRecord('reminders', study.id);
  await device.setOnline(true);
  await expect(page.getByText(t('sync:failed'), { exact: true })).toBeVisible();
  await captureScene('settings-failed');
});

test('a course reminder', async ({ page, server, device, captureScene }) => {
  const [course, startedCourse] = await server.importCourses([
    buildCourse(),
    buildCourse({ startDate: getDateFromToday(-2), endDate: getDateFromToday(5) }),
  ]);
  await device.openAs(await server.createSpecialist(), `/reminder/new?courseId=${course.id}`);
  await expect(
    page.getByText(t('reminders:notification.courseInDays', { count: 3 })),
  ).toBeVisible();
  await captureScene('reminder-course');

  await page.goto(`/reminder/new?courseId=${startedCourse.id}`);
  await expect(page.getByText(t('reminders:inactive.courseStarted'))).toBeVisible();
  await captureScene('reminder-course-started');
});

test('a course reminder while the catalog loads', async ({
  page,
  server,
  device,
  captureScene,
}) => {
  const [course] = await server.importCourses([buildCourse()]);
  await page.route(
    ({ pathname }) => pathname === '/courses',
    () => undefined,
  );
  await device.openAs(await server.createSpecialist(), `/reminder/new?courseId=${course.id}`);
  await expect(page.getByText(t('reminders:inactive.courseUnknown'))).toBeVisible();
  await captureScene('reminder-course-loading');
});

test('notifications off, with a long title', async ({ page, server, device, captureScene }) => {
  const [course] = await server.importCourses([buildCourse({ title: LONG_TITLE })]);
  await setNotifierPermission(page, 'denied');
  await device.openAs(await server.createSpecialist(), `/reminder/new?courseId=${course.id}`);
  await expect(
    page.getByText(t('reminders:notification.courseInDays', { count: 3 })),
  ).toBeVisible();
  await captureScene('reminder-denied');

  await page.getByRole('button', { name: t('reminders:form.create') }).click();
  await expect(page.getByRole('switch')).toBeVisible();
  await device.waitUntilSynced();
  await captureScene('settings-denied');
});

test('settings for a consultant', async ({ page, server, device, captureScene }) => {
  await device.openAs(await server.createUser('consultant'), '/settings');
  await expect(page.getByText(t('settings:deletion.title'))).toBeVisible();
  await captureScene('settings-consultant');

  await page.getByRole('button', { name: t('settings:deletion.title') }).click();
  await expect(page.getByText(t('settings:deletion.kept'))).toBeVisible();
  await captureScene('delete-account-consultant');
});
