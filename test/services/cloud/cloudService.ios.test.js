import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createCloudService } from '../../../src/services/cloud/cloudService';
import { flushPromises, launchDevice, waitForScheduledSync } from '../../support/sync/device';
import { iCloud } from '../../support/sync/iCloudNativeModules';
import { buildPalette, buildSnapshotText } from '../../support/sync/palettes';
import { defineSyncStoreContract } from '../../support/sync/syncStoreContract';

jest.mock('react-native-cloud-storage/dist/commonjs/specs/NativeCloudStorageKVStoreIOS', () => {
  return require('../../support/sync/iCloudNativeModules').keyValueModule;
});
jest.mock('react-native-cloud-storage/dist/commonjs/specs/NativeCloudStorageCloudKitIOS', () => {
  return require('../../support/sync/iCloudNativeModules').cloudKitModule;
});

const QUOTA_BYTES = 1024 * 1024;

const getSnapshots = () => [...iCloud.items].filter(([key]) => key.startsWith('palettes.'));

beforeEach(() => iCloud.reset());

describe('contract', () => {
  defineSyncStoreContract(() => ({
    createService: (storage) => createCloudService({ storage }),
    getSnapshots,
    putSnapshot: (name, text) => iCloud.items.set(name, text),
    getCallCount: () => iCloud.callCount,
    signOut: () => (iCloud.isSignedIn = false),
    switchAccount: () => iCloud.items.clear(),
    fillQuota: () => iCloud.items.set('padding', 'x'.repeat(QUOTA_BYTES)),
    loseNextWriteResponse: () => (iCloud.shouldFailAfterWrite = true)
  }));
});

test('the library is not loaded until the first cloud call', () => {
  jest.isolateModules(() => {
    const loadLibrary = jest.fn();
    jest.doMock('react-native-cloud-storage', loadLibrary);
    const cloudService = require('../../../src/services/cloud/cloudService');
    cloudService.createCloudService({ storage: createFakeStorage() });
    jest.dontMock('react-native-cloud-storage');
    expect(loadLibrary).not.toHaveBeenCalled();
  });
});

test('the only key beside the snapshot is a random account marker', async () => {
  await createCloudService({ storage: createFakeStorage() }).pushRecords([buildPalette()]);
  expect([...iCloud.items]).toEqual([
    [expect.stringMatching(/^account\.[0-9a-f-]{36}$/), expect.stringMatching(/^[0-9a-f-]{36}$/)],
    ...getSnapshots()
  ]);
});

test('2,200 five-colour palettes fit in the quota', async () => {
  const palettes = Array.from({ length: 2200 }, (_, index) => {
    const swatches = Array.from({ length: 5 }, () => buildPalette().swatches[0]);
    return buildPalette({ name: `Palette ${index}`, swatches });
  });
  await createCloudService({ storage: createFakeStorage() }).pushRecords(palettes);
  expect(getSnapshots()[0][1]).toBe(buildSnapshotText(palettes));
});

describe('change events', () => {
  let device, paletteId;

  async function emitChange(reason) {
    iCloud.emitChange(reason);
    await flushPromises();
  }

  beforeEach(async () => {
    jest.useFakeTimers();
    device = await launchDevice({ createService: createCloudService });
    paletteId = device.addPalette('Harbour');
    await device.enableSync();
  });

  afterEach(() => device.stopSync());

  test('server_change pulls the new records', async () => {
    iCloud.items.set('palettes.v1.other', buildSnapshotText([buildPalette({ name: 'Moss' })]));
    await emitChange('server_change');
    expect(device.getNames()).toEqual(['Harbour', 'Moss']);
  });

  test('writes that initial_sync discarded are made again', async () => {
    iCloud.items.clear();
    await emitChange('initial_sync');
    expect(device.getStatus()).toBe('synced');
    expect(getSnapshots()[0][1]).toContain('Harbour');
  });

  test('quota_violation returns a discarded edit to pending', async () => {
    const [[name, textBeforeEdit]] = getSnapshots();
    device.renamePalette(paletteId, 'Quay');
    await waitForScheduledSync();
    iCloud.items.set(name, textBeforeEdit);
    await emitChange('quota_violation');
    expect(device.getStatus()).toBe('unavailable: quotaExceeded');
    expect(device.getRecord(paletteId).syncState).toBe('pending');
  });

  test('account_change turns sync off, although initial_sync follows it', async () => {
    iCloud.items.clear();
    iCloud.emitChange('account_change');
    await emitChange('initial_sync');
    expect(device.getStatus()).toBe('off: accountChanged');
    expect(getSnapshots()).toEqual([]);
  });

  test('account_change after signing out reports no account', async () => {
    iCloud.items.clear();
    iCloud.isSignedIn = false;
    await emitChange('account_change');
    expect(device.getStatus()).toBe('unavailable: noAccount');
  });

  test('turning sync off removes the native listener', () => {
    expect(iCloud.listeners.size).toBe(1);
    device.disableSync();
    expect(iCloud.listeners.size).toBe(0);
  });
});
