import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollectionName } from '@/api/feeds';
import { useRecordWriter } from '@/data/records/useRecordWriter';

import { useDiscardGuard } from './ui/form/useDiscardGuard';
import { useConfirmation } from './ui/useConfirmation';
import { useGoBack } from './ui/useGoBack';
import { useToast } from './ui/useToast';
import { useErrorMessage } from './useErrorMessage';

interface Deletion {
  collection: CollectionName;
  ids: readonly string[];
  title: string;
  message: string;
  successMessage: string;
}

export interface RecordFormActions {
  /** Why the last write could not be stored. */
  errorMessage: string | undefined;
  /** Resolves to whether `write` succeeded. */
  attemptWrite: (write: () => Promise<void>) => Promise<boolean>;
  confirmDeletion: (deletion: Deletion) => Promise<void>;
  /** Leaves without asking about unsaved edits. */
  closeForm: () => void;
}

/** Saving, deleting and leaving, for a form that edits one record. */
export function useRecordFormActions(
  hasUnsavedEdits: boolean,
  fallbackHref: string,
): RecordFormActions {
  const { t } = useTranslation();
  const { deleteRecords } = useRecordWriter();
  const disableGuard = useDiscardGuard(hasUnsavedEdits);
  const goBack = useGoBack(fallbackHref);
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [error, setError] = useState<unknown>();
  const isClosingRef = useRef(false);

  function closeForm(): void {
    if (!isClosingRef.current) {
      isClosingRef.current = true;
      disableGuard();
      goBack();
    }
  }

  async function attemptWrite(write: () => Promise<void>): Promise<boolean> {
    // A second tap while the screen slides away must not save the record again.
    if (isClosingRef.current) {
      return false;
    }

    setError(undefined);

    try {
      await write();

      return true;
    } catch (writeError) {
      setError(writeError);

      return false;
    }
  }

  async function confirmDeletion(deletion: Deletion): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: deletion.title,
      message: deletion.message,
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });

    if (
      isConfirmed &&
      (await attemptWrite(() => deleteRecords(deletion.collection, deletion.ids)))
    ) {
      showToast({ message: deletion.successMessage });
      closeForm();
    }
  }

  return {
    errorMessage: error === undefined ? undefined : getErrorMessage(error),
    attemptWrite,
    confirmDeletion,
    closeForm,
  };
}
