import { createStore, delMany, entries, setMany } from 'idb-keyval';
import { createFakeStorage } from '../fakes/fakeStorage';

/** The fake storage, kept across reloads in an IndexedDB database for `deviceId`. */
export async function createPreviewStorage(deviceId) {
  const database = createStore(`storage-${deviceId}`, 'rows');
  return createFakeStorage({
    rows: new Map(await entries(database)),
    onSet: (rows) => setMany(rows, database),
    onRemove: (keys) => delMany(keys, database)
  });
}
