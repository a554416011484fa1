import { selectPalette } from '../../src/stores/paletteStore';
import { deletePhotos } from '../../src/stores/photoLinks';
import { addCameraPhoto } from '../support/factories';
import { createFakeFileSystem } from '../support/fakeFileSystem';
import { createTestDevice, launchStores } from '../support/testDevice';

async function launchWithPhoto() {
  const device = createTestDevice();
  const stores = await launchStores(device);
  const photoId = await addCameraPhoto(device, stores);
  await stores.flushWrites();
  const { addPalette, deletePalette } = stores.paletteStore.getState();
  return {
    device,
    stores,
    photoId,
    linkPalette: () =>
      addPalette({
        name: 'Park',
        colors: [{ hex: '#336699' }],
        source: 'camera',
        referencePhotoId: photoId
      }),
    async deletePaletteAndWait(paletteId) {
      deletePalette(paletteId);
      await new Promise(setImmediate);
    }
  };
}

const countStoredItems = (device) => ({
  rowCount: device.readRecords('photos').length,
  fileCount: device.fileSystem.listDocumentFiles().length
});
const ONE_PHOTO = { rowCount: 1, fileCount: 2 };
const NO_PHOTO = { rowCount: 0, fileCount: 0 };

test('a stored photo has a row, a file and a thumbnail, and leaves nothing temporary', async () => {
  const { device } = await launchWithPhoto();

  expect(countStoredItems(device)).toEqual(ONE_PHOTO);
  expect(device.fileSystem.listCachedFiles()).toEqual([]);
  expect(device.manipulator.unreleasedRefs.size).toBe(0);
});

test('a full disk leaves no record and no partial file', async () => {
  const device = createTestDevice();
  const stores = await launchStores(device);
  device.fileSystem.isFull = true;

  await expect(addCameraPhoto(device, stores)).rejects.toThrow('ENOSPC');
  expect(stores.photoStore.getState().records).toEqual({});
  expect([...device.fileSystem.contents.keys()]).toEqual([]);
});

test('a photo opens after the container path changes', async () => {
  const { device, photoId } = await launchWithPhoto();
  const movedFiles = [...device.fileSystem.contents].map(([path, content]) => [
    path.replace('/container', '/new container'),
    content
  ]);
  const fileSystem = createFakeFileSystem({
    containerPath: '/new container',
    contents: new Map(movedFiles)
  });
  const movedDevice = createTestDevice({ rows: device.services.storage.rows, fileSystem });
  const { files } = movedDevice.services;

  const { photoStore } = await launchStores(movedDevice);
  const file = await files.openFile(
    files.getPhotoUri(photoStore.getState().records[photoId].localPath)
  );

  expect(file.size).toBeGreaterThan(0);
});

test('a photo without a palette survives a restart', async () => {
  const { device } = await launchWithPhoto();
  await launchStores(device);

  expect(countStoredItems(device)).toEqual(ONE_PHOTO);
});

test('the files of an unreadable photo row are kept', async () => {
  const { device, photoId } = await launchWithPhoto();
  device.services.storage.rows.set(`photos/${photoId}`, '{');
  await launchStores(device);

  expect(device.fileSystem.listDocumentFiles()).toHaveLength(2);
});

test('a photo is deleted with its last linking palette, not before', async () => {
  const { device, linkPalette, deletePaletteAndWait } = await launchWithPhoto();
  const paletteIds = [linkPalette(), linkPalette()];

  await deletePaletteAndWait(paletteIds[0]);
  expect(countStoredItems(device)).toEqual(ONE_PHOTO);

  await deletePaletteAndWait(paletteIds[1]);
  expect(countStoredItems(device)).toEqual(NO_PHOTO);
});

test('deleting a linked photo keeps the palette', async () => {
  const { device, stores, photoId, linkPalette } = await launchWithPhoto();
  const paletteId = linkPalette();

  await deletePhotos(stores, [photoId]);

  expect(countStoredItems(device)).toEqual(NO_PHOTO);
  expect(selectPalette(stores.paletteStore.getState(), paletteId)).toMatchObject({
    referencePhotoId: null,
    hasReferencePhoto: false
  });
});
