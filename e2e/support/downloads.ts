import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { openArchive } from '@test/archive';

import { clickButton } from './formControls';

// The dev server starts a Chromium process to print.
const EXPORT_TIMEOUT_MS = 90_000;

/** Clicks a button that shares a file, which the preview downloads. */
export async function downloadSharedFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: EXPORT_TIMEOUT_MS }),
    clickButton(page, buttonName),
  ]);

  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

export async function downloadArchive(page: Page, buttonName: string) {
  return openArchive((await downloadSharedFile(page, buttonName)).content);
}
