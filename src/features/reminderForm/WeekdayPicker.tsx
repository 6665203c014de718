import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReminderLabels } from '@/components/reminders/useReminderLabels';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useToday } from '@/data/useToday';
import { addDaysToDate, type DateString } from '@/domain/dates';

interface WeekdayPickerProps {
  /** Any date on the selected weekday. */
  value: DateString;
  /** Receives the first date on the chosen weekday, from today on. */
  onChange: (date: DateString) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactElement {
  const { t } = useTranslation('reminders');
  const { formatShortWeekday } = useReminderLabels();
  const today = useToday();

  const dates = Array.from({ length: 7 }, (_, index) => addDaysToDate(today, index)).sort(
    (first, second) => getWeekday(first) - getWeekday(second),
  );

  return (
    <Field label={t('form.weekday')}>
      <SegmentedControl
        label={t('form.weekday')}
        options={dates.map((date) => ({ value: date, label: formatShortWeekday(parseISO(date)) }))}
        value={dates.find((date) => getWeekday(date) === getWeekday(value))}
        onChange={onChange}
      />
    </Field>
  );
}

function getWeekday(date: DateString): number {
  return getISODay(parseISO(date));
}
