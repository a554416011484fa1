import { screen } from '@testing-library/react-native';
import { createColors } from '../../dev/fixtures/generatedLibrary';
import {
  fireControlEvent,
  launchApp,
  launchPalette,
  performAccessibilityAction,
  pressControls,
  readSwatches,
  typeText
} from '../support/appDriver';
import { buildPalette } from '../support/factories';

async function editColor(hex, otherColors = []) {
  const palette = buildPalette({ colors: [{ hex }, ...otherColors] });
  const device = await launchPalette(palette);
  await pressControls(`Colour ${hex}`);
  return { ...device, palette };
}

const getHexField = () => screen.getByLabelText('HEX');
const expectPreview = (hex) =>
  expect(screen.getByLabelText(`Preview ${hex}`)).toHaveStyle({ backgroundColor: hex });

test('opening a colour and pressing Done changes nothing', async () => {
  const { palette, readRecords } = await editColor('#D6A9DB');
  await pressControls('Done');

  expect(readRecords('palettes')).toEqual([palette]);
});

test('typing "abc" shows #AABBCC at once, and leaves the text for more digits', async () => {
  await editColor('#D6A9DB');
  await typeText('HEX', 'abc');

  expectPreview('#AABBCC');
  expect(screen.getByRole('status')).toHaveTextContent('#AABBCC');
  expect(getHexField()).toHaveDisplayValue('abc');
});

test.each(['submitEditing', 'blur'])('the field is normalized on %s', async (eventName) => {
  await editColor('#D6A9DB');
  await typeText('HEX', ' #abc ');
  await fireControlEvent('HEX', eventName);

  expect(getHexField()).toHaveDisplayValue('#AABBCC');
});

test.each(['zz1', 'red', 'abcd'])('%j turns the field red and keeps the colour', async (text) => {
  await editColor('#D6A9DB');
  await typeText('HEX', text);
  await fireControlEvent('HEX', 'blur');

  expect(getHexField()).toHaveStyle({ color: '#B3261E' });
  expectPreview('#D6A9DB');
});

test('another control replaces invalid text with its colour', async () => {
  await editColor('#FF0000');
  await typeText('HEX', 'zz1');
  await pressControls('Load #00FFFF');

  expect(getHexField()).toHaveDisplayValue('#00FFFF');
});

test('Before restores the previous colour', async () => {
  await editColor('#FF0000');
  await typeText('HEX', '123456');
  await pressControls('Before, #FF0000');

  expectPreview('#FF0000');
});

test('a slider is adjustable by a screen reader', async () => {
  await editColor('#336699');
  await pressControls('RGB');
  await performAccessibilityAction('Green', 'increment');

  expect(getHexField()).toHaveDisplayValue('#336799');
});

test('a grey colour shows a hint in place of relationship chips', async () => {
  await editColor('#808080');

  expect(screen.getByText(/have no hue/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Load #/)).toBeNull();
});

test('Done commits the colour, its label and the staged additions', async () => {
  const { readRecords } = await editColor('#D6A9DB');
  await typeText('HEX', 'f00');
  await typeText('Label', ' Poppy ');
  await pressControls('Triadic', 'Add #0000FF', 'Done');

  expect(readRecords('palettes')[0].swatches).toMatchObject([
    { hex: '#FF0000', label: 'Poppy' },
    { hex: '#0000FF', label: null }
  ]);
});

test('Cancel discards the colour, the additions and any recent colour', async () => {
  const { palette, readRecords } = await editColor('#D6A9DB');
  await typeText('HEX', 'f00');
  await pressControls('Add #00FFFF', 'Cancel');

  expect(readRecords('palettes')).toEqual([palette]);
  expect(readRecords('recentColors')).toEqual([]);
});

test('a staged addition can be removed', async () => {
  await editColor('#FF0000');
  await pressControls('Add #00FFFF', "Don't add #00FFFF", 'Done');

  expect(readSwatches()).toEqual(['#FF0000']);
});

test("additions stop at the palette's capacity, with a message", async () => {
  await editColor('#FF0000', createColors(30));
  await pressControls('Triadic', 'Add #00FF00', 'Add #0000FF');

  expect(screen.getByLabelText('Add #0000FF')).not.toBeChecked();
  expect(screen.getByText(/^A palette holds up to 32 colours/)).toBeOnTheScreen();
});

test('a label over 30 characters blocks Done, with a message', async () => {
  await editColor('#FF0000');
  await typeText('Label', 'a'.repeat(31));

  expect(screen.getByText('Use 30 characters or fewer')).toBeOnTheScreen();
  expect(screen.getByLabelText('Done')).toBeDisabled();
});

test('a committed colour is offered as a recent colour', async () => {
  await editColor('#FF0000');
  await pressControls('Done', 'Add colour', 'Recent colour #FF0000');

  expectPreview('#FF0000');
});

test('Add colour starts from white and appends', async () => {
  await launchPalette(buildPalette({ hexColors: ['#111111'] }));
  await pressControls('Add colour', 'Done');

  expect(readSwatches()).toEqual(['#111111', '#FFFFFF']);
});

test('New Palette creates nothing until the name sheet is saved', async () => {
  const { readRecords } = await launchApp();
  await pressControls('New Palette', 'Done');
  expect(readRecords('palettes')).toEqual([]);

  await pressControls('Save');
  expect(readRecords('palettes')).toMatchObject([
    { name: 'Palette 1', source: 'manual', swatches: [{ hex: '#FFFFFF' }] }
  ]);
});
