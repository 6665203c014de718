import { createWrongCode, submitWrongCodes } from '@test/server/signInCodes';

import { expect, test } from '../support/scenes';
import { chooseSpecialty, enterCode, requestCode } from '../support/signInSteps';

const EMAIL = 'olga.lebedeva@example.com';

test('welcome', async ({ page, device, captureScene }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await captureScene('welcome');

  device.setServerReachable(false);
  await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText("Can't reach server, try again")).toBeVisible();
  await captureScene('welcome-unreachable');

  await page.getByRole('button', { name: 'Language: English' }).click();
  await captureScene('welcome-language');
});

test('welcome after an expired session', async ({ page, captureScene }) => {
  const credentials = JSON.stringify({
    userId: 'expired-user',
    token: 'expired',
    receivedAt: Date.now(),
  });
  await page.addInitScript((state) => localStorage.setItem('secrets', JSON.stringify({ state })), {
    credentials,
  });

  await page.goto('/');
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await captureScene('welcome-expired');
});

test('code entry', async ({ page, server, captureScene }) => {
  await page.goto('/');
  await requestCode(page, EMAIL);
  await enterCode(page, '482');
  await captureScene('code-entry');

  const wrongCode = await createWrongCode(server, EMAIL);
  await enterCode(page, wrongCode);
  await expect(page.getByText('That code is wrong or has expired')).toBeVisible();
  await captureScene('code-wrong');

  await submitWrongCodes(server, EMAIL, 4);
  await enterCode(page, wrongCode);
  await expect(page.getByText(/^Too many wrong codes/)).toBeVisible();
  await captureScene('code-locked');
});

test('onboarding', async ({ page, server, device, captureScene }) => {
  await device.openAs(await server.signIn(EMAIL));
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
  await captureScene('onboarding-empty');

  await page.getByRole('button', { name: 'Create plan' }).click();
  await expect(page.getByText('Enter a name')).toBeVisible();
  await captureScene('onboarding-errors');

  await page.getByRole('textbox', { name: 'Full name' }).fill('Olga Lebedeva');
  await chooseSpecialty(page, 'Cardiology');
  await page.getByRole('button', { name: 'Today' }).click();
  await captureScene('onboarding-filled');

  await page.getByRole('radio', { name: /I work in HR/ }).click();
  await captureScene('onboarding-hr');
});
