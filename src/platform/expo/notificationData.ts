import type { NotificationRequest } from 'expo-notifications';

import type { NotificationTarget } from '@/platform/notifications';

export const REMINDER_CHANNEL_ID = 'reminders';

/** The payload of every notification that the app schedules. */
export type NotificationData = {
  reminderId: string;
  /** iOS reports a date trigger as an interval with no start, so the time is stored here too. */
  firesAt: number;
  target: NotificationTarget;
};

export function getNotificationData(request: NotificationRequest): NotificationData {
  return request.content.data as NotificationData;
}
