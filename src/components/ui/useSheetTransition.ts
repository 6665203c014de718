import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@/lib/theme/tokens';

import type { SheetVisibility } from './useSheet';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

type AnimatedViewStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>;

interface SheetTransition {
  scrimStyle: AnimatedViewStyle;
  panelStyle: AnimatedViewStyle;
  swipeGesture: PanGesture;
}

/** Slides a sheet between its open position and `hiddenOffset`, and closes it on a downward swipe. */
export function useSheetTransition(
  { isOpen, onClose }: SheetVisibility,
  hiddenOffset: number,
): SheetTransition {
  const offset = useSharedValue(hiddenOffset);
  const scrimStyle = useAnimatedStyle<ViewStyle>(() => ({
    opacity: 1 - offset.get() / hiddenOffset,
  }));
  const panelStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  useEffect(() => {
    offset.set(
      withTiming(isOpen ? 0 : hiddenOffset, {
        duration: motion.sheetMs,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [hiddenOffset, isOpen, offset]);

  const swipeGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => {
      offset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }) => {
      offset.set(withTiming(0, { duration: motion.stateMs }));

      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
    });

  return { scrimStyle, panelStyle, swipeGesture };
}
