/** The appState service, driven by `setActive`. */
export function createFakeAppState() {
  const listeners = new Set();
  let isActive = true;

  return {
    isActive: () => isActive,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setActive(value) {
      isActive = value;
      for (const listener of [...listeners]) listener(isActive);
    }
  };
}
