import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { AppRegistry, AppState } from 'react-native';
import '../index';
import {
  advanceTime,
  openLiveCamera,
  pressControls,
  readSwatches,
  renderRoot,
  typeText
} from './support/appDriver';
import { STRIPE_COLORS } from './support/bitmaps';
import { nativeModules } from './support/nativeModules';

jest.mock('react-native/Libraries/ReactNative/AppRegistry', () => ({
  AppRegistry: { registerComponent: jest.fn() }
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./support/nativeModules').nativeModules.fileSystem
);
jest.mock(
  'expo-image-manipulator/src/NativeImageManipulatorModule',
  () => require('./support/nativeModules').nativeModules.manipulator
);
jest.mock(
  'expo-camera/build/ExpoCamera',
  () => require('./support/nativeModules').NativeCameraView
);
jest.mock(
  'expo-camera/build/ExpoCameraManager',
  () => require('./support/nativeModules').nativeModules.cameraManager
);
// The package's `exports` map hides this module, so it is mocked by path.
jest.mock(
  '../node_modules/@react-native-google-signin/google-signin/lib/module/spec/NativeGoogleSignin',
  () => ({ NativeModule: { getConstants: () => ({}) } })
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

test('the phone entry point captures a palette and saves it with its photo', async () => {
  AppState.currentState = 'active';
  const [, getRoot] = AppRegistry.registerComponent.mock.lastCall;
  const Root = getRoot();
  await renderRoot(<Root />);

  await openLiveCamera();
  expect(readSwatches().sort()).toEqual([...STRIPE_COLORS].sort());
  await pressControls('Save Palette');
  await typeText('Palette name', 'Park');
  await pressControls('Save', 'Back');
  await advanceTime();

  expect(screen.getByLabelText('Park, 5 colours, Today')).toBeOnTheScreen();
  expect((await AsyncStorage.getAllKeys()).map((key) => key.split('/')[0]).sort()).toEqual([
    'palettes',
    'photos'
  ]);
  expect(nativeModules.fileSystem.listDocumentFiles()).toHaveLength(2);
  expect(nativeModules.manipulator.unreleasedRefs.size).toBe(0);
});
