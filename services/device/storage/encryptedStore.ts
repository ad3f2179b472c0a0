import { getRandomBytesAsync } from 'expo-crypto';
import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '@/types/device';

const STORE_ID = 'gatepost';

/** MMKV takes its AES-256 key as a string of 32 bytes, which is 24 random bytes in base64. */
const KEY_BYTE_COUNT = 24;
const KEY_PATTERN = /^[A-Za-z0-9+/]{32}$/;

/** MMKV opens a file with the wrong key without an error. Only the right key reveals this entry. */
const SENTINEL_KEY = 'store.sentinel';

export async function generateEncryptionKey(): Promise<string> {
  return btoa(String.fromCharCode(...(await getRandomBytesAsync(KEY_BYTE_COUNT))));
}

export function isEncryptionKey(value: string | null): value is string {
  return value !== null && KEY_PATTERN.test(value);
}

export function hasEncryptedStore(): boolean {
  return existsMMKV(STORE_ID);
}

export function deleteEncryptedStore(): void {
  deleteMMKV(STORE_ID);
}

/** Opens the store, and empties it if `encryptionKey` does not decrypt it. */
export function openEncryptedStore(encryptionKey: string): KeyValueStorage {
  const store = createMMKV({
    id: STORE_ID,
    encryptionKey,
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
  if (!store.contains(SENTINEL_KEY)) {
    store.clearAll();
    store.set(SENTINEL_KEY, true);
  }

  return {
    getItem: (key) => store.getString(key) ?? null,
    setItem: (key, value) => store.set(key, value),
    removeItem: (key) => {
      store.remove(key);
    },
    getAllKeys: () => store.getAllKeys().filter((key) => key !== SENTINEL_KEY),
  };
}
