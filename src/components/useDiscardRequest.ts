import { useTranslation } from 'react-i18next';

import { useUnsentUploads } from '@/data/files/useUnsentUploads';
import { listBlockedWrites, listReferencedIds } from '@/data/queue/blockedWrites';
import type { QueuedWrite } from '@/data/queue/queuedWrite';
import { useQueuedWrites } from '@/data/queue/useQueuedWrites';
import { useRecordWriter } from '@/data/records/useRecordWriter';
import { countGroups } from '@/domain/splitGroups';

import { useConfirmation } from './ui/useConfirmation';
import { useErrorToast } from './useErrorToast';

/** Returns a function that discards a Failed write after a confirmation that names what is lost. */
export function useDiscardRequest(
  write: QueuedWrite,
  onDiscarded?: () => void,
): () => Promise<void> {
  const { t } = useTranslation(['sync', 'common']);
  const { discardWrite } = useRecordWriter();
  const writes = useQueuedWrites();
  const uploads = useUnsentUploads();
  const requestConfirmation = useConfirmation();
  const showErrorToast = useErrorToast();

  function describeLoss(): string {
    const otherRecordCount = countChangedRecords([write]) - 1;
    const count = countChangedRecords(listBlockedWrites(writes, [write]));
    const recordIds = listReferencedIds(write.operation);
    const hasUnsentFile = uploads.some(({ record }) => recordIds.includes(record.id));

    const sentences = [
      otherRecordCount > 0 && t('discard.otherRecords', { count: otherRecordCount }),
      count > 0 ? t('discard.messageWithBlocked', { count }) : t('discard.message'),
      hasUnsentFile && t('discard.unsentFile'),
    ];

    return sentences.filter(Boolean).join(' ');
  }

  return async function requestDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('discard.title'),
      message: describeLoss(),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });

    if (isConfirmed) {
      await discardWrite(write).then(onDiscarded, showErrorToast);
    }
  };
}

// One write of an import or a bulk action holds up to 500 records.
function countChangedRecords(writes: readonly QueuedWrite[]): number {
  return writes.reduce(
    (count, { operation }) => count + (operation.type === 'put' ? countGroups(operation.items) : 1),
    0,
  );
}
