import type { Page } from '@playwright/test';

export async function scrollToEnd(page: Page): Promise<void> {
  await page.mouse.move(160, 320);
  await page.mouse.wheel(0, 10_000);
}
