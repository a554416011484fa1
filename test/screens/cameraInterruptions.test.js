import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  changeDevice,
  launchApp,
  openLiveCamera,
  pressControls,
  readSwatches
} from '../support/appDriver';
import { createTestDevice } from '../support/testDevice';

async function launchCamera(mode = null) {
  const device = createTestDevice();
  device.services.camera.mode = mode;
  await launchApp(device);
  await openLiveCamera();

  async function countCaptures() {
    const startCount = device.sensor.captureCount;
    await advanceTime(1000);
    return device.sensor.captureCount - startCount;
  }

  const setActive = (isActive) => changeDevice(() => device.services.appState.setActive(isActive));
  return { ...device, ...device.services, countCaptures, setActive };
}

test('nothing is captured before the camera is ready', async () => {
  const { countCaptures } = await launchCamera('starting');

  expect(await countCaptures()).toBe(0);
  expect(screen.getByLabelText('Shutter')).toBeDisabled();
});

test('the permission prompt is explained while it is open', async () => {
  await launchCamera('requesting');

  expect(screen.getByText('Allow camera access')).toBeOnTheScreen();
});

test('Open Settings opens the system settings', async () => {
  const { system } = await launchCamera('denied');
  await pressControls('Open Settings');

  expect(system.settingsOpenCount).toBe(1);
});

test('permission granted in Settings takes effect on return', async () => {
  const { camera, setActive } = await launchCamera('denied');
  await setActive(false);
  camera.mode = null;
  await setActive(true);
  await advanceTime(500);

  expect(readSwatches()).toHaveLength(5);
});

test('permission revoked while live shows the explanation', async () => {
  const { camera } = await launchCamera();
  camera.mode = 'denied';
  await advanceTime(6000);

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
});

test('a mount error shows a message, and Try again restarts the camera', async () => {
  const { camera } = await launchCamera('failed');
  expect(screen.getByText("The camera isn't responding")).toBeOnTheScreen();

  camera.mode = null;
  await pressControls('Try again');
  await advanceTime(500);

  expect(readSwatches()).toHaveLength(5);
});

test('a call pauses capture, and its end resumes it', async () => {
  const { countCaptures, setActive } = await launchCamera();
  await setActive(false);
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(await countCaptures()).toBe(0);

  await setActive(true);
  expect(await countCaptures()).toBeGreaterThan(5);
});

test('the frozen state survives backgrounding', async () => {
  const { setActive } = await launchCamera();
  await pressControls('Freeze');
  const swatches = readSwatches();
  await setActive(false);
  await setActive(true);

  expect(screen.getByLabelText('Frozen picture')).toBeOnTheScreen();
  expect(readSwatches()).toEqual(swatches);
});

test('capture stops while frozen', async () => {
  const { countCaptures } = await launchCamera();
  await pressControls('Freeze');

  expect(await countCaptures()).toBe(0);
});

test('capture stops while another screen covers the camera, and resumes after it', async () => {
  const { countCaptures } = await launchCamera();
  await pressControls('Shutter');
  await advanceTime(200);
  await pressControls('References');
  expect(await countCaptures()).toBe(0);

  await pressControls('Back');
  expect(await countCaptures()).toBeGreaterThan(5);
});

test('a shutter tap during a slow capture is stored even if the app then leaves', async () => {
  const { camera, setActive, readRecords } = await launchCamera();
  camera.mode = 'slow';
  await advanceTime(200);
  await pressControls('Shutter');
  await setActive(false);

  expect(readRecords('photos')).toHaveLength(1);
});

test('leaving during a capture releases its late picture', async () => {
  const { camera, manipulator, fileSystem, sensor } = await launchCamera();
  camera.mode = 'slow';
  await advanceTime(200);
  await pressControls('Close');
  const captureCount = sensor.captureCount;
  await advanceTime(3000);

  expect(sensor.captureCount).toBe(captureCount + 1);
  expect(manipulator.unreleasedRefs.size).toBe(0);
  expect(fileSystem.listCachedFiles()).toEqual([]);
});
