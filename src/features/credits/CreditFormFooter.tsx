import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';

import type { CreditFormModel } from './useCreditForm';

interface CreditFormFooterProps {
  model: CreditFormModel;
  isEditing: boolean;
  isBatch: boolean;
  hasNextPhoto: boolean;
}

export function CreditFormFooter({
  model,
  isEditing,
  isBatch,
  hasNextPhoto,
}: CreditFormFooterProps): ReactElement {
  const { t } = useTranslation(['credits', 'common']);
  const { form, picker, submitForm, finishEntry } = model;
  const isDisabled = picker.isBusy || form.formState.isSubmitting;

  const secondaryAction = isBatch
    ? { label: t('batch.skip'), onPress: finishEntry }
    : { label: t('saveAndAdd'), onPress: () => submitForm({ shouldAddAnother: true }) };

  return (
    <ButtonRow>
      {!isEditing && <Button variant="secondary" isDisabled={isDisabled} {...secondaryAction} />}
      <Button
        label={t(hasNextPhoto ? 'batch.saveAndNext' : 'common:actions.save')}
        isDisabled={isDisabled}
        onPress={() => submitForm()}
      />
    </ButtonRow>
  );
}
