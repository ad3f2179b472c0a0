import type { DeviceStorage, KeyValueStorage } from '@/types/device';

function createPrefixedStorage(prefix: string): KeyValueStorage {
  return {
    getItem: (key) => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: (key) => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

const secureItems = createPrefixedStorage('secure:');

/** Nothing here is encrypted. The prefixes keep the two stores apart, as they are on a phone. */
export const browserStorage: DeviceStorage = {
  secure: {
    getItem: async (key) => secureItems.getItem(key),
    setItem: async (key, value) => secureItems.setItem(key, value),
    removeItem: async (key) => secureItems.removeItem(key),
  },
  keyValue: createPrefixedStorage('keyValue:'),
};
