import { randomUUID } from 'node:crypto';

import { createStore } from 'zustand/vanilla';

import type { Services } from '@/platform/services';

import { FakeReminderScheduler, FakeNotifier } from './notifications';
import { createFakeFileServices } from './files';
import { FakeExporter } from './exporter';
import { createFakeSecureStorage, FakeStorage } from './storage';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** The result keeps each fake's own type, so tests can inspect and control it. */
export function createFakeServices(apiUrl: string) {
  const connectivity = createStore(() => ({ isOnline: true }));
  const fileServices = createFakeFileServices();

  const services = {
    apiUrl,
    storage: new FakeStorage(),
    secureStorage: createFakeSecureStorage(),
    ...fileServices,
    reminderScheduler: new FakeReminderScheduler(),
    notifier: new FakeNotifier(),
    exporter: new FakeExporter(fileServices.fileStore),
    createId: (): string => randomUUID(),
    watchConnectivity: (listener) => {
      listener(connectivity.getState().isOnline);

      return connectivity.subscribe(({ isOnline }) => listener(isOnline));
    },
    setNativeColorScheme: () => undefined,
  } satisfies Services;

  return { ...services, connectivity };
}
