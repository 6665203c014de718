import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useConfirmation } from '@/components/ui/useConfirmation';
import { useToast } from '@/components/ui/useToast';
import { useErrorToast } from '@/components/useErrorToast';
import { usePersonCollection } from '@/data/records/useCollection';
import { useRecordWriter } from '@/data/records/useRecordWriter';
import type { Person } from '@/domain/models';

interface DeletePersonButtonProps {
  person: Person;
  onDeleted: () => void;
}

/** Names the records that are deleted with the person: "12 credit entries, 1 reminder". */
function useRecordSummary(personId: string): string {
  const { t } = useTranslation('person');
  const planItems = usePersonCollection('plan', personId).listedRecords;

  const recordCounts = [
    ['credits', usePersonCollection('credits', personId).listedRecords.length],
    ['plan', planItems.filter(({ status }) => status !== 'dropped').length],
    ['education', usePersonCollection('education', personId).listedRecords.length],
    ['reminders', usePersonCollection('reminders', personId).listedRecords.length],
  ] as const;

  return recordCounts
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`deletion.${name}`, { count }))
    .join(', ');
}

export function DeletePersonButton({ person, onDeleted }: DeletePersonButtonProps): ReactElement {
  const { t } = useTranslation(['person', 'common']);
  const recordWriter = useRecordWriter();
  const records = useRecordSummary(person.id);
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  async function deletePerson(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      title: t('deletion.title', { name: person.displayLabel }),
      message:
        records === '' ? t('deletion.message') : t('deletion.messageWithRecords', { records }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });

    if (!isConfirmed) {
      return;
    }

    try {
      await recordWriter.deleteRecords('people', [person.id]);
      showToast({ message: t('deletion.done') });
      onDeleted();
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <IconButton icon={Trash} color="danger" label={t('deletion.action')} onPress={deletePerson} />
  );
}
