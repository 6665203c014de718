import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import { useSheet } from '@/components/ui/useSheet';
import type { DateRange } from '@/domain/dates';
import { useFormatters } from '@/lib/format/useFormatters';

import { DateRangeForm, type DateRangeFormProps } from './DateRangeForm';
import { FilterChip } from './FilterChip';

export function DateFilterChip({ person, dateRange, onChange }: DateRangeFormProps): ReactElement {
  const { t } = useTranslation(['catalog', 'common']);
  const selectionLabel = useDateRangeLabel(dateRange);
  const sheet = useSheet();

  function applyDateRange(newRange: Partial<DateRange>): void {
    sheet.close();
    onChange(newRange);
  }

  const clearAction = { label: t('common:actions.clear'), onPress: () => applyDateRange({}) };

  return (
    <>
      <FilterChip title={t('filters.dates')} selectionLabel={selectionLabel} onPress={sheet.open} />
      <Sheet
        {...sheet.props}
        title={t('filters.dates')}
        subtitle={t('filters.datesHint')}
        headerAction={selectionLabel ? clearAction : undefined}
      >
        <DateRangeForm person={person} dateRange={dateRange} onChange={applyDateRange} />
      </Sheet>
    </>
  );
}

function useDateRangeLabel({ startDate, endDate }: Partial<DateRange>): string | undefined {
  const { t } = useTranslation('catalog');
  const { formatDate, formatDateRange } = useFormatters();

  if (startDate && endDate) {
    return formatDateRange(startDate, endDate);
  }
  if (startDate) {
    return t('filters.fromDate', { date: formatDate(startDate) });
  }

  return endDate ? t('filters.untilDate', { date: formatDate(endDate) }) : undefined;
}
