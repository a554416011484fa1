import { createSnapshotSyncStore } from '../../libs/sync/snapshotSyncStore';
import { createDriveProvider } from './driveProvider';
import { createGoogleAccount } from './googleAccount.android';

const GOOGLE_API_URL = 'https://www.googleapis.com';

/** The cloud service over the Google account; `createSnapshotSyncStore` gives its contract. */
export function createCloudService({ storage }) {
  const account = createGoogleAccount();
  const provider = createDriveProvider({ fetch, baseUrl: GOOGLE_API_URL, account });
  return createSnapshotSyncStore({ provider, storage });
}
