import { createWriteQueue } from './writeQueue';

/** Returns what every persisted store shares: the storage service, one write queue and reporting. */
export function createPersistence(storage, storageStatusStore) {
  const { reportUnreadableRow, reportWriteResult } = storageStatusStore.getState();
  return {
    storage,
    writeQueue: createWriteQueue(storage, reportWriteResult),
    onUnreadableRow: reportUnreadableRow
  };
}
