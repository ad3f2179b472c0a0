import type { DeviceStorage } from '@/types/device';

export function createFakeStorage() {
  const secureItems = new Map<string, string>();
  const keyValueItems = new Map<string, string>();
  /** Every key and value ever written, including those that were later replaced or removed. */
  const writtenTexts: string[] = [];
  let processId = 0;

  /** A handle from before `revokeHandles` belongs to a killed process, and writes nothing. */
  function openStorage(): DeviceStorage {
    const ownerProcessId = processId;

    function setItem(items: Map<string, string>, key: string, value: string) {
      if (ownerProcessId !== processId) return;
      items.set(key, value);
      writtenTexts.push(key, value);
    }

    function removeItem(items: Map<string, string>, key: string) {
      if (ownerProcessId === processId) items.delete(key);
    }

    return {
      secure: {
        getItem: async (key) => secureItems.get(key) ?? null,
        setItem: async (key, value) => setItem(secureItems, key, value),
        removeItem: async (key) => removeItem(secureItems, key),
      },
      keyValue: {
        getItem: (key) => keyValueItems.get(key) ?? null,
        setItem: (key, value) => setItem(keyValueItems, key, value),
        removeItem: (key) => removeItem(keyValueItems, key),
        getAllKeys: () => [...keyValueItems.keys()],
      },
    };
  }

  return {
    secureItems,
    keyValueItems,
    openStorage,
    revokeHandles() {
      processId += 1;
    },
    getWrittenText: () => writtenTexts.join('\n'),
    getStoredText: () => [...secureItems, ...keyValueItems].flat().join('\n'),
  };
}
