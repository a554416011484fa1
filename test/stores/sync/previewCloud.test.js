import { createPreviewCloudService } from '../../../dev/preview/previewCloud';
import { SLOW_SYNC_MS } from '../../../src/stores/cloudSyncStore';
import { flushPromises, launchDevice, launchSyncedDevice } from '../../support/sync/device';

let storageListeners;

function createLocalStorage() {
  return Object.create({
    getItem(key) {
      return this[key] ?? null;
    },
    setItem(key, value) {
      this[key] = value;
      storageListeners.forEach((listener) => listener({ key }));
    }
  });
}

const getOptions = (mode) => ({
  createService: ({ storage, network }) => createPreviewCloudService({ storage, network, mode })
});

beforeEach(() => {
  jest.useFakeTimers();
  storageListeners = [];
  globalThis.window = {
    localStorage: createLocalStorage(),
    addEventListener: (type, listener) => storageListeners.push(listener)
  };
});

afterEach(() => delete globalThis.window);

test('a palette reaches another tab', async () => {
  const firstTab = await launchSyncedDevice(getOptions(null));
  const secondTab = await launchSyncedDevice(getOptions(null));
  firstTab.addPalette('Harbour');
  await firstTab.retrySync();
  await flushPromises();
  expect(secondTab.getNames()).toEqual(['Harbour']);
});

test.each([
  [null, 'synced'],
  ['slow', 'syncing'],
  ['refused', 'unavailable: refused'],
  ['noAccount', 'unavailable: noAccount'],
  ['quotaExceeded', 'unavailable: quotaExceeded'],
  ['serviceError', 'unavailable: serviceError'],
  ['newerFormat', 'unavailable: newerFormat'],
  ['accountChanged', 'off: accountChanged']
])('mode %s reaches the status "%s" with an empty library', async (mode, expectedStatus) => {
  const tab = await launchDevice(getOptions(mode));
  tab.enableSync();
  await jest.advanceTimersByTimeAsync(SLOW_SYNC_MS);
  expect(tab.getStatus()).toBe(expectedStatus);
});
