import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Icon } from '@/components/ui/Icon';
import { playLightHaptic } from '@/lib/haptics';
import { sizes, spacing } from '@/lib/theme/tokens';

// Less than a scroll view's touch slop, so the drag starts before scrolling can.
const DRAG_START_DISTANCE = 2;

/** The gesture that moves a dragged row. Over the whole list it would block Android's refresh. */
export function createListGesture(): PanGesture {
  return Gesture.Pan().hitSlop({ right: 0, width: sizes.touchTarget + spacing.xl });
}

/** Screen readers skip the handle, and reorder with "Move up" and "Move down" instead. */
export function DragHandle({ listGesture }: { listGesture: PanGesture }): ReactElement {
  const startDrag = useReorderableDrag();

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(DRAG_START_DISTANCE)
        .simultaneousWithExternalGesture(listGesture)
        .runOnJS(true)
        .onStart(() => {
          playLightHaptic();
          startDrag();
        }),
    [listGesture, startDrag],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden collapsable={false} testID="drag-handle" style={styles.handle}>
        <Icon icon={GripVertical} size={18} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    height: sizes.button,
    marginRight: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
