import { buildCourse } from '@test/builders';
import { createWrongCode, readLatestCode } from '@test/server/signInCodes';

import { expect, test } from './support/fixtures';
import { chooseSpecialty, enterCode, requestCode } from './support/signInSteps';

const EMAIL = 'new.doctor@example.com';

test('acceptance check 1: Onboarding leads to a plan with 0/50 points and recommendations', async ({
  page,
  server,
}) => {
  await server.importCourses([buildCourse({ title: 'Clinical Electrocardiography' })]);
  await page.goto('/');
  await requestCode(page, EMAIL);
  await enterCode(page, await readLatestCode(server, EMAIL));

  await page.getByRole('textbox', { name: 'Full name' }).fill('Olga Lebedeva');
  await page.getByRole('radio', { name: 'Higher' }).click();
  await chooseSpecialty(page, 'Cardiology');
  await page.getByRole('button', { name: 'Today' }).click();
  await page.getByRole('button', { name: 'Create plan' }).click();

  await expect(page.getByRole('tab', { name: 'Plan', selected: true })).toBeVisible();
  await expect(page.getByText('0/50', { exact: true })).toBeVisible();
  await expect(page.getByText('Clinical Electrocardiography')).toBeVisible();
});

test('the right code signs a returning user in after a wrong one', async ({ page, server }) => {
  const { email } = await server.createSpecialist();
  await page.goto('/');
  await requestCode(page, email);
  await enterCode(page, await createWrongCode(server, email));
  await expect(page.getByText('That code is wrong or has expired')).toBeVisible();

  await enterCode(page, await readLatestCode(server, email));

  await expect(page.getByRole('tab', { name: 'Plan', selected: true })).toBeVisible();
});

test('a signed-in user stays signed in after a restart', async ({ page, server }) => {
  await page.goto('/');
  await requestCode(page, EMAIL);
  await enterCode(page, await readLatestCode(server, EMAIL));
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
});
