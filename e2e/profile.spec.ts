import { expect, test } from './support/fixtures';
import { listStorageKeys } from './support/previewDevice';
import { chooseSpecialty } from './support/signInSteps';

test('a specialty changed offline reaches the server on reconnect', async ({
  page,
  server,
  device,
}) => {
  const user = await server.createSpecialist();
  await device.openAs(user, '/profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await device.setOnline(false);
  await chooseSpecialty(page, 'Neurology');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Pending: 1')).toBeVisible();

  await device.setOnline(true);
  await device.waitUntilSynced();

  expect(await user.listRecords('people')).toMatchObject([{ specialtyId: 'neurology' }]);
});

for (const timezoneId of ['America/Los_Angeles', 'Asia/Kamchatka']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the calendar enters the day that was pressed', async ({ page, server, device }) => {
      const user = await server.createSpecialist({ cycleStart: '2024-03-01' });
      await device.openAs(user, `/person/${user.person.id}`);

      await page.getByRole('button', { name: 'Open calendar' }).click();
      await page.getByRole('button', { name: '10', exact: true }).click();

      await expect(page.getByRole('textbox', { name: 'Cycle start' })).toHaveValue(
        /^10\sMar\s2024$/,
      );
    });
  });
}

test('a downward swipe closes a sheet', async ({ page, server, device }) => {
  await device.openAs(await server.createSpecialist(), '/profile');
  await page.getByRole('button', { name: /^Theme/ }).click();

  await page.getByRole('heading', { name: 'Theme' }).hover();
  await page.mouse.down();
  await page.mouse.move(160, 830, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the chosen language survives a restart', async ({ page, server, device }) => {
  await device.openAs(await server.createSpecialist(), '/profile');
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'Русский' }).click();
  await expect(page.getByRole('heading', { name: 'Профиль' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Профиль' })).toBeVisible();
});

test("sign-out removes the user's data from the device", async ({ page, server, device }) => {
  const user = await server.createSpecialist();
  await device.openAs(user, '/profile');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect((await listStorageKeys(page)).filter((key) => key.includes(user.userId))).toEqual([]);
});
