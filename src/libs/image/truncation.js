// Platform decoders accept a truncated JPEG or PNG and pad its missing rows, which would be
// sampled as colours. Both formats end their image data with a marker, so its absence is checked.

const JPEG_SIGNATURE = [0xff, 0xd8];
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_MARKER = [0xff, 0xd9];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];
const PNG_END_MARKER = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];
const CHUNK_LENGTH = 16 * 1024;

function hasSequenceAt(bytes, sequence, offset) {
  return sequence.every((value, index) => bytes[offset + index] === value);
}

function containsSequence(bytes, sequence) {
  let offset = bytes.indexOf(sequence[0]);
  while (offset !== -1 && !hasSequenceAt(bytes, sequence, offset)) {
    offset = bytes.indexOf(sequence[0], offset + 1);
  }
  return offset !== -1;
}

// Searches backwards from the end, because motion photos append a video after the marker.
async function hasMarkerAfter(file, marker, minOffset) {
  for (let end = file.size; end > minOffset; end -= CHUNK_LENGTH) {
    const start = Math.max(minOffset, end - CHUNK_LENGTH - marker.length);
    if (containsSequence(await file.readBytes(start, end - start), marker)) return true;
  }
  return false;
}

// Skips the metadata segments, where an embedded thumbnail has an end marker of its own.
async function findJpegScanOffset(file) {
  let offset = JPEG_SIGNATURE.length;
  while (offset + 4 <= file.size) {
    const [prefix, segmentType, lengthHigh, lengthLow] = await file.readBytes(offset, 4);
    if (prefix !== 0xff || segmentType === 0xff || segmentType === JPEG_START_OF_SCAN) break;
    offset += 2 + lengthHigh * 256 + lengthLow;
  }
  return offset;
}

/** `file` is `{ size, readBytes(offset, length) }`. Other formats are left to the decoder. */
export async function isImageTruncated(file) {
  const header = await file.readBytes(0, Math.min(file.size, PNG_SIGNATURE.length));
  if (hasSequenceAt(header, JPEG_SIGNATURE, 0)) {
    return !(await hasMarkerAfter(file, JPEG_END_MARKER, await findJpegScanOffset(file)));
  }
  if (hasSequenceAt(header, PNG_SIGNATURE, 0)) {
    return !(await hasMarkerAfter(file, PNG_END_MARKER, 0));
  }
  return false;
}
