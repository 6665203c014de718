/** `undetermined` means that the system prompt can still be shown. */
export type NotifierPermission = 'granted' | 'denied' | 'undetermined';

/** The screen that a tapped notification opens, and the person whom that screen acts on. */
export interface NotificationTarget {
  personId: string;
  href: string;
}

export interface LocalNotification {
  /** Epoch milliseconds. */
  firesAt: number;
  title: string;
  body: string;
  target: NotificationTarget;
}

/** A reminder's upcoming notifications, in time order. */
export interface ScheduledReminder {
  id: string;
  notifications: LocalNotification[];
}

export interface ReminderScheduler {
  /** Replaces the upcoming notifications of `reminder.id`. */
  schedule: (reminder: ScheduledReminder) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Lists the reminders for which the system holds an upcoming notification. */
  listScheduled: () => Promise<ScheduledReminder[]>;
  /** Cancels every notification and removes the delivered ones. */
  clearAll: () => Promise<void>;
}

export interface Notifier {
  /** Creates or renames the Android channel. Call it before requesting permission or scheduling. */
  registerChannel: (name: string) => Promise<void>;
  getPermission: () => Promise<NotifierPermission>;
  requestPermission: () => Promise<NotifierPermission>;
  /** Reports each tap once, also the one that launched the app. Returns the unsubscribe function. */
  watchTaps: (listener: (target: NotificationTarget) => void) => () => void;
}

/** Two notifications are equal exactly when their keys are. */
export function getNotificationKey({ firesAt, title, body, target }: LocalNotification): string {
  return JSON.stringify([firesAt, title, body, target.personId, target.href]);
}
