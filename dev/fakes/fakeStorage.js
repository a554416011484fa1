/**
 * The storage service over an in-memory Map, `rows`. Set `isReadFailing` or `isWriteFailing` on
 * the result to make calls reject. `onChange(entries)` receives each write; null is a removal.
 */
export function createFakeStorage({ rows = new Map(), onChange = () => {} } = {}) {
  function assertAvailable(flagName) {
    if (storage[flagName]) throw new Error(`Fake storage rejected the call: ${flagName} is true`);
  }

  const storage = {
    rows,
    isReadFailing: false,
    isWriteFailing: false,

    async getAllKeys() {
      assertAvailable('isReadFailing');
      return [...rows.keys()];
    },

    async multiGet(keys) {
      assertAvailable('isReadFailing');
      return keys.map((key) => [key, rows.get(key) ?? null]);
    },

    async multiSet(entries) {
      assertAvailable('isWriteFailing');
      for (const [key, value] of entries) rows.set(key, value);
      onChange(entries);
    },

    async multiRemove(keys) {
      assertAvailable('isWriteFailing');
      for (const key of keys) rows.delete(key);
      onChange(keys.map((key) => [key, null]));
    }
  };
  return storage;
}
