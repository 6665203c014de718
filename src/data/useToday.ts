import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { type DateString, toDateString } from '@/domain/dates';

const CHECK_INTERVAL_MS = 30_000;

/** Returns the device's local date, and renders again when it changes. */
export function useToday(): DateString {
  return useSyncExternalStore(subscribeToClock, () => toDateString(new Date()));
}

/** Calls `listener` twice a minute and on foreground. Returns the unsubscribe function. */
export function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, CHECK_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(listener);

  return () => {
    clearInterval(interval);
    unsubscribeFromFocus();
  };
}
