import { useTranslation } from 'react-i18next';

import { useToday } from '@/data/useToday';
import { countDaysBetween, toDateString } from '@/domain/dates';
import { useFormatters } from '@/lib/format/useFormatters';

/** Names the local day of an ISO 8601 time: "Today", "Yesterday" or its date. */
export function useDayLabel(time: string): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const ageInDays = countDaysBetween(toDateString(new Date(time)), useToday());

  return [t('today'), t('yesterday')][ageInDays] ?? formatDate(time);
}
