import { useTranslation } from 'react-i18next';

import { useToday } from '@/data/useToday';
import { calculateCycleEnd, CYCLE_YEAR_COUNT, listCycleYears } from '@/domain/cycle';
import { type DateString, isDateInRange } from '@/domain/dates';
import { useFormatters } from '@/lib/format/useFormatters';

/** Describes where today falls in the cycle that starts on `cycleStart`: "Year 3 of 5, ends 14 Mar 2029". */
export function useCycleDescription(cycleStart: DateString): { text: string; isActive: boolean } {
  const { t } = useTranslation('person');
  const { formatFullDate } = useFormatters();
  const today = useToday();

  const cycle = { startDate: cycleStart, endDate: calculateCycleEnd(cycleStart) };
  const currentYear = listCycleYears(cycle).find((year) => isDateInRange(today, year));
  const date = formatFullDate(cycle.endDate);

  if (currentYear) {
    const text = t('cycle.active', {
      year: currentYear.yearNumber,
      yearCount: CYCLE_YEAR_COUNT,
      date,
    });

    return { text, isActive: true };
  }

  const text =
    today < cycleStart
      ? t('cycle.notStarted', { date: formatFullDate(cycleStart) })
      : t('cycle.ended', { date });

  return { text, isActive: false };
}
