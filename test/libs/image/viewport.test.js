import * as fc from 'fast-check';
import {
  getFitViewport,
  getVisibleRect,
  mapPointToPixel,
  panViewport,
  zoomViewport
} from '../../../src/libs/image/viewport';
import { sizeArbitrary } from '../../support/arbitraries';

const VIEW_SIZE = { width: 400, height: 500 };
const IMAGE_SIZE = { width: 8000, height: 6000 };
const FIT_VIEWPORT = getFitViewport(IMAGE_SIZE, VIEW_SIZE);
const CENTER = { x: 200, y: 250 };

test('the fit viewport shows the whole image', () => {
  fc.assert(
    fc.property(sizeArbitrary, (size) => {
      expect(getVisibleRect(getFitViewport(size, VIEW_SIZE), size, VIEW_SIZE)).toEqual({
        x: 0,
        y: 0,
        ...size
      });
    })
  );
});

test('zooming keeps the pixel under the focal point', () => {
  const focalPoint = { x: 130.01, y: 222.01 };
  const viewport = zoomViewport(FIT_VIEWPORT, 12, focalPoint, IMAGE_SIZE, VIEW_SIZE);

  expect(mapPointToPixel(focalPoint, viewport, IMAGE_SIZE)).toEqual(
    mapPointToPixel(focalPoint, FIT_VIEWPORT, IMAGE_SIZE)
  );
});

test('a 48-megapixel photo zooms until a pixel is 40 points wide', () => {
  expect(zoomViewport(FIT_VIEWPORT, 1e6, CENTER, IMAGE_SIZE, VIEW_SIZE).scale).toBe(40);
});

test('zooming out stops at the whole image', () => {
  expect(zoomViewport(FIT_VIEWPORT, 0.1, CENTER, IMAGE_SIZE, VIEW_SIZE)).toEqual(FIT_VIEWPORT);
});

test('panning stops at the edge of the image', () => {
  const viewport = zoomViewport(FIT_VIEWPORT, 10, CENTER, IMAGE_SIZE, VIEW_SIZE);

  expect(panViewport(viewport, { x: 1e6, y: 1e6 }, IMAGE_SIZE, VIEW_SIZE)).toMatchObject({
    x: 0,
    y: 0
  });
});

test('a point outside the image maps to the nearest edge pixel', () => {
  expect(mapPointToPixel({ x: 900, y: 0 }, FIT_VIEWPORT, IMAGE_SIZE)).toEqual({ x: 7999, y: 0 });
});
