import { useMemo } from 'react';

import { useQueuedWrites } from '@/data/queue/useQueuedWrites';
import { usePersonCollection } from '@/data/records/useCollection';
import type { PlanItemStatus } from '@/domain/models';
import { deriveCourseStatuses } from '@/domain/planItems';

import { applyPendingCompletions } from './pendingCompletions';

/** Returns the person's status for each planned or completed course, by course id. */
export function useCourseStatuses(
  personId: string | undefined,
): ReadonlyMap<string, PlanItemStatus> {
  const items = usePersonCollection('plan', personId).records;
  const entries = usePersonCollection('credits', personId).records;
  const writes = useQueuedWrites();

  return useMemo(
    () => deriveCourseStatuses(applyPendingCompletions(items, writes), entries),
    [items, entries, writes],
  );
}
