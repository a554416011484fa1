import { createCloudSyncStore } from './cloudSyncStore';
import { createLiveStore } from './liveStore';
import { createPaletteStore } from './paletteStore';
import { createPersistence } from './persistence/createPersistence';
import { hydrateStore } from './persistence/createPersistedStore';
import { watchPhotoLinks } from './photoLinks';
import { createPhotoStore } from './photoStore';
import { createRecentColorStore } from './recentColorStore';
import { createSamplerPhotoStore } from './samplerPhotoStore';
import { createSettingsStore } from './settingsStore';
import { createStorageStatusStore } from './storageStatusStore';
import { createToastStore } from './toastStore';
import { createTrayStore } from './trayStore';

export function createStores(services) {
  const storageStatusStore = createStorageStatusStore();
  const persistence = createPersistence(services.storage, storageStatusStore);
  const settingsStore = createSettingsStore(persistence);
  const recentColorStore = createRecentColorStore(persistence);
  const paletteStore = createPaletteStore(persistence, settingsStore);
  const photoStore = createPhotoStore(persistence, services);
  watchPhotoLinks(paletteStore, photoStore);

  /** Reads the stored data, and reports the result in `storageStatusStore.loadStatus`. */
  async function loadStores() {
    try {
      await Promise.all(
        [settingsStore, recentColorStore, paletteStore, photoStore].map(hydrateStore)
      );
    } catch {
      storageStatusStore.setState({ loadStatus: 'failed' });
      return;
    }
    paletteStore.getState().purgeTombstones();
    // Clean-up ends before the UI opens, so it cannot delete a file that is being saved.
    await Promise.allSettled([
      services.files.clearTemporaryFiles(),
      photoStore.getState().deleteOrphanFiles(storageStatusStore.getState().unreadableKeys)
    ]);
    storageStatusStore.setState({ loadStatus: 'loaded' });
  }

  return {
    storageStatusStore,
    settingsStore,
    recentColorStore,
    paletteStore,
    photoStore,
    cloudSyncStore: createCloudSyncStore({ services, paletteStore, settingsStore, persistence }),
    liveStore: createLiveStore(photoStore),
    samplerPhotoStore: createSamplerPhotoStore(services),
    trayStore: createTrayStore(),
    toastStore: createToastStore(),
    loadStores,
    flushWrites: persistence.writeQueue.flushWrites
  };
}
