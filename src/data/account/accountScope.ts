import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import type { ApiError } from '@/api/apiError';
import { createAuthorizedHttpClient, type HttpClient } from '@/api/httpClient';
import { type Catalog, createCatalog } from '@/data/catalog/catalog';
import { type Attachments, loadAttachments } from '@/data/files/attachments';
import { listSendableWrites } from '@/data/queue/blockedWrites';
import { loadWriteQueue, type WriteQueue } from '@/data/queue/writeQueue';
import { createRecordReader, type RecordReader } from '@/data/records/recordReader';
import { createRecordWriter, type RecordWriter } from '@/data/records/recordWriter';
import { type Credentials, refreshCredentialsIfDue } from '@/data/session/credentials';
import { loadPersistedStore } from '@/data/storage/persistedStore';
import { createUserStorage, type UserStorage } from '@/data/storage/userStorage';
import { openSupportScope, type SupportScope } from '@/data/support/supportScope';
import { loadQueryClient } from '@/data/sync/persistedQueryClient';
import { syncAccount } from '@/data/sync/syncAccount';
import { createSyncScheduler, type SyncScheduler } from '@/data/sync/syncScheduler';
import type { Services } from '@/platform/services';

/** Everything that exists while one user is signed in. */
export interface AccountScope extends UserStorage {
  userId: string;
  /** Aborts when the session ends. Requests, timers and storage writes stop with it. */
  signal: AbortSignal;
  getToken: () => string;
  http: HttpClient;
  queryClient: QueryClient;
  writeQueue: WriteQueue;
  recordReader: RecordReader;
  recordWriter: RecordWriter;
  syncScheduler: SyncScheduler;
  selectionStore: StoreApi<{ personId?: string }>;
  catalog: Catalog;
  support: SupportScope;
  attachments: Attachments;
}

export async function openAccountScope(
  services: Services,
  initialCredentials: Credentials,
  signal: AbortSignal,
  onUnauthorized: (error: ApiError) => void,
): Promise<AccountScope> {
  const { userId } = initialCredentials;
  let credentials = initialCredentials;
  const getToken = (): string => credentials.token;

  const http = createAuthorizedHttpClient(services.apiUrl, { getToken, onUnauthorized }, signal);
  const { cacheStorage, durableStorage } = createUserStorage(services.storage, userId, signal);
  const writeQueue = await loadWriteQueue(durableStorage, services.createId);
  const { queryClient, saveCache } = await loadQueryClient(cacheStorage, signal);
  const selectionStore = await loadPersistedStore(durableStorage, 'selection', {});
  const support = await openSupportScope({
    userId,
    apiUrl: services.apiUrl,
    getToken,
    http,
    queryClient,
    saveCache,
    writeQueue,
    durableStorage,
    signal,
  });

  const { downloadThreads } = support;
  const acknowledgedWriteIds = new Set<string>();
  const syncScheduler = createSyncScheduler(async () => {
    await syncAccount({
      http,
      queryClient,
      saveCache,
      writeQueue,
      acknowledgedWriteIds,
      downloadThreads,
    });
    credentials = await refreshCredentialsIfDue(http, services.secureStorage, credentials);
  }, signal);

  syncOnNewWrites(writeQueue, syncScheduler);

  return {
    userId,
    signal,
    getToken,
    http,
    cacheStorage,
    durableStorage,
    queryClient,
    writeQueue,
    recordReader: createRecordReader(queryClient, writeQueue),
    recordWriter: createRecordWriter(writeQueue),
    syncScheduler,
    selectionStore,
    support,
    catalog: createCatalog({ http, cacheStorage, signal }),
    attachments: await loadAttachments({
      services,
      userId,
      signal,
      http,
      durableStorage,
      queryClient,
      writeQueue,
      syncScheduler,
    }),
  };
}

function syncOnNewWrites(writeQueue: WriteQueue, syncScheduler: SyncScheduler): void {
  writeQueue.store.subscribe((state, previousState) => {
    const previousWrites = new Set(listSendableWrites(previousState.writes));

    if (listSendableWrites(state.writes).some((write) => !previousWrites.has(write))) {
      void syncScheduler.requestSync();
    }
  });
}
