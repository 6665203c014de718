import { useStore } from 'zustand';

import { useAppRuntime } from '@/data/runtime/AppRuntimeContext';

import type { Session, SessionState } from './session';

export function useSession(): Session & SessionState {
  const { session } = useAppRuntime();

  return { ...session, ...useStore(session.store) };
}
