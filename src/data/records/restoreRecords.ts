import { v5 as createUuidV5 } from 'uuid';

import type { AccountScope } from '@/data/account/accountScope';
import type { Attachments } from '@/data/files/attachments';
import { listReferencedIds } from '@/data/queue/blockedWrites';
import { isEditable, type QueuedWrite } from '@/data/queue/queuedWrite';
import { type AttachmentRecord, getAttachedFileUri } from '@/domain/attachments';
import { groupBy, indexById } from '@/domain/grouping';

import type { RecordReader } from './recordReader';

/** Lists the entries or education records that `write` edits, if they were deleted but their person was not. */
export function listRestorableRecords(
  recordReader: RecordReader,
  write: QueuedWrite,
): AttachmentRecord[] {
  if (isEditable(write)) {
    return [];
  }

  const { getCollection } = recordReader;
  const recordIds = new Set(listReferencedIds(write.operation));
  const peopleById = indexById(getCollection('people').records);

  return [
    ...getCollection('credits').listedRecords,
    ...getCollection('education').listedRecords,
  ].filter(({ id, personId }) => recordIds.has(id) && peopleById.has(personId));
}

/** Saves `records` again under new ids, because the server never accepts a deleted id. */
export async function restoreRecords(
  { attachments, recordWriter }: AccountScope,
  records: readonly AttachmentRecord[],
): Promise<void> {
  for (const [collection, deletedRecords] of groupBy(records, getCollectionName)) {
    const copies: AttachmentRecord[] = [];

    for (const record of deletedRecords) {
      copies.push(await createCopy(attachments, record));
    }

    await recordWriter.createRecords(collection, copies);
    await recordWriter.deleteRecords(
      collection,
      deletedRecords.map(({ id }) => id),
    );
  }
}

// The server removed the file with its record, so only a file that is on this device can return.
async function createCopy(
  attachments: Attachments,
  record: AttachmentRecord,
): Promise<AttachmentRecord> {
  // The new id follows from the old one, so restoring twice gives one record.
  const copy = { ...record, id: createUuidV5('restored', record.id) };
  const fileUri = getAttachedFileUri(record);

  if (!fileUri || !(await attachments.findFile(fileUri))) {
    return 'issuedOn' in copy ? { ...copy, scanUri: null } : { ...copy, certificateUri: null };
  }

  await attachments.uploadQueue.enqueueUpload(fileUri, [copy.id]);

  return copy;
}

function getCollectionName(record: AttachmentRecord): 'credits' | 'education' {
  return 'issuedOn' in record ? 'education' : 'credits';
}
