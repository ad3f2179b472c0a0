import type { DeviceStorage } from '@/types/device';

import { createSerialQueue } from '../serialQueue';
import {
  deleteEncryptedStore,
  generateEncryptionKey,
  hasEncryptedStore,
  isEncryptionKey,
  openEncryptedStore,
} from './encryptedStore';
import { clearKeychain, keychain } from './keychain';

/** Concurrent calls on a first launch would each generate a key. */
const enqueue = createSerialQueue();

/**
 * The store and its key are valid only together. A key without a store is a reinstall, since the
 * iOS keychain survives an uninstall, and a store without a key cannot be read. Both start clean.
 */
async function getOrCreateEncryptionKey(): Promise<string> {
  const storedKey = await keychain.getItem('encryptionKey');
  if (isEncryptionKey(storedKey) && hasEncryptedStore()) {
    return storedKey;
  }

  deleteEncryptedStore();
  await clearKeychain();
  const newKey = await generateEncryptionKey();
  await keychain.setItem('encryptionKey', newKey);
  return newKey;
}

/** Rejects, and deletes nothing, while the keychain is unavailable. It can be called again. */
export function openStorage(): Promise<DeviceStorage> {
  return enqueue(async () => ({
    secure: keychain,
    keyValue: openEncryptedStore(await getOrCreateEncryptionKey()),
  }));
}
