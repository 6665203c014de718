import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DOCUMENT_NUMBER_INPUT_PROPS, NEXT_INPUT_PROPS } from '@/components/recordInputProps';
import { Disclosure } from '@/components/ui/Disclosure';
import { FormTextField } from '@/components/ui/form/FormTextField';

import type { CreditFormControls } from './creditFormValues';

interface CreditDetailFieldsProps {
  form: CreditFormControls;
  isInitiallyExpanded: boolean;
}

export function CreditDetailFields({
  form,
  isInitiallyExpanded,
}: CreditDetailFieldsProps): ReactElement {
  const { t } = useTranslation('credits');
  const { control } = form;
  const { errors } = useFormState({ control });

  return (
    <Disclosure
      title={t('fields.details')}
      isInitiallyExpanded={isInitiallyExpanded}
      hasError={Boolean(errors.provider ?? errors.documentNumber)}
    >
      <FormTextField
        control={control}
        name="provider"
        label={t('fields.provider')}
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
    </Disclosure>
  );
}
