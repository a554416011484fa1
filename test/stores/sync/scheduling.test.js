import { createFakeCloud } from '../../../dev/fakes/fakeCloud';
import { SLOW_SYNC_MS } from '../../../src/stores/cloudSyncStore';
import { flushPromises, launchSyncedDevice, waitForScheduledSync } from '../../support/sync/device';
import { buildPalette, buildSnapshotText } from '../../support/sync/palettes';

let cloud, device, paletteId;
const countCalls = (callName) => cloud.calls.filter((name) => name === callName).length;
const getCloudText = () => [...cloud.snapshots.values()].join();
const getSyncState = () => device.getRecord(paletteId).syncState;

beforeEach(async () => {
  jest.useFakeTimers();
  cloud = createFakeCloud();
  device = await launchSyncedDevice({ cloud });
  paletteId = device.addPalette('Harbour');
  await waitForScheduledSync();
  cloud.calls = [];
});

test('a burst of edits makes one write', async () => {
  for (const name of ['Q', 'Qu', 'Quay']) {
    device.renamePalette(paletteId, name);
    await jest.advanceTimersByTimeAsync(200);
  }
  await jest.runAllTimersAsync();
  expect(countCalls('writeSnapshot')).toBe(1);
  expect(getCloudText()).toContain('Quay');
});

test('the status reads syncing from an edit until its push', async () => {
  device.renamePalette(paletteId, 'Quay');
  expect(device.getStatus()).toBe('syncing');
  await waitForScheduledSync();
  expect(device.getStatus()).toBe('synced');
});

test('an edit is pushed at once when the app leaves the foreground', async () => {
  device.renamePalette(paletteId, 'Quay');
  device.appState.setActive(false);
  await flushPromises();
  expect(getCloudText()).toContain('Quay');
});

test.each([
  ['launch', async () => (device = await device.relaunch())],
  ['foreground', () => device.appState.setActive(true)],
  ['reconnect', () => [false, true].forEach(device.network.setOnline)],
  ['a change event', () => cloud.emitChange()]
])('records are pulled on %s', async (triggerName, raiseTrigger) => {
  cloud.snapshots.set('palettes.v1.other', buildSnapshotText([buildPalette({ name: 'Moss' })]));
  await raiseTrigger();
  await flushPromises();
  expect(device.getNames()).toEqual(['Harbour', 'Moss']);
});

test('a sync with no change reads and writes no snapshot', async () => {
  await device.retrySync();
  expect(cloud.calls.filter((name) => name.includes('Snapshot'))).toEqual(['listSnapshots']);
});

test('an offline edit stays pending, without a cloud call, until the reconnect', async () => {
  device.network.setOnline(false);
  device.renamePalette(paletteId, 'Quay');
  await jest.advanceTimersByTimeAsync(60_000);
  expect([device.getStatus(), getSyncState(), cloud.calls]).toEqual(['offline', 'pending', []]);

  device.network.setOnline(true);
  await flushPromises();
  expect([device.getStatus(), getSyncState()]).toEqual(['synced', 'synced']);
});

test('a pending edit is pushed after a restart', async () => {
  device.renamePalette(paletteId, 'Quay');
  await device.relaunch();
  expect(getCloudText()).toContain('Quay');
});

test.each(['offline', 'serviceError'])('%s is retried with exponential backoff', async (code) => {
  cloud.failureCode = code;
  await device.retrySync();
  const delaysInSeconds = [];
  for (let attempt = 0; attempt < 7; attempt += 1) {
    const startMs = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    delaysInSeconds.push((Date.now() - startMs) / 1000);
  }
  expect(delaysInSeconds).toEqual([2, 4, 8, 16, 32, 64, 64]);
  expect(countCalls('listSnapshots')).toBe(8);
});

test('a retry pushes the pending edit once the service recovers', async () => {
  cloud.failureCode = 'serviceError';
  device.renamePalette(paletteId, 'Quay');
  await waitForScheduledSync();
  cloud.failureCode = null;
  await jest.runAllTimersAsync();
  expect([device.getStatus(), getSyncState()]).toEqual(['synced', 'synced']);
});

test('an edit does not skip the backoff', async () => {
  cloud.failureCode = 'serviceError';
  await device.retrySync();
  device.renamePalette(paletteId, 'Quay');
  await waitForScheduledSync();
  expect(countCalls('listSnapshots')).toBe(1);
});

test('no retry is scheduled in the background', async () => {
  cloud.failureCode = 'serviceError';
  await device.retrySync();
  device.appState.setActive(false);
  await flushPromises();
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  ['refused', { failureCode: 'refused' }],
  ['quotaExceeded', { isFull: true }],
  ['noAccount', { accountId: null }]
])('%s leaves the edit pending and schedules no retry', async (cause, cloudState) => {
  Object.assign(cloud, cloudState);
  device.renamePalette(paletteId, 'Quay');
  await waitForScheduledSync();
  expect([device.getStatus(), getSyncState()]).toEqual([`unavailable: ${cause}`, 'pending']);
  expect(jest.getTimerCount()).toBe(0);
});

test('a newer format is reported while edits still sync', async () => {
  cloud.snapshots.set('palettes.v2.other', '');
  device.renamePalette(paletteId, 'Quay');
  await waitForScheduledSync();
  expect([device.getStatus(), getSyncState()]).toEqual(['unavailable: newerFormat', 'synced']);
});

test('a storage failure is reported and does not reject', async () => {
  device.storage.isReadFailing = true;
  await device.retrySync();
  expect(device.getStatus()).toBe('unavailable: serviceError');
});

test('a routine pull reads syncing only once it has taken 10 s', async () => {
  cloud.latencyMs = 30_000;
  device.appState.setActive(true);
  await jest.advanceTimersByTimeAsync(SLOW_SYNC_MS - 1);
  expect(device.getStatus()).toBe('synced');
  await jest.advanceTimersByTimeAsync(1);
  expect(device.getStatus()).toBe('syncing');
});

test('an edit stays pending until a slow push ends', async () => {
  cloud.latencyMs = 30_000;
  device.renamePalette(paletteId, 'Quay');
  await jest.advanceTimersByTimeAsync(60_000);
  expect([device.getStatus(), getSyncState()]).toEqual(['syncing', 'pending']);
  await jest.runAllTimersAsync();
  expect([device.getStatus(), getSyncState()]).toEqual(['synced', 'synced']);
});

test('triggers during a sync wait for it and share one further sync', async () => {
  cloud.latencyMs = 5000;
  for (let count = 0; count < 4; count += 1) {
    cloud.emitChange();
    await flushPromises();
  }
  expect(countCalls('listSnapshots')).toBe(1);
  await jest.runAllTimersAsync();
  expect(countCalls('listSnapshots')).toBe(2);
});

test('an edit made during a push stays pending, and is pushed next', async () => {
  cloud.latencyMs = 5000;
  device.renamePalette(paletteId, 'Quay');
  await jest.advanceTimersByTimeAsync(8000);
  device.renamePalette(paletteId, 'Pier');
  await jest.advanceTimersByTimeAsync(4000);
  expect(getCloudText()).toContain('Quay');
  expect([device.getStatus(), getSyncState()]).toEqual(['syncing', 'pending']);
  await jest.runAllTimersAsync();
  expect(getCloudText()).toContain('Pier');
});

test('lastSyncAt is the end of the last complete sync', async () => {
  const endOfSync = new Date().toISOString();
  cloud.isFull = true;
  device.renamePalette(paletteId, 'Quay');
  await waitForScheduledSync();
  expect(device.settingsStore.getState().lastSyncAt).toBe(endOfSync);
});
