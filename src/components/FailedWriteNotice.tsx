import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountScope } from '@/data/account/AccountScopeContext';
import { isRejectedAsDeleted, type QueuedWrite } from '@/data/queue/queuedWrite';
import { listRestorableRecords, restoreRecords } from '@/data/records/restoreRecords';

import { Banner } from './ui/Banner';
import type { ButtonAction } from './ui/Button';
import { useDiscardRequest } from './useDiscardRequest';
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
  const scope = useAccountScope();
  const requestDiscard = useDiscardRequest(write, onDiscarded);
  const showErrorToast = useErrorToast();
  const reason = useFailureReason(write);
  const deletedRecords = listRestorableRecords(scope.recordReader, write);

  function listCorrectiveActions(): ButtonAction[] {
    if (isInForm) {
      return [];
    }

    if (deletedRecords.length > 0) {
      return [
        {
          label: t('restore'),
          onPress: () => restoreRecords(scope, deletedRecords).catch(showErrorToast),
        },
      ];
    }

    if (isRejectedAsDeleted(write)) {
      return [];
    }

    const retryWrite = (): Promise<void> =>
      scope.recordWriter.retryWrite(write).catch(showErrorToast);

    return onEdit
      ? [{ label: t('common:actions.edit'), onPress: onEdit }]
      : [{ label: t('common:actions.retry'), onPress: retryWrite }];
  }

  const discardAction = { label: t('common:actions.discard'), onPress: requestDiscard };

  return (
    <Banner
      tone="danger"
      title={reason}
      message={isInForm && deletedRecords.length > 0 ? t('saveRestores') : undefined}
      actions={[...listCorrectiveActions(), discardAction]}
    />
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
