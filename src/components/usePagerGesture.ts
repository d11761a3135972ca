import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 12;
const OVERSCROLL_FACTOR = 0.25;
/** How far ahead the release velocity is projected when choosing the page. */
const PROJECTION_SEC = 0.2;
// Reanimated skips the spring under Reduce Motion by default.
const SPRING_CONFIG = { stiffness: 300, damping: 32, mass: 1 };

interface PagerGestureOptions {
  selectedIndex: number;
  /** The scroll offset at which the second of the two pages is selected. */
  maxOffset: number;
  onRelease: (index: number) => void;
}

/** Drives a scroll offset that follows a horizontal drag and snaps to one of two pages. */
export function usePagerGesture({ selectedIndex, maxOffset, onRelease }: PagerGestureOptions): {
  gesture: PanGesture;
  offset: SharedValue<number>;
} {
  const offset = useSharedValue(selectedIndex * maxOffset);
  const startOffset = useSharedValue(0);

  useEffect(() => {
    offset.set(withSpring(selectedIndex * maxOffset, SPRING_CONFIG));
  }, [offset, selectedIndex, maxOffset]);

  const gesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      startOffset.set(offset.get());
    })
    .onUpdate(({ translationX }) => {
      const draggedOffset = startOffset.get() - translationX;
      const boundedOffset = clamp(draggedOffset, 0, maxOffset);
      offset.set(boundedOffset + (draggedOffset - boundedOffset) * OVERSCROLL_FACTOR);
    })
    .onEnd(({ translationX, velocityX }) => {
      const projectedOffset = startOffset.get() - translationX - velocityX * PROJECTION_SEC;
      const index = projectedOffset > maxOffset / 2 ? 1 : 0;
      offset.set(withSpring(index * maxOffset, SPRING_CONFIG));
      scheduleOnRN(onRelease, index);
    });

  return { gesture, offset };
}
