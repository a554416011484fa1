import { decode } from 'fast-png';

// IHDR is the first chunk of every PNG, so its fields have fixed offsets.
const WIDTH_OFFSET = 16;
const DEPTH_OFFSET = 24;

function unpackSamples(packedRows, { width, height, depth, rowByteCount }) {
  const samples = new Uint8Array(width * height);
  const mask = 2 ** depth - 1;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const bitOffset = x * depth;
      const byte = packedRows[y * rowByteCount + (bitOffset >> 3)];
      samples[y * width + x] = (byte >> (8 - depth - (bitOffset & 7))) & mask;
    }
  }
  return samples;
}

// fast-png 6.2.0 misreads bit-packed rows that are filtered or end within a byte. PNG filters such
// rows exactly as it does 8-bit ones, so a copy is decoded whose header calls each byte a pixel.
function decodeBitPacked(bytes, depth) {
  const copy = new Uint8Array(bytes);
  const view = new DataView(copy.buffer);
  const width = view.getUint32(WIDTH_OFFSET);
  const rowByteCount = Math.ceil((width * depth) / 8);
  view.setUint32(WIDTH_OFFSET, rowByteCount);
  view.setUint8(DEPTH_OFFSET, 8);
  const png = decode(copy);
  const data = unpackSamples(png.data, { width, height: png.height, depth, rowByteCount });
  return { ...png, width, depth, data };
}

function expandIndexedSamples({ data, palette }) {
  const colors = palette.map(([red, green, blue, alpha = 255]) => [red, green, blue, alpha]);
  const packedColors = new Int32Array(Uint8Array.from(colors.flat()).buffer);
  const pixels = new Int32Array(data.length);
  for (let index = 0; index < data.length; index++) pixels[index] = packedColors[data[index]];
  return new Uint8Array(pixels.buffer);
}

// Grey, grey with alpha, or RGB. A tRNS chunk names one colour that is transparent.
function expandDirectSamples({ data, channels, depth, transparency = [] }) {
  const maxSample = 2 ** depth - 1;
  const scale = depth < 8 ? 255 / maxSample : 1;
  const [greenOffset, blueOffset] = channels === 3 ? [1, 2] : [0, 0];
  const [transparentRed, transparentGreen = transparentRed, transparentBlue = transparentRed] =
    transparency;
  const sampleCount = data.length;
  const samples = new (depth === 16 ? Uint16Array : Uint8Array)((sampleCount / channels) * 4);
  for (let source = 0, target = 0; source < sampleCount; source += channels, target += 4) {
    const red = data[source];
    const green = data[source + greenOffset];
    const blue = data[source + blueOffset];
    const isTransparent =
      red === transparentRed && green === transparentGreen && blue === transparentBlue;
    const alpha = channels === 2 ? data[source + 1] : maxSample;
    samples[target] = red * scale;
    samples[target + 1] = green * scale;
    samples[target + 2] = blue * scale;
    samples[target + 3] = isTransparent ? 0 : alpha * scale;
  }
  return samples;
}

function expandToRgba(png) {
  if (png.channels === 4) return png.data;
  return png.channels === 1 && png.palette ? expandIndexedSamples(png) : expandDirectSamples(png);
}

/**
 * Decodes a PNG of any colour type to `{ width, height, depth, samples, iccProfile }`, where
 * `samples` is RGBA of `depth` bits (8 or 16) in the file's own colour space.
 */
export function decodePngSamples(bytes) {
  const fileDepth = bytes[DEPTH_OFFSET];
  const png = [1, 2, 4].includes(fileDepth) ? decodeBitPacked(bytes, fileDepth) : decode(bytes);
  return {
    width: png.width,
    height: png.height,
    depth: Math.max(8, png.depth),
    samples: expandToRgba(png),
    iccProfile: png.iccEmbeddedProfile?.profile
  };
}
