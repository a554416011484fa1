import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { mapPointToPixel } from '../../libs/image/viewport';

// A touch is a drag from this distance. The tap allows more, so that every touch is one of them.
const DRAG_DISTANCE = 10;
const TAP_DISTANCE = 2 * DRAG_DISTANCE;
const MAX_HOLD_MS = 600_000;

/** One finger shows the loupe, and its release calls `onSample(pixel)`. A second one cancels. */
export function useSampleGestures({ viewport, imageSize, loupe, isEnabled, onSample }) {
  const { touchPoint, moveLoupe, hideLoupe } = loupe;
  const isCancelled = useSharedValue(false);

  function trackTouch({ allTouches: [{ x, y }] }) {
    'worklet';
    if (isCancelled.get()) return;
    touchPoint.set({ x, y });
    scheduleOnRN(moveLoupe, mapPointToPixel({ x, y }, viewport.get(), imageSize));
  }

  function sampleAtTouch(_, isSuccess) {
    'worklet';
    if (!isSuccess || isCancelled.get()) return;
    scheduleOnRN(onSample, mapPointToPixel(touchPoint.get(), viewport.get(), imageSize));
  }

  const drag = Gesture.Pan()
    .enabled(isEnabled)
    .minDistance(DRAG_DISTANCE)
    .onTouchesDown((event) => {
      isCancelled.set(event.numberOfTouches > 1);
      if (isCancelled.get()) scheduleOnRN(hideLoupe);
      else trackTouch(event);
    })
    .onTouchesMove(trackTouch)
    .onEnd(sampleAtTouch)
    .onFinalize(() => scheduleOnRN(hideLoupe));

  const tap = Gesture.Tap()
    .enabled(isEnabled)
    .maxDistance(TAP_DISTANCE)
    .maxDuration(MAX_HOLD_MS)
    .onEnd(sampleAtTouch);

  return { drag, tap };
}
