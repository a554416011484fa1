import tinycolor from 'tinycolor2';

// tinycolor also accepts colour names and 4- or 8-digit values, so input is matched first.
const HEX_INPUT_PATTERN = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i;

/** Returns `text` as "#RRGGBB", or null unless it has 3 or 6 hexadecimal digits. */
export function normalizeHex(text) {
  const trimmedText = text.trim();
  return HEX_INPUT_PATTERN.test(trimmedText) ? formatHex(trimmedText) : null;
}

/** Formats a tinycolor input, such as `{ r, g, b }` from 0 to 255, as "#RRGGBB". */
export function formatHex(color) {
  return tinycolor(color).toHexString().toUpperCase();
}

export function convertHexToRgb(hex) {
  const { r, g, b } = tinycolor(hex).toRgb();
  return { r, g, b };
}
