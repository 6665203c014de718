import { useTranslation } from 'react-i18next';

import { usePersonCollection } from '@/data/records/useCollection';
import type { Person } from '@/domain/models';

import type { Deletion } from './useDeletionRequest';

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

/** Describes the deletion of `person` with all of their records. */
export function usePersonDeletion(person: Person): Deletion {
  const { t } = useTranslation('person');
  const records = useRecordSummary(person.id);

  return {
    collection: 'people',
    id: person.id,
    title: t('deletion.title', { name: person.displayLabel }),
    message: records === '' ? t('deletion.message') : t('deletion.messageWithRecords', { records }),
    successMessage: t('deletion.done'),
  };
}
