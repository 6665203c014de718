import { useTranslation } from 'react-i18next';

import { type DateString, isDateInRange } from '@/domain/dates';
import type { CycleProgress } from '@/domain/progress';

/** Names the cycle year that a course ending on `endDate` counts for, unless it is the current one. */
export function useCountedYearLabel(
  endDate: DateString,
  progress: CycleProgress,
): string | undefined {
  const { t } = useTranslation('catalog');
  const year = progress.years.find((candidate) => isDateInRange(endDate, candidate));

  if (!year) {
    return t('course.outsideCycle');
  }

  return year === progress.currentYear
    ? undefined
    : t('course.countsForYear', { yearNumber: year.yearNumber });
}
