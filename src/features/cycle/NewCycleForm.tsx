import { zodResolver } from '@hookform/resolvers/zod';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormDateField } from '@/components/ui/form/FormDateField';
import { useFieldSchemas } from '@/components/ui/form/useFieldSchemas';
import { useFormExit } from '@/components/ui/form/useFormExit';
import { FormScreen } from '@/components/ui/FormScreen';
import { Text } from '@/components/ui/Text';
import { useConfirmation } from '@/components/ui/useConfirmation';
import { useFormSave } from '@/components/useFormSave';
import { useToday } from '@/data/useToday';
import { type DateRange, isDateInRange } from '@/domain/dates';
import type { Person } from '@/domain/models';
import { buildCycleChange, getNewCycleStartRange } from '@/domain/newCycle';
import { useFormatters } from '@/lib/format/useFormatters';

import { CycleChangePreview } from './CycleChangePreview';
import { useSaveCycleChange } from './useSaveCycleChange';

export function NewCycleForm({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation(['cycle', 'common']);
  const { formatFullDate } = useFormatters();
  const today = useToday();
  const requestConfirmation = useConfirmation();
  const saveChange = useSaveCycleChange(person);
  const { isSaving, errorMessage, attemptSave } = useFormSave();

  const startRange = getNewCycleStartRange(person, today);
  const canStartToday = isDateInRange(today, startRange);
  const dateSchema = useStartDateSchema(startRange);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ startDate: dateSchema })),
    defaultValues: { startDate: canStartToday ? today : '' },
    mode: 'onTouched',
  });
  const { closeForm } = useFormExit(formState.isDirty);
  const validStartDate = dateSchema.safeParse(useWatch({ control, name: 'startDate' })).data;

  const submitForm = handleSubmit(async ({ startDate }) => {
    const change = buildCycleChange(person, startDate);
    const isConfirmed = await requestConfirmation({
      icon: CalendarSync,
      title: t('form.confirmTitle', { date: formatFullDate(startDate) }),
      message: t('form.confirmMessage', {
        name: person.displayLabel,
        date: formatFullDate(change.closedCycle.endDate),
      }),
      confirmLabel: t('form.confirm'),
    });

    if (isConfirmed) {
      await attemptSave(() => saveChange(change).then(closeForm));
    }
  });

  return (
    <FormScreen
      title={t('form.title')}
      subtitle={t('common:forPerson', { name: person.displayLabel })}
      error={errorMessage}
      footer={<Button label={t('startNew')} isLoading={isSaving} onPress={submitForm} />}
    >
      <FormDateField
        control={control}
        name="startDate"
        label={t('form.dateLabel')}
        hint={t('form.dateHint')}
        minDate={startRange.startDate}
        maxDate={startRange.endDate}
        shortcut={canStartToday ? { label: t('common:today'), date: today } : undefined}
      />
      {validStartDate ? <CycleChangePreview person={person} startDate={validStartDate} /> : null}
      <Text variant="caption" color="secondary">
        {t('form.kept')}
      </Text>
    </FormScreen>
  );
}

function useStartDateSchema({ startDate, endDate }: DateRange): z.ZodString {
  const { t } = useTranslation('cycle');
  const { formatFullDate } = useFormatters();
  const { createDateSchema } = useFieldSchemas();

  return createDateSchema()
    .refine((date) => date >= startDate, t('form.tooEarly', { date: formatFullDate(startDate) }))
    .refine((date) => date <= endDate, t('form.tooLate', { date: formatFullDate(endDate) }));
}
