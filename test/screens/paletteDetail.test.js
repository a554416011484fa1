import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createColors } from '../../dev/fixtures/generatedLibrary';
import {
  changeDevice,
  fireControlEvent,
  launchPalette,
  performAccessibilityAction,
  pressControls,
  readSwatches,
  typeText
} from '../support/appDriver';
import { buildPalette } from '../support/factories';

const [BLUE, RED, GREEN] = ['#336699', '#CC3333', '#33AA55'];

test.each([
  ['submitting', () => fireControlEvent('Palette name', 'submitEditing')],
  ['leaving the field', () => fireControlEvent('Palette name', 'blur')],
  ['leaving the screen', () => pressControls('Back')]
])('a rename in place is saved by %s', async (_, finishRename) => {
  const { readRecords } = await launchPalette(buildPalette());
  await pressControls('Rename Park');
  await typeText('Palette name', 'Garden');
  await finishRename();

  expect(readRecords('palettes')).toMatchObject([{ name: 'Garden' }]);
});

test.each([
  ['moveUp', [RED, BLUE, GREEN]],
  ['moveDown', [BLUE, GREEN, RED]],
  ['delete', [BLUE, GREEN]]
])('the accessibility action "%s" works on a row', async (actionName, expected) => {
  const { readRecords } = await launchPalette(buildPalette());
  await performAccessibilityAction(`Colour ${RED}`, actionName);

  expect(readRecords('palettes')[0].swatches.map((swatch) => swatch.hex)).toEqual(expected);
});

test('Undo restores the same swatch, with its label', async () => {
  const palette = buildPalette({ colors: [{ hex: BLUE, label: 'Sea' }, { hex: RED }] });
  const { readRecords } = await launchPalette(palette);
  await performAccessibilityAction(`Colour ${BLUE}, Sea`, 'delete');
  await pressControls('Undo');

  expect(readRecords('palettes')[0].swatches).toEqual(palette.swatches);
});

test('the last colour cannot be deleted, and a message says why', async () => {
  await launchPalette(buildPalette({ hexColors: [BLUE] }));
  await performAccessibilityAction(`Colour ${BLUE}`, 'delete');

  expect(readSwatches()).toEqual([BLUE]);
  expect(screen.getByText(/^A palette needs at least one colour/)).toBeOnTheScreen();
});

test('Add colour on a full palette gives a message', async () => {
  await launchPalette(buildPalette({ colors: createColors(32) }));
  await pressControls('Add colour');

  expect(screen.getByText(/^A palette holds up to 32 colours/)).toBeOnTheScreen();
});

test('Duplicate shows the copy', async () => {
  await launchPalette(buildPalette());
  await pressControls('Palette menu', 'Duplicate');

  expect(screen.getByLabelText('Rename Park copy')).toBeOnTheScreen();
});

test('Delete returns to Library after confirmation', async () => {
  await launchPalette(buildPalette());
  await pressControls('Palette menu', 'Delete', 'Delete');

  expect(screen.getByText('No palettes yet')).toBeOnTheScreen();
});

test("Android's back button closes a sheet and keeps the screen", async () => {
  const { services } = await launchPalette(buildPalette());
  await pressControls('Palette menu', 'Delete');
  await changeDevice(services.system.pressBackButton);

  expect(screen.getByLabelText('Rename Park')).toBeOnTheScreen();
});

describe('hand-off', () => {
  test('Send to Drawing App opens the companion scheme with the payload', async () => {
    const { services } = await launchPalette(buildPalette({ hexColors: [BLUE] }));
    services.handoff.isDrawingAppInstalled = true;
    await pressControls('Send to Drawing App');

    expect(services.handoff.openedUrls).toEqual([
      'tintfinch-draw://palette?payload=%7B%22name%22%3A%22Park%22%2C%22colors%22%3A%5B%22%23336699%22%5D%7D'
    ]);
  });

  test('without the drawing app, the HEX values can be copied', async () => {
    const { services } = await launchPalette(buildPalette());
    await pressControls('Send to Drawing App');
    expect(screen.getByText('Drawing app not installed')).toBeOnTheScreen();

    await pressControls('Copy HEX values');
    expect(services.handoff.copiedText).toBe([BLUE, RED, GREEN].join('\n'));
  });

  test('the toast of Export HEX list is announced to screen readers', async () => {
    await launchPalette(buildPalette());
    await pressControls('Palette menu', 'Export HEX list');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Copied 3 HEX values'
    );
  });

  test.each([
    ['Procreate swatches', 'Park.swatches'],
    ['Adobe Swatch Exchange', 'Park.ase']
  ])('%s shares %s', async (label, fileName) => {
    const { services } = await launchPalette(buildPalette());
    await pressControls('Palette menu', 'Share as a file', label);

    expect(services.handoff.sharedFiles).toMatchObject([{ fileName }]);
  });

  test("Procreate's limit is stated before sharing 31 colours", async () => {
    await launchPalette(buildPalette({ colors: createColors(31) }));
    await pressControls('Palette menu', 'Share as a file');

    expect(screen.getByText(/only the first 30 of these 31/)).toBeOnTheScreen();
  });

  test('a failed share gives a message', async () => {
    const { services } = await launchPalette(buildPalette());
    jest.spyOn(services.handoff, 'shareFile').mockRejectedValue(new Error('ENOSPC'));
    await pressControls('Palette menu', 'Share as a file', 'Procreate swatches');

    expect(screen.getByText(/^Couldn't share the file/)).toBeOnTheScreen();
  });
});
