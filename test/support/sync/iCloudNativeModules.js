/** The state behind the mocked native modules of react-native-cloud-storage. */
export const iCloud = {
  items: new Map(),
  listeners: new Set(),

  reset() {
    iCloud.items.clear();
    Object.assign(iCloud, { isSignedIn: true, shouldFailAfterWrite: false, callCount: 0 });
  },

  emitChange(reason) {
    iCloud.listeners.forEach((listener) => listener({ reason, changedKeys: [] }));
  }
};

function createNativeMethod(implementation) {
  return async (...parameters) => {
    iCloud.callCount += 1;
    return implementation(...parameters);
  };
}

export const keyValueModule = {
  kvSync: createNativeMethod(() => true),
  kvGetItem: createNativeMethod((key) => iCloud.items.get(key) ?? null),
  kvGetAllItems: createNativeMethod(() =>
    [...iCloud.items].map(([key, value]) => ({ key, value }))
  ),

  kvSetItem: createNativeMethod((key, value) => {
    iCloud.items.set(key, value);
    if (iCloud.shouldFailAfterWrite && key.startsWith('palettes.')) {
      iCloud.shouldFailAfterWrite = false;
      throw new Error('shouldFailAfterWrite is true');
    }
  }),

  onKVStoreChangedExternally(listener) {
    iCloud.listeners.add(listener);
    return { remove: () => iCloud.listeners.delete(listener) };
  }
};

export const cloudKitModule = { isCloudAvailable: createNativeMethod(() => iCloud.isSignedIn) };
