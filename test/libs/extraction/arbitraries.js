import * as fc from 'fast-check';
import { MAX_EXTRACT_COUNT, MIN_EXTRACT_COUNT } from '../../../src/constants/limits';
import { createImage } from '../../support/images';

export const colorCountArbitrary = fc.integer({ min: MIN_EXTRACT_COUNT, max: MAX_EXTRACT_COUNT });

const channelArbitrary = fc.nat(255);

/** Generates images one pixel high, with alpha values from `alphaArbitrary`. */
export function createImageArbitrary(alphaArbitrary = fc.constant(255)) {
  const pixelArbitrary = fc.tuple(
    channelArbitrary,
    channelArbitrary,
    channelArbitrary,
    alphaArbitrary
  );
  return fc
    .array(pixelArbitrary, { minLength: 1, maxLength: 60, size: 'max' })
    .map((pixels) => createImage(pixels.length, 1, (x) => pixels[x]));
}
