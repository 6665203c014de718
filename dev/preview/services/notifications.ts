import type {
  NotificationTarget,
  Notifier,
  NotifierPermission,
  ReminderScheduler,
  ScheduledReminder,
} from '@/platform/notifications';

import { showNotification } from '../NotificationBanner';

// Both values are in localStorage, so they outlive a reload and a test can read or set them.
const PERMISSION_KEY = 'notificationPermission';
const SCHEDULE_KEY = 'scheduledReminders';
const CHECK_INTERVAL_MS = 1000;

const tapListeners = new Set<(target: NotificationTarget) => void>();

/** Fires due notifications as a banner while the page is open. */
export function createPreviewReminderScheduler(): ReminderScheduler {
  setInterval(fireDueNotifications, CHECK_INTERVAL_MS);

  return {
    schedule: async (reminder) => saveReminder(reminder),
    cancel: async (id) => saveReminder({ id, notifications: [] }),
    listScheduled: async () => readReminders(),
    clearAll: async () => localStorage.removeItem(SCHEDULE_KEY),
  };
}

/** Grants permission on request, unless the stored permission is `denied`. */
export const previewNotifier: Notifier = {
  registerChannel: async () => undefined,
  getPermission: async () => readPermission(),

  requestPermission: async () => {
    if (readPermission() === 'undetermined') {
      localStorage.setItem(PERMISSION_KEY, 'granted');
    }

    return readPermission();
  },

  watchTaps: (listener) => {
    tapListeners.add(listener);

    return () => tapListeners.delete(listener);
  },
};

function readPermission(): NotifierPermission {
  return (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as NotifierPermission;
}

function readReminders(): ScheduledReminder[] {
  return JSON.parse(localStorage.getItem(SCHEDULE_KEY) ?? '[]') as ScheduledReminder[];
}

function saveReminder(reminder: ScheduledReminder): void {
  const others = readReminders().filter(({ id }) => id !== reminder.id);
  const reminders = reminder.notifications.length > 0 ? [...others, reminder] : others;

  localStorage.setItem(SCHEDULE_KEY, JSON.stringify(reminders));
}

function fireDueNotifications(): void {
  // The page that draws the device frame shares localStorage, but has no app and no banner.
  if (tapListeners.size === 0) {
    return;
  }

  for (const { id, notifications } of readReminders()) {
    const [next, ...later] = notifications;

    if (next && next.firesAt <= Date.now()) {
      saveReminder({ id, notifications: later });
      showNotification({
        title: next.title,
        body: next.body,
        onPress: () => tapListeners.forEach((listener) => listener(next.target)),
      });
    }
  }
}
