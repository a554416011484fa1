import { v4 as createUuid, validate as isUuid } from 'uuid';
import { SyncError } from './syncError';

const INSTALLATION_ID_KEY = 'sync/installationId';
const ACCOUNT_ID_KEY = 'sync/accountId';

/** Keeps, on the device, this installation's id and the id of the account that it syncs with. */
export function createSyncIdentity(storage) {
  async function readValue(key) {
    const [[, value]] = await storage.multiGet([key]);
    return value;
  }

  return {
    async getInstallationId() {
      const storedId = await readValue(INSTALLATION_ID_KEY);
      if (isUuid(storedId)) return storedId;
      const installationId = createUuid();
      await storage.multiSet([[INSTALLATION_ID_KEY, installationId]]);
      return installationId;
    },

    /** Links `accountId` if no account is linked. Rejects if a different one is. */
    async linkAccount(accountId) {
      const linkedAccountId = await readValue(ACCOUNT_ID_KEY);
      if (linkedAccountId === null) {
        await storage.multiSet([[ACCOUNT_ID_KEY, accountId]]);
      } else if (linkedAccountId !== accountId) {
        throw new SyncError('accountChanged', 'accountId differs from the linked account id');
      }
    },

    unlinkAccount: () => storage.multiRemove([ACCOUNT_ID_KEY])
  };
}
