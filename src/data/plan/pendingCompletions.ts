import { listSendableWrites } from '@/data/queue/blockedWrites';
import type { QueuedWrite } from '@/data/queue/queuedWrite';
import type { CreditEntry, PlanItem } from '@/domain/models';

/**
 * Sets `done` on the items that a queued entry will complete on the server. So an entry that is
 * recorded and deleted offline leaves its item in progress, as it will be after the sync.
 */
export function applyPendingCompletions(
  items: readonly PlanItem[],
  writes: readonly QueuedWrite[],
): PlanItem[] {
  const completedKeys = new Set<string>();

  for (const { operation } of listSendableWrites(writes)) {
    if (operation.type !== 'put') {
      continue;
    }

    const setsStatus = operation.updateMask?.includes('status') ?? true;

    if (operation.collection === 'credits') {
      (operation.items as CreditEntry[]).forEach((entry) => completedKeys.add(buildKey(entry)));
    } else if (operation.collection === 'plan' && setsStatus) {
      (operation.items as PlanItem[]).forEach((item) => completedKeys.delete(buildKey(item)));
    }
  }

  return items.map((item) =>
    completedKeys.has(buildKey(item)) ? { ...item, status: 'done' } : item,
  );
}

function buildKey({ personId, courseId }: CreditEntry | PlanItem): string {
  return `${personId}/${courseId}`;
}
