import { useSyncExternalStore } from 'react';

import { type DateString, toDateString } from '@/domain/dates';

import { subscribeToClock } from './subscribeToClock';

/** Returns the device's local date, and renders again when it changes. */
export function useToday(): DateString {
  return useSyncExternalStore(subscribeToClock, () => toDateString(new Date()));
}
