const { expect, test } = require('./support/test');
const { getCenter } = require('./support/touchscreen');

async function countKeptSwatches(app, previousSwatches) {
  return (await app.readSwatches()).filter((hex) => previousSwatches.includes(hex)).length;
}

test('acceptance check 2: denied camera permission shows an explanation and Open Settings', async ({
  app
}) => {
  await app.open('camera=denied');
  await app.tapButton('Camera');

  await expect(app.getText('Camera access is off')).toBeVisible();
  await expect(app.getButton('Open Settings')).toBeVisible();
});

test('acceptance check 3: a steady scene changes the swatches at most once a second', async ({
  app,
  page
}) => {
  await app.openLiveCamera('scene=fig_bowl');

  const changeCount = await app
    .getSwatches()
    .first()
    .evaluate(async (swatch) => {
      let batchCount = 0;
      const observer = new MutationObserver(() => (batchCount += 1));
      observer.observe(swatch.parentElement.parentElement, {
        subtree: true,
        attributeFilter: ['aria-label']
      });
      await new Promise((resolve) => setTimeout(resolve, 3000));
      return batchCount;
    });

  expect(changeCount).toBeLessThanOrEqual(3);
  await expect(page.getByTestId('live-marker')).toHaveCount(5);
});

test('acceptance check 4: a frozen palette saved as "Park" is in Library with 5 colours', async ({
  app
}) => {
  await app.openLiveCamera();
  await app.tapButton('Freeze', 'Save Palette');
  await app.saveName('Park');
  await expect(app.getButton('Rename Park')).toBeVisible();
  await app.tapButton('Back');

  await expect(app.getCard('Park')).toContainText('5 colours');
});

test('a palette and a reference photo survive a restart', async ({ app, page }) => {
  await app.openLiveCamera();
  await app.tapButton('Shutter');
  await expect(app.getText('Reference saved')).toBeVisible();
  await app.tapButton('Save Palette');
  await app.saveName('Park');
  await expect(app.getButton('Reference photo')).toBeVisible();

  await app.restart();

  await expect(app.getCard('Park')).toBeVisible();
  await expect(app.getButton('See all 2')).toBeVisible();
  await page.getByRole('button', { name: 'Reference photo, ' }).last().tap();
  await expect(app.getControl('img', 'Photo')).toBeVisible();
});

test('the palette follows a change of scene', async ({ app }) => {
  await app.openLiveCamera('');
  const firstSwatches = await app.readSwatches();

  await expect.poll(() => countKeptSwatches(app, firstSwatches)).toBe(0);
});

test('dragging a frozen marker gives its swatch the colour in the loupe', async ({ app, page }) => {
  await app.openLiveCamera();
  await app.tapButton('Freeze');
  const [, ...otherSwatches] = await app.readSwatches();

  await app.touch.press(await getCenter(page.getByTestId('frozen-marker').first()));
  await app.touch.moveTo({ x: 200, y: 400 });
  const loupeHex = await app.readSettledLoupe();
  await app.touch.release();

  await app.expectSwatches([loupeHex, ...otherSwatches]);
});

test('a pinch zooms the camera, which changes most of the palette', async ({ app }) => {
  await app.openLiveCamera();
  const firstSwatches = await app.readSwatches();

  await app.touch.pinchOut({ x: 196, y: 330 });

  await expect.poll(() => countKeptSwatches(app, firstSwatches)).toBeLessThanOrEqual(1);
});
