import { createStripedBitmap, STRIPE_COLORS } from '../support/bitmaps';
import { createTestDevice, launchStores } from '../support/testDevice';

async function createSampler() {
  const device = createTestDevice();
  const { samplerPhotoStore } = await launchStores(device);
  const { openPhoto, ...actions } = samplerPhotoStore.getState();
  const openBitmap = (bitmap) => openPhoto(device.manipulator.writePickedFile(bitmap));
  return { ...actions, openBitmap, getPhoto: () => samplerPhotoStore.getState().photo, ...device };
}

describe.each([
  [8000, 6000],
  [16_000, 3000]
])('a %i × %i photo', (width, height) => {
  const bitmap = createStripedBitmap(STRIPE_COLORS, width, height);

  test('is displayed from a copy of 2,048 pixels', async () => {
    const { openBitmap, getPhoto } = await createSampler();
    await openBitmap(bitmap);

    expect(getPhoto()).toMatchObject({ size: { width, height }, preview: { width: 2048 } });
  });

  test('is held once at most, even when another opens during its load', async () => {
    const { openBitmap, manipulator, services } = await createSampler();
    const { renderImage } = services.pixelReader;
    const fullSizeCounts = [];
    services.pixelReader.renderImage = async (...parameters) => {
      const image = await renderImage(...parameters);
      fullSizeCounts.push(
        [...manipulator.unreleasedRefs].filter((ref) => ref.width === width).length
      );
      if (fullSizeCounts.length === 1) secondLoad = openBitmap(bitmap);
      return image;
    };
    let secondLoad;

    await openBitmap(bitmap);
    await secondLoad;

    expect(fullSizeCounts).toEqual([1, 1, 1, 1]);
  });

  test('extracts its colours', async () => {
    const { openBitmap, extractColors } = await createSampler();
    await openBitmap(bitmap);

    expect((await extractColors(5)).sort()).toEqual([...STRIPE_COLORS].sort());
  });
});

test.each([100, 8000])('closing a photo %i pixels wide releases every reference', async (width) => {
  const { openBitmap, closePhoto, manipulator } = await createSampler();
  await openBitmap(createStripedBitmap(STRIPE_COLORS, width, 100));
  closePhoto();

  expect(manipulator.unreleasedRefs.size).toBe(0);
});

test('a photo opens after one that could not be decoded', async () => {
  const { openBitmap, getPhoto } = await createSampler();
  await expect(openBitmap(undefined)).rejects.toThrow('Cannot decode');

  await openBitmap(createStripedBitmap());

  expect(getPhoto()).not.toBeNull();
});
