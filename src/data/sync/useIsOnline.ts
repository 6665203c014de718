import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Tells whether the device has a network connection. The server may still be unreachable. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
