import { screen } from '@testing-library/react-native';
import { changeDevice, launchApp, pressControls } from './support/appDriver';
import { buildPalette, createDeferred } from './support/factories';
import { createTestDevice } from './support/testDevice';

test('the splash stays until the data has loaded', async () => {
  const device = createTestDevice();
  const keys = createDeferred();
  device.services.storage.getAllKeys = () => keys.promise;
  await launchApp(device);
  expect(device.services.system.isSplashVisible).toBe(true);

  await changeDevice(() => keys.resolve([]));
  expect(device.services.system.isSplashVisible).toBe(false);
});

test('a stored appearance reaches the system before the splash is hidden', async () => {
  const firstDevice = await launchApp();
  await pressControls('Settings', 'Dark');
  screen.unmount();

  const device = createTestDevice({ rows: firstDevice.services.storage.rows });
  const { system } = device.services;
  let stateAtHide;
  system.hideSplash = () => (stateAtHide = { ...system });
  await launchApp(device);

  expect(stateAtHide).toMatchObject({ appearance: 'dark', backgroundColor: '#111113' });
});

test('a failed read shows a failure screen, and Try again opens the library', async () => {
  const device = createTestDevice({ palettes: [buildPalette()] });
  device.services.storage.isReadFailing = true;
  await launchApp(device);
  expect(screen.getByText("Couldn't open your library")).toBeOnTheScreen();

  device.services.storage.isReadFailing = false;
  await pressControls('Try again');
  expect(screen.getByText('Park')).toBeOnTheScreen();
});

test('a render error shows a failure screen, and Try again returns to Library', async () => {
  const { services } = await launchApp(createTestDevice({ palettes: [buildPalette()] }));
  Object.defineProperty(services.cloud, 'providerName', {
    get() {
      throw new Error('Render failed');
    }
  });
  // React logs the error that the boundary catches.
  console.error.mockImplementation(() => {});
  await pressControls('Settings');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressControls('Try again');
  expect(screen.getByText('Park')).toBeOnTheScreen();
});
