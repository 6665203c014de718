import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PERSON_STATUS_TONES } from '@/components/PersonStatusBadge';
import { Card } from '@/components/ui/Card';
import { StatisticStrip } from '@/components/ui/StatisticStrip';
import { PERSON_STATUSES, type PersonStatus } from '@/domain/personStatus';
import type { StatusCounts } from '@/domain/staff';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { useTheme } from '@/lib/theme/useTheme';

const COLUMN_COUNT = 3;

interface StatusSummaryProps {
  counts: StatusCounts;
  selectedStatuses: ReadonlySet<PersonStatus>;
  onToggle: (status: PersonStatus) => void;
}

export function StatusSummary({
  counts,
  selectedStatuses,
  onToggle,
}: StatusSummaryProps): ReactElement {
  const { t } = useTranslation('cycle');
  const { tones } = useTheme();
  const styles = useStyles();

  const statistics = PERSON_STATUSES.map((status) => ({
    value: counts[status],
    label: t(`status.${status}`),
    tone: counts[status] > 0 ? PERSON_STATUS_TONES[status] : 'neutral',
    isSelected: selectedStatuses.has(status),
    onPress: () => onToggle(status),
  }));

  return (
    <Card variant="summary">
      <StatisticStrip items={statistics.slice(0, COLUMN_COUNT)} />
      <StatisticStrip items={statistics.slice(COLUMN_COUNT)} />
      <View aria-hidden style={styles.bar}>
        {statistics
          .filter(({ value }) => value > 0)
          .map(({ value, label, tone }) => (
            <View
              key={label}
              style={[styles.segment, { flex: value, backgroundColor: tones[tone].bar }]}
            />
          ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: 8, height: 8, borderRadius: radii.pill },
}));
