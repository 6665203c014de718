import type { Page } from '@playwright/test';

import { buildCreditEntry, getDateFromToday } from '@test/builders';

import { expect, test } from './support/fixtures';

const TITLE = 'National Cardiology Congress';

async function addEntry(page: Page, points: number, completedOn?: string): Promise<void> {
  await page.getByRole('button', { name: 'Add credit' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(TITLE);
  await page.getByRole('textbox', { name: 'Points' }).fill(String(points));

  if (completedOn) {
    await page.getByRole('textbox', { name: 'Completed on' }).fill(completedOn);
  }

  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

test('acceptance check 2: an entry of 12 points gives a total of 12 and a shortfall of 38', async ({
  page,
  server,
  device,
}) => {
  await device.openAs(await server.createSpecialist(), '/points');

  await addEntry(page, 12);

  await expect(page.getByText('12 earned this cycle')).toBeVisible();
  await device.openTab('Plan');
  await expect(page.getByLabel(/^Shortfall: 38 points/)).toBeVisible();
});

test('acceptance check 3: a future date blocks saving', async ({ page, server, device }) => {
  const user = await server.createSpecialist();
  await device.openAs(user, '/points');

  await addEntry(page, 12, getDateFromToday(1));

  await expect(page.getByText("The date can't be in the future")).toBeVisible();
  expect(await user.listRecords('credits')).toEqual([]);
});

test('an entry saved offline survives a restart and reaches the server once', async ({
  page,
  server,
  device,
}) => {
  const user = await server.createSpecialist();
  await device.openAs(user, '/points');
  await expect(page.getByText('No points in this cycle')).toBeVisible();
  await device.setOnline(false);
  await addEntry(page, 12);
  await expect(page).toHaveURL('/points');

  await page.reload();
  await expect(page.getByText('Pending')).toBeVisible();
  await device.setOnline(true);

  await expect(page.getByText('Pending')).toBeHidden();
  expect(await user.listRecords('credits')).toMatchObject([{ title: TITLE, points: 12 }]);
});

test("a second account can neither read nor change the first one's entry", async ({ server }) => {
  const owner = await server.createSpecialist();
  const otherUser = await server.createSpecialist();
  const entry = buildCreditEntry({ personId: owner.person.id });
  await owner.putRecords('credits', [entry]);

  await expect(otherUser.putRecords('credits', [{ ...entry, points: 1 }])).rejects.toMatchObject({
    status: 404,
  });
  await otherUser.deleteRecord('credits', entry.id);

  expect(await otherUser.listRecords('credits')).toEqual([]);
  expect(await owner.listRecords('credits')).toMatchObject([entry]);
});

test('an entry that the server rejects is Failed until it is edited', async ({
  page,
  server,
  device,
}) => {
  const user = await server.createSpecialist();
  await page.clock.setSystemTime(`${getDateFromToday(5)}T12:00`);
  await device.openAs(user, '/points');
  await addEntry(page, 12);
  await expect(page.getByText('Failed', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Review' }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Completed on' }).fill(getDateFromToday(-1));
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText('Everything is saved')).toBeVisible();
  expect(await user.listRecords('credits')).toMatchObject([{ completedOn: getDateFromToday(-1) }]);
});
