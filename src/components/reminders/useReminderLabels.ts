import { useTranslation } from 'react-i18next';

import { useToday } from '@/data/useToday';
import { countDaysBetween, toDateString } from '@/domain/dates';
import type { ReminderForecast } from '@/domain/reminderForecast';
import { BREAK_DELAY_MINUTES } from '@/domain/reminderPresets';
import { parsePeriod } from '@/domain/reminderRule';
import { useFormatters } from '@/lib/format/useFormatters';

/** In the order of `Date.getDay`. */
const WEEKDAY_KEYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

interface ReminderLabels {
  /** "Every 2 weeks". */
  formatPreset: (preset: string) => string;
  /** "Mon". */
  formatShortWeekday: (date: Date) => string;
  /** "Tomorrow, 09:00", or why the reminder will not fire. */
  formatForecast: (forecast: ReminderForecast) => string;
}

export function useReminderLabels(): ReminderLabels {
  const { t } = useTranslation('reminders');
  const { formatDateTime, formatTime } = useFormatters();
  const today = useToday();

  function formatPreset(preset: string): string {
    const period = parsePeriod(preset);

    if (!period) {
      return preset === 'afterDelay'
        ? t('presets.afterDelay', { minutes: BREAK_DELAY_MINUTES })
        : t('presets.once');
    }

    const { count, unit } = period;

    return count === 1 ? t(`everyUnit.${unit}`) : t(`everyCount.${unit}`, { count });
  }

  function formatShortWeekday(date: Date): string {
    return t(`weekdays.${WEEKDAY_KEYS[date.getDay()] ?? 'sun'}`);
  }

  function formatForecast({
    occurrences: [next],
    inactiveReason = 'disabled',
  }: ReminderForecast): string {
    if (!next) {
      return t(`inactive.${inactiveReason}`);
    }

    const dayCount = countDaysBetween(today, toDateString(next.firesAt));

    if (dayCount > 1) {
      return `${formatShortWeekday(next.firesAt)}, ${formatDateTime(next.firesAt)}`;
    }

    return t(dayCount === 1 ? 'firingTime.tomorrow' : 'firingTime.today', {
      time: formatTime(next.firesAt),
    });
  }

  return { formatPreset, formatShortWeekday, formatForecast };
}
