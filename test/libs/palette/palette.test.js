import * as fc from 'fast-check';
import { createColors } from '../../../dev/fixtures/generatedLibrary';
import { normalizeLabel, normalizeName, revisePalette } from '../../../src/libs/palette/palette';
import { countCharacters } from '../../../src/libs/text/characters';
import { userTextArbitrary } from '../../support/arbitraries';
import { buildPalette } from '../../support/factories';

test.each([1, 32])('a palette holds %i colours', (colorCount) => {
  expect(buildPalette({ colors: createColors(colorCount) }).swatches).toHaveLength(colorCount);
});

test.each([0, 33])('a palette of %i colours is refused', (colorCount) => {
  expect(() => buildPalette({ colors: createColors(colorCount) })).toThrow(RangeError);
});

test.each(['', ' \n\t', '\u00A0\u200B'])('the blank name %j is refused', (name) => {
  expect(() => buildPalette({ name })).toThrow(RangeError);
});

test('a pasted name loses its line breaks and surrounding spaces', () => {
  expect(normalizeName('\uFEFF  Harbour\r\nat  dusk\n')).toBe('Harbour at dusk');
});

test('a name is never cut inside an emoji', () => {
  expect(normalizeName(`${'a'.repeat(59)}👨‍👩‍👧‍👦b`)).toBe(`${'a'.repeat(59)}👨‍👩‍👧‍👦`);
});

test('a normalized name has at most 60 characters and normalizes to itself', () => {
  fc.assert(
    fc.property(userTextArbitrary, (text) => {
      const name = normalizeName(text);
      expect(countCharacters(name)).toBeLessThanOrEqual(60);
      expect(normalizeName(name)).toBe(name);
    })
  );
});

test('a blank label is stored as null', () => {
  expect(normalizeLabel('  ')).toBeNull();
});

test('updatedAt increases even when the previous value is in the future', () => {
  const palette = { ...buildPalette(), updatedAt: '2099-01-01T00:00:00.000Z' };

  expect(revisePalette(palette, { name: 'Garden' }).updatedAt).toBe('2099-01-01T00:00:00.001Z');
});
