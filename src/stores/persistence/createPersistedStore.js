import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { STORAGE_FORMAT_VERSION } from './rowFormat';

/** Creates a store that is saved to `storage`, and loaded from it by `hydrateStore`. */
export function createPersistedStore({ name, storage }, createState) {
  return createStore(
    persist(createState, { name, storage, version: STORAGE_FORMAT_VERSION, skipHydration: true })
  );
}

/** Rejects if the read fails; zustand's `rehydrate` resolves in that case too. */
export async function hydrateStore(store) {
  await store.persist.rehydrate();
  if (!store.persist.hasHydrated()) {
    throw new Error(`Reading store "${store.persist.getOptions().name}" failed`);
  }
}
