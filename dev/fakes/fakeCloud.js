import { createSnapshotSyncStore } from '../../src/libs/sync/snapshotSyncStore';
import { SyncError } from '../../src/libs/sync/syncError';

/**
 * One cloud account, shared by any number of devices. `snapshots` maps a name to its text, and needs
 * only `get`, `set` and `keys`. These fields of the result can be set at any time:
 * - `accountId`: null means that no account is signed in.
 * - `failureCode`: a SyncError code, such as "offline" or "refused", that every transfer rejects with.
 * - `isFull`: writes reject.
 * - `latencyMs`: the duration of each transfer.
 *
 * `calls` lists the name of each provider call.
 */
export function createFakeCloud({ snapshots = new Map() } = {}) {
  const listeners = new Map();

  return {
    snapshots,
    accountId: 'fake-account',
    failureCode: null,
    isFull: false,
    latencyMs: 0,
    calls: [],

    subscribe(provider, listener) {
      listeners.set(provider, listener);
      return () => listeners.delete(provider);
    },

    /** Sends a change event to every device except the one that uses `sourceProvider`. */
    emitChange(sourceProvider) {
      listeners.forEach((listener, provider) => {
        if (provider !== sourceProvider) listener('change');
      });
    }
  };
}

function createFakeProvider(cloud, network) {
  async function simulateTransfer(callName) {
    cloud.calls.push(callName);
    if (cloud.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, cloud.latencyMs));
    const failureCode = (await network.isOnline()) ? cloud.failureCode : 'offline';
    if (failureCode) throw new SyncError(failureCode, `${callName} failed with ${failureCode}`);
  }

  const provider = {
    name: 'icloud',

    async signIn() {
      cloud.calls.push('signIn');
    },

    async getAccountId() {
      cloud.calls.push('getAccountId');
      const { accountId } = cloud;
      if (accountId === null) throw new SyncError('noAccount', 'accountId is null');
      return accountId;
    },

    async listSnapshots() {
      await simulateTransfer('listSnapshots');
      const names = Array.from(cloud.snapshots.keys());
      return names.map((name) => ({ id: name, name, revision: cloud.snapshots.get(name) }));
    },

    async readSnapshot(id) {
      await simulateTransfer('readSnapshot');
      return cloud.snapshots.get(id) ?? '';
    },

    async writeSnapshot({ name, text }) {
      await simulateTransfer('writeSnapshot');
      if (cloud.isFull) throw new SyncError('quotaExceeded', 'isFull is true');
      cloud.snapshots.set(name, text);
      cloud.emitChange(provider);
      return { id: name, revision: text };
    },

    subscribe(listener) {
      cloud.calls.push('subscribe');
      return cloud.subscribe(provider, listener);
    }
  };
  return provider;
}

/** The cloud service of one device, with the snapshot logic of the real providers. */
export function createFakeCloudService({ cloud, storage, network }) {
  return createSnapshotSyncStore({ provider: createFakeProvider(cloud, network), storage });
}
