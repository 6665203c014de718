import { v5 as createUuidV5 } from 'uuid';

import type { RecordIdentity } from '@/api/writes';
import type { AccountScope } from '@/data/account/accountScope';
import type { Attachments } from '@/data/files/attachments';
import { listReferencedIds } from '@/data/queue/blockedWrites';
import { isRejectedAsDeleted, type QueuedWrite } from '@/data/queue/queuedWrite';
import { type AttachmentRecord, getAttachedFileUri } from '@/domain/attachments';
import { groupBy, indexById } from '@/domain/grouping';
import { getGroupId } from '@/domain/splitGroups';

import type { Collection } from './collections';
import type { RecordReader } from './recordReader';
import type { RecordChanges } from './recordWriter';

type RestoredField = keyof RecordChanges<'credits' | 'education'>;

/** Lists the entries or education records that `write` edits, if they were deleted but their person was not. */
export function listRestorableRecords(
  recordReader: RecordReader,
  write: QueuedWrite,
): AttachmentRecord[] {
  if (!isRejectedAsDeleted(write)) {
    return [];
  }

  const { getCollection } = recordReader;
  const recordIds = new Set(listReferencedIds(write.operation));
  const peopleById = indexById(getCollection('people').records);

  return [getCollection('credits'), getCollection('education')].flatMap(
    ({ records, listedRecords }: Collection<AttachmentRecord>) => {
      const liveRecordsById = indexById(records);

      return listedRecords.filter((record) => {
        const id = getGroupId(record);

        return recordIds.has(id) && !liveRecordsById.has(id) && peopleById.has(record.personId);
      });
    },
  );
}

/** Restores `record` if another device has deleted it. Returns it with the id that it has now. */
export async function restoreIfDeleted<Item extends AttachmentRecord>(
  scope: AccountScope,
  record: Item,
): Promise<Item> {
  const parts = listRestorableParts(scope.recordReader, record);

  await restoreRecords(scope, parts);

  return parts.length > 0 ? assignRestoredIds(record) : record;
}

/** The list is empty unless `record` can be restored. */
export function listRestorableParts(
  recordReader: RecordReader,
  record: AttachmentRecord,
): AttachmentRecord[] {
  const syncState = recordReader.getCollection(getCollectionName(record)).syncStates.get(record.id);

  return syncState?.status === 'failed'
    ? listRestorableRecords(recordReader, syncState.write).filter(
        (part) => getGroupId(part) === record.id,
      )
    : [];
}

/** Saves `records` again under new ids, because the server never accepts a deleted id. */
export async function restoreRecords(
  { attachments, recordWriter, writeQueue }: AccountScope,
  records: readonly AttachmentRecord[],
): Promise<void> {
  for (const [id, parts] of groupBy(records, getGroupId)) {
    const collection = getCollectionName(parts[0]);
    const editedFields = listEditedFields(writeQueue.listWrites(), id);
    const copies: AttachmentRecord[] = [];

    for (const part of parts) {
      copies.push(await createCopy(attachments, part));
    }

    // An update creates a missing record. If another device has restored it, its other fields stay.
    await recordWriter.updateRecords(collection, copies, editedFields);
    await recordWriter.deleteRecord(collection, id);
  }
}

// A create has no mask, and an update needs at least one field.
function listEditedFields(writes: readonly QueuedWrite[], id: string): RestoredField[] {
  const fields = writes.flatMap(({ operation }) =>
    operation.type === 'put' && operation.items.some((item) => item.id === id)
      ? (operation.updateMask ?? ['title'])
      : [],
  );

  return [...new Set(fields)] as RestoredField[];
}

// The server removed the file with its record, so only a file that is on this device can return.
async function createCopy(
  attachments: Attachments,
  record: AttachmentRecord,
): Promise<AttachmentRecord> {
  const copy = assignRestoredIds(record);
  const fileUri = getAttachedFileUri(record);

  if (!fileUri || !(await attachments.findFile(fileUri))) {
    return 'issuedOn' in copy ? { ...copy, scanUri: null } : { ...copy, certificateUri: null };
  }

  await attachments.uploadQueue.enqueueUpload(fileUri, [getGroupId(copy)]);

  return copy;
}

// The new id follows from the old one, so restoring twice gives one record.
function assignRestoredIds<Item extends RecordIdentity>(record: Item): Item {
  const { id, splitGroupId } = record;

  return {
    ...record,
    id: createUuidV5('restored', id),
    ...(splitGroupId && { splitGroupId: createUuidV5('restored', splitGroupId) }),
  };
}

function getCollectionName(record: AttachmentRecord): 'credits' | 'education' {
  return 'issuedOn' in record ? 'education' : 'credits';
}
