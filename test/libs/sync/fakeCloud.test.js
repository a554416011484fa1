import { createFakeCloud, createFakeCloudService } from '../../../dev/fakes/fakeCloud';
import { createFakeNetwork } from '../../../dev/fakes/fakeNetwork';
import { defineSyncStoreContract } from '../../support/sync/syncStoreContract';

defineSyncStoreContract(() => {
  const cloud = createFakeCloud();
  const network = createFakeNetwork();
  return {
    createService: (storage) => createFakeCloudService({ cloud, storage, network }),
    getSnapshots: () => [...cloud.snapshots],
    putSnapshot: (name, text) => cloud.snapshots.set(name, text),
    getCallCount: () => cloud.calls.length,
    signOut: () => (cloud.accountId = null),
    fillQuota: () => (cloud.isFull = true),

    switchAccount() {
      cloud.accountId = 'other-account';
      cloud.snapshots.clear();
    },

    // The change event follows the commit, so this rejects a write that was stored.
    loseNextWriteResponse() {
      jest.spyOn(cloud, 'emitChange').mockImplementationOnce(() => {
        throw new Error('response lost');
      });
    }
  };
});
