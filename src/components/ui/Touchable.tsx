import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { playLightHaptic } from '@/lib/haptics';
import { motion } from '@/lib/theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.5;

// A touch that becomes a scroll within this time shows no feedback. It does not delay `onPress`.
const FEEDBACK_DELAY_MS = 60;

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress?: () => void;
  hasHaptics?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button that shrinks and dims while pressed. */
export function Touchable({
  onPress,
  hasHaptics,
  disabled,
  style,
  ...props
}: TouchableProps): ReactElement {
  const pressProgress = useSharedValue(0);

  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - motion.pressScale) }],
  }));

  function handlePress(): void {
    if (hasHaptics) {
      playLightHaptic();
    }

    onPress?.();
  }

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      unstable_pressDelay={FEEDBACK_DELAY_MS}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: motion.pressMs }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: motion.pressMs }))}
      style={[style, feedbackStyle]}
      {...props}
    />
  );
}
