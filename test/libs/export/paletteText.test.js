import * as fc from 'fast-check';
import { createDrawingAppUrl, formatHexList } from '../../../src/libs/export/paletteText';
import { userTextArbitrary } from '../../support/arbitraries';
import { buildPalette } from '../../support/factories';

test('the HEX list has one value a line', () => {
  expect(formatHexList(buildPalette({ hexColors: ['#336699', '#CC3333'] }))).toBe(
    '#336699\n#CC3333'
  );
});

test('any name reaches the drawing app as text in the only URL parameter', () => {
  fc.assert(
    fc.property(userTextArbitrary, (name) => {
      const url = new URL(createDrawingAppUrl('draw', { name, swatches: [{ hex: '#336699' }] }));
      expect([...url.searchParams]).toEqual([
        ['payload', JSON.stringify({ name, colors: ['#336699'] })]
      ]);
    })
  );
});
