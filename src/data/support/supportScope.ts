import type { StoreApi } from 'zustand/vanilla';

import { createThreadSocket } from '@/api/threadSocket';
import { loadPersistedStore } from '@/data/storage/persistedStore';
import { createSyncScheduler } from '@/data/sync/syncScheduler';
import type { ThreadTopic } from '@/domain/models';
import type { ReadMessageIds } from '@/domain/threads';
import { createSerialExecutor } from '@/lib/serialExecutor';
import type { KeyValueStorage } from '@/platform/keyValueStorage';

import { watchThreads } from './liveUpdates';
import { type ThreadCacheContext, updateCachedThreads } from './threadCache';

export interface QuestionDraft {
  topic?: ThreadTopic;
  body: string;
}

export interface Drafts {
  question: QuestionDraft;
  messagesByThreadId: Readonly<Record<string, string | undefined>>;
}

export const EMPTY_DRAFTS: Drafts = { question: { body: '' }, messagesByThreadId: {} };

/** The signed-in user's chat state. */
export interface SupportScope {
  /** Updates the cached threads, and rejects on a failure. Each account sync calls it. */
  downloadThreads: () => Promise<void>;
  /** Updates and saves the cached threads. Calls are coalesced, and a failure is retried. */
  refreshThreads: () => Promise<void>;
  draftStore: StoreApi<Drafts>;
  readMarkStore: StoreApi<ReadMessageIds>;
}

interface SupportDependencies extends ThreadCacheContext {
  apiUrl: string;
  getToken: () => string;
  saveCache: () => Promise<void>;
  durableStorage: KeyValueStorage;
  signal: AbortSignal;
}

/** Loads the drafts and read marks, and keeps the cached threads current until `signal` aborts. */
export async function openSupportScope(dependencies: SupportDependencies): Promise<SupportScope> {
  const { apiUrl, getToken, saveCache, durableStorage, signal } = dependencies;
  const draftStore = await loadPersistedStore(durableStorage, 'supportDrafts', EMPTY_DRAFTS);
  const readMarkStore = await loadPersistedStore<ReadMessageIds>(durableStorage, 'readMarks', {});
  const runSerially = createSerialExecutor();

  function downloadThreads(): Promise<void> {
    return runSerially(() => updateCachedThreads(dependencies));
  }

  const { requestSync: refreshThreads } = createSyncScheduler(async () => {
    await downloadThreads();
    await saveCache();
  }, signal);

  watchThreads(createThreadSocket(apiUrl, getToken), refreshThreads, signal);

  return { downloadThreads, refreshThreads, draftStore, readMarkStore };
}
