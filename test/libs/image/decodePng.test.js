import * as fc from 'fast-check';
import { createPipeline, encodePng } from '../../../benchmark/support/images';
import { decodePng } from '../../../src/libs/image/decodePng';
import { createImage, createStripedImage } from '../../support/images';
import { COLOR_TYPE, createPng, encodeUint16s } from './pngFixtures';

const colorImage = createStripedImage(
  { '#336699': 2, '#CC3333': 2, '#33AA55': 2, '#F0C020': 1 },
  3
);
const greyImage = createStripedImage({ '#202020': 2, '#606060': 2, '#E0E0E0': 1 }, 3);

// sharp's own widening to 16 bits is up to one 8-bit level off.
function create16BitPipeline(image) {
  const data = Uint16Array.from(image.data, (sample) => sample * 257);
  return createPipeline({ ...image, data }).toColourspace('rgb16');
}

function decodeSamples(options) {
  return Array.from(decodePng(createPng(options)).data);
}

test.each([
  ['8-bit RGBA', colorImage, createPipeline(colorImage)],
  ['8-bit RGB', colorImage, createPipeline(colorImage).removeAlpha()],
  ['16-bit RGBA', colorImage, create16BitPipeline(colorImage)],
  ['16-bit RGB', colorImage, create16BitPipeline(colorImage).removeAlpha()],
  ['8-bit grey', greyImage, createPipeline(greyImage).removeAlpha().toColourspace('b-w')],
  ['16-bit grey', greyImage, create16BitPipeline(greyImage).removeAlpha().toColourspace('grey16')]
])('decodes %s', async (_, image, pipeline) => {
  expect(decodePng(await encodePng(pipeline))).toEqual(image);
});

test.each([4, 16, 256])('decodes an indexed image of odd width with %i entries', async (colors) => {
  const bytes = await createPipeline(colorImage)
    .png({ palette: true, colors, dither: 0 })
    .toBuffer();
  expect(decodePng(bytes)).toEqual(colorImage);
});

test('decodes grey with alpha', () => {
  expect(decodeSamples({ width: 1, colorType: COLOR_TYPE.greyAlpha, rows: [[96, 128]] })).toEqual([
    96, 96, 96, 128
  ]);
});

test('scales 2-bit grey to the full range', () => {
  const samples = decodeSamples({
    width: 4,
    colorType: COLOR_TYPE.grey,
    depth: 2,
    rows: [[0b00011011]]
  });
  expect(samples.filter((_, index) => index % 4 === 0)).toEqual([0, 85, 170, 255]);
});

test('decodes 1-bit rows that use the Sub filter and end within a byte', () => {
  const rows = [
    [0b01000000, 0b01000000],
    [0b10000000, 0b10000000]
  ];
  const png = createPng({ width: 9, colorType: COLOR_TYPE.grey, depth: 1, filterType: 1, rows });
  const expectedBits = ['010000001', '100000000'];
  expect(decodePng(png)).toEqual(
    createImage(9, 2, (x, y) => [...Array(3).fill(expectedBits[y][x] * 255), 255])
  );
});

test('applies tRNS alpha to palette entries', () => {
  const chunks = { PLTE: [1, 2, 3, 4, 5, 6], tRNS: [128] };
  const samples = decodeSamples({
    width: 2,
    colorType: COLOR_TYPE.indexed,
    rows: [[0, 1]],
    chunks
  });
  expect(samples).toEqual([1, 2, 3, 128, 4, 5, 6, 255]);
});

test('makes the grey level in tRNS transparent', () => {
  const chunks = { tRNS: encodeUint16s([7]) };
  const samples = decodeSamples({ width: 2, colorType: COLOR_TYPE.grey, rows: [[7, 8]], chunks });
  expect(samples).toEqual([7, 7, 7, 0, 8, 8, 8, 255]);
});

test('makes only the RGB colour in tRNS transparent', () => {
  const chunks = { tRNS: encodeUint16s([1, 2, 3]) };
  const rows = [[1, 2, 3, 1, 2, 4, 3, 2, 1]];
  const samples = decodeSamples({ width: 3, colorType: COLOR_TYPE.rgb, rows, chunks });
  expect(samples).toEqual([1, 2, 3, 0, 1, 2, 4, 255, 3, 2, 1, 255]);
});

test('decodes bytes that start inside a larger buffer', async () => {
  const bytes = Uint8Array.from([0, ...(await encodePng(createPipeline(colorImage)))]).subarray(1);
  expect(decodePng(bytes)).toEqual(colorImage);
});

test('throws for text', () => {
  expect(() => decodePng(Buffer.from('This is a text file, not an image.'))).toThrow(/signature/);
});

test('throws for a file truncated at any byte before its end chunk', async () => {
  const bytes = await encodePng(createPipeline(colorImage));
  for (let length = 0; length < bytes.length - 4; length++) {
    expect(() => decodePng(Uint8Array.from(bytes.subarray(0, length)))).toThrow();
  }
});

test('any RGBA image survives encoding and decoding', async () => {
  const sideArbitrary = fc.integer({ min: 1, max: 8 });
  const bytesArbitrary = fc.uint8Array({ minLength: 256, maxLength: 256 });
  await fc.assert(
    fc.asyncProperty(sideArbitrary, sideArbitrary, bytesArbitrary, async (width, height, bytes) => {
      const image = { width, height, data: bytes.slice(0, width * height * 4) };
      expect(decodePng(await encodePng(createPipeline(image)))).toEqual(image);
    }),
    { numRuns: 30 }
  );
});
