import { createFakeCloud } from '../../../dev/fakes/fakeCloud';
import {
  flushPromises,
  launchDevice,
  launchDevicePair,
  launchSyncedDevice,
  waitForScheduledSync
} from '../../support/sync/device';

let cloud;
const countSignIns = () => cloud.calls.filter((name) => name === 'signIn').length;

beforeEach(() => {
  jest.useFakeTimers();
  cloud = createFakeCloud();
});

async function raiseEverySyncTrigger(device) {
  device.addPalette('Moss');
  device.network.setOnline(false);
  device.network.setOnline(true);
  device.appState.setActive(true);
  cloud.emitChange();
  await jest.runAllTimersAsync();
}

test('sync is off by default and makes no cloud call', async () => {
  const device = await launchDevice({ cloud });
  await raiseEverySyncTrigger(device);
  await device.retrySync();
  expect(device.getStatus()).toBe('off');
  expect(cloud.calls).toEqual([]);
});

test('turning sync on merges what both sides already have', async () => {
  const [phone, tablet] = [await launchDevice({ cloud }), await launchDevice({ cloud })];
  phone.addPalette('Harbour');
  tablet.addPalette('Moss');
  await phone.enableSync();
  await tablet.enableSync();
  await flushPromises();
  expect(phone.getNames()).toEqual(['Harbour', 'Moss']);
  expect(tablet.getNames()).toEqual(['Harbour', 'Moss']);
});

test('a palette goes from local to pending to synced', async () => {
  const device = await launchDevice({ cloud });
  const paletteId = device.addPalette('Harbour');
  expect(device.getRecord(paletteId).syncState).toBe('local');
  const firstSync = device.enableSync();
  expect(device.getRecord(paletteId).syncState).toBe('pending');
  await firstSync;
  expect(device.getRecord(paletteId).syncState).toBe('synced');
});

test('turning sync off keeps all local data', async () => {
  const { tablet } = await launchDevicePair(cloud);
  tablet.disableSync();
  const relaunched = await tablet.relaunch();
  expect(relaunched.getNames()).toEqual(['Harbour']);
  expect(relaunched.getStatus()).toBe('off');
});

test.each(['disableSync', 'stopSync'])('%s cancels scheduled and later syncs', async (action) => {
  const device = await launchSyncedDevice({ cloud });
  device.addPalette('Harbour');
  device[action]();
  cloud.calls = [];
  expect(jest.getTimerCount()).toBe(0);
  await raiseEverySyncTrigger(device);
  expect(cloud.calls).toEqual([]);
});

test('turning sync off during a pull stops the calls that would follow it', async () => {
  await launchDevicePair(cloud);
  cloud.latencyMs = 30_000;
  const device = await launchDevice({ cloud });
  device.addPalette('Moss');
  device.enableSync();
  await flushPromises();
  device.disableSync();
  cloud.calls = [];
  await jest.runAllTimersAsync();
  expect(cloud.calls).toEqual([]);
  expect(device.getStatus()).toBe('off');
});

test('an edit made while sync was off is pushed when it is on again', async () => {
  const { phone, tablet, paletteId } = await launchDevicePair(cloud);
  phone.disableSync();
  phone.renamePalette(paletteId, 'Quay');
  await phone.enableSync();
  await flushPromises();
  expect(tablet.getNames()).toEqual(['Quay']);
});

test('the account chooser opens from the toggle, and not at launch or on a later sync', async () => {
  const device = await launchSyncedDevice({ cloud });
  await raiseEverySyncTrigger(await device.relaunch());
  expect(countSignIns()).toBe(1);
});

test('the account chooser does not open on a reconnect that follows the toggle', async () => {
  const device = await launchDevice({ cloud });
  device.network.setOnline(false);
  await device.enableSync();
  device.network.setOnline(true);
  await flushPromises();
  expect(countSignIns()).toBe(0);
});

test.each([
  ['noAccount', 1],
  ['refused', 1],
  ['quotaExceeded', 0],
  ['serviceError', 0]
])('retrySync after %s opens the account chooser %i times', async (failureCode, expectedCount) => {
  cloud.failureCode = failureCode;
  const device = await launchSyncedDevice({ cloud });
  Object.assign(cloud, { failureCode: null, calls: [] });
  await device.retrySync();
  expect(countSignIns()).toBe(expectedCount);
  expect(device.getStatus()).toBe('synced');
});

test('sync starts once a missing account is signed in', async () => {
  cloud.accountId = null;
  const device = await launchSyncedDevice({ cloud });
  expect(device.getStatus()).toBe('unavailable: noAccount');
  cloud.accountId = 'first-account';
  device.appState.setActive(true);
  await flushPromises();
  expect(device.getStatus()).toBe('synced');
});

describe('after an account switch', () => {
  let device;

  beforeEach(async () => {
    device = await launchSyncedDevice({ cloud });
    cloud.accountId = 'other-account';
    device.addPalette('Harbour');
    await waitForScheduledSync();
  });

  test('sync is off and the data stays local', () => {
    expect(device.settingsStore.getState().syncEnabled).toBe(false);
    expect(device.getNames()).toEqual(['Harbour']);
    expect(cloud.snapshots.size).toBe(0);
  });

  test('the cause survives a restart', async () => {
    expect((await device.relaunch()).getStatus()).toBe('off: accountChanged');
  });

  test('turning sync on uses the new account', async () => {
    await device.enableSync();
    expect(device.getStatus()).toBe('synced');
    expect(cloud.snapshots.size).toBe(1);
  });

  test('turning sync on and off clears the cause', async () => {
    await device.enableSync();
    device.disableSync();
    expect((await device.relaunch()).getStatus()).toBe('off');
  });
});
