import { MAX_ITEM_COUNTS } from '@/domain/fieldLimits';

// A request body is limited to 1 MB, and a UTF-16 code unit takes up to 3 bytes.
const MAX_BATCH_JSON_LENGTH = 320_000;

/** Splits `items` into lists that each fit one PUT request. */
export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  const batches: Item[][] = [];
  let batchJsonLength = 0;

  for (const item of items) {
    const itemJsonLength = JSON.stringify(item).length;
    const batch = batches.at(-1);

    if (
      batch &&
      batch.length < MAX_ITEM_COUNTS.upsertItems &&
      batchJsonLength + itemJsonLength <= MAX_BATCH_JSON_LENGTH
    ) {
      batch.push(item);
      batchJsonLength += itemJsonLength;
    } else {
      batches.push([item]);
      batchJsonLength = itemJsonLength;
    }
  }

  return batches;
}
