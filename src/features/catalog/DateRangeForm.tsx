import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FormDateField } from '@/components/ui/form/FormDateField';
import { useFieldSchemas } from '@/components/ui/form/useFieldSchemas';
import { useToday } from '@/data/useToday';
import { getCurrentCycle, listCycleYears } from '@/domain/cycle';
import { addDaysToDate, type DateRange, type DateString, isDateInRange } from '@/domain/dates';
import type { Person } from '@/domain/models';

/** A period that starts today. */
interface DatePreset {
  name: 'nextWeek' | 'nextMonth' | 'nextQuarter' | 'cycleYear';
  endDate: DateString;
}

export interface DateRangeFormProps {
  person: Person | undefined;
  dateRange: Partial<DateRange>;
  onChange: (dateRange: Partial<DateRange>) => void;
}

export function DateRangeForm({ person, dateRange, onChange }: DateRangeFormProps): ReactElement {
  const { t } = useTranslation(['catalog', 'common']);
  const { createDateSchema } = useFieldSchemas();
  const today = useToday();

  const boundSchema = z
    .string()
    .trim()
    .transform((text) => text || undefined)
    .pipe(createDateSchema().optional());
  const schema = z
    .object({ startDate: boundSchema, endDate: boundSchema })
    .refine(({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate, {
      path: ['endDate'],
      error: t('filters.dateOrder'),
    });

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { startDate: dateRange.startDate ?? '', endDate: dateRange.endDate ?? '' },
  });

  return (
    <>
      <ChipGroup>
        {listDatePresets(person, today).map(({ name, endDate }) => (
          <Chip
            key={name}
            label={t(`filters.presets.${name}`)}
            isSelected={dateRange.startDate === today && dateRange.endDate === endDate}
            onPress={() => onChange({ startDate: today, endDate })}
          />
        ))}
      </ChipGroup>
      <FormDateField control={control} name="startDate" label={t('filters.from')} />
      <FormDateField control={control} name="endDate" label={t('filters.until')} />
      <Button label={t('common:actions.apply')} onPress={handleSubmit(onChange)} />
    </>
  );
}

function listDatePresets(person: Person | undefined, today: DateString): DatePreset[] {
  const years = person ? listCycleYears(getCurrentCycle(person)) : [];
  const currentYear = years.find((year) => isDateInRange(today, year));

  // A range includes both of its bounds.
  const presets: DatePreset[] = [
    { name: 'nextWeek', endDate: addDaysToDate(today, 6) },
    { name: 'nextMonth', endDate: addDaysToDate(today, 29) },
    { name: 'nextQuarter', endDate: addDaysToDate(today, 89) },
  ];

  return currentYear ? [...presets, { name: 'cycleYear', endDate: currentYear.endDate }] : presets;
}
