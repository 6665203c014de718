import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { canSplitPoints, formatSplitPoints } from '@/domain/credits';

import type { CreditFormModel } from './useCreditForm';

interface CreditFormFooterProps {
  model: CreditFormModel;
  canSave: boolean;
  isEditing: boolean;
  isBatch: boolean;
  hasNextPhoto: boolean;
}

export function CreditFormFooter({
  model,
  canSave,
  isEditing,
  isBatch,
  hasNextPhoto,
}: CreditFormFooterProps): ReactElement {
  const { t } = useTranslation(['credits', 'common']);
  const { form, picker, submitForm, finishEntry } = model;
  const isDisabled = !canSave || picker.isBusy || form.formState.isSubmitting;
  const points = Number(useWatch({ control: form.control, name: 'points' }));

  const secondaryAction = isBatch
    ? { label: t('batch.skip'), onPress: finishEntry }
    : { label: t('saveAndAdd'), onPress: () => submitForm({ shouldAddAnother: true }) };

  if (!isEditing && canSplitPoints(points)) {
    return (
      <Button
        label={t('split.action', { parts: formatSplitPoints(points) })}
        isDisabled={isDisabled}
        onPress={() => submitForm({ shouldSplit: true })}
      />
    );
  }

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
