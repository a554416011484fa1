import { strToU8 } from 'fflate';
import { collapseWhitespace, countCharacters, truncateText } from '../text/characters';
import { encodeAse } from './encodeAse';
import { encodeProcreateSwatches } from './encodeProcreateSwatches';

const FORMATS = {
  procreate: { extension: 'swatches', encodePalette: encodeProcreateSwatches },
  adobe: { extension: 'ase', encodePalette: encodeAse }
};

const DEFAULT_BASE_NAME = 'Palette';
// File systems allow 255 bytes, and iOS expands accented letters when it stores a name.
const MAX_BASE_NAME_BYTES = 120;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** Returns `name` as a base name that iOS, Android, macOS and Windows all accept. */
export function getSafeBaseName(name) {
  let baseName = collapseWhitespace(name.replace(/[/\\:*?"<>|%#\u202A-\u202E\u2066-\u2069]/g, ' '));
  while (strToU8(baseName).length > MAX_BASE_NAME_BYTES) {
    baseName = truncateText(baseName, countCharacters(baseName) - 1);
  }
  baseName = baseName.replace(/^[. ]+|[. ]+$/g, '');
  if (WINDOWS_DEVICE_NAME.test(baseName)) return `${DEFAULT_BASE_NAME} ${baseName}`;
  return baseName || DEFAULT_BASE_NAME;
}

/** Returns `{ fileName, bytes }`. `format` is "procreate" or "adobe". */
export function createPaletteFile({ name, swatches }, format) {
  const { extension, encodePalette } = FORMATS[format];
  return {
    fileName: `${getSafeBaseName(name)}.${extension}`,
    bytes: encodePalette({ name, colors: swatches })
  };
}
