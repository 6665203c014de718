import { buildCreditEntry } from '@test/builders';

import { expect, test } from '../support/scenes';

test('first sync', async ({ page, server, device, captureScene }) => {
  await page.route('**/account', () => undefined);
  await device.openAs(await server.createSpecialist());
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureScene('first-sync-loading');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await device.setOnline(false);
  await device.openAs(await server.createSpecialist());
  await expect(page.getByText("Couldn't load your account")).toBeVisible();
  await captureScene('first-sync-offline');
});

test('sync', async ({ page, server, device, captureScene }) => {
  const user = await server.createSpecialist();
  const entry = buildCreditEntry({ personId: user.person.id });
  await user.putRecords('credits', [entry]);
  await device.openAs(user, '/sync');
  await expect(page.getByText('Everything is saved')).toBeVisible();
  await captureScene('sync-empty');

  await device.setOnline(false);
  await page.goto(`/credit/${entry.id}`);
  await page.getByRole('textbox', { name: 'Points' }).fill('14');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Pending')).toBeVisible();
  await device.openTab('Profile');
  await page.getByRole('button', { name: /^Sync/ }).click();
  await expect(page.getByText('1 unsent change')).toBeVisible();
  await captureScene('sync-offline');

  await user.deleteRecord('credits', entry.id);
  await device.setOnline(true);
  await expect(page.getByText('This was deleted on another device')).toBeVisible();
  await captureScene('sync-failed');
});

test('unknown route', async ({ page, server, device, captureScene }) => {
  await device.openAs(await server.createSpecialist(), '/unknown');
  await expect(page.getByRole('heading', { name: 'Not found' })).toBeVisible();
  await captureScene('not-found');
});
