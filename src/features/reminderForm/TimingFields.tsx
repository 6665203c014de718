import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useReminderLabels } from '@/components/reminders/useReminderLabels';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { TimeField } from '@/components/ui/TimeField';
import { useToday } from '@/data/useToday';
import {
  applyPreset,
  getDateInputKind,
  isIntradayPreset,
  REMINDER_PRESETS,
  type ReminderTiming,
} from '@/domain/reminderPresets';
import { parsePeriod } from '@/domain/reminderRule';
import { spacing } from '@/lib/theme/tokens';

import type { ReminderFormApi } from './useReminderForm';
import { WeekdayPicker } from './WeekdayPicker';

const SHORTEST_MONTH_DAY_COUNT = 28;

// The two fields share a row when both fit.
const MIN_DATE_WIDTH = 190;
const MIN_TIME_WIDTH = 110;

export function TimingFields({ form }: { form: ReminderFormApi }): ReactElement {
  const { t } = useTranslation('reminders');
  const { formatPreset } = useReminderLabels();
  const { fontScale } = useWindowDimensions();
  const today = useToday();
  const [type, timing] = useWatch({ control: form.control, name: ['type', 'timing'] });
  const errors = useFormState({ control: form.control }).errors.timing;

  // A stored rule may have a period that is not among the presets.
  const presets = [...new Set([...REMINDER_PRESETS[type], timing.preset])];
  const dateInputKind = getDateInputKind(timing.preset);
  const isIntraday = isIntradayPreset(timing.preset);
  const isMonthly = parsePeriod(timing.preset)?.unit === 'month';
  const isLateInMonth = Number(timing.date.slice(8)) > SHORTEST_MONTH_DAY_COUNT;

  function updateTiming(changes: Partial<ReminderTiming>): void {
    form.setValue('timing', { ...timing, ...changes }, { shouldDirty: true });
    form.clearErrors('timing');
  }

  return (
    <>
      <Field label={t('form.preset')}>
        <ChipGroup role="radiogroup" aria-label={t('form.preset')}>
          {presets.map((preset) => (
            <Chip
              key={preset}
              role="radio"
              label={formatPreset(preset)}
              isSelected={preset === timing.preset}
              onPress={() => updateTiming(applyPreset(timing, preset, new Date()))}
            />
          ))}
        </ChipGroup>
      </Field>
      {dateInputKind === 'weekday' && (
        <WeekdayPicker value={timing.date} onChange={(date) => updateTiming({ date })} />
      )}
      {timing.preset !== 'afterDelay' && (
        <View style={styles.fields}>
          {dateInputKind === 'date' && (
            <View style={[styles.field, { flexBasis: MIN_DATE_WIDTH * fontScale }]}>
              <DateField
                label={t(timing.preset === 'once' ? 'form.date' : 'form.startDate')}
                hint={isMonthly && isLateInMonth ? t('form.shortMonths') : undefined}
                error={errors?.date?.message}
                minDate={today}
                value={timing.date}
                onChange={(date) => updateTiming({ date })}
              />
            </View>
          )}
          <View style={[styles.field, { flexBasis: MIN_TIME_WIDTH * fontScale }]}>
            <TimeField
              label={t(isIntraday ? 'form.startTime' : 'form.time')}
              hint={isIntraday ? t('form.quietHours') : undefined}
              error={errors?.time?.message}
              value={timing.time}
              onChange={(time) => updateTiming({ time })}
            />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  field: { flexGrow: 1, flexShrink: 1 },
});
