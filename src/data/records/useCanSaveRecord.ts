import { useAccountScope } from '@/data/account/AccountScopeContext';
import { canSaveRecord, type SyncState } from '@/data/queue/queuedWrite';
import type { AttachmentRecord } from '@/domain/attachments';

import { listRestorableParts } from './restoreRecords';

/** Like `canSaveRecord`, for a form that restores a deleted record when it saves. */
export function useCanSaveRecord(
  record: AttachmentRecord | undefined,
  syncState: SyncState | undefined,
): boolean {
  const { recordReader } = useAccountScope();

  return (
    !record || canSaveRecord(syncState) || listRestorableParts(recordReader, record).length > 0
  );
}
