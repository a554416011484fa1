import { createFakeCloud } from '../../../dev/fakes/fakeCloud';
import {
  flushPromises,
  launchDevicePair,
  launchSyncedDevice,
  waitForScheduledSync
} from '../../support/sync/device';

const DAY_MS = 24 * 60 * 60 * 1000;
const PHOTO_ID = '99999999-9999-4999-8999-999999999999';

let cloud, phone, tablet, paletteId;

const advanceClock = (durationMs) => jest.setSystemTime(Date.now() + durationMs);

async function reconnect(device) {
  device.network.setOnline(true);
  await flushPromises();
}

/** Runs `editOnPhone` offline and `editOnTablet` a second later, then reconnects the phone. */
async function editConcurrently(editOnPhone, editOnTablet) {
  phone.network.setOnline(false);
  editOnPhone();
  await waitForScheduledSync();
  editOnTablet();
  await waitForScheduledSync();
  await reconnect(phone);
}

const renameOn = (device, name) => () => device.renamePalette(paletteId, name);
const deleteOn = (device) => () => device.deletePalette(paletteId);

beforeEach(async () => {
  jest.useFakeTimers();
  cloud = createFakeCloud();
  ({ phone, tablet, paletteId } = await launchDevicePair(cloud, { referencePhotoId: PHOTO_ID }));
});

test('a rename made offline reaches the other device after the reconnect', async () => {
  phone.network.setOnline(false);
  phone.renamePalette(paletteId, 'Quay');
  await reconnect(phone);
  expect(tablet.getRecord(paletteId)).toMatchObject({ name: 'Quay', syncState: 'synced' });
});

test('a deletion reaches the other device', async () => {
  phone.deletePalette(paletteId);
  await waitForScheduledSync();
  expect(tablet.getNames()).toEqual([]);
});

test('the other device gets the photo flag and no link', () => {
  const expected = { referencePhotoId: null, hasReferencePhoto: true };
  expect(tablet.getRecord(paletteId)).toMatchObject(expected);
});

test('a remote edit keeps the local photo link', async () => {
  tablet.renamePalette(paletteId, 'Quay');
  await waitForScheduledSync();
  expect(phone.getRecord(paletteId)).toMatchObject({ name: 'Quay', referencePhotoId: PHOTO_ID });
});

test('a remote edit writes one palette row and keeps other references', async () => {
  const otherId = phone.addPalette('Moss');
  await waitForScheduledSync();
  const otherPalette = phone.getRecord(otherId);
  const multiSet = jest.spyOn(phone.storage, 'multiSet');
  tablet.renamePalette(paletteId, 'Quay');
  await waitForScheduledSync();

  const writtenKeys = multiSet.mock.calls.flat(2).map(([key]) => key);
  expect(writtenKeys.filter((key) => key !== 'settings')).toEqual([`palettes/${paletteId}`]);
  expect(phone.getRecord(otherId)).toBe(otherPalette);
});

test('a later remote edit replaces a pending edit, as a conflict', async () => {
  await editConcurrently(renameOn(phone, 'Quay'), renameOn(tablet, 'Pier'));
  expect(phone.getRecord(paletteId)).toMatchObject({ name: 'Pier', syncState: 'conflict' });
});

test('a conflict survives later syncs until it is acknowledged', async () => {
  await editConcurrently(renameOn(phone, 'Quay'), renameOn(tablet, 'Pier'));
  tablet.renamePalette(paletteId, 'Jetty');
  await waitForScheduledSync();
  expect(phone.getRecord(paletteId).syncState).toBe('conflict');
  phone.acknowledgeConflict(paletteId);
  expect(phone.getRecord(paletteId).syncState).toBe('synced');
});

test('acknowledgeConflict leaves a pending edit pending', () => {
  phone.renamePalette(paletteId, 'Quay');
  phone.acknowledgeConflict(paletteId);
  expect(phone.getRecord(paletteId).syncState).toBe('pending');
});

test('a later remote deletion replaces a pending edit and keeps its content', async () => {
  await editConcurrently(renameOn(phone, 'Quay'), deleteOn(tablet));
  const expected = { name: 'Quay', deletedAt: expect.any(String), syncState: 'synced' };
  expect(phone.getRecord(paletteId)).toMatchObject(expected);
});

test('a later remote edit restores a deleted palette, without its deleted photo', async () => {
  await editConcurrently(deleteOn(phone), renameOn(tablet, 'Pier'));
  const expected = { deletedAt: null, referencePhotoId: null, syncState: 'conflict' };
  expect(phone.getRecord(paletteId)).toMatchObject(expected);
});

test('an edit from a device with a slow clock wins over the version that it saw', async () => {
  advanceClock(-DAY_MS);
  tablet.renamePalette(paletteId, 'Quay');
  await waitForScheduledSync();
  expect(phone.getNames()).toEqual(['Quay']);
});

test('an emptied cloud deletes nothing and is filled again', async () => {
  cloud.snapshots.clear();
  await tablet.retrySync();
  expect(tablet.getNames()).toEqual(['Harbour']);
  expect((await launchSyncedDevice({ cloud })).getNames()).toEqual(['Harbour']);
});

test('an unreadable local row is restored from the cloud and deleted nowhere', async () => {
  await flushPromises();
  phone.storage.rows.set(`palettes/${paletteId}`, '{"version":1,"da');
  phone = await phone.relaunch();
  await tablet.retrySync();
  expect([phone.getNames(), tablet.getNames()]).toEqual([['Harbour'], ['Harbour']]);
});

test('the content of a palette deleted on another device leaves the cloud', async () => {
  tablet.deletePalette(paletteId);
  await waitForScheduledSync();
  expect([...cloud.snapshots.values()].join()).not.toContain('Harbour');
});

test('a device offline for 60 days restores nothing that was deleted', async () => {
  phone.network.setOnline(false);
  phone.renamePalette(paletteId, 'Quay');
  advanceClock(DAY_MS);
  tablet.deletePalette(paletteId);
  await waitForScheduledSync();
  advanceClock(59 * DAY_MS);
  tablet = await tablet.relaunch();
  expect(tablet.getRecord(paletteId)).toBeUndefined();

  phone = await phone.relaunch();
  await reconnect(phone);
  const newDevice = await launchSyncedDevice({ cloud });
  expect([phone, tablet, newDevice].map((device) => device.getNames())).toEqual([[], [], []]);
});

test('a deletion that was pending for 60 days still reaches the other device', async () => {
  phone.network.setOnline(false);
  phone.deletePalette(paletteId);
  advanceClock(60 * DAY_MS);
  phone = await phone.relaunch();
  await reconnect(phone);
  expect([phone.getNames(), tablet.getNames()]).toEqual([[], []]);
});
