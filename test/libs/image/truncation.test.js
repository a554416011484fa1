import * as fc from 'fast-check';
import sharp from 'sharp';
import { isImageTruncated } from '../../../src/libs/image/truncation';

const checkBytes = (bytes) =>
  isImageTruncated({
    size: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length)
  });

const loadScene = () => sharp('dev/scenes/fig_bowl.jpg').resize(400);

// Puts `payload` in an APP1 segment, as EXIF does with its thumbnail.
function insertMetadata(jpeg, payload) {
  const header = Buffer.from([0xff, 0xe1, 0, 0]);
  header.writeUInt16BE(payload.length + 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, payload, jpeg.subarray(2)]);
}

describe.each([
  ['baseline JPEG', () => loadScene().jpeg().toBuffer()],
  ['progressive JPEG', () => loadScene().jpeg({ progressive: true }).toBuffer()],
  ['PNG', () => loadScene().png().toBuffer()],
  [
    'JPEG with a thumbnail',
    async () =>
      insertMetadata(
        await loadScene().jpeg().toBuffer(),
        await loadScene().resize(40).jpeg().toBuffer()
      )
  ]
])('a %s', (_, encodeFile) => {
  test('is complete as written', async () => {
    expect(await checkBytes(await encodeFile())).toBe(false);
  });

  test('is complete with data appended, as a motion photo has', async () => {
    const bytes = await encodeFile();
    // Lengths around the chunk size put the end marker across two chunks.
    for (const length of [1, 16_380, 16_383, 16_384, 100_000]) {
      expect(await checkBytes(Buffer.concat([bytes, Buffer.alloc(length)]))).toBe(false);
    }
  });

  test('is truncated when cut anywhere after its signature', async () => {
    const bytes = await encodeFile();
    const lengthArbitrary = fc.integer({ min: 4, max: bytes.length - 1 });
    await fc.assert(
      fc.asyncProperty(lengthArbitrary, (length) => checkBytes(bytes.subarray(0, length)))
    );
  });
});

test('another format is left to the decoder', async () => {
  expect(await checkBytes(await loadScene().webp().toBuffer())).toBe(false);
});
