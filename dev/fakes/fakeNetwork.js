/** The network service, driven by `setOnline`. */
export function createFakeNetwork() {
  const listeners = new Set();
  let isOnline = true;

  return {
    isOnline: async () => isOnline,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setOnline(value) {
      if (value === isOnline) return;
      isOnline = value;
      listeners.forEach((listener) => listener(isOnline));
    }
  };
}
