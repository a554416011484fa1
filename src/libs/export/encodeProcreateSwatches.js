import { strToU8, zipSync } from 'fflate';
import { convertHexToHsb } from '../color/hsb';

export const MAX_PROCREATE_COLORS = 30;

// A fixed time makes the output depend only on the palette.
const ARCHIVE_TIME = '2020-01-01T12:00:00';

function createProcreateSwatch({ hex }) {
  const { hue, saturation, brightness } = convertHexToHsb(hex);
  return {
    hue: hue / 360,
    saturation: saturation / 100,
    brightness: brightness / 100,
    alpha: 1,
    colorSpace: 0
  };
}

/** Encodes the first 30 of `colors`. The format has no labels. */
export function encodeProcreateSwatches({ name, colors }) {
  const swatches = colors.slice(0, MAX_PROCREATE_COLORS).map(createProcreateSwatch);
  const json = JSON.stringify([{ name, swatches }]);
  return zipSync({ 'Swatches.json': strToU8(json) }, { mtime: ARCHIVE_TIME });
}
