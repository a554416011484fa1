import { getPixelHex } from '../../src/libs/image/pixels';
import { createCoordinateBitmap } from '../support/bitmaps';
import { createTestDevice } from '../support/testDevice';

function createReader() {
  const { services, manipulator, fileSystem } = createTestDevice();
  const image = manipulator.createImageRef(createCoordinateBitmap(1024, 512));
  return { ...services.pixelReader, image, manipulator, fileSystem };
}

const CROP = { x: 17, y: 34, width: 4, height: 4 };

test('a crop returns the exact pixels of its rectangle', async () => {
  const { readPixels, image } = createReader();

  expect(getPixelHex(await readPixels(image, { crop: CROP }), 0, 0)).toBe('#112200');
});

test('a read leaves no file, and no reference but its source', async () => {
  const { readPixels, image, manipulator, fileSystem } = createReader();
  await readPixels(image, { crop: CROP });

  expect([...manipulator.unreleasedRefs]).toEqual([image]);
  expect(fileSystem.listCachedFiles()).toEqual([]);
});

test('a failed render releases its context', async () => {
  const { renderImage, image, manipulator } = createReader();

  await expect(renderImage('file:///missing.jpg')).rejects.toThrow('Cannot decode');
  expect([...manipulator.unreleasedRefs]).toEqual([image]);
});

test('a large reduction is made in halving steps', async () => {
  const { renderImage, image, manipulator } = createReader();
  const context = manipulator.manipulate(image);
  jest.spyOn(manipulator, 'manipulate').mockReturnValue(context);
  const resize = jest.spyOn(context, 'resize');

  await renderImage(image, { size: { width: 100, height: 100 } });

  expect(resize.mock.calls.map(([{ width }]) => width)).toEqual([512, 256, 128, 100]);
});
