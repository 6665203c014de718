import { useMemo } from 'react';

import { useCatalog } from '@/data/catalog/useCatalog';
import { useCourseStatuses } from '@/data/plan/useCourseStatuses';
import type { SyncState } from '@/data/queue/queuedWrite';
import { usePersonCollection } from '@/data/records/useCollection';
import type { CourseSummary } from '@/domain/courses';
import { findCourseEntry } from '@/domain/credits';
import type { DateString } from '@/domain/dates';
import type { CreditEntry, PlanItem, PlanItemStatus } from '@/domain/models';
import { isOpenStatus, sortPlanItems } from '@/domain/planItems';

export interface PlanRow {
  item: PlanItem;
  /** The status to show, which can differ from the stored one. */
  status: PlanItemStatus;
  /** Undefined until the course is downloaded. */
  course: CourseSummary | undefined;
  /** The person's entry for the course, even if its write Failed. */
  entry: CreditEntry | undefined;
  /** The state of the item's unsent write or of its entry's, a Failed one first. */
  syncState: SyncState | undefined;
}

interface PlanRows {
  currentRows: PlanRow[];
  /** The dropped items, and those completed before the period. */
  historyRows: PlanRow[];
}

export function usePlanRows(personId: string, periodStart: DateString): PlanRows {
  const { listedRecords: items, syncStates: itemStates } = usePersonCollection('plan', personId);
  const credits = usePersonCollection('credits', personId);
  const { listedRecords: entries, syncStates: entryStates } = credits;
  const statuses = useCourseStatuses(personId);
  const { index } = useCatalog();

  return useMemo(() => {
    // A Failed duplicate has the same course as a stored entry, and is the one that needs attention.
    const unsentEntries = entries.filter((entry) => entryStates.has(entry.id));
    const searchedEntries = [...unsentEntries, ...entries];

    const rows = sortPlanItems(items).map((item): PlanRow => {
      const entry = findCourseEntry(searchedEntries, item.personId, item.courseId);
      const itemState = itemStates.get(item.id);
      const entryState = entry && entryStates.get(entry.id);

      return {
        item,
        status: statuses.get(item.courseId) ?? item.status,
        course: index.coursesById.get(item.courseId),
        entry,
        syncState: itemState?.status === 'failed' ? itemState : (entryState ?? itemState),
      };
    });

    return {
      currentRows: rows.filter((row) => isCurrentRow(row, periodStart)),
      historyRows: rows.filter((row) => !isCurrentRow(row, periodStart)),
    };
  }, [items, itemStates, entries, entryStates, statuses, index, periodStart]);
}

function isCurrentRow({ status, entry, syncState }: PlanRow, periodStart: DateString): boolean {
  const isCompletedInPeriod = entry !== undefined && entry.completedOn >= periodStart;

  return isOpenStatus(status) || isCompletedInPeriod || syncState?.status === 'failed';
}
