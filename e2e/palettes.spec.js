const { liftRow } = require('./support/liftRow');
const { expect, test } = require('./support/test');
const { getCenter } = require('./support/touchscreen');

const HARBOUR_COLORS = ['#2F1D2E', '#513760', '#FDC5C7', '#EC8B9C', '#AD5D7A'];

async function dragRow(app, fromIndex, toIndex) {
  const endPoint = await getCenter(app.page.getByTestId('drag-handle').nth(toIndex));
  await liftRow(app, fromIndex);
  await app.touch.moveTo(endPoint);
  await app.touch.releaseAtRest();
}

async function swipeAndDelete(app, hex) {
  const { x, y } = await getCenter(app.getButton(`Colour ${hex}`));
  await app.touch.drag({ x: x + 60, y }, { x: x - 60, y });
  await app.tapButton(`Delete ${hex}`);
}

test('acceptance check 1: a fresh install shows the empty state with Camera and Import', async ({
  app
}) => {
  await app.open();

  await expect(app.getText('No palettes yet')).toBeVisible();
  await expect(app.getButton('Camera')).toBeVisible();
  await expect(app.getButton('Import Photo')).toBeVisible();
});

test('acceptance check 9: dragging the third swatch to first survives a restart', async ({
  app
}) => {
  const expectedColors = [2, 0, 1, 3, 4].map((index) => HARBOUR_COLORS[index]);
  await app.openPalette('Harbour at dusk');
  await dragRow(app, 2, 0);
  await app.expectSwatches(expectedColors);

  await app.restart();
  await app.getCard('Harbour at dusk').tap();

  await app.expectSwatches(expectedColors);
});

test('a row can be dragged in a palette that scrolls', async ({ app }) => {
  await app.openPalette('Spectrum', 'fixture=edgeCases');
  const [first, second, third, fourth, ...rest] = await app.readSwatches();

  await dragRow(app, 3, 1);

  await app.expectSwatches([first, fourth, second, third, ...rest]);
});

test('swiping a row reveals Delete, which removes the colour', async ({ app }) => {
  await app.openPalette('Harbour at dusk');
  await swipeAndDelete(app, '#513760');

  await app.expectSwatches(HARBOUR_COLORS.filter((hex) => hex !== '#513760'));
});

test('Undo restores a deleted colour at its index', async ({ app }) => {
  await app.openPalette('Harbour at dusk');
  await swipeAndDelete(app, '#513760');
  await app.tapButton('Undo');

  await app.expectSwatches(HARBOUR_COLORS);
});

test('a long press on a card opens its menu', async ({ app }) => {
  await app.open('fixture=demo');
  await app.touch.press(await getCenter(app.getCard('Fig bowl')));

  await expect(app.getButton('Duplicate')).toBeVisible();
});

test('tapping outside a sheet closes it', async ({ app, page }) => {
  await app.open('fixture=demo');
  await app.tapButton('Options for Fig bowl');

  await app.getButton('Dismiss').tap({ position: { x: 200, y: 100 } });

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('dragging the handle of a sheet down closes it', async ({ app, page }) => {
  await app.open('fixture=demo');
  await app.tapButton('Options for Fig bowl');
  await getCenter(app.getButton('Duplicate'));
  const { x, y, width } = await page.getByRole('dialog').boundingBox();

  await app.touch.drag({ x: x + width / 2, y: y + 10 }, { x: x + width / 2, y: y + 180 });

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
