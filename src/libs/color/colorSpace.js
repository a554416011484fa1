// A colour space is `{ curves, matrix }`. `curves` holds a function for each of red, green and blue
// from an encoded value (0 to 1) to linear light. `matrix` takes that light to linear sRGB.
import { MAX_CHANNEL_VALUE, decodeSrgb, encodeSrgbChannel } from './srgb';

export const IDENTITY_MATRIX = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1]
];

// Published sRGB profiles differ from each other by less than this.
const MATRIX_TOLERANCE = 0.002;
const SRGB_NOMINAL_GAMMA = 2.2;

// Code points of ITU-T H.273.
const SRGB_TRANSFER_CODE = 13;
const MATRIX_BY_PRIMARIES_CODE = {
  1: IDENTITY_MATRIX,
  // BT.2020
  9: [
    [1.660491, -0.587641, -0.07285],
    [-0.12455, 1.1329, -0.008349],
    [-0.018151, -0.100579, 1.11873]
  ],
  // Display P3
  12: [
    [1.22494, -0.22494, 0],
    [-0.042057, 1.042057, 0],
    [-0.019638, -0.078636, 1.098274]
  ]
};

/** Returns the colour space that a PNG's cICP chunk names, or null if it is not supported. */
export function parseCicp([primariesCode, transferCode]) {
  const matrix = MATRIX_BY_PRIMARIES_CODE[primariesCode];
  if (!matrix || transferCode !== SRGB_TRANSFER_CODE) return null;
  return { curves: [decodeSrgb, decodeSrgb, decodeSrgb], matrix };
}

function isInverseOf(curve, encodeChannel) {
  for (let channel = 0; channel <= MAX_CHANNEL_VALUE; channel++) {
    if (encodeChannel(curve(channel / MAX_CHANNEL_VALUE)) !== channel) return false;
  }
  return true;
}

// Many tools tag an sRGB PNG with gamma 2.2 and the sRGB primaries, and a decoder passes that on as
// a profile. Taken literally, it would turn #336699 into #2F669A.
function isSrgbCurve(curve) {
  const encodeGamma = (value) => Math.round(value ** (1 / SRGB_NOMINAL_GAMMA) * MAX_CHANNEL_VALUE);
  return isInverseOf(curve, encodeSrgbChannel) || isInverseOf(curve, encodeGamma);
}

function isIdentityMatrix(matrix) {
  const expectedValues = IDENTITY_MATRIX.flat();
  return matrix
    .flat()
    .every((value, index) => Math.abs(value - expectedValues[index]) < MATRIX_TOLERANCE);
}

export function isSrgb({ curves, matrix }) {
  return isIdentityMatrix(matrix) && curves.every(isSrgbCurve);
}
