import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailedWriteNotice } from '@/components/FailedWriteNotice';
import { PersonFields } from '@/components/personForm/PersonFields';
import { usePersonForm } from '@/components/personForm/usePersonForm';
import { usePersonSubmit } from '@/components/personForm/usePersonSubmit';
import { Button } from '@/components/ui/Button';
import { useDiscardGuard } from '@/components/ui/form/useDiscardGuard';
import { FormScreen } from '@/components/ui/FormScreen';
import { useGoBack } from '@/components/ui/useGoBack';
import { useToast } from '@/components/ui/useToast';
import { useAccount } from '@/data/account/useAccount';
import { canSaveRecord } from '@/data/queue/queuedWrite';
import { useCollection } from '@/data/records/useCollection';
import { useRecordWriter } from '@/data/records/useRecordWriter';
import type { Person } from '@/domain/models';

import { DeletePersonButton } from './DeletePersonButton';

export function EditPersonForm({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation(['person', 'common']);
  const isStaff = useAccount().role === 'hr';
  const recordWriter = useRecordWriter();
  const syncState = useCollection('people').syncStates.get(person.id);
  const showToast = useToast();
  const goBack = useGoBack('/profile');
  const form = usePersonForm(person);
  const { errors, isDirty, isSubmitting } = form.formState;
  const disableGuard = useDiscardGuard(isDirty);

  function closeForm(): void {
    disableGuard();
    goBack();
  }

  const submitForm = usePersonSubmit(form, async (values) => {
    await recordWriter.updateRecord('people', person, values);

    showToast({ message: t('edit.saved') });
    closeForm();
  });

  return (
    <FormScreen
      title={t('edit.title')}
      subtitle={person.displayLabel}
      fallbackHref="/profile"
      actions={isStaff && <DeletePersonButton person={person} onDeleted={closeForm} />}
      error={errors.root?.message}
      footer={
        <Button
          label={t('common:actions.save')}
          isDisabled={!canSaveRecord(syncState)}
          isLoading={isSubmitting}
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
