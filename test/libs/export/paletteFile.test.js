import { decode as decodeAse } from 'ase-utils';
import * as fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { readSwatchesFile } from 'procreate-swatches';
import tinycolor from 'tinycolor2';
import { createColors } from '../../../dev/fixtures/generatedLibrary';
import { encodeAse } from '../../../src/libs/export/encodeAse';
import { encodeProcreateSwatches } from '../../../src/libs/export/encodeProcreateSwatches';
import { createPaletteFile, getSafeBaseName } from '../../../src/libs/export/paletteFile';
import { hexArbitrary, userTextArbitrary } from '../../support/arbitraries';
import { buildPalette } from '../../support/factories';

const NAMES = ['Café crème', 'Dusk 🌅👨‍👩‍👧‍👦', 'Red/green\\blue', 'Two\nlines'];
const hexColorsArbitrary = fc.array(hexArbitrary, { minLength: 1, maxLength: 30 });

const createLabelledColors = (hexColors, label = null) => hexColors.map((hex) => ({ hex, label }));
const formatRatios = (ratios) => tinycolor.fromRatio(ratios).toHexString().toUpperCase();

// ase-utils reads a name after every block type, so it cannot read the closing, empty, block.
const GROUP_END_BLOCK = [0xc0, 0x02, 0, 0, 0, 0];
const readAse = (bytes) => decodeAse(Buffer.from(bytes.subarray(0, -GROUP_END_BLOCK.length)));

describe('Adobe Swatch Exchange', () => {
  test('an independent reader gets every colour back', () => {
    fc.assert(
      fc.property(hexColorsArbitrary, (hexColors) => {
        const { colors } = readAse(
          encodeAse({ name: 'Park', colors: createLabelledColors(hexColors) })
        );
        expect(colors.map(({ color: [r, g, b] }) => formatRatios({ r, g, b }))).toEqual(hexColors);
      })
    );
  });

  test.each(NAMES)('the name and the label %j are kept', (name) => {
    const { groups } = readAse(
      encodeAse({ name, colors: createLabelledColors(['#336699'], name) })
    );

    expect(groups).toMatchObject([{ name, colors: [{ name, model: 'RGB' }] }]);
  });

  test('a colour without a label is named by its HEX value', () => {
    const { colors } = readAse(
      encodeAse({ name: 'Park', colors: createLabelledColors(['#336699']) })
    );

    expect(colors[0].name).toBe('#336699');
  });

  test('the declared blocks span the file and end with the group', () => {
    const bytes = Buffer.from(encodeAse({ name: 'Dusk 🌅', colors: createColors(3) }));
    let offset = 12;
    for (let block = 0; block < bytes.readUInt32BE(8); block += 1)
      offset += 6 + bytes.readUInt32BE(offset + 2);

    expect(offset).toBe(bytes.length);
    expect([...bytes.subarray(-GROUP_END_BLOCK.length)]).toEqual(GROUP_END_BLOCK);
  });
});

describe('Procreate swatches', () => {
  test('an independent reader gets every colour back', async () => {
    await fc.assert(
      fc.asyncProperty(hexColorsArbitrary, async (hexColors) => {
        const bytes = encodeProcreateSwatches({
          name: 'Park',
          colors: createLabelledColors(hexColors)
        });
        const { colors } = await readSwatchesFile(bytes);
        const convertToHex = ([[h, s, v]]) => formatRatios({ h: h / 360, s: s / 100, v: v / 100 });
        expect(colors.map(convertToHex)).toEqual(hexColors);
      }),
      { numRuns: 30 }
    );
  });

  test.each(NAMES)('the name %j is kept', async (name) => {
    const palette = await readSwatchesFile(
      encodeProcreateSwatches({ name, colors: createColors(2) })
    );

    expect(palette.name).toBe(name);
  });

  test('the archive holds Swatches.json in the documented shape', () => {
    const archive = unzipSync(
      encodeProcreateSwatches({ name: 'Park', colors: [{ hex: '#00FFFF' }] })
    );

    expect(JSON.parse(strFromU8(archive['Swatches.json']))).toEqual([
      {
        name: 'Park',
        swatches: [{ hue: 0.5, saturation: 1, brightness: 1, alpha: 1, colorSpace: 0 }]
      }
    ]);
  });

  test('a palette of 32 colours gives its first 30', async () => {
    const { colors } = await readSwatchesFile(
      encodeProcreateSwatches({ name: 'Park', colors: createColors(32) })
    );

    expect(colors).toHaveLength(30);
  });
});

describe('file names', () => {
  test.each([
    ['Café crème', 'Café crème'],
    ['../../Red/green', 'Red green'],
    ['Two\nlines', 'Two lines'],
    ['100% #1?', '100 1'],
    ['...', 'Palette'],
    ['NUL', 'Palette NUL']
  ])('%j becomes %j', (name, expected) => {
    expect(getSafeBaseName(name)).toBe(expected);
  });

  test('any name gives one visible path segment within the byte limit', () => {
    fc.assert(
      fc.property(userTextArbitrary, (name) => {
        const baseName = getSafeBaseName(name);
        expect(baseName).toMatch(/^[^./\\\n][^/\\\n]*$/);
        expect(Buffer.byteLength(baseName)).toBeLessThanOrEqual(120);
      })
    );
  });

  test.each([
    ['procreate', 'Park.swatches'],
    ['adobe', 'Park.ase']
  ])('the %s file is named %s', (format, expected) => {
    expect(createPaletteFile(buildPalette(), format).fileName).toBe(expected);
  });
});
