import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Column } from '@/components/ui/Column';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import { joinDetails } from '@/lib/format/joinDetails';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

const MAX_RING_FONT_SCALE = 1.15;
// At a larger text size the figures no longer fit beside the ring, and move under it.
const MIN_FIGURES_WIDTH = 118;

interface LegendItem {
  label: string;
  points: number;
  /** The colour of the item's arc, if it has one. */
  color?: string;
}

interface RingSummaryProps {
  period: { earnedPoints: number; shortfall: number };
  periodLabel: string;
  target: number;
  plannedPoints?: number;
  timeLeft?: string;
  legend: LegendItem[];
}

export function RingSummary({
  period: { earnedPoints, shortfall },
  periodLabel,
  target,
  plannedPoints,
  timeLeft,
  legend,
}: RingSummaryProps): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowLayout();
  const isFigureLong = `${earnedPoints}${target}`.length > 4;

  return (
    <Row wrap gap={isNarrow ? 'md' : 'xl'} justify="center">
      <ProgressRing
        value={earnedPoints}
        plannedValue={plannedPoints}
        max={target}
        tone={shortfall === 0 ? 'success' : 'primary'}
        size={isNarrow ? 120 : undefined}
        label={t('ring.label', { earnedPoints, target, period: periodLabel })}
      >
        <Text
          variant={isNarrow || isFigureLong ? 'figure' : 'title'}
          maxFontSizeMultiplier={MAX_RING_FONT_SCALE}
        >
          {earnedPoints}
          <Text
            variant={isFigureLong ? 'label' : 'section'}
            color="secondary"
            maxFontSizeMultiplier={MAX_RING_FONT_SCALE}
          >
            /{target}
          </Text>
        </Text>
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={MAX_RING_FONT_SCALE}>
          {periodLabel}
        </Text>
      </ProgressRing>

      <Column flex={1} gap="sm" style={{ minWidth: MIN_FIGURES_WIDTH * fontScale }}>
        <Column
          accessible
          role="group"
          aria-label={[t('ring.shortfallLabel', { count: shortfall }), timeLeft]
            .filter(Boolean)
            .join(', ')}
        >
          <Text variant="overline" color="secondary">
            {t('ring.shortfall')}
          </Text>
          <Row wrap gap="xs" align="baseline">
            <Text variant="title" color={shortfall === 0 ? 'success' : 'text'}>
              {shortfall}
            </Text>
            <Text variant="caption" color="secondary">
              {joinDetails([t('common:pointsUnit'), !isNarrow && timeLeft])}
            </Text>
          </Row>
          {isNarrow && timeLeft && (
            <Text variant="caption" color="secondary">
              {timeLeft}
            </Text>
          )}
        </Column>
        {legend.map((item) => (
          <LegendRow key={item.label} {...item} />
        ))}
      </Column>
    </Row>
  );
}

function LegendRow({ label, points, color }: LegendItem): ReactElement {
  const styles = useStyles();
  const labelVariant = useIsNarrowLayout() ? 'caption' : 'body';

  return (
    <Row accessible role="group" aria-label={`${label}: ${points}`}>
      {color && <View style={[styles.dot, { backgroundColor: color }]} />}
      <Text variant={labelVariant} style={styles.label}>
        {label}
      </Text>
      <Text variant="section">{points}</Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  label: { flex: 1 },
}));
