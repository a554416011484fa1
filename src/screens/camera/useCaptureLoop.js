import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices, useStores } from '../../hooks/useAppContext';
import { createCaptureLoop } from '../../libs/capture/captureLoop';
import { createFrame } from '../../libs/capture/frame';

/** Sends frames to the live store while `isRunning`. Returns the ref for the camera's Preview. */
export function useCaptureLoop({ viewSize, isRunning, onFailure }) {
  const { appState, camera, pixelReader } = useServices();
  const { addFrame, flushShutter } = useStores().liveStore.getState();
  const previewRef = useRef(null);
  const loopRef = useRef(null);

  const reportFailure = useEffectEvent(onFailure);
  const captureFrame = useEffectEvent(async () => {
    // A capture while inactive crashes iOS, and the render that stops the loop may be pending.
    if (!appState.isActive()) throw new Error('Capture requires an active app');
    return createFrame(await camera.capturePicture(previewRef.current), viewSize, pixelReader);
  });

  useEffect(() => {
    if (!isRunning) return undefined;
    // One loop serves every run of this preview, so a restart waits for the capture in flight.
    loopRef.current ??= createCaptureLoop({
      captureFrame: () => captureFrame(),
      onFrame: addFrame,
      onFailure: () => reportFailure()
    });
    const loop = loopRef.current;
    loop.start();
    return () => {
      loop.stop();
      flushShutter();
    };
  }, [isRunning, addFrame, flushShutter]);

  return previewRef;
}
