import * as fc from 'fast-check';
import { normalizeName } from '../../../src/libs/palette/palette';
import {
  appendNameSuffix,
  getDefaultName,
  normalizeSearchText
} from '../../../src/libs/palette/paletteNames';
import { countCharacters } from '../../../src/libs/text/characters';
import { userTextArbitrary } from '../../support/arbitraries';

test.each([
  ['  CAFÉ ', 'cafe'],
  ['Cafe\u0301', 'café'],
  ['Tromsø', 'tromso'],
  ['Straße', 'STRASSE'],
  ['Mum’s garden', "mum's  garden"]
])('search treats %j and %j as equal', (first, second) => {
  expect(normalizeSearchText(first)).toBe(normalizeSearchText(second));
});

test.each([
  [[], 'Palette 1'],
  [['Park', 'Garden'], 'Palette 3'],
  [['Palette 3', 'Palette 4'], 'Palette 5']
])('the default name beside %j is %s', (names, expected) => {
  const palettes = names.map((name) => ({ name }));

  expect(getDefaultName(palettes, (number) => `Palette ${number}`)).toBe(expected);
});

test('a name with a suffix fits 60 characters and keeps the suffix', () => {
  fc.assert(
    fc.property(userTextArbitrary, (text) => {
      const name = appendNameSuffix(normalizeName(text), 'copy');
      expect(countCharacters(name)).toBeLessThanOrEqual(60);
      expect(name).toMatch(/ copy$/);
    })
  );
});
