import type { Configuration, MMKV } from 'react-native-mmkv';

type Store = Pick<MMKV, 'clearAll' | 'contains' | 'getAllKeys' | 'getString' | 'remove' | 'set'>;

interface StoreFile {
  configuration: Configuration;
  entries: Map<string, unknown>;
}

/** The library's own Jest mock keeps nothing between instances and ignores the key. */
export const storeFiles = new Map<string, StoreFile>();

export function createMMKV(configuration: Configuration): Store {
  const file = storeFiles.get(configuration.id);
  const hasWrongKey = file && file.configuration.encryptionKey !== configuration.encryptionKey;
  const entries = new Map(hasWrongKey ? [['\uFFFD', '\uFFFD']] : file?.entries);
  storeFiles.set(configuration.id, { configuration, entries });

  return {
    clearAll: () => entries.clear(),
    contains: (key) => entries.has(key),
    getAllKeys: () => [...entries.keys()],
    getString: (key) => (entries.has(key) ? String(entries.get(key)) : undefined),
    remove: (key) => entries.delete(key),
    set: (key, value) => entries.set(key, value),
  };
}

export function existsMMKV(id: string): boolean {
  return storeFiles.has(id);
}

export function deleteMMKV(id: string): boolean {
  return storeFiles.delete(id);
}
