import * as fc from 'fast-check';
import tinycolor from 'tinycolor2';
import { THEME_COLORS } from '../../../src/constants/theme';
import { getContrastColor } from '../../../src/libs/color/contrast';
import { hexArbitrary } from '../../support/arbitraries';

const MIN_TEXT_CONTRAST = 4.5;

test('text on any swatch has a contrast of at least 4.5', () => {
  fc.assert(
    fc.property(
      hexArbitrary,
      (hex) => tinycolor.readability(hex, getContrastColor(hex)) >= MIN_TEXT_CONTRAST
    ),
    { numRuns: 2000 }
  );
});

const TOKEN_PAIRS = [
  ...['text', 'textMuted', 'link', 'danger'].flatMap((foreground) =>
    ['background', 'surface', 'controlBackground'].map((background) => [foreground, background])
  ),
  ['text', 'controlSelected'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger']
];

describe.each(Object.entries(THEME_COLORS))('the %s theme', (_, colors) => {
  test.each(TOKEN_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(tinycolor.readability(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST
    );
  });
});
