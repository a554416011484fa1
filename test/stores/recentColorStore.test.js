import * as fc from 'fast-check';
import { createColors } from '../../dev/fixtures/generatedLibrary';
import { launchStores } from '../support/testDevice';

const hexArbitrary = fc.constantFrom(...createColors(32).map((color) => color.hex));

test('recent colours are the last 24 distinct colours, newest first', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(hexArbitrary, { maxLength: 80, size: 'max' }),
      async (usedHexColors) => {
        const { recentColorStore } = await launchStores();
        for (const hex of usedHexColors) recentColorStore.getState().addRecentColors([hex]);

        const expected = [...new Set([...usedHexColors].reverse())].slice(0, 24);
        expect(recentColorStore.getState().colors.map((color) => color.hex)).toEqual(expected);
      }
    )
  );
});
