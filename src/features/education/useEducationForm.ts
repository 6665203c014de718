import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  type AttachmentPicker,
  useAttachmentPicker,
} from '@/components/attachments/useAttachmentPicker';
import { useFieldSchemas } from '@/components/ui/form/useFieldSchemas';
import { useFormExit } from '@/components/ui/form/useFormExit';
import { useToast } from '@/components/ui/useToast';
import { type FormSave, useFormSave } from '@/components/useFormSave';
import { useAccountScope } from '@/data/account/AccountScopeContext';
import { restoreIfDeleted } from '@/data/records/restoreRecords';
import { useToday } from '@/data/useToday';
import { MAX_LENGTHS } from '@/domain/fieldLimits';
import type { EducationRecord } from '@/domain/models';
import { collapseWhitespace } from '@/domain/text';
import { useServices } from '@/platform/ServicesContext';

import { EDUCATION_KINDS } from './educationKinds';

export type EducationFormValues = Required<Omit<EducationRecord, 'id' | 'personId' | 'updatedAt'>>;

interface EducationFormModel extends Pick<FormSave, 'isSaving' | 'errorMessage'> {
  form: UseFormReturn<EducationFormValues>;
  picker: AttachmentPicker;
  submitForm: () => Promise<void>;
  closeForm: () => void;
}

export function useEducationForm(
  personId: string,
  record: EducationRecord | undefined,
): EducationFormModel {
  const { t } = useTranslation('education');
  const scope = useAccountScope();
  const { createId } = useServices();
  const showToast = useToast();

  const form = useForm({
    resolver: zodResolver(useEducationSchema()),
    defaultValues: buildFormValues(record),
  });

  const picker = useAttachmentPicker({
    form,
    formHref: record ? `/education/${record.id}` : `/education/new?personId=${personId}`,
    maxPhotoCount: 1,
    onPick: (fileUri) => form.setValue('scanUri', fileUri, { shouldDirty: true }),
  });

  const { closeForm } = useFormExit(form.formState.isDirty || picker.isBusy, '/education');
  const { isSaving, errorMessage, attemptSave } = useFormSave();

  async function saveValues(values: EducationFormValues): Promise<void> {
    const { attachments, recordWriter } = scope;
    const liveRecord = record && (await restoreIfDeleted(scope, record));
    const id = liveRecord?.id ?? createId();

    if (values.scanUri && values.scanUri !== record?.scanUri) {
      await attachments.uploadQueue.enqueueUpload(values.scanUri, [id]);
    }

    if (liveRecord) {
      await recordWriter.updateRecord('education', liveRecord, values);
    } else {
      await recordWriter.createRecords('education', [{ ...values, id, personId }]);
    }

    showToast({ message: t('saved') });
    closeForm();
  }

  const submitForm = form.handleSubmit((values) => attemptSave(() => saveValues(values)));

  return { form, picker, isSaving, errorMessage, submitForm, closeForm };
}

function useEducationSchema(): z.ZodType<EducationFormValues, EducationFormValues> {
  const { t } = useTranslation('education');
  const { createTextSchema, createPastDateSchema } = useFieldSchemas();
  const today = useToday();

  return z.object({
    kind: z.enum(EDUCATION_KINDS),
    title: createTextSchema(MAX_LENGTHS.title, t('errors.titleRequired')).overwrite(
      collapseWhitespace,
    ),
    issuedOn: createPastDateSchema(today),
    institution: createTextSchema(MAX_LENGTHS.institution),
    documentNumber: createTextSchema(MAX_LENGTHS.documentNumber),
    scanUri: z.string().nullable(),
  });
}

function buildFormValues(record: EducationRecord | undefined): EducationFormValues {
  return {
    kind: record?.kind ?? 'diploma',
    title: record?.title ?? '',
    issuedOn: record?.issuedOn ?? '',
    institution: record?.institution ?? '',
    documentNumber: record?.documentNumber ?? '',
    scanUri: record?.scanUri ?? null,
  };
}
