import type { ReminderScheduler, Notifier } from './notifications';
import type { KeyValueStorage, SecureStorage } from './keyValueStorage';

/** Everything that the app needs from the device. An entry point injects one implementation. */
export interface Services {
  apiUrl: string;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  reminderScheduler: ReminderScheduler;
  notifier: Notifier;
  /** Returns a random lowercase UUID. */
  createId: () => string;
  /** Reports the current connectivity and every change. Returns the unsubscribe function. */
  watchConnectivity: (listener: (isOnline: boolean) => void) => () => void;
  /** Sets the appearance of native views, such as the keyboard and the pickers. */
  setNativeColorScheme: (colorScheme: 'system' | 'light' | 'dark') => void;
}
