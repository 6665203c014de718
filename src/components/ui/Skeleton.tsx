import { type ReactElement, useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { Theme } from '@/lib/theme/themes';
import { useTheme } from '@/lib/theme/useTheme';

const PULSE_MS = 800;
const MIN_OPACITY = 0.45;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof Theme['radii'];
}

export function Skeleton({
  width = '100%',
  height = 14,
  radius = 'small',
}: SkeletonProps): ReactElement {
  const { colors, radii } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radii[radius], backgroundColor: colors.track },
        pulseStyle,
      ]}
    />
  );
}
