import { focusManager, onlineManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSerialExecutor } from '@/lib/serialExecutor';

import { calculateRetryDelayMs } from './retryDelay';

const POLL_INTERVAL_MS = 5 * 60 * 1000;

export interface SyncSchedulerState {
  isSyncing: boolean;
  /** Why the last run failed. Undefined after a success. */
  error: unknown;
}

export interface SyncScheduler {
  store: StoreApi<SyncSchedulerState>;
  /** Resolves after a run that starts later than this call. A failure goes to `store`. */
  requestSync: () => Promise<void>;
}

/**
 * Runs `sync` on request, on reconnect, on returning to the foreground, periodically, and with
 * backoff after a failure, until `signal` aborts. Runs never overlap.
 */
export function createSyncScheduler(sync: () => Promise<void>, signal: AbortSignal): SyncScheduler {
  const store = createStore<SyncSchedulerState>(() => ({ isSyncing: false, error: undefined }));
  const runSerially = createSerialExecutor();
  let waitingRun: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function requestSync(): Promise<void> {
    waitingRun ??= runSerially(runSync);

    return waitingRun;
  }

  async function runSync(): Promise<void> {
    waitingRun = undefined;
    clearTimeout(timer);

    if (signal.aborted) {
      return;
    }

    store.setState({ isSyncing: true });

    try {
      await sync();
      failureCount = 0;
      store.setState({ isSyncing: false, error: undefined });
      scheduleSync(POLL_INTERVAL_MS);
    } catch (error) {
      failureCount += 1;
      store.setState({ isSyncing: false, error });
      scheduleSync(calculateRetryDelayMs(failureCount));
    }
  }

  function scheduleSync(delayMs: number): void {
    if (!signal.aborted) {
      timer = setTimeout(requestSync, delayMs);
    }
  }

  function requestSyncIf(condition: boolean): void {
    if (condition) {
      void requestSync();
    }
  }

  signal.addEventListener('abort', onlineManager.subscribe(requestSyncIf));
  signal.addEventListener('abort', focusManager.subscribe(requestSyncIf));
  signal.addEventListener('abort', () => clearTimeout(timer));

  return { store, requestSync };
}
