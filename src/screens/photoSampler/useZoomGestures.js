import { Gesture } from 'react-native-gesture-handler';
import { withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../../constants/theme';
import { getFitViewport, panViewport, zoomViewport } from '../../libs/image/viewport';

const DOUBLE_TAP_TIMEOUT_MS = 220;
const DOUBLE_TAP_DISTANCE = 24;

/** Pinch, pan and double tap, which write the shared `viewport` and report it to `onSettle`. */
export function useZoomGestures({ viewport, imageSize, viewSize, panPointerCount, onSettle }) {
  function reportViewport() {
    'worklet';
    scheduleOnRN(onSettle, viewport.get());
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focalPoint = { x: focalX, y: focalY };
      viewport.set(zoomViewport(viewport.get(), scaleChange, focalPoint, imageSize, viewSize));
    })
    .onEnd(reportViewport);

  const pan = Gesture.Pan()
    .minPointers(panPointerCount)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      viewport.set(panViewport(viewport.get(), { x: changeX, y: changeY }, imageSize, viewSize));
    })
    .onEnd(reportViewport);

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDuration(DOUBLE_TAP_TIMEOUT_MS)
    .maxDelay(DOUBLE_TAP_TIMEOUT_MS)
    .maxDistance(DOUBLE_TAP_DISTANCE)
    .onStart(() => {
      const fitViewport = getFitViewport(imageSize, viewSize);
      viewport.set(withTiming(fitViewport, { duration: MOTION_DURATION_MS }));
      scheduleOnRN(onSettle, fitViewport);
    });

  return { pinch, pan, doubleTap };
}
