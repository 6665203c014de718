import type { AccountScope } from '@/data/account/accountScope';
import { copyFields } from '@/data/records/applyEdit';
import { listChangedFields, type RecordChanges } from '@/data/records/recordWriter';
import { convertToDraft, type CreditDraft } from '@/domain/credits';
import type { CreditEntry } from '@/domain/models';
import { type CreditEntryBuilder, mergeSplitGroup } from '@/domain/splitGroups';

export async function createCredit(
  scope: AccountScope,
  entries: readonly CreditEntry[],
): Promise<void> {
  await enqueueCertificate(scope, entries);
  await scope.recordWriter.createRecords('credits', entries);
}

/**
 * `credit` is the entry, or the merged split group, that the form opened with. Only the fields that
 * differ from it are changed.
 */
export async function updateCredit(
  scope: AccountScope,
  credit: CreditEntry,
  changes: Partial<CreditDraft>,
  buildEntries: CreditEntryBuilder,
): Promise<void> {
  const { listedRecords } = scope.recordReader.getCollection('credits');
  const updateMask = listChangedFields(credit, changes) as (keyof RecordChanges<'credits'>)[];

  // Another device may have changed the points since the form opened.
  const currentCredit = mergeSplitGroup(listedRecords, credit);
  const typedCredit = { ...credit, ...changes };
  const draft = convertToDraft(copyFields(currentCredit, typedCredit, updateMask));
  const entries = buildEntries(draft, credit.id);

  if (updateMask.includes('certificateUri')) {
    await enqueueCertificate(scope, entries);
  }

  await scope.recordWriter.updateRecords('credits', entries, updateMask);
}

async function enqueueCertificate(
  { attachments }: AccountScope,
  [firstPart]: readonly CreditEntry[],
): Promise<void> {
  if (firstPart?.certificateUri) {
    await attachments.uploadQueue.enqueueUpload(firstPart.certificateUri, [firstPart.id]);
  }
}
