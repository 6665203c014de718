import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AttachmentField } from '@/components/attachments/AttachmentField';
import { FailedWriteNotice } from '@/components/FailedWriteNotice';
import {
  DOCUMENT_NUMBER_INPUT_PROPS,
  NEXT_INPUT_PROPS,
  TITLE_INPUT_PROPS,
} from '@/components/recordInputProps';
import { Button } from '@/components/ui/Button';
import { FormDateField } from '@/components/ui/form/FormDateField';
import { FormSelectField } from '@/components/ui/form/FormSelectField';
import { FormTextField } from '@/components/ui/form/FormTextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { IconButton } from '@/components/ui/IconButton';
import { canSaveRecord } from '@/data/queue/queuedWrite';
import { useCollection } from '@/data/records/useCollection';
import { useToday } from '@/data/useToday';
import type { EducationRecord, Person } from '@/domain/models';

import { EDUCATION_APPEARANCE, EDUCATION_KINDS } from './educationKinds';
import { useEducationForm } from './useEducationForm';

interface EducationFormProps {
  person: Person;
  record?: EducationRecord;
}

export function EducationForm({ person, record }: EducationFormProps): ReactElement {
  const { t } = useTranslation(['education', 'common']);
  const today = useToday();
  const { syncStates } = useCollection('education');
  const { form, picker, ...actions } = useEducationForm(person.id, record);
  const { control } = form;
  const scanUri = useWatch({ control, name: 'scanUri' });

  const syncState = record && syncStates.get(record.id);
  const kindOptions = EDUCATION_KINDS.map((kind) => ({
    ...EDUCATION_APPEARANCE[kind],
    value: kind,
    label: t(`kinds.${kind}`),
    description: t(`descriptions.${kind}`),
  }));

  function requestDeletion(target: EducationRecord): Promise<void> {
    const messageKey = target.scanUri ? 'delete.messageWithScan' : 'delete.message';

    return actions.confirmDeletion({
      collection: 'education',
      ids: [target.id],
      title: t('delete.title'),
      message: t(messageKey, { title: target.title }),
      successMessage: t('delete.done'),
    });
  }

  return (
    <FormScreen
      title={t(record ? 'editTitle' : 'newTitle')}
      subtitle={t('forPerson', { name: person.displayLabel })}
      fallbackHref="/education"
      actions={
        record && (
          <IconButton
            icon={Trash}
            color="danger"
            label={t('delete.action')}
            onPress={() => requestDeletion(record)}
          />
        )
      }
      error={actions.errorMessage}
      footer={
        <Button
          label={t('common:actions.save')}
          isDisabled={picker.isBusy || !canSaveRecord(syncState)}
          isLoading={form.formState.isSubmitting}
          onPress={actions.submitForm}
        />
      }
    >
      {syncState?.status === 'failed' && (
        <FailedWriteNotice isInForm write={syncState.write} onDiscarded={actions.closeForm} />
      )}
      <FormSelectField
        control={control}
        name="kind"
        label={t('fields.kind')}
        options={kindOptions}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('fields.title')}
        placeholder={t('fields.titlePlaceholder')}
        {...TITLE_INPUT_PROPS}
        onSubmitEditing={() => form.setFocus('issuedOn')}
      />
      <FormDateField
        control={control}
        name="issuedOn"
        label={t('fields.issuedOn')}
        maxDate={today}
      />
      <FormTextField
        control={control}
        name="institution"
        label={t('fields.institution')}
        isOptional
        {...NEXT_INPUT_PROPS}
        onSubmitEditing={() => form.setFocus('documentNumber')}
      />
      <FormTextField
        control={control}
        name="documentNumber"
        label={t('fields.documentNumber')}
        isOptional
        {...DOCUMENT_NUMBER_INPUT_PROPS}
      />
      <AttachmentField
        label={t('fields.scan')}
        fileUri={scanUri}
        picker={picker}
        onRemove={() => form.setValue('scanUri', null, { shouldDirty: true })}
      />
    </FormScreen>
  );
}
