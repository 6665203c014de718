import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

/** A shared value that animates to each new `target`. Reanimated skips the animation under reduced motion. */
export function useTimingValue(target: number, durationMs: number): SharedValue<number> {
  const value = useSharedValue(target);

  useEffect(() => {
    value.set(withTiming(target, { duration: durationMs, easing: Easing.out(Easing.cubic) }));
  }, [durationMs, target, value]);

  return value;
}
