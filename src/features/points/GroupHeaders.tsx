import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { YearProgress } from '@/domain/progress';
import { useFormatters } from '@/lib/format/useFormatters';
import { spacing } from '@/lib/theme/tokens';

interface YearHeaderProps {
  year: YearProgress;
  target: number;
  isFirst: boolean;
}

export function YearHeader({ year, target, isFirst }: YearHeaderProps): ReactElement {
  const { t } = useTranslation('cycle');
  const { formatFullDateRange } = useFormatters();
  const totalText = `${year.earnedPoints}/${target}`;

  return (
    <View style={[styles.header, isFirst && styles.firstHeader]}>
      <SectionHeader
        title={t('year', { yearNumber: year.yearNumber })}
        detail={formatFullDateRange(year.startDate, year.endDate)}
        trailing={
          year.shortfall === 0 ? (
            <Badge tone="success" icon={Check} label={totalText} />
          ) : (
            <Text variant="rowTitle">{totalText}</Text>
          )
        }
      />
    </View>
  );
}

export function UncountedHeader(): ReactElement {
  const { t } = useTranslation('points');

  return (
    <View style={styles.header}>
      <SectionHeader title={t('uncounted.title')} />
      <Text variant="caption" color="secondary">
        {t('uncounted.message')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.md },
  firstHeader: { paddingTop: 0 },
});
