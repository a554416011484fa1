import tinycolor from 'tinycolor2';
import { formatHex } from './hex';

/** Returns unrounded `{ hue, saturation, brightness }`, in degrees and percent. */
export function convertHexToHsb(hex) {
  const { h, s, v } = tinycolor(hex).toHsv();
  return { hue: h, saturation: s * 100, brightness: v * 100 };
}

export function convertHsbToHex({ hue, saturation, brightness }) {
  // tinycolor reads a bare number up to 1 as a fraction, so the unit is explicit.
  return formatHex({ h: hue, s: `${saturation.toFixed(4)}%`, v: `${brightness.toFixed(4)}%` });
}
