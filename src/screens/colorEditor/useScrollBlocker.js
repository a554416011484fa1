import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';

/** Returns `gestures` for a picker control, so that a drag on it never scrolls the screen. */
export function useScrollBlocker() {
  return useMemo(() => [Gesture.Pan().minDistance(0)], []);
}
