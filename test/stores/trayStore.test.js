import { createColors } from '../../dev/fixtures/generatedLibrary';
import { createTrayStore } from '../../src/stores/trayStore';

const NINE_COLORS = createColors(9).map((color) => color.hex);

function createTray(sampledHexColors = []) {
  const store = createTrayStore();
  sampledHexColors.forEach((hex) => store.getState().addSampledColor(hex));
  const getColors = () => store.getState().colors;
  return {
    ...store.getState(),
    getColors,
    getHexColors: () => getColors().map((color) => color.hex)
  };
}

test('a ninth sampled colour is refused', () => {
  const { addSampledColor, getHexColors } = createTray(NINE_COLORS.slice(0, 8));

  expect(addSampledColor(NINE_COLORS[8])).toBe(false);
  expect(getHexColors()).toEqual(NINE_COLORS.slice(0, 8));
});

test('an extraction replaces the previous one and keeps sampled colours', () => {
  const { setExtractedColors, getHexColors } = createTray(['#111111']);
  setExtractedColors(['#222222', '#333333']);
  setExtractedColors(['#444444']);

  expect(getHexColors()).toEqual(['#111111', '#444444']);
});

test('an extraction fills only the free slots, and says so', () => {
  const { setExtractedColors, getHexColors } = createTray(NINE_COLORS.slice(0, 7));

  expect(setExtractedColors(['#222222', '#333333'])).toBe(false);
  expect(getHexColors()).toEqual([...NINE_COLORS.slice(0, 7), '#222222']);
});

test('an edited colour survives the next extraction', () => {
  const { setExtractedColors, editColor, getColors, getHexColors } = createTray();
  setExtractedColors(['#222222']);
  editColor(getColors()[0].id, '#999999');
  setExtractedColors(['#222222']);

  expect(getHexColors()).toEqual(['#999999', '#222222']);
});

test('restoring cleared colours keeps those sampled since', () => {
  const { clearColors, restoreColors, addSampledColor, getColors, getHexColors } = createTray([
    '#111111'
  ]);
  const clearedColors = getColors();
  clearColors();
  addSampledColor('#222222');
  restoreColors(clearedColors);

  expect(getHexColors()).toEqual(['#111111', '#222222']);
});
