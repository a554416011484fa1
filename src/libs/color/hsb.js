import tinycolor from 'tinycolor2';
import { formatHex } from './hex';

/** Returns unrounded `{ hue, saturation, brightness }`, in degrees and percent. */
export function convertHexToHsb(hex) {
  const { h, s, v } = tinycolor(hex).toHsv();
  return { hue: h, saturation: s * 100, brightness: v * 100 };
}

export function convertHsbToHex({ hue, saturation, brightness }) {
  // tinycolor reads a number up to 1 as a fraction and a larger one as a percentage.
  const getFraction = (percentage) => Math.min(1, percentage / 100);
  return formatHex({ h: hue, s: getFraction(saturation), v: getFraction(brightness) });
}
