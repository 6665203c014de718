import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { CollectionName } from '@/api/feeds';
import { useRecordWriter } from '@/data/records/useRecordWriter';

import { useConfirmation } from './ui/useConfirmation';
import { useToast } from './ui/useToast';
import { useErrorToast } from './useErrorToast';

export interface Deletion {
  collection: CollectionName;
  id: string;
  title: string;
  /** Names what is lost. */
  message: string;
  successMessage: string;
}

/** Returns a function that deletes a record after a confirmation, and reports the result in a toast. */
export function useDeletionRequest(
  deletion: Deletion,
  onDeleted?: () => void,
): () => Promise<void> {
  const { t } = useTranslation();
  const { deleteRecord } = useRecordWriter();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  async function deleteIfConfirmed(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      title: deletion.title,
      message: deletion.message,
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });

    if (isConfirmed) {
      await deleteRecord(deletion.collection, deletion.id);
      showToast({ message: deletion.successMessage });
      onDeleted?.();
    }
  }

  return () => deleteIfConfirmed().catch(showErrorToast);
}
