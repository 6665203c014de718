import { expect, type Page } from '@playwright/test';

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
}

export async function chooseSpecialty(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: /^Specialty:/ }).click();
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('radio', { name, exact: true }).click();
}
