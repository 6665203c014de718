import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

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
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('documentNumber')}
      />
      <FormTextField
        control={control}
        name="documentNumber"
        label={t('fields.documentNumber')}
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Disclosure>
  );
}
