import { convertHexToRgb } from './hex';
import { MAX_CHANNEL_VALUE, decodeSrgb, encodeSrgbChannel } from './srgb';

// CIELAB under D65, the white point of sRGB.
const WHITE_X = 0.95047;
const WHITE_Z = 1.08883;
const EPSILON = 216 / 24389;
const KAPPA = 24389 / 27;

const LINEAR_VALUE_BY_CHANNEL = Array.from({ length: MAX_CHANNEL_VALUE + 1 }, (_, channel) =>
  decodeSrgb(channel / MAX_CHANNEL_VALUE)
);

function compressTristimulus(value) {
  return value > EPSILON ? Math.cbrt(value) : (KAPPA * value + 16) / 116;
}

function expandTristimulus(value) {
  const cube = value ** 3;
  return cube > EPSILON ? cube : (116 * value - 16) / KAPPA;
}

/** Converts sRGB channels, integers from 0 to 255, to `{ l, a, b }`. */
export function convertRgbToLab(r, g, b) {
  const red = LINEAR_VALUE_BY_CHANNEL[r];
  const green = LINEAR_VALUE_BY_CHANNEL[g];
  const blue = LINEAR_VALUE_BY_CHANNEL[b];
  const x = compressTristimulus((0.4124564 * red + 0.3575761 * green + 0.1804375 * blue) / WHITE_X);
  const y = compressTristimulus(0.2126729 * red + 0.7151522 * green + 0.072175 * blue);
  const z = compressTristimulus((0.0193339 * red + 0.119192 * green + 0.9503041 * blue) / WHITE_Z);
  return { l: 116 * y - 16, a: 500 * (x - y), b: 200 * (y - z) };
}

export function convertHexToLab(hex) {
  const { r, g, b } = convertHexToRgb(hex);
  return convertRgbToLab(r, g, b);
}

/** Converts `{ l, a, b }` to 8-bit `{ r, g, b }`, clipping each channel to the sRGB gamut. */
export function convertLabToRgb({ l, a, b }) {
  const compressedY = (l + 16) / 116;
  const x = expandTristimulus(compressedY + a / 500) * WHITE_X;
  const y = expandTristimulus(compressedY);
  const z = expandTristimulus(compressedY - b / 200) * WHITE_Z;
  return {
    r: encodeSrgbChannel(3.2404542 * x - 1.5371385 * y - 0.4985314 * z),
    g: encodeSrgbChannel(-0.969266 * x + 1.8760108 * y + 0.041556 * z),
    b: encodeSrgbChannel(0.0556434 * x - 0.2040259 * y + 1.0572252 * z)
  };
}

export function getSquaredDeltaE(firstLab, secondLab) {
  const deltaL = firstLab.l - secondLab.l;
  const deltaA = firstLab.a - secondLab.a;
  const deltaB = firstLab.b - secondLab.b;
  return deltaL * deltaL + deltaA * deltaA + deltaB * deltaB;
}

/** Returns ΔE76, the Euclidean distance in Lab. */
export function getDeltaE(firstLab, secondLab) {
  return Math.sqrt(getSquaredDeltaE(firstLab, secondLab));
}
