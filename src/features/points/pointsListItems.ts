import type { DateString } from '@/domain/dates';
import { listEntriesInRange, listUncountedEntries, sortEntriesByDate } from '@/domain/entryGroups';
import type { CreditEntry, Person } from '@/domain/models';
import type { CycleProgress, YearProgress } from '@/domain/progress';

export interface EntryItem {
  type: 'entry';
  key: string;
  entry: CreditEntry;
  isInCycle: boolean;
  isFirst: boolean;
  isLast: boolean;
}

export type PointsListItem =
  | EntryItem
  | { type: 'yearHeader'; key: string; year: YearProgress }
  | { type: 'emptyYear' | 'uncountedHeader'; key: string };

/** Lists one cycle's entries by year, newest first, and then the entries outside every cycle. */
export function buildPointsListItems(
  person: Person,
  progress: CycleProgress,
  entries: readonly CreditEntry[],
  today: DateString,
): PointsListItem[] {
  const sortedEntries = sortEntriesByDate(entries, 'descending');

  const cycleEntries = listEntriesInRange(sortedEntries, progress);
  const uncountedEntries = listUncountedEntries(sortedEntries, person);

  if (cycleEntries.length + uncountedEntries.length === 0) {
    return [];
  }

  return [
    ...buildCycleItems(progress, cycleEntries, today),
    ...buildUncountedItems(uncountedEntries),
  ];
}

function buildCycleItems(
  progress: CycleProgress,
  entries: CreditEntry[],
  today: DateString,
): PointsListItem[] {
  return [...progress.years].reverse().flatMap((year): PointsListItem[] => {
    const header: PointsListItem = { type: 'yearHeader', key: `year:${year.startDate}`, year };
    const yearEntries = listEntriesInRange(entries, year);

    if (yearEntries.length > 0) {
      return [header, ...buildEntryItems(yearEntries, { isInCycle: true })];
    }

    return year.startDate <= today
      ? [header, { type: 'emptyYear', key: `emptyYear:${year.startDate}` }]
      : [];
  });
}

function buildUncountedItems(entries: CreditEntry[]): PointsListItem[] {
  if (entries.length === 0) {
    return [];
  }

  return [
    { type: 'uncountedHeader', key: 'uncountedHeader' },
    ...buildEntryItems(entries, { isInCycle: false }),
  ];
}

function buildEntryItems(
  entries: CreditEntry[],
  { isInCycle }: Pick<EntryItem, 'isInCycle'>,
): EntryItem[] {
  return entries.map((entry, index) => ({
    type: 'entry',
    key: entry.id,
    entry,
    isInCycle,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
}
