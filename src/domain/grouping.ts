/** Groups `items` by key, keeping their order. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();

  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);

    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }

  return groups;
}

export function groupByPerson<Item extends { personId: string }>(
  records: readonly Item[],
): Map<string, Item[]> {
  return groupBy(records, (record) => record.personId);
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  const itemsById = new Map<string, Item>();

  items.forEach((item) => itemsById.set(item.id, item));

  return itemsById;
}
