import { createWrongCode, submitWrongCodes } from '@test/server/signInCodes';

import { t } from '../support/appTexts';
import { openPickerField } from '../support/formControls';
import { expect, test } from '../support/scenes';
import { chooseSpecialty, enterCode, requestCode } from '../support/signInSteps';

const EMAIL = 'olga.lebedeva@example.com';

test('welcome', async ({ page, device, captureScene }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: t('auth:email.submit') })).toBeVisible();
  await captureScene('welcome');

  device.setServerReachable(false);
  await page.getByRole('textbox', { name: t('auth:email.label') }).fill(EMAIL);
  await page.getByRole('button', { name: t('auth:email.submit') }).click();
  await expect(page.getByText(t('errors:network'))).toBeVisible();
  await captureScene('welcome-unreachable');

  await openPickerField(page, t('profile:language'));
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
  await expect(page.getByText(t('auth:sessionExpired.title'))).toBeVisible();
  await captureScene('welcome-expired');
});

test('code entry', async ({ page, server, captureScene }) => {
  await page.goto('/');
  await requestCode(page, EMAIL);
  await enterCode(page, '482');
  await captureScene('code-entry');

  const wrongCode = await createWrongCode(server, EMAIL);
  await enterCode(page, wrongCode);
  await expect(page.getByText(t('auth:code.invalid'))).toBeVisible();
  await captureScene('code-wrong');

  await submitWrongCodes(server, EMAIL, 4);
  await enterCode(page, wrongCode);
  await expect(page.getByText(t('auth:locked', { count: 15 }))).toBeVisible();
  await captureScene('code-locked');
});

test('onboarding', async ({ page, server, device, language, captureScene }) => {
  await device.openAs(await server.signIn(EMAIL));
  await expect(page.getByRole('heading', { name: t('onboarding:title') })).toBeVisible();
  await captureScene('onboarding-empty');

  await page.getByRole('button', { name: t('onboarding:submit') }).click();
  await expect(page.getByText(t('person:name.required'))).toBeVisible();
  await captureScene('onboarding-errors');

  await page.getByRole('textbox', { name: t('person:name.label') }).fill('Olga Lebedeva');
  await chooseSpecialty(page, language === 'ru' ? 'Кардиология' : 'Cardiology');
  await page.getByRole('button', { name: t('common:today') }).click();
  await captureScene('onboarding-filled');

  await page.getByRole('radio', { name: t('onboarding:role.hr') }).click();
  await captureScene('onboarding-hr');
});
