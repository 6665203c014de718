/** Groups `records` by `personId`, keeping their order. */
export function groupByPerson<Item extends { personId: string }>(
  records: readonly Item[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();

  for (const record of records) {
    const group = groups.get(record.personId);

    if (group) {
      group.push(record);
    } else {
      groups.set(record.personId, [record]);
    }
  }

  return groups;
}
