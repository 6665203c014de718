import { createContext, use } from 'react';

import type { AppRuntime } from './appRuntime';

export const AppRuntimeContext = createContext<AppRuntime | undefined>(undefined);

export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);

  if (!runtime) {
    throw new Error('useAppRuntime requires an AppRuntimeContext provider');
  }

  return runtime;
}
