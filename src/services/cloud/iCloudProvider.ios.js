import { v4 as createUuid } from 'uuid';
import { SyncError } from '../../libs/sync/syncError';

// Importing the library starts its native module, which contacts iCloud, so it loads on first use.
const loadLibrary = () => require('react-native-cloud-storage');

async function setItem(key, value) {
  const { CloudKVStorage, CloudStorageErrorCode } = loadLibrary();
  try {
    await CloudKVStorage.setItem(key, value);
  } catch (error) {
    if (error.code !== CloudStorageErrorCode.KV_QUOTA_EXCEEDED) throw error;
    throw new SyncError('quotaExceeded', `iCloud has no capacity for key ${key}`, { cause: error });
  }
}

/**
 * The snapshot provider over iCloud key-value storage. Reads and writes go to a local cache, which
 * iOS exchanges with iCloud in its own time.
 *
 * The library exposes no account id, and its `account_change` event needs a running app. So each
 * installation stores a random marker in the account: in another account the marker is missing.
 */
export function createICloudProvider() {
  let createdMarker = null;
  let discardedMarker = null;

  function trackMarker(reason) {
    const { CloudKVChangeReason } = loadLibrary();
    if (reason === CloudKVChangeReason.AccountChange) {
      createdMarker = null;
      discardedMarker = null;
    } else if (reason === CloudKVChangeReason.InitialSync) {
      // iOS discards the writes that precede its first download of an account's data.
      discardedMarker = createdMarker;
    }
  }

  async function getMarker(key) {
    const storedMarker = await loadLibrary().CloudKVStorage.getItem(key);
    const restorableMarker = discardedMarker;
    discardedMarker = null;
    if (storedMarker) return storedMarker;
    createdMarker = restorableMarker ?? createUuid();
    await setItem(key, createdMarker);
    return createdMarker;
  }

  return {
    name: 'icloud',

    // The iCloud account is chosen in the system's Settings app.
    async signIn() {},

    async getAccountId(installationId) {
      const { CloudKVStorage, CloudStorage } = loadLibrary();
      if (!(await CloudStorage.isCloudAvailable())) {
        throw new SyncError('noAccount', 'isCloudAvailable is false');
      }
      // Refreshes the system's cache, and the copy that the library checks the quota against.
      await CloudKVStorage.sync();
      return getMarker(`account.${installationId}`);
    },

    async listSnapshots() {
      const items = await loadLibrary().CloudKVStorage.getAllItems();
      return Object.entries(items).map(([key, text]) => ({ id: key, name: key, revision: text }));
    },

    readSnapshot: async (id) => (await loadLibrary().CloudKVStorage.getItem(id)) ?? '',

    async writeSnapshot({ name, text }) {
      await setItem(name, text);
      return { id: name, revision: text };
    },

    subscribe(listener) {
      const { CloudKVChangeReason, CloudKVStorage } = loadLibrary();
      function handleChange({ reason }) {
        trackMarker(reason);
        listener(reason === CloudKVChangeReason.QuotaViolation ? 'quotaExceeded' : 'change');
      }
      CloudKVStorage.subscribeToExternalChanges(handleChange);
      return () => CloudKVStorage.unsubscribeFromExternalChanges(handleChange);
    }
  };
}
