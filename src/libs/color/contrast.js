import tinycolor from 'tinycolor2';

// Black and white have equal WCAG contrast against this relative luminance.
const EQUAL_CONTRAST_LUMINANCE = Math.sqrt(1.05 * 0.05) - 0.05;

/** Returns black or white, whichever has more contrast on `backgroundHex`. */
export function getContrastColor(backgroundHex) {
  return tinycolor(backgroundHex).getLuminance() > EQUAL_CONTRAST_LUMINANCE ? '#000000' : '#FFFFFF';
}
