import type { Page } from '@playwright/test';

import { buildCreditEntry, buildReminder } from '@test/builders';
import { readLatestCode } from '@test/server/signInCodes';
import type { TestServer } from '@test/server/testServer';

import { expect, test } from './support/fixtures';
import { listScheduledReminders, setNotifierPermission } from './support/notifications';
import { listStorageKeys } from './support/previewDevice';
import { chooseSpecialty, enterCode, requestCode } from './support/signInSteps';

async function createSpecialistWithRecords(server: TestServer) {
  const user = await server.createSpecialist();
  const personId = user.person.id;

  await user.putRecords('credits', [buildCreditEntry({ personId, points: 12 })]);
  await user.putRecords('reminders', [buildReminder({ personId })]);

  return user;
}

async function deleteAccountFromSettings(page: Page) {
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('checkbox', { name: "I understand this can't be undone" }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete forever' }).click();
  await expect(page.getByText('Account deleted')).toBeVisible();
}

test('acceptance check 11: signing in after deletion starts at Onboarding with empty data', async ({
  page,
  server,
  device,
}) => {
  const user = await createSpecialistWithRecords(server);
  await device.openAs(user, '/plan');
  await expect(page.getByText('12/50', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Reminders and settings' }).click();

  await deleteAccountFromSettings(page);
  await requestCode(page, user.email);
  await enterCode(page, await readLatestCode(server, user.email));

  await expect(page).toHaveURL('/onboarding');
  await page.getByRole('textbox', { name: 'Full name' }).fill(user.person.displayLabel);
  await page.getByRole('radio', { name: 'Higher' }).click();
  await chooseSpecialty(page, 'Cardiology');
  await page.getByRole('button', { name: 'Today' }).click();
  await page.getByRole('button', { name: 'Create plan' }).click();

  await expect(page.getByText('0/50', { exact: true })).toBeVisible();
  const newUser = await server.signIn(user.email);
  expect(await newUser.listRecords('credits')).toEqual([]);
  expect(await newUser.listRecords('reminders')).toEqual([]);
});

test('a second device clears its copy at its next request', async ({
  page,
  server,
  device,
  secondDevice,
}) => {
  const user = await createSpecialistWithRecords(server);
  const secondPage = secondDevice.page;
  await setNotifierPermission(secondPage, 'granted');
  await secondDevice.openAs(user, '/plan');
  await expect.poll(() => listScheduledReminders(secondPage)).toHaveLength(1);
  await expect.poll(async () => (await listStorageKeys(secondPage)).join()).toContain(user.userId);
  await secondDevice.setOnline(false);

  await device.openAs(user, '/settings');
  await deleteAccountFromSettings(page);
  await secondDevice.setOnline(true);

  await expect(secondPage.getByText('Account deleted')).toBeVisible();
  expect((await listStorageKeys(secondPage)).join()).not.toContain(user.userId);
  expect(await listScheduledReminders(secondPage)).toEqual([]);
});
