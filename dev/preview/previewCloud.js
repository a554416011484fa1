import { v4 as createUuid } from 'uuid';
import { SNAPSHOT_FORMAT_VERSION } from '../../src/libs/sync/snapshotFormat';
import { SLOW_SYNC_MS } from '../../src/stores/cloudSyncStore';
import { createFakeCloud, createFakeCloudService } from '../fakes/fakeCloud';

const KEY_PREFIX = 'previewCloud/';
const NEWER_SNAPSHOT_NAME = `palettes.v${SNAPSHOT_FORMAT_VERSION + 1}.preview`;
const FAILURE_MODES = ['refused', 'quotaExceeded', 'serviceError'];

/** Snapshots in localStorage, which all tabs share. Only this tab lists `extraNames`. */
function createSharedSnapshots(extraNames) {
  return {
    get: (name) => window.localStorage.getItem(KEY_PREFIX + name),
    set: (name, text) => window.localStorage.setItem(KEY_PREFIX + name, text),
    keys: () =>
      Object.keys(window.localStorage)
        .filter((key) => key.startsWith(KEY_PREFIX))
        .map((key) => key.slice(KEY_PREFIX.length))
        .concat(extraNames)
  };
}

/**
 * The preview's cloud service. `mode` is the `?sync=` value, and affects only this tab. "offline"
 * is left to `network`, so that reconnecting it ends the outage.
 */
export function createPreviewCloudService({ storage, network, mode }) {
  const snapshots = createSharedSnapshots(mode === 'newerFormat' ? [NEWER_SNAPSHOT_NAME] : []);
  const cloud = createFakeCloud({ snapshots });

  if (FAILURE_MODES.includes(mode)) cloud.failureCode = mode;
  if (mode === 'slow') cloud.latencyMs = SLOW_SYNC_MS + 2000;
  if (mode === 'noAccount') cloud.accountId = null;
  if (mode === 'accountChanged') {
    Object.defineProperty(cloud, 'accountId', { get: () => createUuid() });
  }

  window.addEventListener('storage', ({ key }) => {
    if (key?.startsWith(KEY_PREFIX)) cloud.emitChange();
  });
  return createFakeCloudService({ cloud, storage, network });
}
