import * as fc from 'fast-check';
import { convertLabToRgb, convertRgbToLab, getDeltaE } from '../../../src/libs/color/lab';

test.each([
  ['black', [0, 0, 0], [0, 0, 0]],
  ['white', [255, 255, 255], [100, 0, 0]],
  ['red', [255, 0, 0], [53.24, 80.09, 67.2]],
  ['green', [0, 255, 0], [87.73, -86.18, 83.18]],
  ['blue', [0, 0, 255], [32.3, 79.19, -107.86]]
])('convertRgbToLab gives the D65 value of %s', (_, rgb, [l, a, b]) => {
  expect(getDeltaE(convertRgbToLab(...rgb), { l, a, b })).toBeLessThan(0.01);
});

test('convertLabToRgb inverts convertRgbToLab exactly', () => {
  fc.assert(
    fc.property(fc.nat(255), fc.nat(255), fc.nat(255), (r, g, b) => {
      expect(convertLabToRgb(convertRgbToLab(r, g, b))).toEqual({ r, g, b });
    }),
    { numRuns: 1000 }
  );
});

test('convertLabToRgb clips a colour outside the sRGB gamut', () => {
  expect(convertLabToRgb({ l: 60, a: 120, b: 120 })).toEqual({ r: 255, g: 0, b: 0 });
});

test('getDeltaE is the Euclidean distance', () => {
  expect(getDeltaE({ l: 10, a: 0, b: 0 }, { l: 12, a: 3, b: -6 })).toBe(7);
});
