import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { FILING_LEAD_DAYS, type Readiness } from '@/domain/readiness';
import { useFormatters } from '@/lib/format/useFormatters';

export function Schedule({ readiness }: { readiness: Readiness }): ReactElement {
  const { t } = useTranslation(['readiness', 'common']);
  const { formatFullDate } = useFormatters();
  const { pace, missingPoints, filingDate, daysUntilFiling, progress } = readiness;
  const isFilingOverdue = daysUntilFiling < 0;

  return (
    <ListGroup title={t('schedule.title')}>
      {pace && (
        <ListRow
          icon={Gauge}
          title={t(pace.pointsPerMonth ? 'schedule.monthlyPace' : 'schedule.finalPace', {
            points: t('common:points', { count: pace.pointsPerMonth ?? missingPoints }),
          })}
          subtitle={t('schedule.paceHint', { date: formatFullDate(pace.deadline) })}
        />
      )}
      <ListRow
        icon={CalendarCheck}
        tone={isFilingOverdue ? 'danger' : 'primary'}
        title={t(isFilingOverdue ? 'schedule.fileNow' : 'schedule.fileBy', {
          date: formatFullDate(filingDate),
        })}
        subtitle={t('schedule.filingHint', {
          dayCount: FILING_LEAD_DAYS,
          date: formatFullDate(progress.endDate),
        })}
      />
    </ListGroup>
  );
}
