import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, nativeSecureStore, phone } from './fakes/expoModules';

import { openStorage } from '@/services/device/storage';

import { storeFiles } from './fakes/mmkv';

jest.mock('react-native-mmkv', () => jest.requireActual('./fakes/mmkv'));
jest.mock('expo-crypto', () => ({
  getRandomBytesAsync: async (byteCount: number) =>
    jest.requireActual('node:crypto').randomBytes(byteCount),
}));

const DECRYPTION_ERROR = Object.assign(new Error('Could not decrypt'), { code: 'ERR_DECRYPT' });
const LOCKED_ERROR = Object.assign(new Error('Interaction not allowed'), { code: 'ERR_KEY_CHAIN' });

async function storeShiftData() {
  const { secure, keyValue } = await openStorage();
  await secure.setItem('deviceId', 'device-1');
  await secure.setItem('sessionToken', 'session-1');
  await secure.setItem('trustTokens', 'trust-1');
  keyValue.setItem('pendingChecks', '[1]');
}

function failKeychainReads(error: Error, failureCount: number) {
  for (let index = 0; index < failureCount; index += 1) {
    nativeSecureStore.getValueWithKeyAsync.mockRejectedValueOnce(error);
  }
}

beforeEach(() => {
  storeFiles.clear();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

describe('key-value storage', () => {
  it('keeps an item across launches', async () => {
    await storeShiftData();

    const { keyValue } = await openStorage();

    expect(keyValue.getItem('pendingChecks')).toBe('[1]');
  });

  it('returns null for a removed item', async () => {
    await storeShiftData();
    const { keyValue } = await openStorage();

    keyValue.removeItem('pendingChecks');

    expect(keyValue.getItem('pendingChecks')).toBeNull();
  });

  it("lists only the app's keys", async () => {
    await storeShiftData();

    const { keyValue } = await openStorage();

    expect(keyValue.getAllKeys()).toEqual(['pendingChecks']);
  });

  it('is encrypted with AES-256 and the key in the keychain', async () => {
    await openStorage();

    expect(storeFiles.get('gatepost')?.configuration).toMatchObject({
      encryptionType: 'AES-256',
      encryptionKey: phone.keychain.get('encryptionKey')?.value,
    });
  });

  it('has a key of 32 bytes', async () => {
    await openStorage();

    expect(Buffer.from(phone.keychain.get('encryptionKey')?.value ?? '')).toHaveLength(32);
  });

  it('generates one key for concurrent first calls', async () => {
    const writeKeychain = jest.spyOn(phone.keychain, 'set');

    await Promise.all([openStorage(), openStorage()]);

    expect(writeKeychain).toHaveBeenCalledTimes(1);
  });
});

describe('secure storage', () => {
  it('keeps an item across launches', async () => {
    await storeShiftData();

    const { secure } = await openStorage();

    expect(await secure.getItem('sessionToken')).toBe('session-1');
  });

  it('returns null for a removed item', async () => {
    await storeShiftData();
    const { secure } = await openStorage();

    await secure.removeItem('sessionToken');

    expect(await secure.getItem('sessionToken')).toBeNull();
  });

  it('binds every entry to this device', async () => {
    await storeShiftData();

    const accessibilities = [...phone.keychain.values()].map((entry) => entry.accessibility);

    expect(new Set(accessibilities)).toEqual(new Set([AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY]));
  });
});

describe('recovery', () => {
  beforeEach(storeShiftData);

  it('clears a keychain that survived an uninstall', async () => {
    storeFiles.clear();

    await openStorage();

    expect([...phone.keychain.keys()]).toEqual(['encryptionKey']);
  });

  it('starts clean when the store has no key', async () => {
    phone.keychain.clear();

    const { keyValue } = await openStorage();

    expect(keyValue.getAllKeys()).toEqual([]);
  });

  it('starts clean when the key does not decrypt the store', async () => {
    phone.keychain.set('encryptionKey', { value: 'A'.repeat(32) });

    const { keyValue } = await openStorage();

    expect(keyValue.getAllKeys()).toEqual([]);
  });

  it('replaces a malformed key', async () => {
    phone.keychain.set('encryptionKey', { value: '' });

    await openStorage();

    expect(storeFiles.get('gatepost')?.configuration.encryptionKey).toHaveLength(32);
  });

  it('starts clean when the key repeatedly fails to decrypt', async () => {
    failKeychainReads(DECRYPTION_ERROR, 3);

    const { keyValue } = await openStorage();

    expect(keyValue.getAllKeys()).toEqual([]);
  });

  it('returns null for a token that repeatedly fails to decrypt', async () => {
    const { secure } = await openStorage();
    failKeychainReads(DECRYPTION_ERROR, 3);

    expect(await secure.getItem('sessionToken')).toBeNull();
  });

  it('keeps pending checks when the key decrypts on a later attempt', async () => {
    failKeychainReads(DECRYPTION_ERROR, 2);

    const { keyValue } = await openStorage();

    expect(keyValue.getItem('pendingChecks')).toBe('[1]');
  });

  it('keeps pending checks when an earlier call found the keychain locked', async () => {
    failKeychainReads(LOCKED_ERROR, 1);
    await expect(openStorage()).rejects.toThrow(LOCKED_ERROR);

    const { keyValue } = await openStorage();

    expect(keyValue.getItem('pendingChecks')).toBe('[1]');
  });
});
