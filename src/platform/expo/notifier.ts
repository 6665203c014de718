import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationTarget, Notifier, NotifierPermission } from '@/platform/notifications';

import { getNotificationData, REMINDER_CHANNEL_ID } from './notificationData';

export function createExpoNotifier(): Notifier {
  let hasPrompted = false;

  // Without a handler, a notification that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function getPermission(): Promise<NotifierPermission> {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();

    if (status === 'granted') {
      return 'granted';
    }

    // Android 13 reports `denied` with `canAskAgain` both before its first prompt and after it.
    return canAskAgain && !hasPrompted ? 'undetermined' : 'denied';
  }

  return {
    registerChannel,
    getPermission,
    watchTaps,

    requestPermission: async () => {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      hasPrompted = true;

      return getPermission();
    },
  };
}

async function registerChannel(name: string): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function watchTaps(listener: (target: NotificationTarget) => void): () => void {
  function reportTap(response: Notifications.NotificationResponse): void {
    // The library keeps the last response, which the next subscriber would receive again.
    Notifications.clearLastNotificationResponse();
    listener(getNotificationData(response.notification.request).target);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);

  if (launchResponse) {
    reportTap(launchResponse);
  }

  return () => subscription.remove();
}
