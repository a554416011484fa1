import { Camera, CameraView } from 'expo-camera';
import { Platform } from 'react-native';

// Sets both the preview and the photo resolution. iOS accepts only its session presets.
const PICTURE_SIZE = '1920x1080';

// expo-camera's `zoom` is a fraction of a maximum that it does not report, so a typical maximum is
// assumed. The fraction is exponential on iOS and linear on Android.
function getZoomFraction(zoomFactor) {
  if (zoomFactor === 1) return 0;
  return Platform.OS === 'ios' ? Math.log(zoomFactor) / Math.log(100) : zoomFactor / 8;
}

function Preview({ ref, style, isTorchOn, zoomFactor, onReady, onError }) {
  return (
    <CameraView
      ref={ref}
      style={style}
      facing="back"
      pictureSize={PICTURE_SIZE}
      animateShutter={false}
      enableTorch={isTorchOn}
      zoom={getZoomFraction(zoomFactor)}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

/**
 * The back camera.
 *
 * - `Preview` fills its `style`. `zoomFactor` is from 1 to 8; `onReady` may be called repeatedly.
 * - `getPermission()` and `requestPermission()` resolve to `{ granted, canAskAgain }`.
 * - `capturePicture(preview)` takes the value of Preview's `ref` and resolves to an image
 *   reference, which the caller releases. Call it only after `onReady`, while the app is active,
 *   one call at a time. On Android it may never settle.
 */
export function createCameraService() {
  return {
    Preview,
    getPermission: Camera.getCameraPermissionsAsync,
    requestPermission: Camera.requestCameraPermissionsAsync,
    capturePicture: (preview) => preview.takePictureAsync({ pictureRef: true, shutterSound: false })
  };
}
