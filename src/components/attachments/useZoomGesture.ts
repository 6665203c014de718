import { useWindowDimensions, type ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motion } from '@/lib/theme/tokens';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const TIMING = { duration: motion.stateMs };

type Transform = Record<'scale' | 'x' | 'y', number>;

interface ZoomGesture {
  gesture: ComposedGesture;
  zoomStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  zoomBy: (factor: number) => void;
}

/** Pinch, drag and double tap for a view that fills the window. */
export function useZoomGesture(): ZoomGesture {
  const { width, height } = useWindowDimensions();
  const transform = useSharedValue<Transform>({ scale: 1, x: 0, y: 0 });

  function clampOffset({ scale, x, y }: Transform): Transform {
    'worklet';
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;

    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  // The content under the focal point stays in place.
  function calculateZoom(factor: number, focalX: number, focalY: number): Transform {
    'worklet';
    const current = transform.get();
    const scale = clamp(current.scale * factor, 1, MAX_SCALE);
    const ratio = scale / current.scale;

    return clampOffset({
      scale,
      x: current.x * ratio + (focalX - width / 2) * (1 - ratio),
      y: current.y * ratio + (focalY - height / 2) * (1 - ratio),
    });
  }

  const pinchGesture = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(calculateZoom(scaleChange, focalX, focalY));
  });

  const panGesture = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();

      transform.set(clampOffset({ scale, x: x + changeX, y: y + changeY }));
    });

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const factor = transform.get().scale > 1 ? 1 / MAX_SCALE : DOUBLE_TAP_SCALE;

      transform.set(withTiming(calculateZoom(factor, x, y), TIMING));
    });

  const zoomStyle = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = transform.get();

    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Race(doubleTapGesture, Gesture.Simultaneous(pinchGesture, panGesture)),
    zoomStyle,
    zoomBy: (factor) =>
      transform.set(withTiming(calculateZoom(factor, width / 2, height / 2), TIMING)),
  };
}
