import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import type { Tone } from '@/lib/theme/palettes';
import { useTheme } from '@/lib/theme/useTheme';

import { calculateProgressFraction } from './progressFraction';
import { useTimingValue } from './useTimingValue';

interface ProgressBarProps {
  value: number;
  max: number;
  tone?: Tone;
  /** The name that screen readers announce. Omit it when adjacent text states the same figures. */
  label?: string;
}

export function ProgressBar({
  value,
  max,
  tone = 'primary',
  label,
}: ProgressBarProps): ReactElement {
  const { tones, motion } = useTheme();
  const styles = useStyles();
  const percent = calculateProgressFraction(value, max) * 100;
  const animatedPercent = useTimingValue(percent, motion.progressMs);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));

  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: tones[tone].bar }, fillStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: { height: 8, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radii.pill },
}));
