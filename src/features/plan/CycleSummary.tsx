import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { openEarlierCreditForm } from '@/components/navigation/openCreditForm';
import { PersonStatusBadge } from '@/components/PersonStatusBadge';
import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Column';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useToday } from '@/data/useToday';
import type { DateString } from '@/domain/dates';
import type { Person } from '@/domain/models';
import { calculatePersonStatus } from '@/domain/personStatus';
import type { CycleProgress, YearProgress } from '@/domain/progress';
import { useFormatters } from '@/lib/format/useFormatters';
import type { Tone } from '@/lib/theme/palettes';

interface CycleSummaryProps {
  person: Person;
  progress: CycleProgress;
}

export function CycleSummary({ person, progress }: CycleSummaryProps): ReactElement {
  const { t } = useTranslation('plan');
  const { formatFullDate, formatFullDateRange } = useFormatters();
  const today = useToday();
  const status = calculatePersonStatus(person, progress, today);
  const { earnedPoints, cycleTarget, yearlyTarget, shortfall, currentYear } = progress;

  return (
    <Column gap="sm">
      <Row justify="space-between" align="flex-start">
        <Row wrap style={styles.shrinkable}>
          <Text variant="rowTitle">{t('cycle.total', { earnedPoints, cycleTarget })}</Text>
          <PersonStatusBadge status={status} />
        </Row>
        <TextButton
          isInline
          label={t('cycle.readiness')}
          trailingIcon={ChevronRight}
          onPress={() => router.navigate('/readiness')}
        />
      </Row>

      <Row gap="xs">
        {progress.years.map((year) => (
          <Column key={year.yearNumber} flex={1}>
            <ProgressBar
              value={year.earnedPoints}
              max={yearlyTarget}
              tone={getYearTone(year, today)}
              label={t('cycle.yearLabel', { ...year, yearlyTarget })}
            />
          </Column>
        ))}
      </Row>

      {currentYear ? (
        <Column>
          <Text variant="caption" color="secondary">
            {t(shortfall > 0 ? 'cycle.remaining' : 'cycle.met', {
              shortfall,
              date: formatFullDate(progress.endDate),
            })}
          </Text>
          <Text variant="caption" color="secondary">
            {t('cycle.yearDates', {
              yearNumber: currentYear.yearNumber,
              dates: formatFullDateRange(currentYear.startDate, currentYear.endDate),
            })}
          </Text>
        </Column>
      ) : (
        <Text variant="caption" color="secondary">
          {formatFullDateRange(progress.startDate, progress.endDate)}
        </Text>
      )}

      {status === 'noRecords' && (
        <Banner
          tone="primary"
          message={t('cycle.noRecords')}
          actions={[
            { label: t('cycle.addEarlier'), onPress: () => openEarlierCreditForm(person.id) },
          ]}
        />
      )}
    </Column>
  );
}

function getYearTone(year: YearProgress, today: DateString): Tone {
  if (year.shortfall === 0) {
    return 'success';
  }

  return year.endDate < today ? 'warning' : 'primary';
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
