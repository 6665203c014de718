import type { AccountScope } from '@/data/account/accountScope';
import { copyFields } from '@/data/records/applyWrites';
import { listChangedFields } from '@/data/records/recordWriter';
import { type CreditDraft, listSplitGroup } from '@/domain/credits';
import type { CreditEntry } from '@/domain/models';

type CreditChanges = Omit<CreditDraft, 'personId'>;

/** Every other field describes the certificate, which the parts of a split group share. */
const PART_FIELDS = ['title', 'points', 'courseId'];

export async function createCredit(
  { attachments, recordWriter }: AccountScope,
  entries: readonly CreditEntry[],
): Promise<void> {
  const certificateUri = entries[0]?.certificateUri;

  if (certificateUri) {
    await attachments.uploadQueue.enqueueUpload(certificateUri, listIds(entries));
  }

  await recordWriter.createRecords('credits', entries);
}

export async function updateCredit(
  { attachments, recordReader, recordWriter }: AccountScope,
  entry: CreditEntry,
  changes: CreditChanges,
): Promise<void> {
  const updateMask = listChangedFields(entry, changes) as (keyof CreditChanges)[];
  const hasSharedChanges = updateMask.some((field) => !PART_FIELDS.includes(field));
  const { listedRecords } = recordReader.getCollection('credits');

  const otherParts = (hasSharedChanges ? listSplitGroup(listedRecords, entry) : [])
    .filter((part) => part.id !== entry.id)
    .map((part) => copyFields<CreditEntry>({ ...part, ...changes }, part, PART_FIELDS));
  const entries = [{ ...entry, ...changes }, ...otherParts];

  if (changes.certificateUri && updateMask.includes('certificateUri')) {
    await attachments.uploadQueue.enqueueUpload(changes.certificateUri, listIds(entries));
  }

  await recordWriter.updateRecords('credits', entries, updateMask);
}

function listIds(entries: readonly CreditEntry[]): string[] {
  return entries.map((entry) => entry.id);
}
