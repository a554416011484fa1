const sharp = require('sharp');
const {
  QUADRANT_COLORS,
  drawImage,
  drawQuadrants,
  encodeFile,
  getChannelError
} = require('./support/imageFiles');
const { expect, test } = require('./support/test');

const QUADRANT_OFFSETS = [
  [-1, -1],
  [1, -1],
  [-1, 1],
  [1, 1]
];

// How each EXIF orientation stores an upright image: a mirror, then a clockwise rotation.
const STORED_TRANSFORMS = {
  1: [false, 0],
  2: [true, 0],
  3: [false, 180],
  4: [true, 180],
  5: [true, 270],
  6: [false, 270],
  7: [true, 90],
  8: [false, 90]
};

/** Imports `file`, samples its quadrants and resolves to the largest channel error. */
async function measureQuadrantError(app, file) {
  const box = await app.importPhoto(file);
  const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  for (const [index, [x, y]] of QUADRANT_OFFSETS.entries()) {
    await app.touch.drag(center, { x: center.x + x * 60, y: center.y + y * 20 });
    await expect(app.getSwatches()).toHaveCount(index + 1, { timeout: 60_000 });
  }
  const swatches = await app.readSwatches();
  return Math.max(...swatches.map((hex, index) => getChannelError(hex, QUADRANT_COLORS[index])));
}

test.beforeEach(({ app }) => app.open());

for (const [orientation, [isMirrored, angle]] of Object.entries(STORED_TRANSFORMS)) {
  test(`EXIF orientation ${orientation} samples the pixel under the finger`, async ({ app }) => {
    const mirrored = await sharp(await drawQuadrants(384, 256))
      .flop(isMirrored)
      .toBuffer();
    const stored = sharp(mirrored)
      .rotate(angle)
      .withMetadata({ orientation: Number(orientation) });

    expect(await measureQuadrantError(app, await encodeFile(stored, 'jpeg'))).toBeLessThanOrEqual(
      2
    );
  });
}

test('a Display P3 photo samples as sRGB', async ({ app }) => {
  const image = sharp(await drawQuadrants(384, 256)).withIccProfile('p3');

  expect(await measureQuadrantError(app, await encodeFile(image, 'jpeg'))).toBeLessThanOrEqual(3);
});

for (const [width, height] of [
  [8000, 6000],
  [16_000, 3000]
]) {
  test(`a ${width} × ${height} photo opens and samples exactly`, async ({ app }) => {
    test.slow();
    const file = await encodeFile(sharp(await drawQuadrants(width, height)));

    expect(await measureQuadrantError(app, file)).toBe(0);
  });
}

test('a 1 × 1 image extracts one colour', async ({ app }) => {
  await app.importPhoto(
    await encodeFile(drawImage({ width: 1, height: 1, background: '#336699' }))
  );
  await app.tapButton('Auto Extract');

  await app.expectSwatches(['#336699']);
});

test('a red logo on transparency extracts only red', async ({ app }) => {
  const logo = { x: 301, y: 203, width: 250, height: 170, fill: '#FF0000' };
  await app.importPhoto(
    await encodeFile(drawImage({ width: 900, height: 700, background: '#00000000' }, [logo]))
  );
  await app.tapButton('Auto Extract');

  await app.expectSwatches(['#FF0000']);
});

const UNDECODABLE_FILES = {
  'text named .jpg': async () => Buffer.from('This is not an image.'),
  'an empty file': async () => Buffer.alloc(0),
  'a truncated JPEG': async () => {
    const { buffer } = await encodeFile(sharp(await drawQuadrants(800, 600)), 'jpeg');
    return buffer.subarray(0, buffer.length * 0.6);
  }
};

for (const [description, createBuffer] of Object.entries(UNDECODABLE_FILES)) {
  test(`${description} gives a toast and leaves the app usable`, async ({ app }) => {
    await app.chooseFile({
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer: await createBuffer()
    });

    await expect(app.getText("Couldn't open this image")).toBeVisible();
    await app.tapButton('Settings');
    await expect(app.getText('Appearance')).toBeVisible();
  });
}
