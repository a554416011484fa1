const { drawImage, encodeFile, getChannelError } = require('./support/imageFiles');
const { expect, test } = require('./support/test');

const IMAGE_SIZE = { width: 80, height: 60 };
const TARGET_PIXEL = { x: 47, y: 31 };

// One #336699 pixel on a plain background.
function createTargetFile() {
  const target = { ...TARGET_PIXEL, width: 1, height: 1, fill: '#336699' };
  return encodeFile(drawImage({ ...IMAGE_SIZE, background: '#F0C020' }, [target]));
}

/** Resolves to the screen position of TARGET_PIXEL's centre, from the displayed image's box. */
async function getTargetPoint(app) {
  const box = await app.getControl('img', 'Photo').locator('img').first().boundingBox();
  return {
    x: box.x + ((TARGET_PIXEL.x + 0.5) / IMAGE_SIZE.width) * box.width,
    y: box.y + ((TARGET_PIXEL.y + 0.5) / IMAGE_SIZE.height) * box.height
  };
}

test.beforeEach(({ app }) => app.open());

test('acceptance check 5: Auto Extract finds red and blue halves', async ({ app }) => {
  const blueHalf = { x: 200, y: 0, width: 200, height: 300, fill: '#0000FF' };
  await app.importPhoto(
    await encodeFile(
      drawImage({ width: 400, height: 300, background: '#FF0000' }, [blueHalf]),
      'jpeg'
    )
  );
  await app.tapButton('Auto Extract');

  await expect(app.getSwatches()).toHaveCount(2);
  const [blue, red] = (await app.readSwatches()).sort();
  // 3 levels in each channel is under ΔE 2 for both colours.
  expect(getChannelError(red, '#FF0000')).toBeLessThanOrEqual(3);
  expect(getChannelError(blue, '#0000FF')).toBeLessThanOrEqual(3);
});

test('acceptance check 6: the eyedropper on a #336699 pixel puts #336699 in the tray', async ({
  app
}) => {
  await app.importPhoto(await createTargetFile());
  const point = await getTargetPoint(app);
  await app.touch.drag({ x: point.x - 80, y: point.y + 40 }, point);

  await app.expectSwatches(['#336699']);
  await expect(app.getText('#336699')).toBeVisible();
});

test('acceptance check 6: the pixel is exact after zooming and panning', async ({ app }) => {
  await app.importPhoto(await createTargetFile());
  const fitPoint = await getTargetPoint(app);
  await app.touch.pinchOut({ x: fitPoint.x - 20, y: fitPoint.y - 10 });
  await app.touch.press({ x: 150, y: 400 }, { x: 250, y: 400 });
  await app.touch.moveTo({ x: 90, y: 340 }, { x: 190, y: 340 });
  await app.touch.releaseAtRest();

  const point = await getTargetPoint(app);
  expect(Math.hypot(point.x - fitPoint.x, point.y - fitPoint.y)).toBeGreaterThan(10);
  await app.touch.tap(point);
  await app.expectSwatches(['#336699']);
});

test('the loupe shows HEX and RGB above the finger', async ({ app }) => {
  await app.importPhoto(await createTargetFile());
  const point = await getTargetPoint(app);
  await app.touch.press(point);

  const loupe = app.getControl('img', 'Loupe');
  await expect(loupe).toHaveText('#33669951 · 102 · 153');
  const { y, height } = await loupe.boundingBox();
  expect(y + height).toBeLessThan(point.y);
});

test('a double tap resets the zoom and samples nothing', async ({ app }) => {
  await app.importPhoto(await createTargetFile());
  const fitPoint = await getTargetPoint(app);
  await app.touch.pinchOut({ x: 150, y: 350 });
  expect(await getTargetPoint(app)).not.toEqual(fitPoint);

  await app.touch.doubleTap({ x: 150, y: 350 });

  await expect.poll(() => getTargetPoint(app)).toEqual(fitPoint);
  await app.expectSwatches([]);
});

test('one finger pans while Eyedropper is off', async ({ app }) => {
  await app.importPhoto(await createTargetFile());
  await app.touch.pinchOut({ x: 196, y: 370 });
  await app.getControl('switch', 'Eyedropper').tap();
  const startPoint = await getTargetPoint(app);

  await app.touch.drag({ x: 250, y: 370 }, { x: 150, y: 370 });

  expect((await getTargetPoint(app)).x).toBeLessThan(startPoint.x - 50);
  await app.expectSwatches([]);
});

test('a transparent pixel gives a message and no colour', async ({ app }) => {
  await app.importPhoto(await encodeFile(drawImage({ ...IMAGE_SIZE, background: '#00000000' })));
  await app.touch.tap(await getTargetPoint(app));

  await expect(app.getText('That spot is transparent. Try one with colour.')).toBeVisible();
  await app.expectSwatches([]);
});

test('a saved import reopens from its palette with the same exact pixel', async ({ app }) => {
  await app.importPhoto(await createTargetFile());
  await app.tapButton('Auto Extract', 'Save as Palette');
  await app.saveName('Poster');
  await expect(app.getButton('Rename Poster')).toBeVisible();
  await app.restart();

  await app.getCard('Poster').tap();
  await app.tapButton('Reference photo');
  await app.touch.tap(await getTargetPoint(app));

  await app.expectSwatches(['#336699']);
});
