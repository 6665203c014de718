import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import { Rect, Svg } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useTimingValue } from '@/components/ui/useTimingValue';
import type { PointTotals } from '@/domain/progress';
import { motion, radii } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

export const PLOT_HEIGHT = 116;

const BAR_WIDTH = 36;
const SEGMENT_GAP = 2;
const MIN_SEGMENT_HEIGHT = 3;

const AnimatedRect = Animated.createAnimatedComponent(Rect);

interface YearBarProps {
  totals: PointTotals;
  target: number;
  heightPerPoint: number;
  labelHeight: number;
}

/** Event points stacked on program points, over a track as tall as the target. */
export function YearBar({
  totals,
  target,
  heightPerPoint,
  labelHeight,
}: YearBarProps): ReactElement {
  const { colors, tones } = useTheme();
  const { programPoints, eventPoints, earnedPoints } = totals;
  const gap = programPoints > 0 && eventPoints > 0 ? SEGMENT_GAP : 0;

  function calculateSegmentHeight(points: number): number {
    return points > 0 ? Math.max(MIN_SEGMENT_HEIGHT, points * heightPerPoint - gap / 2) : 0;
  }

  const programHeight = calculateSegmentHeight(programPoints);
  const eventHeight = calculateSegmentHeight(eventPoints);
  const barHeight = programHeight + gap + eventHeight;
  const targetHeight = target * heightPerPoint;

  // A label that the target line would cross moves above the line.
  const isLabelInsideTrack = barHeight + labelHeight <= targetHeight;
  const labelOffset = useTimingValue(
    isLabelInsideTrack ? barHeight : Math.max(barHeight, targetHeight),
    motion.progressMs,
  );
  const labelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -labelOffset.get() }] }));

  return (
    <View style={styles.plot}>
      <Svg width={BAR_WIDTH} height={PLOT_HEIGHT}>
        <Segment height={targetHeight} color={colors.track} />
        <Segment height={programHeight} color={tones.primary.bar} />
        <Segment offset={programHeight + gap} height={eventHeight} color={tones.event.bar} />
      </Svg>
      <Animated.View style={[styles.label, labelStyle]}>
        {earnedPoints > 0 && (
          <Text variant="label" align="center">
            {earnedPoints}
          </Text>
        )}
      </Animated.View>
    </View>
  );
}

interface SegmentProps {
  /** The distance from the baseline. */
  offset?: number;
  height: number;
  color: string;
}

function Segment({ offset = 0, height, color }: SegmentProps): ReactElement {
  const animatedTop = useTimingValue(PLOT_HEIGHT - offset - height, motion.progressMs);
  const animatedHeight = useTimingValue(height, motion.progressMs);
  const animatedProps = useAnimatedProps(() => ({
    y: animatedTop.get(),
    height: animatedHeight.get(),
  }));

  return (
    <AnimatedRect width={BAR_WIDTH} rx={radii.small} fill={color} animatedProps={animatedProps} />
  );
}

const styles = StyleSheet.create({
  plot: { alignSelf: 'stretch', alignItems: 'center' },
  label: { position: 'absolute', left: 0, right: 0, bottom: SEGMENT_GAP },
});
