import type { Page } from '@playwright/test';

import { buildPrefixPattern } from './appTexts';

export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

export function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function openPickerField(page: Page, label: string): Promise<void> {
  return page.getByRole('button', { name: buildPrefixPattern(`${label}:`) }).click();
}
