import { delMany, get, keys, set } from 'idb-keyval';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { KeyValueStorage, SecureStorage } from '@/platform/keyValueStorage';

// localStorage holds about 5 MB, which is too little for the catalog.
export const storage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItems: (itemKeys) => delMany([...itemKeys]),
  listKeys: () => keys<string>(),
};

const useSecretStore = create<Record<string, string | null>>()(
  persist(() => ({}), { name: 'secrets' }),
);

export const secureStorage: SecureStorage = {
  getItem: async (key) => useSecretStore.getState()[key] ?? null,
  setItem: async (key, value) => void useSecretStore.setState({ [key]: value }),
  removeItem: async (key) => void useSecretStore.setState({ [key]: null }),
};

export function useHasSecrets(): boolean {
  return useSecretStore((secrets) => Object.values(secrets).some(Boolean));
}
