import { listCycles } from './cycle';
import { type DateRange, isDateInRange } from './dates';
import type { CreditEntry, Person } from './models';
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

/** Entries of one date are ordered by title, which keeps the parts of a split program in order. */
export function sortEntriesByDate(
  entries: readonly CreditEntry[],
  order: 'ascending' | 'descending',
): CreditEntry[] {
  const sign = order === 'ascending' ? 1 : -1;

  return [...entries].sort(
    (first, second) =>
      sign * compareCodeUnits(first.completedOn, second.completedOn) ||
      compareCodeUnits(first.title, second.title) ||
      compareCodeUnits(first.id, second.id),
  );
}

/** The parts of a split program share one certificate, so only the first part is listed. */
export function listEntriesWithoutCertificate(entries: readonly CreditEntry[]): CreditEntry[] {
  const entriesByGroup = new Map<string, CreditEntry>();

  for (const entry of sortEntriesByDate(entries, 'descending')) {
    const groupId = entry.splitGroupId ?? entry.id;

    if (!entry.certificateUri && !entriesByGroup.has(groupId)) {
      entriesByGroup.set(groupId, entry);
    }
  }

  return [...entriesByGroup.values()];
}
