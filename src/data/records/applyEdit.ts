import type { RecordIdentity } from '@/api/writes';

/** The fields that depend on how a credit is split. They change together. */
const PART_FIELDS = ['title', 'points', 'splitGroupId'];

/** The fields that the later parts of a split credit take from its first part. */
const SHARED_FIELDS = [
  'personId',
  'kind',
  'completedOn',
  'certificateUri',
  'provider',
  'documentNumber',
];

/**
 * Returns what the server holds after a PUT of `items` over `records`.
 * Each of the two is one record, or the parts of one split credit with the first part at index 0.
 * `records` is empty for a new record, and `items` is empty for a deletion.
 */
export function applyEdit<Item extends RecordIdentity>(
  records: readonly Item[],
  items: readonly Item[],
  updateMask: readonly string[] | undefined,
): readonly Item[] {
  const record = records[0];
  const item = items[0];

  if (!record || !item || !updateMask) {
    return items;
  }
  if (!record.splitGroupId && !item.splitGroupId) {
    return [copyFields(record, item, updateMask)];
  }

  const replacesParts = updateMask.some((field) => PART_FIELDS.includes(field));
  const firstPart = copyFields(record, item, [
    ...updateMask,
    ...(replacesParts ? PART_FIELDS : []),
  ]);
  const laterParts = (replacesParts ? items : records).slice(1);

  return [firstPart, ...laterParts.map((part) => copyFields(part, firstPart, SHARED_FIELDS))];
}

/** Returns `target` with the `fields` of `source`. */
export function copyFields<Item extends object>(
  target: Item,
  source: Item,
  fields: readonly string[],
): Item {
  const result = { ...target };

  for (const field of fields as readonly (keyof Item)[]) {
    result[field] = source[field];
  }

  return result;
}
