import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { usePersonCollection } from '@/data/records/useCollection';
import { useRecordWriter } from '@/data/records/useRecordWriter';
import type { Person } from '@/domain/models';

import { useConfirmation } from './ui/useConfirmation';
import { useToast } from './ui/useToast';
import { useErrorToast } from './useErrorToast';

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

/** Returns a function that deletes `person` after a confirmation that names what is lost. */
export function useDeletePerson(person: Person, onDeleted?: () => void): () => Promise<void> {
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
      onDeleted?.();
    } catch (error) {
      showErrorToast(error);
    }
  }

  return deletePerson;
}
