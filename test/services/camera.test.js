import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { createCameraService } from '../../src/services/camera';
import { nativeModules } from '../support/nativeModules';

jest.mock(
  'expo-camera/build/ExpoCamera',
  () => require('../support/nativeModules').NativeCameraView
);
jest.mock(
  'expo-camera/build/ExpoCameraManager',
  () => require('../support/nativeModules').nativeModules.cameraManager
);

const { Preview, capturePicture, getPermission } = createCameraService();

function renderPreview(props) {
  render(<Preview zoomFactor={1} isTorchOn={false} {...props} />);
  return screen.getByTestId('native-camera').props;
}

test('the preview uses the back camera at 2 megapixels, without the shutter animation', () => {
  expect(renderPreview()).toMatchObject({
    facing: 'back',
    pictureSize: '1920x1080',
    animateShutter: false,
    zoom: 0
  });
});

test('a capture is a silent picture reference, without EXIF or skipProcessing', async () => {
  const ref = createRef();
  renderPreview({ ref });

  expect(await capturePicture(ref.current)).toMatchObject({ width: 886, height: 1920 });
  expect(nativeModules.takePicture).toHaveBeenLastCalledWith({
    pictureRef: true,
    shutterSound: false,
    quality: 1
  });
});

test('the torch reaches the native view', () => {
  expect(renderPreview({ isTorchOn: true }).enableTorch).toBe(true);
});

test('a larger zoom factor gives a larger native zoom, of at most 1', () => {
  const zooms = [1, 2, 4, 8].map((zoomFactor) => renderPreview({ zoomFactor }).zoom);

  expect(zooms).toEqual([...new Set(zooms)].sort());
  expect(zooms.at(-1)).toBeLessThanOrEqual(1);
});

test('a native mount error reaches onError', () => {
  const onError = jest.fn();
  renderPreview({ onError }).onMountError({ nativeEvent: { message: 'Camera in use' } });

  expect(onError).toHaveBeenCalledWith({ message: 'Camera in use' });
});

test('getPermission does not prompt', async () => {
  expect(await getPermission()).toEqual({ granted: false, canAskAgain: true });
  expect(nativeModules.cameraManager.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});
