import { createColors } from '../../dev/fixtures/generatedLibrary';
import { getHexColors } from '../../src/libs/palette/palette';
import { selectPalettes } from '../../src/stores/paletteStore';
import { buildPalette } from '../support/factories';
import { createTestDevice, launchStores } from '../support/testDevice';

const DAY_MS = 24 * 60 * 60 * 1000;

async function launchWith(...palettes) {
  const { paletteStore } = await launchStores(createTestDevice({ palettes }));
  return {
    ...paletteStore.getState(),
    getRecord: (id = palettes[0].id) => paletteStore.getState().records[id],
    getNames: () => selectPalettes(paletteStore.getState()).map(({ name }) => name)
  };
}

function buildTombstone(ageDays, syncState) {
  const palette = buildPalette({ syncState });
  return { ...palette, deletedAt: new Date(Date.now() - ageDays * DAY_MS).toISOString() };
}

test('an edited palette sorts first', async () => {
  const older = buildPalette({ name: 'Older', ageHours: 5 });
  const { addSwatches, getNames } = await launchWith(older, buildPalette({ name: 'Newer' }));
  expect(getNames()).toEqual(['Newer', 'Older']);

  addSwatches(older.id, [{ hex: '#000000' }]);

  expect(getNames()).toEqual(['Older', 'Newer']);
});

test('an edit that changes nothing keeps the same version', async () => {
  const palette = buildPalette();
  const { renamePalette, updateSwatch, positionSwatch, getRecord } = await launchWith(palette);
  const [swatch] = palette.swatches;

  renamePalette(palette.id, ` ${palette.name} `);
  updateSwatch(palette.id, swatch.id, { hex: swatch.hex, label: '' });
  positionSwatch(palette.id, swatch, 0);

  expect(getRecord()).toEqual(palette);
});

test('adding past 32 colours is refused whole', async () => {
  const palette = buildPalette({ colors: createColors(31) });
  const { addSwatches, getRecord } = await launchWith(palette);

  expect(() => addSwatches(palette.id, createColors(2))).toThrow(RangeError);
  expect(getRecord()).toEqual(palette);
});

test('removing the last colour is refused', async () => {
  const palette = buildPalette({ hexColors: ['#336699'] });
  const { removeSwatch } = await launchWith(palette);

  expect(() => removeSwatch(palette.id, palette.swatches[0].id)).toThrow(RangeError);
});

describe('with the colours [A, A, B]', () => {
  const palette = buildPalette({ hexColors: ['#AAAAAA', '#AAAAAA', '#BBBBBB'] });
  const [firstA, secondA, onlyB] = palette.swatches;

  test('one A moves alone', async () => {
    const { positionSwatch, getRecord } = await launchWith(palette);
    positionSwatch(palette.id, firstA, 2);

    expect(getRecord().swatches).toEqual([secondA, onlyB, firstA]);
  });

  test('one A is removed alone', async () => {
    const { removeSwatch, getRecord } = await launchWith(palette);
    removeSwatch(palette.id, secondA.id);

    expect(getRecord().swatches).toEqual([firstA, onlyB]);
  });
});

describe('a duplicate', () => {
  const referencePhotoId = 'b1d3f5a7-9c0e-4f2a-a4b6-c8d0e2f4a6b8';
  const palette = buildPalette({ colors: [{ hex: '#336699', label: 'Sea' }], referencePhotoId });

  test('keeps the colours, labels and photo link', async () => {
    const { duplicatePalette, getRecord } = await launchWith(palette);

    expect(getRecord(duplicatePalette(palette.id, 'copy'))).toMatchObject({
      name: 'Park copy',
      referencePhotoId,
      swatches: [{ hex: '#336699', label: 'Sea' }]
    });
  });

  test('has new ids', async () => {
    const { duplicatePalette, getRecord } = await launchWith(palette);
    const copy = getRecord(duplicatePalette(palette.id, 'copy'));

    expect(new Set([palette.id, copy.id, palette.swatches[0].id, copy.swatches[0].id]).size).toBe(
      4
    );
  });
});

test('a deleted palette becomes a tombstone and leaves the list', async () => {
  const palette = buildPalette();
  const { deletePalette, getRecord, getNames } = await launchWith(palette);
  deletePalette(palette.id);

  expect(getRecord().deletedAt).not.toBeNull();
  expect(getNames()).toEqual([]);
});

describe('at launch, a tombstone', () => {
  test('of 29 days keeps its content', async () => {
    const { getRecord } = await launchWith(buildTombstone(29, 'synced'));

    expect(getHexColors(getRecord())).toHaveLength(3);
  });

  test('of 31 days that is not pushed keeps only its id and times', async () => {
    const tombstone = buildTombstone(31, 'pending');
    const { getRecord } = await launchWith(tombstone);

    expect(getRecord()).toEqual({ ...tombstone, name: '', swatches: [] });
  });

  test('of 31 days that is pushed is removed', async () => {
    const { getRecord } = await launchWith(buildTombstone(31, 'synced'));

    expect(getRecord()).toBeUndefined();
  });
});
