import { createPalettes } from '../../dev/fixtures/generatedLibrary';
import { selectPalettes } from '../../src/stores/paletteStore';
import { deletePhotos } from '../../src/stores/photoLinks';
import { getThumbnailName, selectPhotos } from '../../src/stores/photoStore';
import STORAGE_V1 from '../fixtures/storageV1.json';
import { addCameraPhoto, buildPalette, createDeferred } from '../support/factories';
import { createFakeFileSystem } from '../support/fakeFileSystem';
import { createTestDevice, launchStores } from '../support/testDevice';

const getNames = ({ paletteStore }) =>
  selectPalettes(paletteStore.getState()).map(({ name }) => name);
const getStatus = ({ storageStatusStore }) => storageStatusStore.getState();

async function launchWithPalette() {
  const palette = buildPalette();
  const device = createTestDevice({ palettes: [palette] });
  const stores = await launchStores(device);
  const renamePalette = (name) => stores.paletteStore.getState().renamePalette(palette.id, name);
  return { device, stores, storage: device.services.storage, renamePalette };
}

test('data of format version 1 opens whole', async () => {
  const rows = Object.entries(STORAGE_V1).map(([key, row]) => [key, JSON.stringify(row)]);
  const stores = await launchStores(createTestDevice({ rows }));
  const getData = (prefix) =>
    Object.entries(STORAGE_V1)
      .filter(([key]) => key.startsWith(prefix))
      .map(([, row]) => row.data);

  expect(Object.values(stores.paletteStore.getState().records)).toEqual(getData('palettes/'));
  expect(Object.values(stores.photoStore.getState().records)).toEqual(getData('photos/'));
  expect(stores.settingsStore.getState()).toMatchObject(STORAGE_V1.settings.data);
  expect(stores.recentColorStore.getState()).toMatchObject(STORAGE_V1.recentColors.data);
});

test('a launch writes nothing', async () => {
  const device = createTestDevice({ palettes: createPalettes(3) });
  const multiSet = jest.spyOn(device.services.storage, 'multiSet');
  await (await launchStores(device)).flushWrites();

  expect(multiSet).not.toHaveBeenCalled();
});

test.each([20, 2000])('one edit among %i palettes writes one row', async (paletteCount) => {
  const palettes = createPalettes(paletteCount);
  const device = createTestDevice({ palettes });
  const stores = await launchStores(device);
  const multiSet = jest.spyOn(device.services.storage, 'multiSet');

  stores.paletteStore.getState().renamePalette(palettes[7].id, 'Garden');
  await stores.flushWrites();

  expect(multiSet.mock.calls).toEqual([
    [[[`palettes/${palettes[7].id}`, expect.stringContaining('Garden')]]]
  ]);
});

test('settings and recent colours survive a restart', async () => {
  const device = createTestDevice();
  const stores = await launchStores(device);
  stores.settingsStore.getState().updateSettings({ appearance: 'dark', extractCount: 7 });
  stores.recentColorStore.getState().addRecentColors(['#336699']);
  await stores.flushWrites();

  const { settingsStore, recentColorStore } = await launchStores(device);

  expect(settingsStore.getState()).toMatchObject({ appearance: 'dark', extractCount: 7 });
  expect(recentColorStore.getState().colors).toMatchObject([{ hex: '#336699' }]);
});

test('a failed write is reported, then retried until it succeeds', async () => {
  jest.useFakeTimers();
  const { device, stores, storage, renamePalette } = await launchWithPalette();
  storage.isWriteFailing = true;
  renamePalette('Garden');
  await jest.advanceTimersByTimeAsync(100_000);
  expect(getStatus(stores).hasWriteFailed).toBe(true);

  storage.isWriteFailing = false;
  await jest.advanceTimersByTimeAsync(30_000);

  expect(getStatus(stores).hasWriteFailed).toBe(false);
  expect(getNames(await launchStores(device))).toEqual(['Garden']);
});

test('an edit made during a write is written afterwards', async () => {
  const { device, stores, storage, renamePalette } = await launchWithPalette();
  const firstWrite = createDeferred();
  jest.spyOn(storage, 'multiSet').mockReturnValueOnce(firstWrite.promise);
  renamePalette('First');
  await new Promise(setImmediate);
  renamePalette('Second');
  firstWrite.resolve();
  await stores.flushWrites();

  expect(getNames(await launchStores(device))).toEqual(['Second']);
});

test.each([
  ['truncated', (text) => text.slice(0, 40)],
  ['invalid', (text) => text.replace('#', 'x')],
  ['newer', (text) => text.replace('"version":1', '"version":2')]
])('a %s row is reported and left untouched while the rest opens', async (_, damageRow) => {
  const [damaged, intact] = [buildPalette({ name: 'Damaged' }), buildPalette({ name: 'Intact' })];
  const device = createTestDevice({ palettes: [damaged, intact] });
  const { rows } = device.services.storage;
  const key = `palettes/${damaged.id}`;
  const damagedText = damageRow(rows.get(key));
  rows.set(key, damagedText);

  const stores = await launchStores(device);
  stores.paletteStore.getState().renamePalette(intact.id, 'Renamed');
  await stores.flushWrites();

  expect(getNames(stores)).toEqual(['Renamed']);
  expect(getStatus(stores).unreadableKeys).toEqual([key]);
  expect(rows.get(key)).toBe(damagedText);
});

test('a failed read changes nothing, and a second attempt opens the library', async () => {
  const device = createTestDevice({ palettes: [buildPalette()] });
  const photoId = await addCameraPhoto(device, await launchStores(device));
  device.services.storage.isReadFailing = true;
  const stores = await launchStores(device);
  expect(getStatus(stores).loadStatus).toBe('failed');

  device.services.storage.isReadFailing = false;
  await stores.loadStores();

  expect(getNames(stores)).toEqual(['Park']);
  expect(Object.keys(stores.photoStore.getState().records)).toEqual([photoId]);
  expect(device.fileSystem.listDocumentFiles()).toHaveLength(2);
});

test('stopping between any two writes leaves a library that opens, with every listed file', async () => {
  const device = createTestDevice();
  const { storage } = device.services;
  const snapshots = [];
  const takeSnapshot = () =>
    snapshots.push({ rows: [...storage.rows], contents: new Map(device.fileSystem.contents) });
  for (const [owner, methodName] of [
    [storage, 'multiSet'],
    [storage, 'multiRemove'],
    [device.fileSystem, 'copyFile'],
    [device.fileSystem, 'unlink']
  ]) {
    const write = owner[methodName];
    owner[methodName] = (...parameters) => write(...parameters).then(takeSnapshot);
  }

  const stores = await launchStores(device);
  const { addPalette, deletePalette } = stores.paletteStore.getState();
  const addLinkedPalette = (referencePhotoId) =>
    addPalette({ name: 'Park', colors: [{ hex: '#336699' }], source: 'camera', referencePhotoId });
  const photoId = await addCameraPhoto(device, stores);
  addLinkedPalette(photoId);
  const paletteId = addLinkedPalette(await addCameraPhoto(device, stores));
  await stores.flushWrites();
  deletePalette(paletteId);
  await deletePhotos(stores, [photoId]);

  expect(snapshots.length).toBeGreaterThan(12);
  for (const { rows, contents } of snapshots) {
    const restartedDevice = createTestDevice({
      rows,
      fileSystem: createFakeFileSystem({ contents })
    });
    const restarted = await launchStores(restartedDevice);
    const listedFiles = selectPhotos(restarted.photoStore.getState()).flatMap((photo) => [
      photo.localPath,
      getThumbnailName(photo.id)
    ]);

    expect(getStatus(restarted)).toMatchObject({ loadStatus: 'loaded', unreadableKeys: [] });
    expect((await restartedDevice.services.files.listPhotoFiles()).sort()).toEqual(
      listedFiles.sort()
    );
  }
});
