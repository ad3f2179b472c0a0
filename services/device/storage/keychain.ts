import * as SecureStore from 'expo-secure-store';

import type { SecureStorageKey } from '@/types/device';

type KeychainKey = SecureStorageKey | 'encryptionKey';

/** SecureStore cannot list its keys. The `Record` type keeps this list complete. */
const KEYCHAIN_KEYS: Record<KeychainKey, true> = {
  encryptionKey: true,
  deviceId: true,
  sessionToken: true,
  trustTokens: true,
};

/** Readable while the phone is locked, and never restored to another phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const MAX_READ_ATTEMPTS = 3;
const READ_RETRY_DELAY_MS = 200;

/** Android reports both a corrupt entry and a busy Keystore with this code. */
function isDecryptionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_DECRYPT';
}

/** Discards an entry that repeatedly fails to decrypt. Any other failure rejects. */
async function getItem(key: KeychainKey): Promise<string | null> {
  for (let attempt = 1; attempt <= MAX_READ_ATTEMPTS; attempt += 1) {
    try {
      return await SecureStore.getItemAsync(key, OPTIONS);
    } catch (error) {
      if (!isDecryptionError(error)) {
        throw error;
      }
      await new Promise((resolve) => setTimeout(resolve, READ_RETRY_DELAY_MS));
    }
  }
  console.warn(`Discarding keychain entry "${key}" after ${MAX_READ_ATTEMPTS} decryption errors`);
  await removeItem(key);
  return null;
}

function setItem(key: KeychainKey, value: string): Promise<void> {
  return SecureStore.setItemAsync(key, value, OPTIONS);
}

function removeItem(key: KeychainKey): Promise<void> {
  return SecureStore.deleteItemAsync(key, OPTIONS);
}

export async function clearKeychain(): Promise<void> {
  for (const key of Object.keys(KEYCHAIN_KEYS)) {
    await SecureStore.deleteItemAsync(key, OPTIONS);
  }
}

export const keychain = { getItem, setItem, removeItem };
