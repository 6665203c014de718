import { focusManager } from '@tanstack/react-query';

const CHECK_INTERVAL_MS = 30_000;

/** Calls `listener` twice a minute and on foreground. Returns the unsubscribe function. */
export function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, CHECK_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(listener);

  return () => {
    clearInterval(interval);
    unsubscribeFromFocus();
  };
}
