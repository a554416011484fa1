import { updateMarkers } from '../../../src/libs/capture/markers';
import { getPixelHex } from '../../../src/libs/image/pixels';
import {
  createImage,
  createPixel,
  createSolidImage,
  createStripedImage
} from '../../support/images';

const [RED, GREEN, BLUE] = ['#CC3333', '#33AA55', '#336699'];
const SWATCHES = [RED, GREEN, BLUE];
const LAYOUT = {
  clearArea: { left: 0.05, right: 0.95, top: 0.15, bottom: 0.65 },
  spacing: { x: 0.11, y: 0.05 }
};
const STRIPES = createStripedImage({ [RED]: 20, [GREEN]: 24, [BLUE]: 20 });

const getHexUnder = (image, { x, y }) => getPixelHex(image, Math.floor(x * 64), Math.floor(y * 64));
const placeMarkers = (image, swatches = SWATCHES, previousMarkers = []) =>
  updateMarkers(previousMarkers, image, swatches, LAYOUT);

test('each marker is on its own colour', () => {
  expect(placeMarkers(STRIPES).map((marker) => getHexUnder(STRIPES, marker))).toEqual(SWATCHES);
});

test('markers are clear of the controls when their colours allow it', () => {
  for (const { y } of placeMarkers(STRIPES)) {
    expect(y).toBeGreaterThanOrEqual(LAYOUT.clearArea.top);
    expect(y).toBeLessThanOrEqual(LAYOUT.clearArea.bottom);
  }
});

test('a colour that exists only under the controls is still found', () => {
  const image = createImage(64, 64, (_, y) => createPixel(y < 56 ? GREEN : RED));
  const [, redMarker] = placeMarkers(image, [GREEN, RED]);

  expect(getHexUnder(image, redMarker)).toBe(RED);
});

test('two covered colours, one above the other, get markers that are apart once pinned', () => {
  const image = createImage(64, 64, (_, y) => createPixel(y < 48 ? GREEN : y < 56 ? RED : BLUE));
  const [redMarker, , blueMarker] = placeMarkers(image);

  expect(Math.abs(redMarker.x - blueMarker.x)).toBeGreaterThanOrEqual(LAYOUT.spacing.x);
});

test('markers on a plain wall do not overlap', () => {
  const markers = placeMarkers(createSolidImage(BLUE), Array(8).fill(BLUE));
  const getSpacingRatio = (first, second) =>
    Math.hypot((first.x - second.x) / LAYOUT.spacing.x, (first.y - second.y) / LAYOUT.spacing.y);
  const ratios = markers.flatMap((marker, index) =>
    markers.slice(0, index).map((other) => getSpacingRatio(marker, other))
  );

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(1);
});

test('markers keep their positions while the colours there still match', () => {
  const markers = placeMarkers(STRIPES);
  const shakenImage = createStripedImage({ '#CE3534': 21, '#31A856': 23, '#35689B': 20 });

  expect(placeMarkers(shakenImage, SWATCHES, markers)).toBe(markers);
});

test('a marker moves, with the same id, when its colour moves', () => {
  const markers = placeMarkers(STRIPES);
  const mirroredImage = createStripedImage({ [BLUE]: 20, [GREEN]: 24, [RED]: 20 });
  const [redMarker] = placeMarkers(mirroredImage, SWATCHES, markers);

  expect(redMarker.id).toBe(markers[0].id);
  expect(getHexUnder(mirroredImage, redMarker)).toBe(RED);
});

test('reordering the swatches moves no marker', () => {
  const markers = placeMarkers(STRIPES);

  expect(placeMarkers(STRIPES, [...SWATCHES].reverse(), markers)).toEqual([...markers].reverse());
});

test('an added swatch gets a marker with a new id', () => {
  const markers = placeMarkers(STRIPES, SWATCHES, placeMarkers(STRIPES, [BLUE, RED]));

  expect(new Set(markers.map((marker) => marker.id)).size).toBe(3);
});
