import { v4 as createUuid } from 'uuid';

import type { Services } from '@/platform/services';

import { previewSettings } from '../settings';
import { createPreviewReminderScheduler, previewNotifier } from './notifications';
import { fileServices } from './fileServices';
import { createPreviewExporter } from './exporter';
import { secureStorage, storage } from './storage';

export function createPreviewServices(): Services {
  return {
    apiUrl: previewSettings.apiUrl,
    storage,
    secureStorage,
    ...fileServices,
    reminderScheduler: createPreviewReminderScheduler(),
    notifier: previewNotifier,
    exporter: createPreviewExporter(previewSettings.apiUrl),
    createId: () => createUuid(),
    watchConnectivity,
    setNativeColorScheme: (colorScheme) => {
      document.body.style.colorScheme = colorScheme === 'system' ? 'light dark' : colorScheme;
    },
  };
}

function watchConnectivity(listener: (isOnline: boolean) => void): () => void {
  const controller = new AbortController();
  const reportConnectivity = (): void => listener(navigator.onLine);

  window.addEventListener('online', reportConnectivity, { signal: controller.signal });
  window.addEventListener('offline', reportConnectivity, { signal: controller.signal });
  reportConnectivity();

  return () => controller.abort();
}
