import { createStore, delMany, entries, setMany } from 'idb-keyval';
import { createFakeStorage } from '../fakes/fakeStorage';

/** The fake storage, kept across reloads in an IndexedDB database for `deviceId`. */
export async function createPreviewStorage(deviceId) {
  const database = createStore(`storage-${deviceId}`, 'rows');

  async function trackWrite(writePromise) {
    storage.pendingWriteCount += 1;
    await writePromise;
    storage.pendingWriteCount -= 1;
  }

  const storage = createFakeStorage({
    rows: new Map(await entries(database)),
    onSet: (rows) => trackWrite(setMany(rows, database)),
    onRemove: (keys) => trackWrite(delMany(keys, database))
  });
  storage.pendingWriteCount = 0;
  return storage;
}
