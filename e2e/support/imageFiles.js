const sharp = require('sharp');

const QUADRANT_COLORS = ['#336699', '#CC3333', '#33AA55', '#F0C020'];

/** Returns a sharp image of `background`, with `rects` of `{ x, y, width, height, fill }` on it. */
function drawImage({ width, height, background }, rects = []) {
  const layers = rects.map(({ x, y, fill, ...size }) => ({
    input: { create: { ...size, channels: 4, background: fill } },
    left: x,
    top: y
  }));
  return sharp({ create: { width, height, channels: 4, background } }).composite(layers);
}

/** Resolves to a PNG of QUADRANT_COLORS, in reading order. */
function drawQuadrants(width, height) {
  const size = { width: width / 2, height: height / 2 };
  const rects = QUADRANT_COLORS.map((fill, index) => ({
    x: (index % 2) * size.width,
    y: Math.floor(index / 2) * size.height,
    ...size,
    fill
  }));
  return drawImage({ width, height, background: '#000000' }, rects).png().toBuffer();
}

/** Resolves to the file chooser payload of the sharp `image`. */
async function encodeFile(image, format = 'png') {
  const options = format === 'jpeg' ? { quality: 100, chromaSubsampling: '4:4:4' } : {};
  const buffer = await image.toFormat(format, options).toBuffer();
  return { name: `photo.${format}`, mimeType: `image/${format}`, buffer };
}

/** Returns the largest difference in one channel between two HEX values. */
function getChannelError(firstHex, secondHex) {
  const [first, second] = [firstHex, secondHex].map((hex) => Buffer.from(hex.slice(1), 'hex'));
  return Math.max(...first.map((value, index) => Math.abs(value - second[index])));
}

module.exports = { QUADRANT_COLORS, drawImage, drawQuadrants, encodeFile, getChannelError };
