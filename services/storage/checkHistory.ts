import type { Check } from '@/types/api';
import type { KeyValueStorage } from '@/types/device';
import { getDayEndMs } from '@/utils/eventTime';

import { decodeRecord, encodeRecord } from './recordFormat';

interface HistoryScope {
  userId: string;
  eventId: string;
  dayEndMs: number;
}

export interface CheckHistory {
  save(userId: string, check: Check, timezone: string): void;
  list(scope: HistoryScope): Check[];
  /** Removes every guard's checks of days that have ended. */
  prune(nowMs: number): void;
  clear(userId: string): void;
}

/**
 * Stores one record a check, as `history/<userId>/<eventId>/<dayEndMs>/<checkId>`, so that saving
 * takes the same time on the first scan of a day and on the last.
 */
export function createCheckHistory(storage: KeyValueStorage): CheckHistory {
  function findKeys(...segments: (string | number)[]): string[] {
    const prefix = `${createKey(...segments)}/`;
    return storage.getAllKeys().filter((key) => key.startsWith(prefix));
  }

  return {
    save(userId, check, timezone) {
      const dayEndMs = getDayEndMs(check.scannedAt, timezone);
      storage.setItem(createKey(userId, check.eventId, dayEndMs, check.id), encodeRecord(check));
    },
    list: ({ userId, eventId, dayEndMs }) =>
      findKeys(userId, eventId, dayEndMs).flatMap(
        (key) => decodeRecord(storage.getItem(key), parseCheck) ?? [],
      ),
    prune(nowMs) {
      for (const key of findKeys()) {
        const dayEndMs = Number(key.split('/').at(-2));
        if (dayEndMs <= nowMs) storage.removeItem(key);
      }
    },
    clear(userId) {
      for (const key of findKeys(userId)) storage.removeItem(key);
    },
  };
}

function createKey(...segments: (string | number)[]): string {
  return ['history', ...segments].map(encodeURIComponent).join('/');
}

/** A full schema would take seconds on a phone for the thousands of checks of a busy day. */
function parseCheck(data: unknown): Check {
  if (!isCheck(data)) throw new TypeError('The record lacks the id or verdict of a check');
  return data;
}

function isCheck(data: unknown): data is Check {
  return typeof data === 'object' && data !== null && 'id' in data && 'verdict' in data;
}
