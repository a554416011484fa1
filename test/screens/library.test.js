import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { createPalettes, createPhotoRecord } from '../../dev/fixtures/generatedLibrary';
import * as dateLabels from '../../src/libs/date/dateLabels';
import { changeDevice, launchApp, pressControls, typeText } from '../support/appDriver';
import { buildPalette } from '../support/factories';
import { createTestDevice } from '../support/testDevice';

const launchLibrary = (...palettes) => launchApp(createTestDevice({ palettes }));

const readCardNames = () =>
  screen
    .queryAllByLabelText(/^Options for /)
    .map((node) => node.props.accessibilityLabel.replace('Options for ', ''));

async function renameCard(name, newName) {
  await pressControls(`Options for ${name}`, 'Rename');
  await typeText('Palette name', newName);
  await pressControls('Save');
}

test('cards are sorted by last edit', async () => {
  await launchLibrary(
    buildPalette({ name: 'Old', ageHours: 90 }),
    buildPalette({ name: 'New', ageHours: 0 })
  );

  expect(readCardNames()).toEqual(['New', 'Old']);
});

test('search ignores case, accents and surrounding spaces', async () => {
  await launchLibrary(buildPalette({ name: 'Café crème' }), buildPalette());
  await typeText('Search palettes', '  CREME ');

  expect(readCardNames()).toEqual(['Café crème']);
});

test('a search without a match says so', async () => {
  await launchLibrary(buildPalette());
  await typeText('Search palettes', '.*');

  expect(screen.getByText('No matching palettes')).toBeOnTheScreen();
});

test.each(['Options for Harbour', 'Import Photo'])(
  'the sheet that %s opens dismisses the keyboard',
  async (label) => {
    const { services } = await launchLibrary(buildPalette({ name: 'Harbour' }));
    services.photoPicker.getLibraryAccess = async () => 'limited';
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await pressControls(label);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  }
);

test('Rename stores the trimmed name', async () => {
  const { readRecords } = await launchLibrary(buildPalette());
  await renameCard('Park', '  Garden ');

  expect(readRecords('palettes')).toMatchObject([{ name: 'Garden' }]);
});

test.each([
  ['   ', 'Give your palette a name'],
  ['a'.repeat(61), 'Use 60 characters or fewer']
])('the name %j is refused with a message, and stays in the field', async (name, message) => {
  const { readRecords } = await launchLibrary(buildPalette());
  await renameCard('Park', name);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Palette name').props.value).toBe(name);
  expect(readRecords('palettes')).toMatchObject([{ name: 'Park' }]);
});

test('a name of 60 emoji is accepted', async () => {
  const { readRecords } = await launchLibrary(buildPalette());
  await renameCard('Park', '👩‍🎨'.repeat(60));

  expect(readRecords('palettes')).toMatchObject([{ name: '👩‍🎨'.repeat(60) }]);
});

test('Duplicate adds a copy', async () => {
  await launchLibrary(buildPalette());
  await pressControls('Options for Park', 'Duplicate');

  expect(readCardNames().sort()).toEqual(['Park', 'Park copy']);
});

test('cancelling a deletion keeps the palette', async () => {
  await launchLibrary(buildPalette());
  await pressControls('Options for Park', 'Delete', 'Cancel');

  expect(readCardNames()).toEqual(['Park']);
});

test.each([
  [1, true],
  [2, false]
])(
  'with %i linking palettes, the confirmation mentions the photo: %s',
  async (linkCount, expected) => {
    const photo = createPhotoRecord(buildPalette(), { width: 4, height: 3 });
    const palettes = Array.from({ length: linkCount }, () =>
      buildPalette({ referencePhotoId: photo.id })
    );
    await launchApp(createTestDevice({ palettes, photos: [photo] }));
    await pressControls('Options for Park', 'Delete');

    expect(screen.queryByText(/reference photo will be deleted too/) !== null).toBe(expected);
  }
);

test.each([20, 2000])('one edit among %i palettes renders one card', async (paletteCount) => {
  const palettes = createPalettes(paletteCount);
  await launchLibrary(...palettes);
  // Each card render formats its date once.
  const formatShortDate = jest.spyOn(dateLabels, 'formatShortDate');

  await renameCard(palettes[3].name, 'Garden');

  expect(formatShortDate).toHaveBeenCalledTimes(1);
  formatShortDate.mockRestore();
});

test('a failed save shows a notice until Try again succeeds', async () => {
  const { services, readRecords } = await launchLibrary(buildPalette());
  services.storage.isWriteFailing = true;
  await renameCard('Park', 'Garden');
  expect(screen.getByText("Your latest changes aren't saved yet")).toBeOnTheScreen();

  services.storage.isWriteFailing = false;
  await pressControls('Try again');

  expect(screen.queryByText("Your latest changes aren't saved yet")).toBeNull();
  expect(readRecords('palettes')).toMatchObject([{ name: 'Garden' }]);
});

test('an unreadable row is reported beside the palettes that opened', async () => {
  const device = createTestDevice({ palettes: [buildPalette()] });
  device.services.storage.rows.set('palettes/damaged', '{');
  await launchApp(device);

  expect(screen.getByText("1 saved item couldn't be read")).toBeOnTheScreen();
  expect(readCardNames()).toEqual(['Park']);
});

test('"Today" becomes "Yesterday" when the app returns the next day', async () => {
  const { services } = await launchLibrary(buildPalette({ ageHours: 0 }));
  const tomorrow = new Date();
  tomorrow.setDate(tomorrow.getDate() + 1);
  jest.setSystemTime(tomorrow);
  await changeDevice(() => services.appState.setActive(true));

  expect(screen.getByLabelText('Park, 3 colours, Yesterday')).toBeOnTheScreen();
});
