import { expect, type Page } from '@playwright/test';

import { t } from './appTexts';
import { openPickerField } from './formControls';

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: t('auth:email.label') }).fill(email);
  await page.getByRole('button', { name: t('auth:email.submit') }).click();
  await expect(page.getByRole('heading', { name: t('auth:code.title') })).toBeVisible();
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: t('auth:code.label') }).fill(code);
}

export async function chooseSpecialty(page: Page, name: string): Promise<void> {
  await openPickerField(page, t('person:specialty.label'));
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('radio', { name, exact: true }).click();
}
