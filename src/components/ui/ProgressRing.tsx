import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Circle, G, Svg } from 'react-native-svg';

import type { Tone } from '@/lib/theme/palettes';
import { motion } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

import { calculateProgressFraction } from './progressFraction';
import { useTimingValue } from './useTimingValue';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const STROKE_WIDTH = 14;

interface ArcProps {
  radius: number;
  fraction: number;
  color: string;
}

function Arc({ radius, fraction, color }: ArcProps): ReactElement {
  const circumference = 2 * Math.PI * radius;
  const dashOffset = useTimingValue(circumference * (1 - fraction), motion.progressMs);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  // A round cap would draw an empty arc as a dot.
  const lineCap = fraction > 0 ? 'round' : 'butt';

  return (
    <AnimatedCircle
      r={radius}
      stroke={color}
      strokeLinecap={lineCap}
      strokeDasharray={[circumference, circumference]}
      animatedProps={animatedProps}
    />
  );
}

interface ProgressRingProps {
  value: number;
  /** Drawn after `value`, as a lighter arc. */
  plannedValue?: number;
  max: number;
  /** The ring's figures as a sentence, which screen readers announce in place of `children`. */
  label: string;
  tone?: Tone;
  size?: number;
  children?: ReactNode;
}

export function ProgressRing({
  value,
  plannedValue = 0,
  max,
  label,
  tone = 'primary',
  size = 136,
  children,
}: ProgressRingProps): ReactElement {
  const { colors, tones } = useTheme();
  const radius = (size - STROKE_WIDTH) / 2;
  const plannedFraction =
    plannedValue > 0 ? calculateProgressFraction(value + plannedValue, max) : 0;

  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <G
          fill="none"
          strokeWidth={STROKE_WIDTH}
          transform={`translate(${size / 2} ${size / 2}) rotate(-90)`}
        >
          <Circle r={radius} stroke={colors.track} />
          <Arc radius={radius} fraction={plannedFraction} color={colors.planned} />
          <Arc
            radius={radius}
            fraction={calculateProgressFraction(value, max)}
            color={tones[tone].bar}
          />
        </G>
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center', padding: STROKE_WIDTH },
});
