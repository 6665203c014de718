import type { AccountScope } from '@/data/account/accountScope';
import { copyFields } from '@/data/records/applyWrites';
import type { RecordReader } from '@/data/records/recordReader';
import { listChangedFields, type RecordChanges } from '@/data/records/recordWriter';
import { convertToDraft, type CreditDraft } from '@/domain/credits';
import type { CreditEntry } from '@/domain/models';
import { listSplitGroup, mergeParts, reuseEntryIds } from '@/domain/splitGroups';

type CreditField = keyof RecordChanges<'credits'>;

/** The fields that depend on the number of parts. */
const PART_FIELDS: CreditField[] = ['title', 'points', 'splitGroupId'];

export async function createCredit(
  scope: AccountScope,
  entries: readonly CreditEntry[],
): Promise<void> {
  await enqueueCertificate(scope, entries);
  await scope.recordWriter.createRecords('credits', entries);
}

/**
 * `credit` is the entry, or the merged split group, that the form opened with. Only the fields that
 * differ from it are sent. Saving again after a failure completes the change and doubles nothing.
 */
export async function updateCredit(
  scope: AccountScope,
  credit: CreditEntry,
  changes: Partial<CreditDraft>,
  buildEntries: (draft: CreditDraft) => CreditEntry[],
): Promise<void> {
  const { recordReader, recordWriter } = scope;
  const changedFields = listChangedFields(credit, changes) as CreditField[];
  const [firstPart = credit, ...otherParts] = listCurrentParts(recordReader, credit);
  const parts = [firstPart, ...otherParts] as const;

  const draft = copyFields(mergeParts(parts), { ...credit, ...changes }, changedFields);
  const entries = reuseEntryIds(parts, buildEntries(convertToDraft(draft)));
  const updateMask =
    entries.length === parts.length
      ? changedFields
      : [...new Set([...changedFields, ...PART_FIELDS])];

  if (changedFields.includes('certificateUri')) {
    await enqueueCertificate(scope, entries);
  }

  await recordWriter.updateRecords('credits', entries, updateMask);
  await recordWriter.deleteRecords('credits', listIds(parts.slice(entries.length)));
}

/** Does nothing unless the server has rejected a write of `entry`. */
export async function discardFailedCredit(
  { recordReader, recordWriter }: AccountScope,
  entry: CreditEntry | undefined,
): Promise<void> {
  const syncState = entry && recordReader.getCollection('credits').syncStates.get(entry.id);

  if (syncState?.status === 'failed') {
    await recordWriter.discardWrite(syncState.write);
  }
}

// Another device may have split or merged the credit since the form opened.
function listCurrentParts(recordReader: RecordReader, credit: CreditEntry): CreditEntry[] {
  const { listedRecords } = recordReader.getCollection('credits');

  return listSplitGroup(listedRecords, listedRecords.find(({ id }) => id === credit.id) ?? credit);
}

async function enqueueCertificate(
  { attachments }: AccountScope,
  entries: readonly CreditEntry[],
): Promise<void> {
  const certificateUri = entries[0]?.certificateUri;

  if (certificateUri) {
    await attachments.uploadQueue.enqueueUpload(certificateUri, listIds(entries));
  }
}

function listIds(entries: readonly CreditEntry[]): string[] {
  return entries.map((entry) => entry.id);
}
