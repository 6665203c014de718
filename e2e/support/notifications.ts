import type { Page } from '@playwright/test';

import type { NotifierPermission, ScheduledReminder } from '@/platform/notifications';

/** Sets the permission that the preview reports from its next page load on. */
export async function setNotifierPermission(
  page: Page,
  permission: NotifierPermission,
): Promise<void> {
  await page.addInitScript(
    (value) => localStorage.setItem('notificationPermission', value),
    permission,
  );
}

export function listScheduledReminders(page: Page): Promise<ScheduledReminder[]> {
  return page.evaluate(() => JSON.parse(localStorage.getItem('scheduledReminders') ?? '[]'));
}
