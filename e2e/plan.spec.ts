import type { Page } from '@playwright/test';

import { buildCourse, getDateFromToday } from '@test/builders';
import { buildPlanItems } from '@test/planBuilders';
import type { TestServer } from '@test/server/testServer';

import { expect, test } from './support/fixtures';

async function createUserWithPlan(server: TestServer) {
  const user = await server.createSpecialist();
  const courses = await server.importCourses(
    ['Module A', 'Module B', 'Module C'].map((title) =>
      buildCourse({ title, points: 6, startDate: getDateFromToday(-2) }),
    ),
  );

  await user.putRecords('plan', buildPlanItems(user.person.id, courses));

  return user;
}

function getPlanTitles(page: Page) {
  return page.getByText(/^Module [ABC]$/);
}

async function getHandleCenter(page: Page, rowIndex: number) {
  const box = (await page.getByTestId('drag-handle').nth(rowIndex).boundingBox())!;

  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function dragRow(page: Page, fromIndex: number, toIndex: number) {
  const start = await getHandleCenter(page, fromIndex);
  const end = await getHandleCenter(page, toIndex);

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 30 });
  await page.mouse.up();
}

async function swipeVertically(page: Page, start: { x: number; y: number }, distance: number) {
  const devTools = await page.context().newCDPSession(page);

  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });

  for (let step = 1; step <= 30; step += 1) {
    const touchPoints = [{ x: start.x, y: start.y + (distance * step) / 30 }];

    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }

  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('"Add all" plans the recommendations that cover the shortfall', async ({
  server,
  device,
  page,
}) => {
  await server.importCourses(
    [1, 2, 3, 4].map((day) => buildCourse({ points: 18, startDate: getDateFromToday(day) })),
  );
  const user = await server.createSpecialist();

  await device.openAs(user, '/plan');
  await page.getByRole('button', { name: 'Add all' }).click();

  await expect(page.getByLabel('Planned: 54')).toBeVisible();
  await expect(page.getByText('Your plan covers the shortfall')).toBeVisible();
  await device.waitUntilSynced();
  expect(await user.listRecords('plan')).toHaveLength(3);
});

test('a dragged order reaches a second device', async ({ server, device, secondDevice, page }) => {
  const user = await createUserWithPlan(server);

  await device.openAs(user, '/plan');
  await expect(getPlanTitles(page)).toHaveText(['Module A', 'Module B', 'Module C']);
  await dragRow(page, 0, 2);

  await expect(getPlanTitles(page)).toHaveText(['Module B', 'Module C', 'Module A']);
  await device.waitUntilSynced();
  await secondDevice.openAs(user, '/plan');
  await expect(getPlanTitles(secondDevice.page)).toHaveText(['Module B', 'Module C', 'Module A']);
});

test('a second drag starts from the new order', async ({ server, device, page }) => {
  await device.openAs(await createUserWithPlan(server), '/plan');
  await expect(getPlanTitles(page)).toHaveCount(3);
  await dragRow(page, 0, 1);
  await expect(getPlanTitles(page)).toHaveText(['Module B', 'Module A', 'Module C']);
  await device.waitUntilSynced();

  await dragRow(page, 2, 0);

  await expect(getPlanTitles(page)).toHaveText(['Module C', 'Module B', 'Module A']);
});

test('an item marked done offline becomes one entry after a restart', async ({
  server,
  device,
  page,
}) => {
  const user = await createUserWithPlan(server);

  await device.openAs(user, '/plan');
  await expect(getPlanTitles(page)).toHaveCount(3);
  await device.setOnline(false);
  await page.getByRole('button', { name: 'Mark done: Module A' }).click();
  await expect(page.getByLabel(/^Shortfall: 44 points/)).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: /Module A.*Done.*Pending/ })).toBeVisible();
  await device.setOnline(true);
  await device.waitUntilSynced();

  expect(await user.listRecords('credits')).toMatchObject([
    { title: 'Module A', points: 6, completedOn: getDateFromToday(-2) },
  ]);
});

test('two devices that add the same course make one item', async ({
  server,
  device,
  secondDevice,
}) => {
  const [course] = await server.importCourses([buildCourse()]);
  const user = await server.createSpecialist();

  for (const { openAs, setOnline, page } of [device, secondDevice]) {
    await openAs(user, `/course/${course.id}`);
    await expect(page.getByText(course.description)).toBeVisible();
    await setOnline(false);
    await page.getByRole('button', { name: 'Add to plan' }).click();
    await expect(page.getByText('In plan', { exact: true })).toBeVisible();
  }

  for (const { setOnline, waitUntilSynced } of [device, secondDevice]) {
    await setOnline(true);
    await waitUntilSynced();
  }

  expect(await user.listRecords('plan')).toMatchObject([
    { courseId: course.id, status: 'planned' },
  ]);
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  test('a swipe on the handle moves the row', async ({ server, device, page }) => {
    await device.openAs(await createUserWithPlan(server), '/plan');
    await expect(getPlanTitles(page)).toHaveCount(3);

    await swipeVertically(page, await getHandleCenter(page, 1), -90);

    await expect(getPlanTitles(page)).toHaveText(['Module B', 'Module A', 'Module C']);
  });

  test('a swipe on the title scrolls the screen', async ({ server, device, page }) => {
    await device.openAs(await createUserWithPlan(server), '/plan');
    await expect(getPlanTitles(page)).toHaveCount(3);

    await swipeVertically(page, { ...(await getHandleCenter(page, 2)), x: 150 }, -400);

    await expect(page.getByRole('button', { name: 'Browse the catalog' })).toBeInViewport();
    await expect(getPlanTitles(page)).toHaveText(['Module A', 'Module B', 'Module C']);
  });
});
