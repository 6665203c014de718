import { listCycles } from './cycle';
import { type DateRange, isDateInRange } from './dates';
import type { CreditEntry, Person } from './models';
import { compareParts, getUnsplitTitle, mergeSplitGroups } from './splitGroups';
import { compareCodeUnits } from './text';

export function listEntriesInRange(
  entries: readonly CreditEntry[],
  { startDate, endDate }: DateRange,
): CreditEntry[] {
  return entries.filter(({ completedOn }) => startDate <= completedOn && completedOn <= endDate);
}

/** Lists the entries dated outside every cycle of `person`. They count toward no total. */
export function listUncountedEntries(
  entries: readonly CreditEntry[],
  person: Person,
): CreditEntry[] {
  const cycles = listCycles(person);

  return entries.filter(
    (entry) => !cycles.some((cycle) => isDateInRange(entry.completedOn, cycle)),
  );
}

/** Entries of one date are ordered by title, and the parts of a split group by their number. */
export function sortEntriesByDate(
  entries: readonly CreditEntry[],
  order: 'ascending' | 'descending',
): CreditEntry[] {
  const sign = order === 'ascending' ? 1 : -1;

  return [...entries].sort(
    (first, second) =>
      sign * compareCodeUnits(first.completedOn, second.completedOn) ||
      compareCodeUnits(getUnsplitTitle(first), getUnsplitTitle(second)) ||
      compareParts(first, second) ||
      compareCodeUnits(first.id, second.id),
  );
}

/** The parts of a split group share one certificate, so the group is listed as one entry. */
export function listEntriesWithoutCertificate(entries: readonly CreditEntry[]): CreditEntry[] {
  return sortEntriesByDate(mergeSplitGroups(entries), 'descending').filter(
    (entry) => !entry.certificateUri,
  );
}
