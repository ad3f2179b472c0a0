import { v4 as createUuid } from 'uuid';
import { array, object, string } from 'yup';

import type { SecureStorage } from '@/types/device';
import { decodeSessionToken, type SessionToken } from '@/utils/sessionToken';

import { decodeRecord, encodeRecord } from './recordFormat';

export interface Credentials {
  /** Creates the id on first use. */
  getDeviceId(): Promise<string>;
  getSessionToken(): Promise<SessionToken | null>;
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

function parseText(data: unknown): string {
  return textSchema.validateSync(data);
}

export function createCredentials(storage: SecureStorage): Credentials {
  async function loadTrustEntries(): Promise<TrustEntry[]> {
    const text = await storage.getItem('trustTokens');
    return decodeRecord(text, (data) => trustEntriesSchema.validateSync(data)) ?? [];
  }

  return {
    async getDeviceId() {
      const storedDeviceId = decodeRecord(await storage.getItem('deviceId'), parseText);
      if (storedDeviceId) return storedDeviceId;
      const deviceId = createUuid();
      await storage.setItem('deviceId', encodeRecord(deviceId));
      return deviceId;
    },
    async getSessionToken() {
      return decodeRecord(await storage.getItem('sessionToken'), (data) =>
        decodeSessionToken(parseText(data)),
      );
    },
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
