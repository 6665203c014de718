import { groupBy } from './groupBy';

/** Groups `records` by `personId`, keeping their order. */
export function groupByPerson<Item extends { personId: string }>(
  records: readonly Item[],
): Map<string, Item[]> {
  return groupBy(records, (record) => record.personId);
}
