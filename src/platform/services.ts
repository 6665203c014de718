import type { FileServices } from './files';
import type { ReminderScheduler, Notifier } from './notifications';
import type { Exporter } from './exporter';
import type { KeyValueStorage, SecureStorage } from './keyValueStorage';

/** Everything that the app needs from the device. An entry point injects one implementation. */
export interface Services extends FileServices {
  apiUrl: string;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  reminderScheduler: ReminderScheduler;
  notifier: Notifier;
  exporter: Exporter;
  /** Returns a random lowercase UUID. */
  createId: () => string;
  /** Reports the current connectivity and every change. Returns the unsubscribe function. */
  watchConnectivity: (listener: (isOnline: boolean) => void) => () => void;
  /** Sets the appearance of native views, such as the keyboard and the pickers. */
  setNativeColorScheme: (colorScheme: 'system' | 'light' | 'dark') => void;
}
