import { buildCreditEntry } from '@test/builders';

import { buildPrefixPattern, t } from '../support/appTexts';
import { expect, test } from '../support/scenes';

test('first sync', async ({ page, server, device, captureScene }) => {
  await page.route('**/account', () => undefined);
  await device.openAs(await server.createSpecialist());
  await expect(page.getByLabel(t('common:loading'))).toBeVisible();
  await captureScene('first-sync-loading');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await device.setOnline(false);
  await device.openAs(await server.createSpecialist());
  await expect(page.getByText(t('sync:firstSyncFailed'))).toBeVisible();
  await captureScene('first-sync-offline');
});

test('sync', async ({ page, server, device, captureScene }) => {
  const user = await server.createSpecialist();
  const entry = buildCreditEntry({ personId: user.person.id });
  await user.putRecords('credits', [entry]);
  await device.openAs(user, '/sync');
  await expect(page.getByText(t('sync:empty.title'))).toBeVisible();
  await captureScene('sync-empty');

  await device.setOnline(false);
  await page.goto(`/credit/${entry.id}`);
  await page.getByRole('textbox', { name: t('credits:fields.points') }).fill('14');
  await page.getByRole('button', { name: t('common:actions.save'), exact: true }).click();
  await expect(page.getByText(t('sync:pending'))).toBeVisible();
  await device.openTab(t('sync:subjects.people'));
  await page.getByRole('button', { name: buildPrefixPattern(t('sync:title')) }).click();
  await expect(page.getByText(t('sync:unsentChanges', { count: 1 }))).toBeVisible();
  await captureScene('sync-offline');

  await user.deleteRecord('credits', entry.id);
  await device.setOnline(true);
  await expect(page.getByText(t('errors:codes.record_deleted'))).toBeVisible();
  await captureScene('sync-failed');

  await page.goto(`/credit/${entry.id}`);
  await expect(page.getByText(t('sync:saveRestores'))).toBeVisible();
  await captureScene('credit-deleted-elsewhere');
});

test('unknown route', async ({ page, server, device, captureScene }) => {
  await device.openAs(await server.createSpecialist(), '/unknown');
  await expect(page.getByRole('heading', { name: t('errors:notFound.title') })).toBeVisible();
  await captureScene('not-found');
});
