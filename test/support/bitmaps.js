import { createPixel } from './images';

export const STRIPE_COLORS = ['#DC2A5D', '#75C1BA', '#295597', '#28211A', '#BF913C'];
export const OTHER_STRIPE_COLORS = ['#F5EEDF', '#7B57C7', '#2FA37A', '#F6B93B', '#7A1208'];

/** Returns a bitmap for the fake manipulator, of equal vertical stripes. */
export function createStripedBitmap(hexColors = STRIPE_COLORS, width = 886, height = 1920) {
  const pixels = hexColors.map((hex) => createPixel(hex));
  const getPixel = (x) => pixels[Math.floor((x / width) * pixels.length)];
  return { width, height, getPixel, key: `${hexColors} ${width} ${height}` };
}

/** Returns a bitmap whose pixel values encode their own coordinates. */
export function createCoordinateBitmap(width, height) {
  const getPixel = (x, y) => [x % 256, y % 256, ((x >> 8) * 16 + (y >> 8)) % 256, 255];
  return { width, height, getPixel };
}
