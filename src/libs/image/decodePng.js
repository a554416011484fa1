import { parseCicp } from '../color/colorSpace';
import { parseIccProfile } from '../color/iccProfile';
import { createSrgbConverter } from '../color/srgbConverter';
import { decodePngSamples } from './pngSamples';

const SIGNATURE_SIZE = 8;
const CHUNK_HEADER_SIZE = 8;
const CHUNK_CRC_SIZE = 4;

// A converter's tables take longer to build than a frame takes to decode, and hold up to 800 kB.
const MAX_CACHED_CONVERTERS = 4;
const convertersByKey = new Map();

// fast-png skips the cICP chunk, which precedes the image data.
function findCicpChunk(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  for (let offset = SIGNATURE_SIZE; offset < bytes.length;) {
    const dataOffset = offset + CHUNK_HEADER_SIZE;
    const endOffset = dataOffset + view.getUint32(offset);
    const type = String.fromCharCode(...bytes.subarray(offset + 4, dataOffset));
    if (type === 'cICP') return bytes.subarray(dataOffset, endOffset);
    if (type === 'IDAT') break;
    offset = endOffset + CHUNK_CRC_SIZE;
  }
  return undefined;
}

// The PNG specification gives cICP precedence over an ICC profile.
function parseColorSpace(cicp, iccProfile) {
  return (cicp && parseCicp(cicp)) ?? (iccProfile && parseIccProfile(iccProfile)) ?? null;
}

function getConverter(cicp, iccProfile, depth) {
  const key = `${depth} ${cicp?.join()} ${iccProfile?.join()}`;
  if (!convertersByKey.has(key)) {
    if (convertersByKey.size === MAX_CACHED_CONVERTERS) convertersByKey.clear();
    convertersByKey.set(key, createSrgbConverter(parseColorSpace(cicp, iccProfile), depth));
  }
  return convertersByKey.get(key);
}

/**
 * Decodes a non-interlaced PNG to `{ width, height, data }`, with `data` as 8-bit sRGB RGBA.
 * Without a supported colour profile the samples are taken as sRGB. Throws if `bytes` is not a
 * complete PNG.
 */
export function decodePng(bytes) {
  const { width, height, depth, samples, iccProfile } = decodePngSamples(bytes);
  const convertToSrgb = getConverter(findCicpChunk(bytes), iccProfile, depth);
  return { width, height, data: convertToSrgb(samples) };
}
