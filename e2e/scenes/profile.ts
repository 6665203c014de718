import { buildCreditEntry, buildPerson, buildReminder, getDateFromToday } from '@test/builders';

import { buildPrefixPattern, t } from '../support/appTexts';
import { openPickerField } from '../support/formControls';
import { expect, test } from '../support/scenes';

const CYCLE_START = getDateFromToday(-1030);

test('specialist profile', async ({ page, server, device, captureScene }) => {
  const user = await server.signIn('olga.lebedeva@example.com');
  await user.putRecords('people', [buildPerson({ cycleStart: CYCLE_START })]);
  await device.openAs(user, '/profile');
  await expect(page.getByText('Olga Lebedeva')).toBeVisible();
  await captureScene('profile');

  await page
    .getByText(buildPrefixPattern(t('common:appName')))
    .evaluate((element) => element.scrollIntoView());
  await captureScene('profile-bottom');

  await page.getByRole('button', { name: buildPrefixPattern(t('profile:theme.title')) }).click();
  await captureScene('profile-theme');

  await page.getByRole('button', { name: t('common:actions.close') }).click();
  await page.getByRole('button', { name: buildPrefixPattern(t('profile:privacy.title')) }).click();
  await captureScene('privacy');
});

test('offline profile with a long name', async ({ page, server, device, captureScene }) => {
  await device.openAs(await server.createSpecialist(), '/profile');
  await page.getByRole('button', { name: t('person:edit.title') }).click();
  await device.setOnline(false);
  await page
    .getByRole('textbox', { name: t('person:name.label') })
    .fill('Александра Константинопольская '.repeat(6));
  await page.getByRole('button', { name: t('common:actions.save') }).click();
  await expect(page.getByText(t('profile:sync.pending', { count: 1 }))).toBeVisible();
  await captureScene('profile-offline');

  await page.getByRole('button', { name: t('profile:signOut.action') }).click();
  await captureScene('profile-sign-out');
});

test('consultant profile', async ({ page, server, device, captureScene }) => {
  await device.openAs(await server.createUser('consultant'), '/profile');
  await expect(page.getByText(t('profile:consultant.title'))).toBeVisible();
  await captureScene('profile-consultant');
});

test('HR profile and person form', async ({ page, server, device, captureScene }) => {
  const user = await server.createUser('hr');
  const person = buildPerson({
    displayLabel: 'Anna Petrova',
    department: 'Cardiac care',
    cycleStart: CYCLE_START,
  });
  await user.putRecords('people', [person]);
  await user.putRecords('credits', [
    buildCreditEntry({ personId: person.id, completedOn: CYCLE_START }),
  ]);
  await user.putRecords('reminders', [buildReminder({ personId: person.id })]);
  await device.openAs(user, '/profile');
  await expect(
    page.getByText(t('person:create.profileCount', { used: 1, limit: 200 })),
  ).toBeVisible();
  await captureScene('profile-hr');

  await page.getByRole('button', { name: t('person:edit.title') }).click();
  await captureScene('person-edit');

  await page.getByRole('button', { name: t('common:today') }).click();
  await page.getByRole('button', { name: t('person:targets.title') }).click();
  await page.getByRole('textbox', { name: t('person:targets.program') }).click();
  await captureScene('person-targets');

  await page.getByRole('button', { name: t('person:deletion.action') }).click();
  await captureScene('person-delete');

  await page.getByRole('button', { name: t('common:actions.delete'), exact: true }).click();
  await expect(page.getByText(t('person:none.title'))).toBeVisible();
  await captureScene('profile-empty');

  await page.getByRole('button', { name: t('person:none.action') }).click();
  await captureScene('person-new');
});

test('person form sheets', async ({ page, server, device, captureScene }) => {
  const user = await server.createSpecialist({ cycleStart: CYCLE_START });
  await device.openAs(user, `/person/${user.person.id}`);
  await page.getByRole('button', { name: t('common:date.openCalendar') }).click();
  await captureScene('person-calendar');

  await page.getByRole('button', { name: CYCLE_START.slice(0, 4) }).click();
  await captureScene('person-calendar-years');

  await page.getByRole('button', { name: t('common:actions.close') }).click();
  await openPickerField(page, t('person:specialty.label'));
  await captureScene('person-specialty');

  await page.getByRole('searchbox').fill('astrology');
  await captureScene('person-specialty-empty');
});

test('profile limit', async ({ page, server, device, captureScene }) => {
  const user = await server.createUser('hr');
  await user.putRecords(
    'people',
    Array.from({ length: 200 }, () => buildPerson()),
  );
  await device.openAs(user, '/person/new');
  await expect(page.getByText(t('person:limit.staffTitle', { limit: 200 }))).toBeVisible();
  await captureScene('person-limit');
});
