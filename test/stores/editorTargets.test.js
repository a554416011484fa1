import { createColors } from '../../dev/fixtures/generatedLibrary';
import { getHexColors } from '../../src/libs/palette/palette';
import { commitEdit, getAdditionCapacity } from '../../src/stores/editorTargets';
import { buildPalette } from '../support/factories';
import { createTestDevice, launchStores } from '../support/testDevice';

const palette = buildPalette({ hexColors: ['#111111', '#222222'] });
const [swatch] = palette.swatches;
const target = { type: 'swatch', paletteId: palette.id, swatchId: swatch.id };
const initialColor = { hex: swatch.hex, label: '' };
const edit = { initialColor, color: { hex: '#ABCDEF', label: '' }, addedHexColors: [] };

async function launchEditor() {
  const stores = await launchStores(createTestDevice({ palettes: [palette] }));
  const getPalette = () => stores.paletteStore.getState().records[palette.id];
  return { stores, getPalette, ...stores.paletteStore.getState() };
}

test.each([
  [target, 30],
  [{ type: 'newSwatch', paletteId: palette.id }, 29],
  [{ type: 'newPalette' }, 31],
  [{ type: 'tray' }, 8]
])('the addition capacity of %j is %i', async (capacityTarget, expected) => {
  const { stores } = await launchEditor();

  expect(getAdditionCapacity(stores, capacityTarget)).toBe(expected);
});

describe('when sync changes the palette during an edit', () => {
  test('a label that the user left alone keeps its new value', async () => {
    const { stores, updateSwatch, getPalette } = await launchEditor();
    updateSwatch(palette.id, swatch.id, { hex: swatch.hex, label: 'Remote label' });
    commitEdit(stores, target, edit);

    expect(getPalette().swatches[0]).toMatchObject({ hex: '#ABCDEF', label: 'Remote label' });
  });

  test('the edit of a removed swatch is added as a new one', async () => {
    const { stores, removeSwatch, getPalette } = await launchEditor();
    removeSwatch(palette.id, swatch.id);
    commitEdit(stores, target, edit);

    expect(getHexColors(getPalette())).toEqual(['#222222', '#ABCDEF']);
  });

  test('a deleted palette refuses the edit', async () => {
    const { stores, deletePalette } = await launchEditor();
    deletePalette(palette.id);

    expect(commitEdit(stores, target, edit)).toBe(false);
  });

  test('a filled palette refuses an edit with additions whole', async () => {
    const { stores, addSwatches, getPalette } = await launchEditor();
    addSwatches(palette.id, createColors(30));

    expect(commitEdit(stores, target, { ...edit, addedHexColors: ['#000000'] })).toBe(false);
    expect(getPalette().swatches[0]).toEqual(swatch);
  });
});
