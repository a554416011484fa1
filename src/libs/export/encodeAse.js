import { convertHexToRgb } from '../color/hex';

const SIGNATURE = [0x41, 0x53, 0x45, 0x46]; // "ASEF"
const VERSION = [0, 1, 0, 0];
const RGB_MODEL = [0x52, 0x47, 0x42, 0x20]; // "RGB "
const BLOCK_TYPES = { groupStart: 0xc001, groupEnd: 0xc002, color: 0x0001 };
const NORMAL_COLOR_TYPE = 2;

// Adobe Swatch Exchange is big-endian, which is DataView's default.
function encodeNumber(byteLength, writeValue) {
  const view = new DataView(new ArrayBuffer(byteLength));
  writeValue(view);
  return Array.from(new Uint8Array(view.buffer));
}

const encodeUint16 = (value) => encodeNumber(2, (view) => view.setUint16(0, value));
const encodeUint32 = (value) => encodeNumber(4, (view) => view.setUint32(0, value));
const encodeFloat32 = (value) => encodeNumber(4, (view) => view.setFloat32(0, value));

/** A count of UTF-16 code units, then the code units, both including a null terminator. */
function encodeText(text) {
  const codeUnits = `${text}\0`.split('').map((character) => character.charCodeAt(0));
  return [codeUnits.length, ...codeUnits].flatMap(encodeUint16);
}

function encodeBlock(type, body) {
  return [...encodeUint16(type), ...encodeUint32(body.length), ...body];
}

function encodeColorBlock({ hex, label }) {
  const { r, g, b } = convertHexToRgb(hex);
  return encodeBlock(BLOCK_TYPES.color, [
    ...encodeText(label || hex),
    ...RGB_MODEL,
    ...[r, g, b].flatMap((channel) => encodeFloat32(channel / 255)),
    ...encodeUint16(NORMAL_COLOR_TYPE)
  ]);
}

/** Encodes one group named `name`. A colour without a label is named by its HEX value. */
export function encodeAse({ name, colors }) {
  const blocks = [
    encodeBlock(BLOCK_TYPES.groupStart, encodeText(name)),
    ...colors.map(encodeColorBlock),
    encodeBlock(BLOCK_TYPES.groupEnd, [])
  ];
  return Uint8Array.from([
    ...SIGNATURE,
    ...VERSION,
    ...encodeUint32(blocks.length),
    ...blocks.flat()
  ]);
}
