import { parseSnapshot } from './parseSnapshot';
import { getEntriesAfterPush, getLatestRecords } from './snapshotEntries';
import {
  getFormatVersion,
  getSnapshotName,
  joinLines,
  SNAPSHOT_FORMAT_VERSION
} from './snapshotFormat';
import { assertNotAborted, getFailureCode, SyncError } from './syncError';
import { createSyncIdentity } from './syncIdentity';

const getEntries = (snapshots) => [].concat(...snapshots.map((snapshot) => snapshot.entries));

const hasSameItems = (first, second) =>
  first.length === second.length && first.every((item, index) => item === second[index]);

/**
 * The cloud service: a SyncStore in which each installation writes one snapshot and reads all.
 * Callers make one call at a time. Aborting `signal` prevents every further provider call.
 *
 * `provider` has a `name` and these functions, which reject with a SyncError:
 * - `signIn()` may open the system's account chooser.
 * - `getAccountId(installationId)` resolves to a string that identifies the signed-in account.
 * - `listSnapshots(signal)` resolves to `[{ id, name, revision }]`, in a stable order. `revision`
 *   changes with the content.
 * - `readSnapshot(id, signal)` resolves to the text, which is empty if the snapshot is gone.
 * - `writeSnapshot({ id, name, text }, signal)` resolves to `{ id, revision }`. It creates the
 *   snapshot if `id` is undefined.
 * - `subscribe(listener)` reports "change" and "quotaExceeded", and returns an unsubscribe function.
 */
export function createSnapshotSyncStore({ provider, storage }) {
  const identity = createSyncIdentity(storage);
  let snapshots = [];
  let areSnapshotsCurrent = false;
  let hasNewerFormat = false;
  let hasUnreportedQuotaEvent = false;

  async function verifyAccount(signal) {
    const installationId = await identity.getInstallationId();
    assertNotAborted(signal);
    await identity.linkAccount(await provider.getAccountId(installationId));
    assertNotAborted(signal);
  }

  async function loadSnapshot({ id, name, revision }, signal) {
    const previous = snapshots.find((snapshot) => snapshot.id === id);
    if (previous && previous.revision === revision) return previous;
    assertNotAborted(signal);
    const text = await provider.readSnapshot(id, signal);
    return { id, name, revision, entries: await parseSnapshot(text, previous?.entries) };
  }

  async function refreshSnapshots(signal) {
    const listedSnapshots = await provider.listSnapshots(signal);
    const loadedSnapshots = [];
    for (const listed of listedSnapshots) {
      if (getFormatVersion(listed.name) === SNAPSHOT_FORMAT_VERSION) {
        loadedSnapshots.push(await loadSnapshot(listed, signal));
      }
    }
    snapshots = loadedSnapshots;
    areSnapshotsCurrent = true;
    hasNewerFormat = listedSnapshots.some(
      ({ name }) => getFormatVersion(name) > SNAPSHOT_FORMAT_VERSION
    );
  }

  async function updateOwnSnapshot(records, signal) {
    const name = getSnapshotName(await identity.getInstallationId());
    // A second snapshot of this name, left by a timed-out create, is read like another device's.
    const ownSnapshot = snapshots.find((snapshot) => snapshot.name === name);
    const otherSnapshots = snapshots.filter((snapshot) => snapshot !== ownSnapshot);
    const ownEntries = ownSnapshot?.entries ?? [];
    const otherEntries = getEntries(otherSnapshots);
    const entries = getEntriesAfterPush({ ownEntries, otherEntries, records });
    if (hasSameItems(entries, ownEntries)) return;

    assertNotAborted(signal);
    // A write that rejects may still have been committed.
    areSnapshotsCurrent = false;
    const text = joinLines(entries.map((entry) => entry.line));
    const written = await provider.writeSnapshot({ id: ownSnapshot?.id, name, text }, signal);
    snapshots = [{ ...written, name, entries }, ...otherSnapshots];
    areSnapshotsCurrent = true;
  }

  return {
    providerName: provider.name,
    signIn: () => provider.signIn(),

    /** Lets the next call link whichever account is signed in. Makes no cloud call. */
    unlinkAccount() {
      areSnapshotsCurrent = false;
      return identity.unlinkAccount();
    },

    /**
     * Resolves to the latest version of every palette. That includes all that arrived after
     * `sinceIso`; filtering on `updatedAt` would lose an old edit that was uploaded late.
     */
    async pullRecords(sinceIso, { signal } = {}) {
      await verifyAccount(signal);
      await refreshSnapshots(signal);
      return getLatestRecords(getEntries(snapshots));
    },

    /** Stores `records` and drops superseded versions. Writes nothing if that changes nothing. */
    async pushRecords(records, { signal } = {}) {
      await verifyAccount(signal);
      if (hasUnreportedQuotaEvent) {
        hasUnreportedQuotaEvent = false;
        throw new SyncError('quotaExceeded', `${provider.name} rejected an earlier write`);
      }
      if (!areSnapshotsCurrent) await refreshSnapshots(signal);
      await updateOwnSnapshot(records, signal);
    },

    /** Resolves to "available", "newerFormat" (as of the last pull) or a SyncError code. */
    async getStatus({ signal } = {}) {
      try {
        await verifyAccount(signal);
        return hasNewerFormat ? 'newerFormat' : 'available';
      } catch (error) {
        return getFailureCode(error);
      }
    },

    /** Calls `listener()` when a sync is due. Returns an unsubscribe function. */
    subscribe(listener) {
      return provider.subscribe((eventType) => {
        if (eventType === 'quotaExceeded') hasUnreportedQuotaEvent = true;
        listener();
      });
    }
  };
}
