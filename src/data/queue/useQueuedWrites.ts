import { useStore } from 'zustand';

import { useAccountScope } from '@/data/account/AccountScopeContext';

import type { QueuedWrite } from './queuedWrite';

/** Returns every Pending and Failed write, oldest first. */
export function useQueuedWrites(): readonly QueuedWrite[] {
  return useStore(useAccountScope().writeQueue.store, (state) => state.writes);
}
