export const MAX_CHANNEL_VALUE = 255;

/** Converts an sRGB-encoded value from 0 to 1 to linear light (IEC 61966-2-1). */
export function decodeSrgb(encodedValue) {
  return encodedValue <= 0.04045 ? encodedValue / 12.92 : ((encodedValue + 0.055) / 1.055) ** 2.4;
}

/** Converts linear light to an 8-bit sRGB channel, clipping values outside 0 to 1. */
export function encodeSrgbChannel(linearValue) {
  const clippedValue = Math.min(1, Math.max(0, linearValue));
  const encodedValue =
    clippedValue <= 0.0031308 ? clippedValue * 12.92 : 1.055 * clippedValue ** (1 / 2.4) - 0.055;
  return Math.round(encodedValue * MAX_CHANNEL_VALUE);
}
