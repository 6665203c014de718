import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useConfirmation } from '@/components/ui/useConfirmation';
import { useToast } from '@/components/ui/useToast';
import { useErrorToast } from '@/components/useErrorToast';
import { useRecordWriter } from '@/data/records/useRecordWriter';

interface DeleteReminderButtonProps {
  reminderId: string;
  onDeleted: () => void;
}

export function DeleteReminderButton({
  reminderId,
  onDeleted,
}: DeleteReminderButtonProps): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const { deleteRecords } = useRecordWriter();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });

    if (isConfirmed) {
      await deleteRecords('reminders', [reminderId]);
      showToast({ message: t('deletion.done') });
      onDeleted();
    }
  }

  return (
    <IconButton
      icon={Trash}
      color="danger"
      label={t('deletion.action')}
      onPress={() => confirmDeletion().catch(showErrorToast)}
    />
  );
}
