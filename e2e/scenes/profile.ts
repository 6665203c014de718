import { buildCreditEntry, buildPerson, buildReminder, getDateFromToday } from '@test/builders';

import { expect, test } from '../support/scenes';

const CYCLE_START = getDateFromToday(-1030);

test('specialist profile', async ({ page, server, device, captureScene }) => {
  const user = await server.signIn('olga.lebedeva@example.com');
  await user.putRecords('people', [buildPerson({ cycleStart: CYCLE_START })]);
  await device.openAs(user, '/profile');
  await expect(page.getByText('Olga Lebedeva')).toBeVisible();
  await captureScene('profile');

  await page.getByText(/^Pentad/).evaluate((element) => element.scrollIntoView());
  await captureScene('profile-bottom');

  await page.getByRole('button', { name: /^Theme/ }).click();
  await captureScene('profile-theme');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /^Privacy/ }).click();
  await captureScene('privacy');
});

test('offline profile with a long name', async ({ page, server, device, captureScene }) => {
  await device.openAs(await server.createSpecialist(), '/profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await device.setOnline(false);
  await page
    .getByRole('textbox', { name: 'Full name' })
    .fill('Александра Константинопольская '.repeat(6));
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Pending: 1')).toBeVisible();
  await captureScene('profile-offline');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScene('profile-sign-out');
});

test('consultant profile', async ({ page, server, device, captureScene }) => {
  await device.openAs(await server.createUser('consultant'), '/profile');
  await expect(page.getByText('Accreditation consultant')).toBeVisible();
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
  await expect(page.getByText('1 of 200 profiles')).toBeVisible();
  await captureScene('profile-hr');

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await captureScene('person-edit');

  await page.getByRole('button', { name: 'Today' }).click();
  await page.getByRole('button', { name: 'Point targets' }).click();
  await page.getByRole('textbox', { name: 'From courses' }).click();
  await captureScene('person-targets');

  await page.getByRole('button', { name: 'Delete profile' }).click();
  await captureScene('person-delete');

  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No profile yet')).toBeVisible();
  await captureScene('profile-empty');

  await page.getByRole('button', { name: 'Add profile' }).click();
  await captureScene('person-new');
});

test('person form sheets', async ({ page, server, device, captureScene }) => {
  const user = await server.createSpecialist({ cycleStart: CYCLE_START });
  await device.openAs(user, `/person/${user.person.id}`);
  await page.getByRole('button', { name: 'Open calendar' }).click();
  await captureScene('person-calendar');

  await page.getByRole('button', { name: CYCLE_START.slice(0, 4) }).click();
  await captureScene('person-calendar-years');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /^Specialty:/ }).click();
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
  await expect(page.getByText('You have reached 200 profiles')).toBeVisible();
  await captureScene('person-limit');
});
