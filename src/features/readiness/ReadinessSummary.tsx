import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PERSON_STATUS_TONES, PersonStatusBadge } from '@/components/PersonStatusBadge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import { AT_RISK_DAYS_LEFT } from '@/domain/personStatus';
import type { Readiness } from '@/domain/readiness';
import { useFormatters } from '@/lib/format/useFormatters';

const RING_SIZE = 112;

// The ring has a fixed size, so larger text would overlap it.
const RING_MAX_FONT_SCALE = 1.3;

interface ReadinessSummaryProps {
  readiness: Readiness;
  onAddEntry: () => void;
}

export function ReadinessSummary({ readiness, onAddEntry }: ReadinessSummaryProps): ReactElement {
  const { t } = useTranslation('readiness');
  const { formatFullDate } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const { status, missingPoints, expectedPoints } = readiness;
  const { earnedPoints, cycleTarget, endDate } = readiness.progress;

  const reasonText = (
    <Text variant="caption" color="secondary">
      {t(`reasons.${getStatusReason(readiness)}`, {
        expectedPoints,
        date: formatFullDate(endDate),
      })}
    </Text>
  );

  return (
    <Card variant="summary">
      <Row wrap gap="lg" justify="center">
        <ProgressRing
          size={RING_SIZE}
          value={earnedPoints}
          max={cycleTarget}
          tone={PERSON_STATUS_TONES[status]}
          label={t('ringLabel', { earnedPoints, cycleTarget })}
        >
          <Text variant="figure" maxFontSizeMultiplier={RING_MAX_FONT_SCALE}>
            {earnedPoints}
          </Text>
          <Text variant="caption" color="secondary" maxFontSizeMultiplier={RING_MAX_FONT_SCALE}>
            {t('ofTarget', { cycleTarget })}
          </Text>
        </ProgressRing>
        <Column gap="xs" align="flex-start" style={styles.texts}>
          <PersonStatusBadge status={status} />
          <Text role="heading" variant="section">
            {missingPoints === 0 ? t('targetsMet') : t('pointsMissing', { count: missingPoints })}
          </Text>
          {!isNarrow && reasonText}
        </Column>
      </Row>
      {isNarrow && reasonText}
      {status === 'noRecords' && (
        <Button variant="tinted" icon={Plus} label={t('recordTraining')} onPress={onAddEntry} />
      )}
    </Card>
  );
}

type StatusReason = 'expired' | 'complete' | 'noRecords' | 'endsSoon' | 'firstYear' | 'expected';

function getStatusReason({ status, daysUntilEnd, expectedPoints }: Readiness): StatusReason {
  if (status === 'expired' || status === 'complete' || status === 'noRecords') {
    return status;
  }
  if (daysUntilEnd <= AT_RISK_DAYS_LEFT) {
    return 'endsSoon';
  }

  return expectedPoints === 0 ? 'firstYear' : 'expected';
}

const styles = StyleSheet.create({ texts: { flexGrow: 1, flexShrink: 1, flexBasis: 120 } });
