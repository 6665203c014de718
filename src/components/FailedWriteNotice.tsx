import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listBlockedWrites } from '@/data/queue/blockedWrites';
import { isEditable, type QueuedWrite } from '@/data/queue/queuedWrite';
import { useQueuedWrites } from '@/data/queue/useQueuedWrites';
import { useRecordWriter } from '@/data/records/useRecordWriter';

import { Banner } from './ui/Banner';
import { useConfirmation } from './ui/useConfirmation';
import { useErrorToast } from './useErrorToast';

// The fields that a form accepts and the server can still reject.
const EXPLAINED_FIELDS = ['completedOn', 'issuedOn', 'courseId', 'specialtyId'] as const;

interface FailedWriteNoticeProps {
  write: QueuedWrite;
  /** Opens the form that corrects the write. Without it, the notice offers to send it again. */
  onEdit?: () => void;
  /** True inside that form, where saving is the correction. */
  isInForm?: boolean;
  onDiscarded?: () => void;
}

export function FailedWriteNotice({
  write,
  onEdit,
  isInForm,
  onDiscarded,
}: FailedWriteNoticeProps): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { discardWrite, retryWrite } = useRecordWriter();
  const writes = useQueuedWrites();
  const requestConfirmation = useConfirmation();
  const showErrorToast = useErrorToast();
  const reason = useFailureReason(write);

  async function confirmDiscard(): Promise<void> {
    const otherRecordCount = countChangedRecords([write]) - 1;
    const count = countChangedRecords(listBlockedWrites(writes, [write]));
    const sentences = [
      otherRecordCount > 0 && t('discard.otherRecords', { count: otherRecordCount }),
      count > 0 ? t('discard.messageWithBlocked', { count }) : t('discard.message'),
    ];

    const isConfirmed = await requestConfirmation({
      title: t('discard.title'),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });

    if (isConfirmed) {
      await discardWrite(write).then(onDiscarded, showErrorToast);
    }
  }

  const discardAction = { label: t('common:actions.discard'), onPress: confirmDiscard };
  const correctAction = onEdit
    ? { label: t('common:actions.edit'), onPress: onEdit }
    : { label: t('common:actions.retry'), onPress: () => retryWrite(write).catch(showErrorToast) };
  const actions = isEditable(write) && !isInForm ? [correctAction, discardAction] : [discardAction];

  return <Banner tone="danger" title={reason} actions={actions} />;
}

// One write of an import or a bulk action holds up to 500 records.
function countChangedRecords(writes: readonly QueuedWrite[]): number {
  return writes.reduce(
    (count, { operation }) => count + (operation.type === 'put' ? operation.items.length : 1),
    0,
  );
}

function useFailureReason({ failure }: QueuedWrite): string {
  const { t } = useTranslation(['sync', 'errors']);
  const fieldPaths = Object.keys(failure?.fields ?? {});
  const field = EXPLAINED_FIELDS.find((name) => fieldPaths.some((path) => path.endsWith(name)));

  if (failure?.code === 'invalid_field' && field) {
    return t(`invalidFields.${field}`);
  }

  return t([`errors:codes.${failure?.code ?? 'invalid_request'}`, 'errors:unknown']);
}
