import { MAX_PALETTE_COLORS } from '../../src/constants/limits';
import { getThumbnailName } from '../../src/stores/photoStore';
import { serializeRow } from '../../src/stores/persistence/rowFormat';
import { createAgedPalette, createDemoEntries } from '../fixtures/demoLibrary';
import {
  createColors,
  createLibraryRows,
  createPalettes,
  createPhotoRecord
} from '../fixtures/generatedLibrary';
import { SCENES } from '../scenes';

async function storePhoto(files, palette, sceneName) {
  const photo = createPhotoRecord(palette, SCENES[sceneName]);
  await files.storePhotoFile(SCENES[sceneName].uri, photo.localPath);
  await files.storePhotoFile(SCENES[sceneName].uri, getThumbnailName(photo.id));
  return photo;
}

async function createDemoLibrary(files) {
  const library = { palettes: [], photos: [] };
  for (const { palette, sceneName } of createDemoEntries()) {
    const photo = sceneName && (await storePhoto(files, palette, sceneName));
    if (photo) library.photos.push(photo);
    library.palettes.push({
      ...palette,
      referencePhotoId: photo?.id ?? null,
      hasReferencePhoto: Boolean(photo)
    });
  }
  return library;
}

function createRecentColorsRow(palettes) {
  const swatches = palettes.slice(0, 2).flatMap((palette) => palette.swatches);
  const colors = swatches.map(({ hex, createdAt }) => ({ hex, usedAt: createdAt }));
  return ['recentColors', serializeRow({ colors })];
}

// Each function returns the fixture's storage rows.
const FIXTURES = {
  async demo(files) {
    const library = await createDemoLibrary(files);
    return [...createLibraryRows(library), createRecentColorsRow(library.palettes)];
  },

  async references(files) {
    return createLibraryRows({ photos: (await createDemoLibrary(files)).photos });
  },

  async edgeCases(files) {
    const createEntry = (name, colorCount, ageHours) =>
      createAgedPalette({ name, ageHours, colors: createColors(colorCount, ageHours) });
    const longPalette = createEntry(
      'Late afternoon light on the harbour wall, seen from the café',
      5,
      1
    );
    const photo = await storePhoto(files, longPalette, 'fig_bowl');
    const palettes = [
      { ...longPalette, referencePhotoId: photo.id, hasReferencePhoto: true },
      createEntry('Single', 1, 2),
      createEntry('Spectrum', MAX_PALETTE_COLORS, 3),
      { ...createEntry('From my tablet', 4, 4), hasReferencePhoto: true, syncState: 'conflict' }
    ];
    const missingPhoto = createPhotoRecord(palettes[3], SCENES.fig_bowl);
    return createLibraryRows({ palettes, photos: [photo, missingPhoto] });
  },

  async corruptRow(files) {
    return [...(await FIXTURES.demo(files)), ['palettes/corrupt', '{"version":1,"data":']];
  },

  async large(files, paletteCount) {
    const palettes = createPalettes(paletteCount);
    const sceneNames = Object.keys(SCENES);
    const photos = [];
    for (const [index, palette] of palettes.slice(0, paletteCount / 2).entries()) {
      photos.push(await storePhoto(files, palette, sceneNames[index % sceneNames.length]));
    }
    return createLibraryRows({ palettes, photos });
  }
};

export async function installFixture(params, { storage, files }) {
  const name = params.get('fixture');
  if (!FIXTURES[name]) {
    throw new RangeError(
      `fixture must be one of ${Object.keys(FIXTURES).join(', ')}, received ${name}`
    );
  }
  await storage.multiSet(await FIXTURES[name](files, Number(params.get('count') ?? 2000)));
}
