import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  DOCUMENT_NUMBER_INPUT_PROPS,
  NEXT_INPUT_PROPS,
  TITLE_INPUT_PROPS,
} from '@/components/recordInputProps';
import { FormDateField } from '@/components/ui/form/FormDateField';
import { FormSelectField } from '@/components/ui/form/FormSelectField';
import { FormTextField } from '@/components/ui/form/FormTextField';
import { useToday } from '@/data/useToday';

import { EDUCATION_APPEARANCE, EDUCATION_KINDS } from './educationKinds';
import type { EducationFormValues } from './useEducationForm';

export function EducationFields({
  form,
}: {
  form: UseFormReturn<EducationFormValues>;
}): ReactElement {
  const { t } = useTranslation('education');
  const today = useToday();
  const { control } = form;

  const kindOptions = EDUCATION_KINDS.map((kind) => ({
    ...EDUCATION_APPEARANCE[kind],
    value: kind,
    label: t(`kinds.${kind}`),
    description: t(`descriptions.${kind}`),
  }));

  return (
    <>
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
    </>
  );
}
