import { clearNotifications } from '@/data/reminders/reconcileReminders';
import { clearStorage } from '@/data/storage/scopedStorage';
import { createUserStorage } from '@/data/storage/userStorage';
import type { Services } from '@/platform/services';

/** Removes everything that the device holds for `userId`, unsent writes included. */
export async function clearDeviceData(services: Services, userId: string): Promise<void> {
  const { cacheStorage, durableStorage } = createUserStorage(services.storage, userId);

  await clearStorage(durableStorage);
  await clearStorage(cacheStorage);
  await services.fileStore.removeAllFiles(userId);
  await services.exporter.deleteAllFiles();
  await clearNotifications(services.reminderScheduler);
}
