import { v4 as createUuid } from 'uuid';
import { array, object, string } from 'yup';

import type { SecureStorage } from '@/types/device';

import { decodeRecord, encodeRecord } from './recordFormat';

export interface Credentials {
  /** Creates the id on first use. */
  getDeviceId(): Promise<string>;
  getSessionToken(): Promise<string | null>;
  saveSessionToken(token: string): Promise<void>;
  removeSessionToken(): Promise<void>;
  getTrustToken(email: string): Promise<string | undefined>;
  saveTrustToken(email: string, token: string): Promise<void>;
}

interface TrustEntry {
  email: string;
  token: string;
}

const textSchema = string().strict().required();
const trustEntriesSchema = array(object({ email: textSchema, token: textSchema })).required();

export function createCredentials(storage: SecureStorage): Credentials {
  async function loadText(key: 'deviceId' | 'sessionToken'): Promise<string | null> {
    return decodeRecord(await storage.getItem(key), (data) => textSchema.validateSync(data));
  }

  async function loadTrustEntries(): Promise<TrustEntry[]> {
    const text = await storage.getItem('trustTokens');
    return decodeRecord(text, (data) => trustEntriesSchema.validateSync(data)) ?? [];
  }

  return {
    async getDeviceId() {
      const storedDeviceId = await loadText('deviceId');
      if (storedDeviceId) return storedDeviceId;
      const deviceId = createUuid();
      await storage.setItem('deviceId', encodeRecord(deviceId));
      return deviceId;
    },
    getSessionToken: () => loadText('sessionToken'),
    saveSessionToken: (token) => storage.setItem('sessionToken', encodeRecord(token)),
    removeSessionToken: () => storage.removeItem('sessionToken'),
    async getTrustToken(email) {
      return (await loadTrustEntries()).find((entry) => entry.email === email)?.token;
    },
    async saveTrustToken(email, token) {
      const otherEntries = (await loadTrustEntries()).filter((entry) => entry.email !== email);
      await storage.setItem('trustTokens', encodeRecord([...otherEntries, { email, token }]));
    },
  };
}
