import type { Page } from '@playwright/test';

import {
  buildCourse,
  buildCreditEntry,
  buildEducationRecord,
  buildPerson,
  buildReminder,
  getDateFromToday,
} from '@test/builders';
import { createHrUser } from '@test/hrAccount';
import { buildPlanItems } from '@test/planBuilders';
import type { TestServer } from '@test/server/testServer';

import { downloadArchive } from './support/downloads';
import { expect, test } from './support/fixtures';
import { clickButton, fillFields } from './support/formControls';
import { listScheduledReminders, setNotifierPermission } from './support/notifications';
import { scrollToEnd } from './support/scrolling';

// A screen holds about ten rows. FlashList also keeps rows beyond each edge, and some for reuse.
const MAX_RENDERED_ROW_COUNT = 40;

const anna = buildPerson({ displayLabel: 'Anna Petrova' });
const igor = buildPerson({ displayLabel: 'Igor Sokolov', specialtyId: 'surgery' });

function createClinic(server: TestServer) {
  return createHrUser(
    server,
    [anna, igor],
    [
      buildCreditEntry({ personId: anna.id, title: 'Heart Congress', points: 12 }),
      buildCreditEntry({ personId: igor.id, title: 'Suture Workshop', points: 30 }),
    ],
  );
}

async function switchPerson(page: Page, name: string) {
  await page
    .getByRole('button', { name: /^Switch person/ })
    .last()
    .click();
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('button', { name: `Switch person: ${name}` }).last()).toBeVisible();
}

function getRing(page: Page, earnedPoints: number) {
  return page
    .getByLabel(`${earnedPoints} of 50 points, this year`, { exact: true })
    .filter({ visible: true });
}

async function fillCreditForm(page: Page) {
  await clickButton(page, 'Add credit');
  await fillFields(page, { Title: 'Rhythm Seminar', Points: '5' });
}

test('acceptance check 10: switching the person changes the totals and leaks nothing', async ({
  server,
  device,
  page,
}) => {
  const user = await createClinic(server);
  const courses = await server.importCourses([buildCourse({ title: 'Heart Failure' })]);
  await user.putRecords('plan', buildPlanItems(anna.id, courses));
  await device.openAs(user, '/plan');

  await switchPerson(page, 'Anna Petrova');
  await expect(getRing(page, 12)).toBeVisible();
  await expect(page.getByText('Heart Failure')).toBeVisible();

  await switchPerson(page, 'Igor Sokolov');
  await expect(getRing(page, 30)).toBeVisible();
  await device.openTab('Points');
  await expect(page.getByText('Suture Workshop')).toBeVisible();
  await expect(page.getByText(/Heart|Anna/)).toHaveCount(0);
});

test('acceptance check 10: a pending entry stays with its person', async ({
  server,
  device,
  page,
}) => {
  const user = await createClinic(server);
  await device.openAs(user, '/points');
  await switchPerson(page, 'Anna Petrova');
  await device.setOnline(false);
  await fillCreditForm(page);
  await clickButton(page, 'Save');
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();

  await switchPerson(page, 'Igor Sokolov');
  await expect(page.getByText('Igor Sokolov · 30 earned this cycle')).toBeVisible();
  await expect(page.getByText('Rhythm Seminar')).toHaveCount(0);

  await device.setOnline(true);
  await device.waitUntilSynced();
  expect(await user.listRecords('credits')).toContainEqual(
    expect.objectContaining({ title: 'Rhythm Seminar', personId: anna.id }),
  );
});

// A form has no switcher, so another person's notification is what switches under it.
test('acceptance check 10: an open form keeps its person', async ({ server, device, page }) => {
  const user = await createClinic(server);
  const today = getDateFromToday();
  const [course] = await server.importCourses([buildCourse({ startDate: getDateFromToday(3) })]);
  await user.putRecords('reminders', [
    buildReminder({
      personId: igor.id,
      type: 'upcomingCourse',
      courseId: course.id,
      rule: `${today}T07:00`,
    }),
  ]);
  await setNotifierPermission(page, 'granted');
  await page.clock.install({ time: new Date(`${today}T08:00`) });
  await device.openAs(user, '/points');
  await switchPerson(page, 'Anna Petrova');
  await expect.poll(() => listScheduledReminders(page)).toHaveLength(1);
  await fillCreditForm(page);

  await page.clock.setFixedTime(new Date(`${today}T09:00`));
  await page.getByTestId('notification').click();
  await expect(page).toHaveURL(`/course/${course.id}`);
  await clickButton(page, 'Back');
  await expect(page.getByText('For Anna Petrova')).toBeVisible();
  await clickButton(page, 'Save');

  await expect(page.getByText('Igor Sokolov · 30 earned this cycle')).toBeVisible();
  await device.waitUntilSynced();
  expect(await user.listRecords('credits')).toContainEqual(
    expect.objectContaining({ title: 'Rhythm Seminar', personId: anna.id }),
  );
});

test('the specialty filter follows the switcher', async ({ server, device, page }) => {
  await server.importCourses([
    buildCourse({ title: 'Heart Failure' }),
    buildCourse({ title: 'Laparoscopy', specialtyIds: ['surgery'] }),
  ]);
  await device.openAs(await createClinic(server), '/catalog');
  await switchPerson(page, 'Anna Petrova');
  await page.getByRole('checkbox', { name: 'For Anna Petrova' }).check();
  await expect(page.getByText(/^(Heart Failure|Laparoscopy)$/)).toHaveText(['Heart Failure']);

  await switchPerson(page, 'Igor Sokolov');

  await expect(page.getByText(/^(Heart Failure|Laparoscopy)$/)).toHaveText(['Laparoscopy']);
});

test('reminders follow the switcher', async ({ server, device, page }) => {
  const user = await createClinic(server);
  await user.putRecords('reminders', [
    buildReminder({ personId: anna.id }),
    buildReminder({ personId: igor.id, type: 'points' }),
  ]);
  await device.openAs(user, '/settings');
  await switchPerson(page, 'Anna Petrova');
  await expect(page.getByText(/^(Study time|Collect points)$/)).toHaveText(['Study time']);

  await switchPerson(page, 'Igor Sokolov');

  await expect(page.getByText(/^(Study time|Collect points)$/)).toHaveText(['Collect points']);
});

test('education follows the switcher', async ({ server, device, page }) => {
  const user = await createClinic(server);
  await user.putRecords(
    'education',
    [anna, igor].map(({ id, displayLabel }) =>
      buildEducationRecord({ personId: id, title: `Degree of ${displayLabel}` }),
    ),
  );
  await device.openAs(user, '/profile');

  for (const { displayLabel } of [anna, igor]) {
    await switchPerson(page, displayLabel);
    await page.getByRole('button', { name: /^Education history/ }).click();
    await expect(page.getByText(/^Degree of/)).toHaveText([`Degree of ${displayLabel}`]);
    await clickButton(page, 'Back');
  }
});

test('the portfolio export follows the switcher', async ({ server, device, page }) => {
  await device.openAs(await createClinic(server), '/profile');
  await switchPerson(page, 'Anna Petrova');
  await switchPerson(page, 'Igor Sokolov');
  await page.getByRole('button', { name: /^Portfolio export/ }).click();
  const table = (await downloadArchive(page, 'Share ZIP')).readText('entries.csv');

  expect(table).toContain('Suture Workshop');
  expect(table).not.toContain('Heart Congress');
});

test("a staff row opens that person's screens", async ({ server, device, page }) => {
  async function openFromRow(name: string, action: string) {
    await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
    await clickButton(page, action);
  }

  await device.openAs(await createClinic(server), '/plan');
  await clickButton(page, 'Staff overview');
  await openFromRow('Igor Sokolov', 'Points');
  await expect(page.getByText('Suture Workshop')).toBeVisible();

  await clickButton(page, 'Staff overview');
  await openFromRow('Anna Petrova', 'Plan');
  await expect(getRing(page, 12)).toBeVisible();

  await clickButton(page, 'Staff overview');
  await openFromRow('Igor Sokolov', 'Readiness');
  await expect(page).toHaveURL('/readiness');
  await expect(page.getByText('Igor Sokolov').filter({ visible: true }).first()).toBeVisible();
});

test.describe('with 200 people and 10,000 entries', () => {
  const people = Array.from({ length: 200 }, (_, index) =>
    buildPerson({ displayLabel: `Employee ${100 + index}` }),
  );
  const entries = people.flatMap(({ id, displayLabel }) =>
    Array.from({ length: 50 }, () =>
      buildCreditEntry({ personId: id, title: `Seminar of ${displayLabel}` }),
    ),
  );

  test('switching sends no request, and lists render only visible rows', async ({
    server,
    device,
    page,
  }) => {
    async function expectFewRows(listName: string, text: RegExp) {
      await page.getByText(text).first().waitFor();

      const rowCount = await page.getByText(text).count();

      test.info().annotations.push({ type: `${listName} rows`, description: String(rowCount) });
      expect(rowCount, listName).toBeLessThanOrEqual(MAX_RENDERED_ROW_COUNT);
    }

    test.slow();
    await device.openAs(await createHrUser(server, people, entries), '/points');
    await page.getByRole('button', { name: /^Switch person/ }).waitFor({ timeout: 90_000 });
    await switchPerson(page, 'Employee 100');

    const requestUrls: string[] = [];

    page.on('request', (request) => requestUrls.push(request.url()));
    await page.getByRole('button', { name: /^Switch person/ }).click();
    await page.getByRole('radio').first().waitFor();
    await expectFewRows('Switcher', /^Employee \d+$/);
    await page.getByRole('searchbox').fill('299');
    await page.getByRole('radio', { name: 'Employee 299' }).click();
    await expectFewRows('Points', /^Seminar of Employee 299$/);
    expect(requestUrls).toEqual([]);

    await clickButton(page, 'Staff overview');
    await page.getByText('200 of 200 profiles').waitFor();
    await scrollToEnd(page);
    await expectFewRows('Staff', /^600\/250$/);
  });
});
