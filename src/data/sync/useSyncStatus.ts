import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { getCachedAccount } from '@/data/account/accountCache';
import { useAccountScope } from '@/data/account/AccountScopeContext';
import { useUnsentUploads } from '@/data/files/useUnsentUploads';
import { useQueuedWrites } from '@/data/queue/useQueuedWrites';

import type { SyncSchedulerState } from './syncScheduler';

export interface SyncStatus extends SyncSchedulerState {
  /** The time of the last complete sync, in ISO 8601. */
  syncedAt: string | undefined;
  pendingCount: number;
  failedCount: number;
}

export function useSyncStatus(): SyncStatus {
  const { queryClient, recordReader, syncScheduler } = useAccountScope();
  const schedulerState = useStore(syncScheduler.store);
  const writes = useQueuedWrites();
  const uploads = useUnsentUploads();
  const failedCount =
    writes.filter((write) => write.failure).length +
    uploads.filter((upload) => upload.state.status === 'failed').length;
  const syncedAt = useSyncExternalStore(
    recordReader.subscribe,
    () => getCachedAccount(queryClient)?.syncedAt,
  );

  return {
    ...schedulerState,
    syncedAt,
    pendingCount: writes.length + uploads.length - failedCount,
    failedCount,
  };
}
