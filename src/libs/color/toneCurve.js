// Reads the ICC tone curve types, as functions from an encoded value (0 to 1) to linear light.

const CURVE_DATA_OFFSET = 12;

/** Reads an ICC s15Fixed16Number. */
export function readFixedPoint(view, offset) {
  return view.getInt32(offset) / 0x10000;
}

/** Reads a `curv` tag: the identity, a gamma value, or a table that is interpolated linearly. */
export function readSampledCurve(view, offset) {
  const entries = [];
  const entryCount = view.getUint32(offset + 8);
  for (let index = 0; index < entryCount; index++) {
    entries.push(view.getUint16(offset + CURVE_DATA_OFFSET + index * 2));
  }
  if (entryCount === 0) return (value) => value;
  if (entryCount === 1) return (value) => value ** (entries[0] / 0x100);

  return (value) => {
    const position = value * (entryCount - 1);
    const index = Math.min(Math.floor(position), entryCount - 2);
    return (entries[index] + (entries[index + 1] - entries[index]) * (position - index)) / 0xffff;
  };
}

// Indexed by function type. The parameters have the names that ICC.1 gives them.
const PARAMETRIC_CURVES = [
  { parameterCount: 1, create: (g) => (x) => x ** g },
  { parameterCount: 3, create: (g, a, b) => (x) => Math.max(0, a * x + b) ** g },
  { parameterCount: 4, create: (g, a, b, c) => (x) => Math.max(0, a * x + b) ** g + c },
  { parameterCount: 5, create: (g, a, b, c, d) => (x) => (x >= d ? (a * x + b) ** g : c * x) },
  {
    parameterCount: 7,
    create: (g, a, b, c, d, e, f) => (x) => (x >= d ? (a * x + b) ** g + e : c * x + f)
  }
];

/** Reads a `para` tag. */
export function readParametricCurve(view, offset) {
  const functionType = view.getUint16(offset + 8);
  if (functionType >= PARAMETRIC_CURVES.length) {
    throw new RangeError(`ICC function type must be between 0 and 4, received ${functionType}`);
  }
  const { parameterCount, create } = PARAMETRIC_CURVES[functionType];
  const parameters = Array.from({ length: parameterCount }, (_, index) =>
    readFixedPoint(view, offset + CURVE_DATA_OFFSET + index * 4)
  );
  return create(...parameters);
}
