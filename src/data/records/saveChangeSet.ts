import type { CollectionName } from '@/api/feeds';
import { groupBy } from '@/domain/grouping';
import type { RecordChangeSet } from '@/domain/importPlan';

import type { CollectionRecords } from './collections';
import type { RecordChanges, RecordWriter } from './recordWriter';

/** Creates go last and all at once, so calling this again after a failure duplicates nothing. */
export async function saveChangeSet<Name extends CollectionName>(
  writer: RecordWriter,
  collection: Name,
  { createdRecords, updates }: RecordChangeSet<CollectionRecords[Name]>,
): Promise<void> {
  // A write has one update mask, and a wider mask would overwrite another device's edits.
  const updatesByMask = groupBy(updates, ({ changes }) => Object.keys(changes).sort().join());

  for (const group of updatesByMask.values()) {
    const items = group.flatMap(
      (update) => update.items ?? [{ ...update.record, ...update.changes }],
    );
    const updateMask = Object.keys(group[0].changes) as (keyof RecordChanges<Name> & string)[];

    await writer.updateRecords(collection, items, updateMask);
  }

  await writer.createRecords(collection, createdRecords);
}
