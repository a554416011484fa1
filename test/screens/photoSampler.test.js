import { screen } from '@testing-library/react-native';
import { createColors } from '../../dev/fixtures/generatedLibrary';
import { PhotoView } from '../../src/screens/photoSampler/PhotoView';
import {
  advanceTime,
  changeDevice,
  launchApp,
  pressControls,
  readSwatches,
  typeText
} from '../support/appDriver';
import { createStripedBitmap, STRIPE_COLORS } from '../support/bitmaps';
import { buildPalette } from '../support/factories';
import { TRANSPARENT } from '../support/images';
import { createTestDevice } from '../support/testDevice';

async function importPhoto({ bitmap = createStripedBitmap(), palettes } = {}) {
  const device = await launchApp(createTestDevice({ palettes }));
  device.pickedBitmap = bitmap;
  await pressControls('Import Photo');
  await advanceTime();
  return device;
}

// The end-to-end tests cover the gesture; this is its result.
const sampleColor = (hex) =>
  changeDevice(() => screen.UNSAFE_getByType(PhotoView).props.onSample(hex));

describe('Import Photo', () => {
  test('changes nothing when the picker is cancelled', async () => {
    const { services } = await importPhoto({ bitmap: null });

    expect(screen.getByText('No palettes yet')).toBeOnTheScreen();
    expect(services.storage.rows.size).toBe(0);
  });

  test('refuses a photo above 70 megapixels before decoding it', async () => {
    const device = await launchApp();
    const manipulate = jest.spyOn(device.manipulator, 'manipulate');
    device.pickedBitmap = createStripedBitmap(STRIPE_COLORS, 12_000, 9000);
    await pressControls('Import Photo');

    expect(
      screen.getByText('This photo is 108 megapixels. Choose one of up to 70 megapixels.')
    ).toBeOnTheScreen();
    expect(manipulate).not.toHaveBeenCalled();
  });

  test.each([
    ['denied', 'Photo library access is off'],
    ['limited', 'Photo library access is limited']
  ])('with %s access explains it, and still offers the picker', async (access, title) => {
    const device = await launchApp();
    device.services.photoPicker.getLibraryAccess = async () => access;
    device.pickedBitmap = createStripedBitmap();
    await pressControls('Import Photo');
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByLabelText('Open Settings')).toBeOnTheScreen();

    await pressControls('Choose a Photo');
    expect(screen.getByLabelText('Auto Extract')).toBeOnTheScreen();
  });

  test('resumes at launch after Android destroyed the activity', async () => {
    const device = createTestDevice();
    device.pickedBitmap = createStripedBitmap();
    device.services.photoPicker.getPendingPhoto = device.services.photoPicker.pickPhoto;
    await launchApp(device);

    expect(screen.getByLabelText('Auto Extract')).toBeOnTheScreen();
  });

  test('leaves no file or reference when nothing is saved', async () => {
    const { fileSystem, manipulator } = await importPhoto();
    await pressControls('Auto Extract', 'Back');

    expect([...fileSystem.contents.keys()]).toEqual([]);
    expect(manipulator.unreleasedRefs.size).toBe(0);
  });
});

test('Auto Extract twice gives the same tray', async () => {
  await importPhoto();
  await pressControls('Auto Extract');
  const swatches = readSwatches();
  await pressControls('Auto Extract');

  expect(swatches).toHaveLength(5);
  expect(readSwatches()).toEqual(swatches);
});

test('Auto Extract on a transparent image gives a message', async () => {
  await importPhoto({ bitmap: { width: 20, height: 20, getPixel: () => TRANSPARENT } });
  await pressControls('Auto Extract');

  expect(screen.getByText('This image is transparent, so it has no colours.')).toBeOnTheScreen();
});

test('a sampled colour becomes a recent colour', async () => {
  const { readRecords } = await importPhoto();
  await sampleColor('#336699');

  expect(readRecords('recentColors')).toMatchObject([{ colors: [{ hex: '#336699' }] }]);
});

test('a ninth colour gives a message', async () => {
  await importPhoto();
  for (const { hex } of createColors(9)) await sampleColor(hex);

  expect(readSwatches()).toHaveLength(8);
  expect(screen.getByText(/^The tray holds 8 colours/)).toBeOnTheScreen();
});

test('one tray colour can be removed', async () => {
  await importPhoto();
  await sampleColor('#111111');
  await sampleColor('#222222');
  await pressControls('Colour #111111', 'Remove from Tray');

  expect(readSwatches()).toEqual(['#222222']);
});

test('Clear empties the tray, and Undo refills it', async () => {
  await importPhoto();
  await sampleColor('#111111');
  await pressControls('Clear');
  expect(readSwatches()).toEqual([]);

  await pressControls('Undo');
  expect(readSwatches()).toEqual(['#111111']);
});

test('a tray colour returns from Colour Editor with its new value', async () => {
  await importPhoto();
  await sampleColor('#111111');
  await pressControls('Colour #111111', 'Edit Colour');
  await typeText('HEX', 'abc');
  await pressControls('Done');

  expect(readSwatches()).toEqual(['#AABBCC']);
});

test('leaving with sampled colours can be cancelled', async () => {
  await importPhoto();
  await sampleColor('#111111');
  await pressControls('Back', 'Keep them');

  expect(readSwatches()).toEqual(['#111111']);
});

test('leaving with sampled colours can be confirmed', async () => {
  await importPhoto();
  await sampleColor('#111111');
  await pressControls('Back', 'Discard');

  expect(screen.getByText('No palettes yet')).toBeOnTheScreen();
});

test('Save as Palette copies the original file, links it and opens the palette', async () => {
  const { readRecords } = await importPhoto();
  await sampleColor('#111111');
  await pressControls('Save as Palette', 'Save');

  const [photo] = readRecords('photos');
  expect(photo.localPath).toMatch(/\.heic$/);
  expect(readRecords('palettes')).toMatchObject([{ source: 'photo', referencePhotoId: photo.id }]);
  expect(screen.getByLabelText('Rename Palette 1')).toBeOnTheScreen();
});

test("saving from a palette's photo links that photo again, without a copy", async () => {
  const { readRecords } = await importPhoto();
  await pressControls('Auto Extract', 'Save as Palette', 'Save', 'Reference photo');
  await pressControls('Auto Extract', 'Save as Palette', 'Save');

  const photoIds = readRecords('photos').map((photo) => photo.id);
  expect(readRecords('palettes').map((palette) => palette.referencePhotoId)).toEqual([
    ...photoIds,
    ...photoIds
  ]);
});

test('Add to Existing Palette appends the tray', async () => {
  await importPhoto({ palettes: [buildPalette({ hexColors: ['#999999'] })] });
  await sampleColor('#111111');
  await pressControls('Add to Existing Palette', 'Park, 1 colour');

  expect(readSwatches()).toEqual(['#999999', '#111111']);
});

test('a palette without capacity for the whole tray is disabled, with the reason', async () => {
  await importPhoto({ palettes: [buildPalette({ colors: createColors(30) })] });
  await pressControls('Auto Extract', 'Add to Existing Palette');

  expect(screen.getByLabelText('Park, Only room for 2 more')).toBeDisabled();
});
