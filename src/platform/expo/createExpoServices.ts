import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import type { Services } from '@/platform/services';

import { createExpoReminderScheduler } from './reminderScheduler';
import { createExpoNotifier } from './notifier';
import { fileServices } from './fileServices';
import { createExpoExporter } from './exporter';
import { secureStorage, storage } from './storage';

export function createExpoServices(apiUrl: string | undefined): Services {
  if (!apiUrl) {
    throw new Error("EXPO_PUBLIC_API_URL must be set to the server's address at build time");
  }

  // By default NetInfo probes a third-party host. Only the link state is needed here.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    apiUrl,
    storage,
    secureStorage,
    ...fileServices,
    reminderScheduler: createExpoReminderScheduler(),
    notifier: createExpoNotifier(),
    exporter: createExpoExporter(),
    createId: randomUUID,
    watchConnectivity: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    setNativeColorScheme: (colorScheme) =>
      Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
  };
}
