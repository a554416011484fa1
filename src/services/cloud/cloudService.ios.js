import { createSnapshotSyncStore } from '../../libs/sync/snapshotSyncStore';
import { createICloudProvider } from './iCloudProvider.ios';

/** The cloud service over iCloud; `createSnapshotSyncStore` gives its contract. */
export function createCloudService({ storage }) {
  return createSnapshotSyncStore({ provider: createICloudProvider(), storage });
}
