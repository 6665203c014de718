import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Line, Svg } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { MAX_FONT_SCALE, Text } from '@/components/ui/Text';
import { useTimingValue } from '@/components/ui/useTimingValue';
import type { CycleProgress, YearProgress } from '@/domain/progress';
import { useFormatters } from '@/lib/format/useFormatters';
import { motion, spacing, typography } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

import { PLOT_HEIGHT, YearBar } from './YearBar';

export function YearChart({ progress }: { progress: CycleProgress }): ReactElement {
  const { t } = useTranslation(['points', 'cycle']);
  const { formatFullDateRange } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const { years, yearlyTarget: target, currentYear } = progress;

  const maxPoints = Math.max(target, ...years.map((year) => year.earnedPoints));
  const heightPerPoint = PLOT_HEIGHT / maxPoints;
  const valueLabelHeight = typography.label.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);

  const targetOffset = useTimingValue((maxPoints - target) * heightPerPoint, motion.progressMs);
  const targetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: targetOffset.get() }] }));

  function describeYear(year: YearProgress): string {
    const dates = formatFullDateRange(year.startDate, year.endDate);

    return t('chart.yearDescription', { ...year, dates, target });
  }

  return (
    <Card variant="summary">
      <Row wrap justify="space-between">
        <Text role="heading" variant="section">
          {t('chart.title')}
        </Text>
        <Row gap="xs">
          <DashedLine style={styles.legendLine} />
          <Text variant="caption" color="secondary">
            {t('chart.target', { target })}
          </Text>
        </Row>
      </Row>
      <Row gap="xs" align="flex-start" style={{ marginTop: valueLabelHeight }}>
        <Animated.View style={[styles.targetLine, targetStyle]}>
          <DashedLine />
        </Animated.View>
        {years.map((year) => (
          <View
            key={year.yearNumber}
            accessible
            role="img"
            aria-label={describeYear(year)}
            style={styles.column}
          >
            <YearBar
              totals={year}
              target={target}
              heightPerPoint={heightPerPoint}
              labelHeight={valueLabelHeight}
            />
            <Text
              variant={year === currentYear ? 'label' : 'caption'}
              color={year === currentYear ? 'text' : 'secondary'}
              align="center"
            >
              {t('cycle:year', { yearNumber: year.yearNumber })}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

function DashedLine({ style }: Pick<ViewProps, 'style'>): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={style}>
      <Svg width="100%" height={1}>
        <Line x2="100%" y1={0.5} y2={0.5} stroke={colors.inputOutline} strokeDasharray={[3, 4]} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: spacing.sm },
  legendLine: { width: 17 },
  targetLine: { position: 'absolute', top: 0, left: 0, right: 0 },
});
