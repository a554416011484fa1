import sharp from 'sharp';
import { createPipeline, encodePng } from '../../../benchmark/support/images';
import { decodeSrgb } from '../../../src/libs/color/srgb';
import { decodePng } from '../../../src/libs/image/decodePng';
import { createImage, createStripedImage } from '../../support/images';
import {
  COLOR_TYPE,
  createAdobeRgbProfile,
  createDisplayP3Profile,
  createIccChunk,
  createIccProfile,
  createParametricCurveTag,
  createPng,
  createSampledCurveTag,
  createSrgbPrimariesProfile,
  encodeUint16s
} from './pngFixtures';

// Every combination of six levels on each channel.
const gridImage = createImage(36, 6, (x, y) => [(x % 6) * 51, Math.floor(x / 6) * 51, y * 51, 255]);
const ADOBE_GAMMA_TAG = createSampledCurveTag([563]);
const DISPLAY_P3_CICP = [12, 13, 0, 1];

function getMaxDifference(first, second) {
  return Math.max(...Array.from(first, (value, index) => Math.abs(value - second[index])));
}

function createRgbaPng(data, chunks) {
  return createPng({ width: data.length / 4, colorType: COLOR_TYPE.rgba, rows: [data], chunks });
}

function decodePixel(rgba, chunks) {
  return Array.from(decodePng(createRgbaPng(rgba, chunks)).data);
}

function convertSrgbTo16BitP3(rgb) {
  const [red, green, blue] = Array.from(rgb, (channel) => decodeSrgb(channel / 255));
  return [
    0.822462 * red + 0.177538 * green,
    0.033194 * red + 0.966806 * green,
    0.017083 * red + 0.072397 * green + 0.91052 * blue
  ]
    .map((value) => (value <= 0.0031308 ? value * 12.92 : 1.055 * value ** (1 / 2.4) - 0.055))
    .map((value) => Math.round(value * 0xffff));
}

function create16BitP3Png({ data }, chunks) {
  const samples = [];
  for (let offset = 0; offset < data.length; offset += 4) {
    samples.push(...convertSrgbTo16BitP3(data.subarray(offset, offset + 3)));
  }
  const rows = [encodeUint16s(samples)];
  return createPng({ width: data.length / 4, colorType: COLOR_TYPE.rgb, depth: 16, rows, chunks });
}

describe('ICC profile', () => {
  test('16-bit Display P3 gives the exact sRGB values', () => {
    const png = create16BitP3Png(gridImage, { iCCP: createIccChunk(createDisplayP3Profile()) });
    expect(decodePng(png).data).toEqual(gridImage.data);
  });

  test('8-bit Display P3 gives the sRGB values within its own rounding', async () => {
    const image = createStripedImage({ '#336699': 1, '#CC3333': 1, '#F0C020': 1 }, 1);
    const { data } = decodePng(await encodePng(createPipeline(image).withIccProfile('p3')));
    expect(getMaxDifference(data, image.data)).toBeLessThanOrEqual(1);
  });

  test('an sRGB profile changes no value', async () => {
    const bytes = await encodePng(createPipeline(gridImage).withIccProfile('srgb'));
    expect(decodePng(bytes)).toEqual(gridImage);
  });

  test('the sRGB primaries with gamma 2.2 change no value', () => {
    const profile = createSrgbPrimariesProfile(createParametricCurveTag(0, [2.2]));
    const png = createRgbaPng(gridImage.data, { iCCP: createIccChunk(profile) });
    expect(decodePng(png).data).toEqual(gridImage.data);
  });

  // sharp converts with Little CMS, an independent implementation.
  test.each([
    ['its own gamma', ADOBE_GAMMA_TAG],
    ['an identity curve', createSampledCurveTag([])],
    ['a table curve', createSampledCurveTag([0, 3000, 14000, 34000, 65535])],
    ['parametric type 0', createParametricCurveTag(0, [1.8])],
    ['parametric type 1', createParametricCurveTag(1, [2.2, 1.1, -0.1])],
    ['parametric type 2', createParametricCurveTag(2, [2, 1.1, -0.1, 0])],
    ['parametric type 3', createParametricCurveTag(3, [2.222, 0.91, 0.09, 0.222, 0.081])],
    ['parametric type 4', createParametricCurveTag(4, [2, 0.9, 0, 0.2, 0.25, 0.19, 0])]
  ])('Adobe RGB with %s agrees with sharp', async (_, curveTag) => {
    const png = createRgbaPng(gridImage.data, {
      iCCP: createIccChunk(createAdobeRgbProfile(curveTag))
    });
    const expectedData = await sharp(png).raw().toBuffer();
    expect(getMaxDifference(decodePng(png).data, expectedData)).toBeLessThanOrEqual(1);
  });

  test('a grey profile applies its tone curve', () => {
    const profile = createIccProfile('GRAY', { kTRC: createSampledCurveTag([]) });
    const chunks = { iCCP: createIccChunk(profile) };
    const png = createPng({ width: 1, colorType: COLOR_TYPE.grey, rows: [[128]], chunks });
    expect(Array.from(decodePng(png).data)).toEqual([188, 188, 188, 255]);
  });

  test('alpha is kept', () => {
    const chunks = { iCCP: createIccChunk(createAdobeRgbProfile(ADOBE_GAMMA_TAG)) };
    expect(decodePixel([255, 255, 255, 77], chunks)).toEqual([255, 255, 255, 77]);
  });

  test.each([
    ['is truncated', createAdobeRgbProfile(ADOBE_GAMMA_TAG).subarray(0, 240)],
    ['has no matrix', createIccProfile('RGB ', {})],
    ['has an unknown curve type', createAdobeRgbProfile(Buffer.from('none'))],
    ['has an unknown function type', createAdobeRgbProfile(createParametricCurveTag(5, [1]))]
  ])('a profile that %s is taken as sRGB', (_, profile) => {
    const chunks = { iCCP: createIccChunk(profile) };
    expect(decodePixel([51, 102, 153, 255], chunks)).toEqual([51, 102, 153, 255]);
  });
});

describe('cICP chunk', () => {
  const adobeChunk = createIccChunk(createAdobeRgbProfile(ADOBE_GAMMA_TAG));

  test('16-bit Display P3 gives the exact sRGB values', () => {
    const png = create16BitP3Png(gridImage, { cICP: DISPLAY_P3_CICP });
    expect(decodePng(png).data).toEqual(gridImage.data);
  });

  test('clips a colour outside the sRGB gamut', () => {
    expect(decodePixel([0, 255, 0, 255], { cICP: DISPLAY_P3_CICP })).toEqual([0, 255, 0, 255]);
  });

  test('takes precedence over an ICC profile', () => {
    const chunks = { cICP: [1, 13, 0, 1], iCCP: adobeChunk };
    expect(decodePixel([51, 102, 153, 255], chunks)).toEqual([51, 102, 153, 255]);
  });

  test('leaves an unsupported transfer function to the ICC profile', () => {
    expect(decodePixel([51, 102, 153, 255], { cICP: [9, 16, 0, 1], iCCP: adobeChunk })).toEqual(
      decodePixel([51, 102, 153, 255], { iCCP: adobeChunk })
    );
  });
});
