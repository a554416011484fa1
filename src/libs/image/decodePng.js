import { decode } from 'fast-png';

/** Decodes an 8- or 16-bit PNG without a palette to `{ width, height, data }`, as 8-bit RGBA. */
export function decodePng(bytes) {
  const { width, height, channels, depth, data: samples } = decode(bytes);
  const scale = 255 / (2 ** depth - 1);
  const colorStep = channels < 3 ? 0 : 1;
  const data = new Uint8Array(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    const offset = index * channels;
    for (let channel = 0; channel < 3; channel++) {
      data[index * 4 + channel] = Math.round(samples[offset + channel * colorStep] * scale);
    }
    data[index * 4 + 3] = channels % 2 ? 255 : Math.round(samples[offset + channels - 1] * scale);
  }
  return { width, height, data };
}
