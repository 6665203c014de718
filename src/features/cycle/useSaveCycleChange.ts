import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';
import { useErrorToast } from '@/components/useErrorToast';
import { useRecordWriter } from '@/data/records/useRecordWriter';
import type { Person } from '@/domain/models';
import type { CycleChange } from '@/domain/newCycle';

/** Returns a function that starts the new cycle of `person`, and offers to undo that in a toast. */
export function useSaveCycleChange(person: Person): (change: CycleChange) => Promise<void> {
  const { t } = useTranslation(['cycle', 'common']);
  const { updateRecord, updateRecords } = useRecordWriter();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  function undoChange(): void {
    updateRecords('people', [person], ['cycleStart', 'previousCycles']).catch(showErrorToast);
  }

  return async (change) => {
    await updateRecord('people', person, change.personChanges);

    showToast({
      message: t('form.started'),
      action: { label: t('common:actions.undo'), onPress: undoChange },
    });
  };
}
