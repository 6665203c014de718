import { useStore } from 'zustand';

import { useAppRuntime } from '@/data/runtime/AppRuntimeContext';

import type { Preferences } from './preferences';

interface EditablePreferences extends Preferences {
  setPreferences: (changes: Partial<Preferences>) => void;
}

export function usePreferences(): EditablePreferences {
  const { preferencesStore } = useAppRuntime();

  return { ...useStore(preferencesStore), setPreferences: preferencesStore.setState };
}
