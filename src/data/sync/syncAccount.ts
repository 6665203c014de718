import { ApiError } from '@/api/apiError';
import { fetchAccount } from '@/api/auth';
import type { CollectionName } from '@/api/feeds';
import type { HttpClient } from '@/api/httpClient';
import { sendWrite } from '@/api/writes';
import { setCachedAccount } from '@/data/account/accountCache';
import { listSendableWrites } from '@/data/queue/blockedWrites';
import type { QueuedWrite } from '@/data/queue/queuedWrite';
import type { WriteQueue } from '@/data/queue/writeQueue';
import { updateCachedSpecialties } from '@/data/specialties/specialtyCache';

import { updateCachedFeed } from './feedCache';
import type { PersistedQueryClient } from './persistedQueryClient';
import { needsSeparation, separateDeletedItems } from './separateDeletedItems';

const CONSULTANT_FEEDS: readonly CollectionName[] = ['articles'];
const USER_FEEDS: readonly CollectionName[] = [
  'people',
  'credits',
  'plan',
  'reminders',
  'education',
  'articles',
];

export interface SyncContext extends PersistedQueryClient {
  http: HttpClient;
  writeQueue: WriteQueue;
  /** Writes that the server has accepted. After a restart they are sent again with the same key. */
  acknowledgedWriteIds: Set<string>;
  downloadThreads: () => Promise<void>;
}

/**
 * Sends the queue and downloads the changes. A write leaves the queue only after the stored cache
 * holds its result, so a crash at any step loses nothing. Calls must not overlap.
 */
export async function syncAccount(context: SyncContext): Promise<void> {
  await separateRejectedWrites(context);
  await sendQueuedWrites(context);
  await downloadChanges(context);
  await context.saveCache();
  await context.writeQueue.removeWrites(context.acknowledgedWriteIds);

  context.acknowledgedWriteIds.clear();
}

async function sendQueuedWrites(context: SyncContext): Promise<void> {
  for (let write = findNextWrite(context); write; write = findNextWrite(context)) {
    try {
      await sendWrite(context.http, write.operation, write.id);
      context.acknowledgedWriteIds.add(write.id);
    } catch (error) {
      if (!(error instanceof ApiError) || error.kind !== 'rejected') {
        throw error;
      }

      const { status, code, fields } = error;

      await context.writeQueue.markFailed(write, { status, code, fields });
      await separateRejectedWrites(context);
    }
  }
}

// Runs before any later write is sent, so that the items sent again cannot overwrite a newer edit.
async function separateRejectedWrites(context: SyncContext): Promise<void> {
  if (context.writeQueue.listWrites().some(needsSeparation)) {
    await downloadChanges(context);
    await separateDeletedItems(context.writeQueue, context.queryClient);
  }
}

function findNextWrite({ writeQueue, acknowledgedWriteIds }: SyncContext): QueuedWrite | undefined {
  return listSendableWrites(writeQueue.listWrites()).find(
    (write) => !acknowledgedWriteIds.has(write.id),
  );
}

async function downloadChanges({ http, queryClient, downloadThreads }: SyncContext): Promise<void> {
  const account = await fetchAccount(http);
  const isConsultant = account.role === 'consultant';
  const feeds = isConsultant ? CONSULTANT_FEEDS : USER_FEEDS;

  const downloads = [
    updateCachedSpecialties(http, queryClient),
    downloadThreads(),
    ...feeds.map((name) => updateCachedFeed(http, queryClient, name, isConsultant)),
  ];

  // A download that outlived a failed sync could overwrite the next sync's newer records.
  await Promise.allSettled(downloads);
  await Promise.all(downloads);

  setCachedAccount(queryClient, account);
}
