import { onlineManager } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import { DEFAULT_PREFERENCES, type Preferences } from '@/data/preferences/preferences';
import { loadSession, type Session } from '@/data/session/session';
import { createChunkedStorage } from '@/data/storage/chunkedStorage';
import { loadPersistedStore } from '@/data/storage/persistedStore';
import type { Services } from '@/platform/services';

/** The state that is read from the device before the first screen renders. */
export interface AppRuntime {
  preferencesStore: StoreApi<Preferences>;
  session: Session;
}

export async function loadAppRuntime(services: Services): Promise<AppRuntime> {
  const storage = createChunkedStorage(services.storage);

  onlineManager.setEventListener(services.watchConnectivity);

  return {
    preferencesStore: await loadPersistedStore(storage, 'preferences', DEFAULT_PREFERENCES),
    session: await loadSession({ ...services, storage }),
  };
}
