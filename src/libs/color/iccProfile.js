import { IDENTITY_MATRIX } from './colorSpace';
import { readFixedPoint, readParametricCurve, readSampledCurve } from './toneCurve';

const TAG_TABLE_OFFSET = 128;
const TAG_ENTRY_SIZE = 12;
const COLORANT_TAGS = ['rXYZ', 'gXYZ', 'bXYZ'];
const CURVE_TAGS = ['rTRC', 'gTRC', 'bTRC'];
const GRAY_CURVE_TAG = 'kTRC';

// A profile's colorants are in XYZ adapted to D50 (Bradford).
const XYZ_D50_TO_LINEAR_SRGB = [
  [3.134186, -1.617209, -0.490694],
  [-0.978749, 1.91613, 0.033433],
  [0.071964, -0.228994, 1.405754]
];

function readSignature(view, offset) {
  return String.fromCharCode(...[0, 1, 2, 3].map((index) => view.getUint8(offset + index)));
}

function readTagOffsets(view) {
  const offsetsByTag = new Map();
  for (let index = 0; index < view.getUint32(TAG_TABLE_OFFSET); index++) {
    const entryOffset = TAG_TABLE_OFFSET + 4 + index * TAG_ENTRY_SIZE;
    offsetsByTag.set(readSignature(view, entryOffset), view.getUint32(entryOffset + 4));
  }
  return offsetsByTag;
}

function readCurve(view, offset) {
  const type = readSignature(view, offset);
  if (type === 'curv') return readSampledCurve(view, offset);
  if (type === 'para') return readParametricCurve(view, offset);
  throw new RangeError(`ICC curve type must be curv or para, received ${type}`);
}

function readColorant(view, offset) {
  return [8, 12, 16].map((valueOffset) => readFixedPoint(view, offset + valueOffset));
}

// Each row is scaled to sum to 1, so that rounding in the profile cannot tint greys.
function createMatrix(colorants) {
  return XYZ_D50_TO_LINEAR_SRGB.map(([xFactor, yFactor, zFactor]) => {
    const row = colorants.map(([x, y, z]) => x * xFactor + y * yFactor + z * zFactor);
    return row.map((value) => value / (row[0] + row[1] + row[2]));
  });
}

function readColorSpace(view) {
  const offsetsByTag = readTagOffsets(view);
  if (offsetsByTag.has(GRAY_CURVE_TAG)) {
    const curve = readCurve(view, offsetsByTag.get(GRAY_CURVE_TAG));
    return { curves: [curve, curve, curve], matrix: IDENTITY_MATRIX };
  }
  if (![...COLORANT_TAGS, ...CURVE_TAGS].every((tag) => offsetsByTag.has(tag))) return null;
  return {
    curves: CURVE_TAGS.map((tag) => readCurve(view, offsetsByTag.get(tag))),
    matrix: createMatrix(COLORANT_TAGS.map((tag) => readColorant(view, offsetsByTag.get(tag))))
  };
}

/**
 * Returns the colour space of a matrix or grey ICC profile. Returns null for a profile that is
 * malformed or has only lookup tables.
 */
export function parseIccProfile(bytes) {
  try {
    return readColorSpace(new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength));
  } catch (error) {
    if (error.name === 'RangeError') return null;
    throw error;
  }
}
