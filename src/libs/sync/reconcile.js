import { isDeleted } from '../palette/palette';
import { compareVersions } from './versionOrder';

export function hasUnsyncedEdit({ syncState }) {
  return syncState === 'local' || syncState === 'pending';
}

function applyRemoteVersion(local, remote) {
  if (isDeleted(remote)) {
    // Like a local deletion, this keeps the content until the tombstone is purged.
    return { ...remote, ...getRetainedContent(local), syncState: 'synced' };
  }
  return {
    ...remote,
    // The photo of a deleted palette was deleted with it.
    referencePhotoId: isDeleted(local) ? null : local.referencePhotoId,
    syncState: local.syncState === 'synced' ? 'synced' : 'conflict'
  };
}

function getRetainedContent({ name, swatches, referencePhotoId, hasReferencePhoto }) {
  return { name, swatches, referencePhotoId, hasReferencePhoto };
}

/**
 * Compares the local palettes, keyed by id, with all the records of a pull. Returns the palettes to
 * store and those to push; a palette that needs neither is in no list. Absence on either side never
 * means deletion.
 */
export function reconcileRecords(palettesById, remoteRecords) {
  const remoteRecordsById = new Map(remoteRecords.map((record) => [record.id, record]));
  const palettesToStore = remoteRecords
    .filter((remote) => !palettesById[remote.id] && !isDeleted(remote))
    .map((remote) => ({ ...remote, syncState: 'synced' }));
  const palettesToPush = [];

  for (const local of Object.values(palettesById)) {
    const remote = remoteRecordsById.get(local.id);
    const order = remote ? compareVersions(local, remote) : 1;
    if (order < 0) {
      palettesToStore.push(applyRemoteVersion(local, remote));
    } else if (order > 0) {
      palettesToPush.push(local);
      if (local.syncState === 'synced') palettesToStore.push({ ...local, syncState: 'pending' });
    } else if (hasUnsyncedEdit(local)) {
      palettesToStore.push({ ...local, syncState: 'synced' });
    }
  }
  return { palettesToStore, palettesToPush };
}

/** Returns, marked as synced, each pushed palette that was not edited during the push. */
export function confirmPushedPalettes(palettesById, pushedPalettes) {
  return pushedPalettes
    .filter(({ id, updatedAt }) => palettesById[id]?.updatedAt === updatedAt)
    .map(({ id }) => palettesById[id])
    .filter(hasUnsyncedEdit)
    .map((palette) => ({ ...palette, syncState: 'synced' }));
}
