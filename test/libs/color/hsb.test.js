import * as fc from 'fast-check';
import { formatHex } from '../../../src/libs/color/hex';
import { convertHexToHsb, convertHsbToHex } from '../../../src/libs/color/hsb';
import { hexArbitrary } from '../../support/arbitraries';

test('any colour returns unchanged from HSB', () => {
  fc.assert(
    fc.property(hexArbitrary, (hex) => convertHsbToHex(convertHexToHsb(hex)) === hex),
    { numRuns: 20_000 }
  );
});

test('colours next to black and white return unchanged from HSB', () => {
  const channels = [0, 1, 2, 3, 252, 253, 254, 255];
  const hexColors = channels.flatMap((r) =>
    channels.flatMap((g) => channels.map((b) => formatHex({ r, g, b })))
  );

  expect(hexColors.map(convertHexToHsb).map(convertHsbToHex)).toEqual(hexColors);
});

test('a saturation of 1 means 1%, not 100%', () => {
  expect(convertHsbToHex({ hue: 0, saturation: 1, brightness: 100 })).toBe('#FFFCFC');
});
