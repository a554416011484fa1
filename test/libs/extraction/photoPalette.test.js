import * as fc from 'fast-check';
import { convertHexToLab, getDeltaE } from '../../../src/libs/color/lab';
import { extractPhotoPalette } from '../../../src/libs/extraction/photoPalette';
import {
  TRANSPARENT,
  createImage,
  createPixel,
  createSolidImage,
  createStripedImage
} from '../../support/images';
import { colorCountArbitrary, createImageArbitrary } from './arbitraries';

const COLOR_COUNTS = [3, 4, 5, 6, 7, 8];
const STRIPES = [
  '#E6194B',
  '#F58231',
  '#FFE119',
  '#3CB44B',
  '#42D4F4',
  '#4363D8',
  '#911EB4',
  '#202020'
];
const stripedImage = createStripedImage(Object.fromEntries(STRIPES.map((hex) => [hex, 32])));

test('red and blue halves give red and blue', () => {
  const image = createStripedImage({ '#FF0000': 128, '#0000FF': 128 });
  expect(extractPhotoPalette(image, 5).sort()).toEqual(['#0000FF', '#FF0000']);
});

test.each([
  ['an all-white image', '#FFFFFF', 256],
  ['an all-black image', '#000000', 256],
  ['a 1 × 1 image', '#336699', 1]
])('%s gives one colour', (_, hex, size) => {
  expect(extractPhotoPalette(createSolidImage(hex, size), 5)).toEqual([hex]);
});

test('a red logo with a faint shadow on transparency gives only red', () => {
  const row = [createPixel('#FF0000'), createPixel('#000000', 60), TRANSPARENT, TRANSPARENT];
  expect(
    extractPhotoPalette(
      createImage(4, 4, (x) => row[x]),
      5
    )
  ).toEqual(['#FF0000']);
});

test('a logo that covers under 2% of a transparent image is kept', () => {
  const image = createImage(100, 1, (x) => (x === 0 ? createPixel('#FF0000') : TRANSPARENT));
  expect(extractPhotoPalette(image, 5)).toEqual(['#FF0000']);
});

test('an image with only faint pixels gives their colour', () => {
  const image = createImage(2, 1, (x) => (x === 0 ? createPixel('#336699', 40) : TRANSPARENT));
  expect(extractPhotoPalette(image, 5)).toEqual(['#336699']);
});

test('a fully transparent image gives no colour', () => {
  expect(
    extractPhotoPalette(
      createImage(8, 8, () => TRANSPARENT),
      5
    )
  ).toEqual([]);
});

test.each(COLOR_COUNTS)('eight stripes give %i colours at that count', (colorCount) => {
  expect(extractPhotoPalette(stripedImage, colorCount)).toHaveLength(colorCount);
});

test('eight stripes give their exact colours at a count of 8', () => {
  expect(extractPhotoPalette(stripedImage, 8).sort()).toEqual([...STRIPES].sort());
});

test.each(COLOR_COUNTS)('a vivid patch of 3%% on a grey gradient is found at count %i', (count) => {
  const image = createImage(200, 10, (x) =>
    x < 6 ? createPixel('#FF2D95') : [30 + x, 30 + x, 30 + x, 255]
  );
  expect(extractPhotoPalette(image, count)).toContain('#FF2D95');
});

test('colours are ordered by cluster size', () => {
  const image = createStripedImage({ '#FF0000': 10, '#00FF00': 60, '#0000FF': 30 });
  expect(extractPhotoPalette(image, 5)).toEqual(['#00FF00', '#0000FF', '#FF0000']);
});

test('a cluster under 2% of the pixels is dropped', () => {
  const image = createStripedImage({ '#808080': 99, '#FF0000': 1 });
  expect(extractPhotoPalette(image, 5)).toEqual(['#808080']);
});

test('clusters within ΔE 8 merge into their weighted mean', () => {
  const image = createStripedImage({ '#808080': 75, '#909090': 25 });
  expect(extractPhotoPalette(image, 5)).toEqual(['#848484']);
});

test('clusters beyond ΔE 8 stay separate', () => {
  const image = createStripedImage({ '#808080': 75, '#989898': 25 });
  expect(extractPhotoPalette(image, 5)).toEqual(['#808080', '#989898']);
});

test('a colour split over two clusters of 1.5% is kept', () => {
  const image = createStripedImage({ '#808080': 194, '#EC0000': 3, '#F40000': 3 });
  expect(extractPhotoPalette(image, 5)).toEqual(['#808080', '#F00000']);
});

test('pixel data at an unaligned byte offset is read', () => {
  const data = Uint8Array.from([0, ...createPixel('#336699')]).subarray(1);
  expect(extractPhotoPalette({ width: 1, height: 1, data }, 5)).toEqual(['#336699']);
});

test.each([2, 9, 4.5, undefined])('a colorCount of %s is rejected', (colorCount) => {
  expect(() => extractPhotoPalette(stripedImage, colorCount)).toThrow(RangeError);
});

describe('for any visible image', () => {
  function assertProperty(predicate) {
    const imageArbitrary = createImageArbitrary(fc.integer({ min: 1, max: 255 }));
    fc.assert(fc.property(imageArbitrary, colorCountArbitrary, predicate));
  }

  test('the result has between 1 and colorCount colours', () => {
    assertProperty((image, colorCount) => {
      const { length } = extractPhotoPalette(image, colorCount);
      expect(length).toBeGreaterThanOrEqual(1);
      expect(length).toBeLessThanOrEqual(colorCount);
    });
  });

  test('no two colours are near-duplicates, allowing for 8-bit rounding', () => {
    assertProperty((image, colorCount) => {
      const labs = extractPhotoPalette(image, colorCount).map(convertHexToLab);
      const distances = labs.flatMap((lab, index) =>
        labs.slice(index + 1).map((otherLab) => getDeltaE(lab, otherLab))
      );
      expect(Math.min(...distances)).toBeGreaterThan(7);
    });
  });

  test('a second call gives the same result', () => {
    assertProperty((image, colorCount) => {
      expect(extractPhotoPalette(image, colorCount)).toEqual(
        extractPhotoPalette(image, colorCount)
      );
    });
  });
});
