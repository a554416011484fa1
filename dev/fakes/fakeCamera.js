import { useEffect, useEffectEvent } from 'react';

const SLOW_CAPTURE_MS = 2500;

const createPendingPromise = () => new Promise(() => {});

/**
 * The camera service over `sensor`: `{ SensorView, startSensor(), readPicture() }`.
 * `mode` can be changed on the result. It is null, "denied", "requesting" (the prompt stays open),
 * "starting" (never ready), "failed" (a mount error) or "slow" (2.5 s a capture).
 */
export function createFakeCamera({ sensor, mode = null }) {
  function Preview({ style, zoomFactor, isTorchOn, onReady, onError }) {
    const reportResult = useEffectEvent(() => {
      if (camera.mode === 'failed') onError({ message: 'Fake camera mode is "failed"' });
      else if (camera.mode !== 'starting') onReady();
    });

    useEffect(() => {
      sensor.startSensor().then(() => reportResult());
    }, []);

    if (camera.mode === 'starting') return null;
    return <sensor.SensorView style={style} zoomFactor={zoomFactor} isTorchOn={isTorchOn} />;
  }

  const camera = {
    mode,
    Preview,

    getPermission: async () => ({
      granted: camera.mode !== 'denied' && camera.mode !== 'requesting',
      canAskAgain: camera.mode !== 'denied'
    }),

    requestPermission: () =>
      camera.mode === 'requesting' ? createPendingPromise() : camera.getPermission(),

    async capturePicture() {
      if (camera.mode === 'denied') throw new Error('Cannot capture: fake camera mode is "denied"');
      if (camera.mode === 'slow')
        await new Promise((resolve) => setTimeout(resolve, SLOW_CAPTURE_MS));
      return sensor.readPicture();
    }
  };
  return camera;
}
