import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AttachmentField } from '@/components/attachments/AttachmentField';
import { DeleteButton } from '@/components/DeleteButton';
import { FailedWriteNotice } from '@/components/FailedWriteNotice';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import type { Deletion } from '@/components/useDeletionRequest';
import { useCanSaveRecord } from '@/data/records/useCanSaveRecord';
import { useSyncState } from '@/data/records/useCollection';
import type { EducationRecord, Person } from '@/domain/models';

import { EducationFields } from './EducationFields';
import { useEducationForm } from './useEducationForm';

interface EducationFormProps {
  person: Person;
  record?: EducationRecord;
}

export function EducationForm({ person, record }: EducationFormProps): ReactElement {
  const { t } = useTranslation(['education', 'common']);
  const syncState = useSyncState('education', record?.id);
  const canSave = useCanSaveRecord(record, syncState);
  const { form, picker, isSaving, errorMessage, submitForm, closeForm } = useEducationForm(
    person.id,
    record,
  );
  const scanUri = useWatch({ control: form.control, name: 'scanUri' });

  const deletion: Deletion | undefined = record && {
    collection: 'education',
    id: record.id,
    title: t('delete.title'),
    message: t(record.scanUri ? 'delete.messageWithScan' : 'delete.message', {
      title: record.title,
    }),
    successMessage: t('delete.done'),
  };

  return (
    <FormScreen
      title={t(record ? 'editTitle' : 'newTitle')}
      subtitle={t('common:forPerson', { name: person.displayLabel })}
      fallbackHref="/education"
      actions={
        deletion && (
          <DeleteButton label={t('delete.action')} deletion={deletion} onDeleted={closeForm} />
        )
      }
      error={errorMessage}
      footer={
        <Button
          label={t('common:actions.save')}
          isDisabled={picker.isBusy || !canSave}
          isLoading={isSaving}
          onPress={submitForm}
        />
      }
    >
      {syncState?.status === 'failed' && (
        <FailedWriteNotice isInForm write={syncState.write} onDiscarded={closeForm} />
      )}
      <EducationFields form={form} />
      <AttachmentField
        label={t('fields.scan')}
        fileUri={scanUri}
        picker={picker}
        onRemove={() => form.setValue('scanUri', null, { shouldDirty: true })}
      />
    </FormScreen>
  );
}
