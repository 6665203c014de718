import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { canSplitPoints, formatSplitPoints } from '@/domain/splitGroups';

import type { CreditFormModel } from './useCreditForm';

interface CreditFormFooterProps {
  model: CreditFormModel;
  canSave: boolean;
  isEditing: boolean;
  /** True for a stored split group. */
  isSplit: boolean;
  isBatch: boolean;
  hasNextPhoto: boolean;
}

export function CreditFormFooter({
  model,
  canSave,
  isEditing,
  isSplit,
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

  const saveLabel = t(hasNextPhoto ? 'batch.saveAndNext' : 'common:actions.save');
  const offersSplit = !isSplit && canSplitPoints(points);

  return (
    <ButtonRow>
      {!isEditing && <Button variant="secondary" isDisabled={isDisabled} {...secondaryAction} />}
      <Button
        label={offersSplit ? t('split.action', { parts: formatSplitPoints(points) }) : saveLabel}
        isDisabled={isDisabled}
        onPress={() => submitForm()}
      />
    </ButtonRow>
  );
}
