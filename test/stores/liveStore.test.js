import { createCaptureLoop } from '../../src/libs/capture/captureLoop';
import { createFrame } from '../../src/libs/capture/frame';
import { createStripedBitmap, OTHER_STRIPE_COLORS, STRIPE_COLORS } from '../support/bitmaps';
import { createTestDevice, launchStores } from '../support/testDevice';

const VIEW_SIZE = { width: 393, height: 852 };
const MARKER_LAYOUT = {
  clearArea: { left: 0, right: 1, top: 0.15, bottom: 0.65 },
  spacing: { x: 0.11, y: 0.05 }
};

async function startSession() {
  const device = createTestDevice();
  const stores = await launchStores(device);
  const actions = stores.liveStore.getState();
  actions.setMarkerLayout(MARKER_LAYOUT);
  const captureFrame = async () =>
    createFrame(await device.sensor.readPicture(), VIEW_SIZE, device.services.pixelReader);

  async function showScene(hexColors) {
    device.sensor.bitmap = createStripedBitmap(hexColors);
    actions.addFrame(await captureFrame());
  }

  await showScene(STRIPE_COLORS);
  const getSortedSwatches = () => [...stores.liveStore.getState().swatches].sort();
  return { ...actions, ...stores, device, captureFrame, showScene, getSortedSwatches };
}

test('a frame that changes nothing notifies no subscriber', async () => {
  const { liveStore, showScene } = await startSession();
  const listener = jest.fn();
  liveStore.subscribe(listener);

  await showScene(STRIPE_COLORS);

  expect(listener).not.toHaveBeenCalled();
});

test('a frame that arrives after Freeze is discarded', async () => {
  const { freezeFrame, showScene, getSortedSwatches, device } = await startSession();
  freezeFrame();

  await showScene(OTHER_STRIPE_COLORS);

  expect(getSortedSwatches()).toEqual([...STRIPE_COLORS].sort());
  expect(device.manipulator.unreleasedRefs.size).toBe(1);
});

test('the count re-extracts from the frozen picture', async () => {
  const { freezeFrame, setColorCount, getSortedSwatches } = await startSession();
  setColorCount(3);
  freezeFrame();

  setColorCount(5);

  expect(getSortedSwatches()).toEqual([...STRIPE_COLORS].sort());
});

test.each([
  [2.5, 2.5],
  [100, 8],
  [0.1, 1]
])('a pinch by %d gives the zoom factor %d', async (scale, expected) => {
  const { scaleZoom, liveStore } = await startSession();
  scaleZoom(scale);

  expect(liveStore.getState().zoomFactor).toBe(expected);
});

test('Unfreeze replaces an edited swatch with the scene again', async () => {
  const { freezeFrame, unfreezeFrame, editSwatch, showScene, getSortedSwatches } =
    await startSession();
  freezeFrame();
  editSwatch(0, '#000000', []);
  unfreezeFrame();

  await showScene(STRIPE_COLORS);

  expect(getSortedSwatches()).toEqual([...STRIPE_COLORS].sort());
});

test('a live shutter stores the next frame with its colours, without a capture of its own', async () => {
  const { takePhoto, showScene, photoStore, device } = await startSession();
  const photoPromise = takePhoto();
  await showScene(OTHER_STRIPE_COLORS);
  const photoId = await photoPromise;

  expect([...photoStore.getState().records[photoId].hexColors].sort()).toEqual(
    [...OTHER_STRIPE_COLORS].sort()
  );
  expect(device.sensor.captureCount).toBe(2);
});

test('rapid shutter taps all store a photo while frames keep arriving', async () => {
  const { takePhoto, showScene, photoStore } = await startSession();
  const photoPromises = [];
  for (let frameIndex = 0; frameIndex < 4; frameIndex += 1) {
    photoPromises.push(takePhoto(), takePhoto(), takePhoto());
    await showScene(STRIPE_COLORS);
  }
  await Promise.all(photoPromises);

  expect(Object.keys(photoStore.getState().records)).toHaveLength(12);
});

test('leaving the screen right after the shutter still stores the photo', async () => {
  const { takePhoto, resetSession, photoStore, device } = await startSession();
  const photoPromise = takePhoto();
  resetSession();
  const photoId = await photoPromise;

  expect(photoStore.getState().records[photoId].hexColors).toHaveLength(5);
  expect(device.manipulator.unreleasedRefs.size).toBe(0);
});

test('saving a frozen picture that the shutter stored reuses that photo', async () => {
  const { freezeFrame, takePhoto, keepFrozenPhoto } = await startSession();
  freezeFrame();
  const photoId = await takePhoto();

  expect(await keepFrozenPhoto()).toBe(photoId);
});

test('6,000 frames leave no temporary file, unreleased reference or timer', async () => {
  jest.useFakeTimers();
  const { captureFrame, addFrame, resetSession, device } = await startSession();
  const loop = createCaptureLoop({ captureFrame, onFrame: addFrame, onFailure: jest.fn() });
  loop.start();
  await jest.advanceTimersByTimeAsync(600_300);
  loop.stop();
  resetSession();

  expect(device.sensor.captureCount).toBeGreaterThan(6000);
  expect(device.fileSystem.listCachedFiles()).toEqual([]);
  expect(device.manipulator.unreleasedRefs.size).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
}, 180_000);
