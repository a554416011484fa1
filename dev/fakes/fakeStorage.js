/**
 * The storage service over an in-memory Map, `rows`. Set `isReadFailing` or `isWriteFailing` on
 * the result to make calls reject. `onSet(entries)` and `onRemove(keys)` receive each write.
 */
export function createFakeStorage({ rows = new Map(), onSet, onRemove } = {}) {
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
      await onSet?.(entries);
    },

    async multiRemove(keys) {
      assertAvailable('isWriteFailing');
      for (const key of keys) rows.delete(key);
      await onRemove?.(keys);
    }
  };
  return storage;
}
