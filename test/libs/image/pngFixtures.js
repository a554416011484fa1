// Writes the PNG variants and ICC profiles that sharp cannot.
import { crc32, deflateSync } from 'node:zlib';

export const COLOR_TYPE = { grey: 0, rgb: 2, indexed: 3, greyAlpha: 4, rgba: 6 };

function encodeUint32(value) {
  return Buffer.from([value >> 24, value >> 16, value >> 8, value]);
}

export function encodeUint16s(values) {
  return values.flatMap((value) => [value >> 8, value & 0xff]);
}

function encodeChunk(type, bytes) {
  const body = Buffer.concat([Buffer.from(type), Buffer.from(bytes)]);
  return Buffer.concat([encodeUint32(bytes.length), body, encodeUint32(crc32(body))]);
}

/** `rows` holds each row's bytes as stored under `filterType`; `chunks` maps a type to its bytes. */
export function createPng({ width, colorType, rows, depth = 8, filterType = 0, chunks = {} }) {
  const header = [...encodeUint32(width), ...encodeUint32(rows.length), depth, colorType, 0, 0, 0];
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    encodeChunk('IHDR', header),
    ...Object.entries(chunks).map(([type, bytes]) => encodeChunk(type, bytes)),
    encodeChunk('IDAT', deflateSync(Buffer.from(rows.flatMap((row) => [filterType, ...row])))),
    encodeChunk('IEND', [])
  ]);
}

export function createIccChunk(profile) {
  return Buffer.concat([Buffer.from('Test\0\0'), deflateSync(profile)]);
}

function createTag(type, ...parts) {
  return Buffer.concat([
    Buffer.from(type),
    Buffer.alloc(4),
    ...parts.map((part) => Buffer.from(part))
  ]);
}

function encodeFixedPoints(values) {
  return Buffer.concat(values.map((value) => encodeUint32(Math.round(value * 0x10000))));
}

export function createSampledCurveTag(entries) {
  return createTag('curv', encodeUint32(entries.length), encodeUint16s(entries));
}

export function createParametricCurveTag(functionType, parameters) {
  return createTag('para', encodeUint16s([functionType, 0]), encodeFixedPoints(parameters));
}

const D50_WHITE = [0.9642, 1, 0.8249];
const HEADER_SIZE = 128;

/** Builds a version 2 display profile. `colorSpace` is "RGB " or "GRAY". */
export function createIccProfile(colorSpace, tagsBySignature) {
  const tags = Object.entries(tagsBySignature);
  const tagSlotSize = Math.ceil(Math.max(0, ...tags.map(([, tag]) => tag.length)) / 4) * 4;
  const dataOffset = HEADER_SIZE + 4 + tags.length * 12;
  const profile = Buffer.alloc(dataOffset + tags.length * tagSlotSize);
  profile.writeUInt32BE(profile.length, 0);
  profile.write(`\x02\x40\0\0mntr${colorSpace}XYZ `, 8);
  profile.write('acsp', 36);
  profile.set(encodeFixedPoints(D50_WHITE), 68);
  profile.writeUInt32BE(tags.length, HEADER_SIZE);
  tags.forEach(([signature, tag], index) => {
    const tagOffset = dataOffset + index * tagSlotSize;
    const entry = [Buffer.from(signature), encodeUint32(tagOffset), encodeUint32(tag.length)];
    profile.set(Buffer.concat(entry), HEADER_SIZE + 4 + index * 12);
    profile.set(tag, tagOffset);
  });
  return profile;
}

function createMatrixProfile(colorants, curveTag) {
  const [wtpt, rXYZ, gXYZ, bXYZ] = [D50_WHITE, ...colorants].map((xyz) =>
    createTag('XYZ ', encodeFixedPoints(xyz))
  );
  const curveTags = { rTRC: curveTag, gTRC: curveTag, bTRC: curveTag };
  return createIccProfile('RGB ', { wtpt, rXYZ, gXYZ, bXYZ, ...curveTags });
}

/** Builds a profile with the Adobe RGB (1998) primaries and `curveTag` on each channel. */
export function createAdobeRgbProfile(curveTag) {
  const colorants = [
    [0.60974, 0.31111, 0.01947],
    [0.20528, 0.62567, 0.06087],
    [0.14919, 0.06322, 0.74457]
  ];
  return createMatrixProfile(colorants, curveTag);
}

/** Builds a profile with the sRGB primaries and `curveTag` on each channel. */
export function createSrgbPrimariesProfile(curveTag) {
  const colorants = [
    [0.43607, 0.22249, 0.01392],
    [0.38515, 0.71687, 0.09708],
    [0.14307, 0.06061, 0.7141]
  ];
  return createMatrixProfile(colorants, curveTag);
}

/** Builds a profile with the exact Display P3 primaries. sharp's own has no negative Z for red. */
export function createDisplayP3Profile() {
  const colorants = [
    [0.51512, 0.2412, -0.00105],
    [0.29198, 0.69225, 0.04189],
    [0.1571, 0.06657, 0.78407]
  ];
  const srgbCurve = [2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045];
  return createMatrixProfile(colorants, createParametricCurveTag(3, srgbCurve));
}
