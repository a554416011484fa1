import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { createStripedBitmap } from './bitmaps';
import { createFakeFileSystem } from './fakeFileSystem';
import { createFakeManipulator } from './fakeManipulator';

const fileSystem = createFakeFileSystem();
const manipulator = createFakeManipulator(fileSystem);

/** Replacements for native modules, to pass to `jest.mock`. The libraries' JavaScript still runs. */
export const nativeModules = {
  fileSystem,
  manipulator,
  takePicture: jest.fn(async () => manipulator.createImageRef(createStripedBitmap())),
  cameraManager: {
    getCameraPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true }))
  }
};

export function NativeCameraView({ ref, ...props }) {
  const { onCameraReady } = props;
  const { takePicture } = nativeModules;
  // expo-camera calls `takePictureRef` on iOS and `takePicture` on Android.
  useImperativeHandle(ref, () => ({ takePicture, takePictureRef: takePicture }));
  useEffect(() => onCameraReady(), [onCameraReady]);
  return <View testID="native-camera" {...props} />;
}
