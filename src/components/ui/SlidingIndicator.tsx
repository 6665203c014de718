import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { motion } from '@/lib/theme/tokens';

import { useTimingValue } from './useTimingValue';

interface SlidingIndicatorProps {
  index: number;
  count: number;
  style: StyleProp<ViewStyle>;
}

/** The highlight behind the selected one of `count` equal columns. */
export function SlidingIndicator({ index, count, style }: SlidingIndicatorProps): ReactElement {
  const leftPercent = useTimingValue((index / count) * 100, motion.stateMs);
  const positionStyle = useAnimatedStyle(() => ({ left: `${leftPercent.get()}%` }));

  return (
    <Animated.View style={[styles.column, { width: `${100 / count}%` }, positionStyle]}>
      <View style={[styles.highlight, style]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, bottom: 0 },
  highlight: { flex: 1 },
});
