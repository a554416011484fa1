import { isSrgb } from './colorSpace';
import { MAX_CHANNEL_VALUE, encodeSrgbChannel } from './srgb';

// One step of linear light is a fifth of an 8-bit level where the sRGB curve is steepest.
const MAX_LINEAR_INDEX = 2 ** 14;

// Tabulates `getValue(fraction)` for fractions from 0 to 1 in `maxIndex` steps.
function createTable(TypedArray, maxIndex, getValue) {
  const table = new TypedArray(maxIndex + 1);
  for (let index = 0; index <= maxIndex; index++) table[index] = getValue(index / maxIndex);
  return table;
}

function createChannelEncoder() {
  const table = createTable(Uint8Array, MAX_LINEAR_INDEX, encodeSrgbChannel);
  return (linearValue) => {
    if (linearValue <= 0) return 0;
    if (linearValue >= 1) return MAX_CHANNEL_VALUE;
    return table[(linearValue * MAX_LINEAR_INDEX + 0.5) | 0];
  };
}

function createMatrixConverter({ curves, matrix }, maxSample) {
  const linearTables = curves.map((curve) => createTable(Float32Array, maxSample, curve));
  const channelEncoder = createChannelEncoder();

  // Hermes reads a local variable faster than a captured one, so the loop uses only locals.
  return (samples) => {
    const [redTable, greenTable, blueTable] = linearTables;
    const [[rr, rg, rb], [gr, gg, gb], [br, bg, bb]] = matrix;
    const encodeChannel = channelEncoder;
    const alphaScale = MAX_CHANNEL_VALUE / maxSample;
    const sampleCount = samples.length;
    const data = new Uint8Array(sampleCount);
    for (let offset = 0; offset < sampleCount; offset += 4) {
      const red = redTable[samples[offset]];
      const green = greenTable[samples[offset + 1]];
      const blue = blueTable[samples[offset + 2]];
      data[offset] = encodeChannel(rr * red + rg * green + rb * blue);
      data[offset + 1] = encodeChannel(gr * red + gg * green + gb * blue);
      data[offset + 2] = encodeChannel(br * red + bg * green + bb * blue);
      data[offset + 3] = samples[offset + 3] * alphaScale + 0.5;
    }
    return data;
  };
}

function reduceTo8Bits(samples) {
  const sampleCount = samples.length;
  const data = new Uint8Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) data[index] = samples[index] / 257 + 0.5;
  return data;
}

/**
 * Returns a function from RGBA samples of `depth` bits (8 or 16) in `colorSpace` to 8-bit sRGB
 * RGBA, clipped to the sRGB gamut. A null `colorSpace` means sRGB.
 */
export function createSrgbConverter(colorSpace, depth) {
  if (colorSpace && !isSrgb(colorSpace)) return createMatrixConverter(colorSpace, 2 ** depth - 1);
  return depth === 16 ? reduceTo8Bits : (samples) => samples;
}
