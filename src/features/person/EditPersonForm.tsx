import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/DeleteButton';
import { FailedWriteNotice } from '@/components/FailedWriteNotice';
import { PersonFields } from '@/components/personForm/PersonFields';
import { type PersonValues, usePersonForm } from '@/components/personForm/usePersonForm';
import { Button } from '@/components/ui/Button';
import { useFormExit } from '@/components/ui/form/useFormExit';
import { FormScreen } from '@/components/ui/FormScreen';
import { useToast } from '@/components/ui/useToast';
import { useFormSave } from '@/components/useFormSave';
import { usePersonDeletion } from '@/components/usePersonDeletion';
import { useAccount } from '@/data/account/useAccount';
import { canSaveRecord } from '@/data/queue/queuedWrite';
import { useSyncState } from '@/data/records/useCollection';
import { useRecordWriter } from '@/data/records/useRecordWriter';
import type { Person } from '@/domain/models';

export function EditPersonForm({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation(['person', 'common']);
  const isStaff = useAccount().role === 'hr';
  const recordWriter = useRecordWriter();
  const syncState = useSyncState('people', person.id);
  const showToast = useToast();
  const deletion = usePersonDeletion(person);
  const form = usePersonForm(person);
  const { closeForm } = useFormExit(form.formState.isDirty, '/profile');
  const { isSaving, errorMessage, attemptSave } = useFormSave();

  async function savePerson(values: PersonValues): Promise<void> {
    await recordWriter.updateRecord('people', person, values);
    showToast({ message: t('edit.saved') });
    closeForm();
  }

  const submitForm = form.handleSubmit((values) => attemptSave(() => savePerson(values)));

  return (
    <FormScreen
      title={t('edit.title')}
      subtitle={person.displayLabel}
      fallbackHref="/profile"
      actions={
        isStaff && (
          <DeleteButton label={t('deletion.action')} deletion={deletion} onDeleted={closeForm} />
        )
      }
      error={errorMessage}
      footer={
        <Button
          label={t('common:actions.save')}
          isDisabled={!canSaveRecord(syncState)}
          isLoading={isSaving}
          onPress={submitForm}
        />
      }
    >
      {syncState?.status === 'failed' && (
        <FailedWriteNotice isInForm write={syncState.write} onDiscarded={closeForm} />
      )}
      <PersonFields form={form} person={person} isStaff={isStaff} />
    </FormScreen>
  );
}
