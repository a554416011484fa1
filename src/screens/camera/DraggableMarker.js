import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MarkerRing, markerStyles } from './MarkerRing';

/**
 * A marker at the view `point`. During a drag the loupe replaces it: `touchPoint` follows the
 * marker's centre, and the marker is hidden until the promise of `onDrop` settles.
 */
export function DraggableMarker({ hex, point, touchPoint, onMove, onDrop, onFinish }) {
  const [isDragging, setIsDragging] = useState(false);
  // The finger's distance from the marker's centre, in window coordinates.
  const grabOffset = useSharedValue({ x: 0, y: 0 });
  const transform = [{ translateX: point.x }, { translateY: point.y }];

  async function finishDrag(dropPoint) {
    if (dropPoint) await onDrop(dropPoint);
    onFinish();
    setIsDragging(false);
  }

  function trackFinger({ absoluteX, absoluteY }) {
    'worklet';
    touchPoint.set({ x: absoluteX - grabOffset.get().x, y: absoluteY - grabOffset.get().y });
    scheduleOnRN(onMove, touchPoint.get());
  }

  const dragGesture = Gesture.Pan()
    .minDistance(2)
    .maxPointers(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      grabOffset.set({ x: absoluteX - point.x, y: absoluteY - point.y });
    })
    .onStart((event) => {
      scheduleOnRN(setIsDragging, true);
      trackFinger(event);
    })
    .onUpdate(trackFinger)
    .onEnd((_, isSuccess) => scheduleOnRN(finishDrag, isSuccess ? touchPoint.get() : null));

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        testID="frozen-marker"
        style={[markerStyles.anchor, { transform, opacity: isDragging ? 0 : 1 }]}
      >
        <MarkerRing hex={hex} isPinned={point.isPinned} />
      </View>
    </GestureDetector>
  );
}
