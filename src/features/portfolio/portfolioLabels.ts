import type { PortfolioPeriod } from '@/domain/portfolio';
import { formatFullDate, formatFullDateRange } from '@/lib/format/formatters';
import { joinDetails } from '@/lib/format/joinDetails';

import type { MissingFile } from './collectFiles';
import type { DocumentContext } from './exportContext';

type Locale = Pick<DocumentContext, 't' | 'language'>;

export function describePeriod(
  { t, language }: Locale,
  period: PortfolioPeriod,
): { label: string; description: string } {
  if (period.type === 'all') {
    return { label: t('periods.all'), description: t('periods.allDescription') };
  }

  return {
    label:
      period.type === 'year'
        ? t('cycle:year', { yearNumber: period.yearNumber })
        : t(`periods.${period.type}`),
    description: formatFullDateRange(period.startDate, period.endDate, language),
  };
}

export function describePerson({ portfolio, specialtyName, t }: DocumentContext): string {
  const { educationLevel, department } = portfolio.person;

  return joinDetails([specialtyName, t(`educationLevels.${educationLevel}`), department]);
}

export function describeMissingFile({ t, language }: Locale, file: MissingFile): string {
  const date = formatFullDate(file.date, language);

  return `${file.title} (${date}): ${t(`missing.reasons.${file.status}`)}`;
}
