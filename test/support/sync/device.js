import { createFakeAppState } from '../../../dev/fakes/fakeAppState';
import { createFakeCloudService } from '../../../dev/fakes/fakeCloud';
import { createFakeNetwork } from '../../../dev/fakes/fakeNetwork';
import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createCloudSyncStore } from '../../../src/stores/cloudSyncStore';
import { createPaletteStore, selectPalettes } from '../../../src/stores/paletteStore';
import { hydrateStore } from '../../../src/stores/persistence/createPersistedStore';
import { createPersistence } from '../../../src/stores/persistence/createPersistence';
import { createSettingsStore } from '../../../src/stores/settingsStore';
import { createStorageStatusStore } from '../../../src/stores/storageStatusStore';
import { COALESCE_DELAY_MS } from '../../../src/stores/sync/syncScheduler';

// These helpers need Jest's fake timers.

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

export const waitForScheduledSync = () => jest.advanceTimersByTimeAsync(COALESCE_DELAY_MS);

/** Launches the real stores on fake services. The result includes the stores' actions. */
export async function launchDevice({
  cloud,
  storage = createFakeStorage(),
  network = createFakeNetwork(),
  createService = createFakeCloudService
}) {
  const appState = createFakeAppState();
  const services = { network, appState, cloud: createService({ cloud, storage, network }) };
  const persistence = createPersistence(storage, createStorageStatusStore());
  const settingsStore = createSettingsStore(persistence);
  const paletteStore = createPaletteStore(persistence, settingsStore);
  await Promise.all([settingsStore, paletteStore].map(hydrateStore));
  paletteStore.getState().purgeTombstones();
  const syncStore = createCloudSyncStore({ services, paletteStore, settingsStore, persistence });
  const stopSync = syncStore.getState().startSync();
  await flushPromises();

  const { addPalette, renamePalette, deletePalette } = paletteStore.getState();
  const { enableSync, disableSync, retrySync, acknowledgeConflict } = syncStore.getState();
  return {
    ...{ storage, network, appState, settingsStore, paletteStore, syncStore, stopSync },
    ...{ renamePalette, deletePalette, enableSync, disableSync, retrySync, acknowledgeConflict },

    addPalette: (name, fields) =>
      addPalette({ name, colors: [{ hex: '#336699' }], source: 'manual', ...fields }),

    getRecord: (paletteId) => paletteStore.getState().records[paletteId],

    getNames: () =>
      selectPalettes(paletteStore.getState())
        .map((palette) => palette.name)
        .sort(),

    getStatus() {
      const { status, cause } = syncStore.getState();
      return cause ? `${status}: ${cause}` : status;
    },

    /** Resolves to the device after a restart. */
    async relaunch() {
      stopSync();
      await persistence.writeQueue.flushWrites();
      return launchDevice({ cloud, storage, network, createService });
    }
  };
}

export async function launchSyncedDevice(options) {
  const device = await launchDevice(options);
  await device.enableSync();
  return device;
}

/** Launches two devices that both hold one synced palette, "Harbour". */
export async function launchDevicePair(cloud, paletteFields) {
  const phone = await launchDevice({ cloud });
  const paletteId = phone.addPalette('Harbour', paletteFields);
  await phone.enableSync();
  return { phone, tablet: await launchSyncedDevice({ cloud }), paletteId };
}
