import { createStore } from 'zustand/vanilla';

/** `toast` is `{ message, photoId?, action?: { label, onPress } }`. A new toast replaces it. */
export function createToastStore() {
  return createStore((set, get) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),

    hideActionToast() {
      if (get().toast?.action) set({ toast: null });
    }
  }));
}
