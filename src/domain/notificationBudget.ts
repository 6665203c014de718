/** iOS keeps 64 pending notifications for an app and silently drops the rest. */
export const NOTIFICATION_BUDGET = 60;

/**
 * Selects at most `budget` occurrences: each list's first one, then the soonest of the rest.
 * Each list is one reminder's, in time order.
 */
export function selectWithinBudget<Occurrence extends { firesAt: Date }>(
  occurrenceLists: readonly Occurrence[][],
  budget: number,
): Set<Occurrence> {
  const nextOccurrences = occurrenceLists.flatMap((list) => list.slice(0, 1)).sort(compareTimes);
  const laterOccurrences = occurrenceLists.flatMap((list) => list.slice(1)).sort(compareTimes);

  return new Set([...nextOccurrences, ...laterOccurrences].slice(0, budget));
}

function compareTimes(first: { firesAt: Date }, second: { firesAt: Date }): number {
  return first.firesAt.getTime() - second.firesAt.getTime();
}
