import { startOfMinute } from 'date-fns/startOfMinute';
import { useSyncExternalStore } from 'react';

import { subscribeToClock } from './subscribeToClock';

/** Returns the start of the current minute, and renders again when it changes. */
export function useCurrentMinute(): Date {
  return new Date(
    useSyncExternalStore(subscribeToClock, () => startOfMinute(new Date()).getTime()),
  );
}
