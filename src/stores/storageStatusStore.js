import { createStore } from 'zustand/vanilla';

/** `loadStatus` is "loading", "loaded" or "failed". */
export function createStorageStatusStore() {
  return createStore((set, get) => ({
    loadStatus: 'loading',
    unreadableKeys: [],
    hasWriteFailed: false,

    reportUnreadableRow(key) {
      set({ unreadableKeys: [...new Set([...get().unreadableKeys, key])] });
    },

    reportWriteResult(isSuccess) {
      set({ hasWriteFailed: !isSuccess });
    }
  }));
}
