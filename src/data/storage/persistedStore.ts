import { createStore, type StoreApi } from 'zustand/vanilla';

import { logError } from '@/lib/logError';
import type { KeyValueStorage } from '@/platform/keyValueStorage';

/** Loads a store that saves each change under `key` in the background. For small JSON state. */
export async function loadPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  defaultState: State,
): Promise<StoreApi<State>> {
  const storedState = JSON.parse((await storage.getItem(key)) ?? '{}') as Partial<State>;
  const store = createStore<State>(() => ({ ...defaultState, ...storedState }));

  store.subscribe((state) => {
    storage.setItem(key, JSON.stringify(state)).catch(logError);
  });

  return store;
}
