import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import {
  getNotificationKey,
  type LocalNotification,
  type ReminderScheduler,
  type ScheduledReminder,
} from '@/platform/notifications';

import {
  getNotificationData,
  type NotificationData,
  REMINDER_CHANNEL_ID,
} from './notificationData';

export function createExpoReminderScheduler(): ReminderScheduler {
  // A force stop on Android cancels the app's alarms, while expo-notifications still lists them.
  let needsAlarmRestore = Platform.OS === 'android';

  return {
    schedule: replaceNotifications,
    cancel: (id) => replaceNotifications({ id, notifications: [] }),

    listScheduled: async () => {
      const reminders = await readScheduledReminders();

      if (needsAlarmRestore) {
        await Promise.all(reminders.map(addNotifications));
        needsAlarmRestore = false;
      }

      return reminders;
    },

    clearAll: async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}

// An inexact Android alarm can be overdue. It is left out here, so that nothing cancels it.
async function readScheduledReminders(): Promise<ScheduledReminder[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  const notificationsById = new Map<string, LocalNotification[]>();

  for (const request of requests) {
    const { reminderId, firesAt, target } = getNotificationData(request);
    const { title, body } = request.content;

    if (firesAt > Date.now()) {
      notificationsById.set(reminderId, [
        ...(notificationsById.get(reminderId) ?? []),
        { firesAt, title: title ?? '', body: body ?? '', target },
      ]);
    }
  }

  return Array.from(notificationsById, ([id, notifications]) => ({
    id,
    notifications: notifications.sort((first, second) => first.firesAt - second.firesAt),
  }));
}

async function replaceNotifications({ id, notifications }: ScheduledReminder): Promise<void> {
  const reminders = await readScheduledReminders();
  const current = reminders.find((reminder) => reminder.id === id)?.notifications ?? [];

  for (const { firesAt } of subtractNotifications(current, notifications)) {
    await Notifications.cancelScheduledNotificationAsync(formatIdentifier(id, firesAt));
  }

  await addNotifications({ id, notifications: subtractNotifications(notifications, current) });
}

async function addNotifications({ id, notifications }: ScheduledReminder): Promise<void> {
  for (const { firesAt, title, body, target } of notifications) {
    const data: NotificationData = { reminderId: id, firesAt, target };

    // iOS rejects a date in the past, and Android drops it.
    if (firesAt > Date.now()) {
      await Notifications.scheduleNotificationAsync({
        identifier: formatIdentifier(id, firesAt),
        content: { title, body, data, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: firesAt,
          channelId: REMINDER_CHANNEL_ID,
        },
      });
    }
  }
}

function subtractNotifications(
  notifications: LocalNotification[],
  excluded: LocalNotification[],
): LocalNotification[] {
  const excludedKeys = new Set(excluded.map(getNotificationKey));

  return notifications.filter(
    (notification) => !excludedKeys.has(getNotificationKey(notification)),
  );
}

function formatIdentifier(reminderId: string, firesAt: number): string {
  return `${reminderId}:${firesAt}`;
}
