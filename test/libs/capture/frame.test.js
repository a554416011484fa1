import { createFrame, getFrameViewport, mapMarkerToPoint } from '../../../src/libs/capture/frame';
import { pinPoint } from '../../../src/libs/capture/pinPoint';
import { getPixelRows } from '../../../src/libs/image/pixels';
import { createStripedBitmap } from '../../support/bitmaps';
import { createTestDevice } from '../../support/testDevice';

const VIEW_SIZE = { width: 400, height: 800 };

function captureFrame(bitmap, device = createTestDevice()) {
  return createFrame(
    device.manipulator.createImageRef(bitmap),
    VIEW_SIZE,
    device.services.pixelReader
  );
}

test('only the part of the picture that the preview shows is analysed', async () => {
  const { image } = await captureFrame(
    createStripedBitmap(['#FF0000', '#00FF00', '#0000FF'], 1500, 1501)
  );
  const [row] = getPixelRows(image, { x: 0, y: 0, width: 64, height: 1 });

  // The preview shows the middle half, of which the green third is two thirds.
  expect(row.filter((hex) => hex === '#00FF00').length / 64).toBeCloseTo(2 / 3, 1);
});

test('a landscape picture is cropped to the turned preview', async () => {
  const frame = await captureFrame(createStripedBitmap(undefined, 1920, 1080));

  expect(frame).toMatchObject({
    isLandscape: true,
    crop: { x: 0, y: 60, width: 1920, height: 960 }
  });
});

test('a frozen landscape picture is shown whole', async () => {
  const frame = await captureFrame(createStripedBitmap(undefined, 1600, 800));

  expect(getFrameViewport(frame, VIEW_SIZE)).toEqual({ scale: 0.25, x: 0, y: 300 });
});

test('a frozen portrait marker is where the live one was', async () => {
  const frame = await captureFrame(createStripedBitmap(undefined, 1080, 1600));

  expect(
    mapMarkerToPoint({ x: 0.25, y: 0.5 }, frame.crop, getFrameViewport(frame, VIEW_SIZE))
  ).toEqual({ x: 100, y: 400 });
});

test('the picture is released with its last reference', async () => {
  const device = createTestDevice();
  const frame = await captureFrame(createStripedBitmap(), device);
  frame.retain();
  frame.release();
  expect(device.manipulator.unreleasedRefs.size).toBe(1);

  frame.release();
  expect(device.manipulator.unreleasedRefs.size).toBe(0);
});

test('the picture is released when its analysis fails', async () => {
  const device = createTestDevice();
  jest.spyOn(device.services.pixelReader, 'readPixels').mockRejectedValue(new Error('Read failed'));

  await expect(captureFrame(createStripedBitmap(), device)).rejects.toThrow('Read failed');
  expect(device.manipulator.unreleasedRefs.size).toBe(0);
});

test('a point under the controls is pinned to the nearest clear point', () => {
  const bounds = { left: 20, right: 380, top: 100, bottom: 500 };

  expect(pinPoint({ x: 50, y: 700 }, bounds)).toEqual({ x: 50, y: 500, isPinned: true });
});
