import { convertRgbToLab } from '../color/lab';

// 4 bits for each of red, green and blue.
const BIN_KEY_COUNT = 4096;

// One read a pixel instead of four. Every supported CPU is little-endian, so red is the low byte.
// The copy aligns `data` to 4 bytes.
function readPackedPixels({ width, height, data }) {
  return new Int32Array(new Uint8Array(data).buffer, 0, width * height);
}

function sumPixelsByBin(pixels, minAlpha) {
  const sumsByKey = new Array(BIN_KEY_COUNT);
  const occupiedSums = [];
  const pixelCount = pixels.length;
  for (let index = 0; index < pixelCount; index++) {
    const pixel = pixels[index];
    if (pixel >>> 24 < minAlpha) continue;
    const red = pixel & 0xff;
    const green = (pixel >> 8) & 0xff;
    const blue = (pixel >> 16) & 0xff;
    const key = ((red & 0xf0) << 4) | (green & 0xf0) | (blue >> 4);
    const sums = sumsByKey[key];
    if (sums === undefined) {
      sumsByKey[key] = { red, green, blue, count: 1 };
      occupiedSums.push(sumsByKey[key]);
    } else {
      sums.red += red;
      sums.green += green;
      sums.blue += blue;
      sums.count += 1;
    }
  }
  return occupiedSums;
}

function createBin({ red, green, blue, count }, totalCount) {
  const { l, a, b } = convertRgbToLab(
    Math.round(red / count),
    Math.round(green / count),
    Math.round(blue / count)
  );
  return { l, a, b, weight: count / totalCount };
}

/**
 * Returns the occupied bins of `image` as `{ l, a, b, weight }`: the mean colour of the bin's
 * pixels, and their fraction of all pixels whose alpha is at least `minAlpha`.
 */
export function buildHistogram(image, minAlpha = 0) {
  const binSums = sumPixelsByBin(readPackedPixels(image), minAlpha);
  const totalCount = binSums.reduce((total, sums) => total + sums.count, 0);
  return binSums.map((sums) => createBin(sums, totalCount));
}
