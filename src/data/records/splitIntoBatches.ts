import type { RecordIdentity } from '@/api/writes';
import { MAX_ITEM_COUNTS } from '@/domain/fieldLimits';
import { groupBy } from '@/domain/grouping';
import { getGroupId } from '@/domain/splitGroups';

// A request body is limited to 1 MB, and a UTF-16 code unit takes up to 3 bytes.
const MAX_BATCH_JSON_LENGTH = 320_000;

/**
 * Splits `items` into lists that each fit one PUT request. A split group stays in one list, so the
 * server saves all of its parts or none.
 */
export function splitIntoBatches<Item extends RecordIdentity>(items: readonly Item[]): Item[][] {
  const batches: Item[][] = [];
  let batchJsonLength = 0;

  for (const group of groupBy(items, getGroupId).values()) {
    const groupJsonLength = JSON.stringify(group).length;
    const batch = batches.at(-1);

    if (
      batch &&
      batch.length + group.length <= MAX_ITEM_COUNTS.upsertItems &&
      batchJsonLength + groupJsonLength <= MAX_BATCH_JSON_LENGTH
    ) {
      batch.push(...group);
      batchJsonLength += groupJsonLength;
    } else {
      batches.push(group);
      batchJsonLength = groupJsonLength;
    }
  }

  return batches;
}
