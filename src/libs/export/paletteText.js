import { getHexColors } from '../palette/palette';

export function formatHexList(palette) {
  return getHexColors(palette).join('\n');
}

export function createDrawingAppUrl(scheme, palette) {
  const payload = JSON.stringify({ name: palette.name, colors: getHexColors(palette) });
  return `${scheme}://palette?payload=${encodeURIComponent(payload)}`;
}
