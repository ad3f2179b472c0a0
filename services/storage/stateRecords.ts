import { array, boolean, number, object, string, type ObjectSchema } from 'yup';

import { LANGUAGES, THEMES } from '@/constants/preferences';
import type { User } from '@/types/api';
import type { CheckQueue, LocalCheck } from '@/types/checks';
import type { KeyValueStorage } from '@/types/device';
import type { Preferences } from '@/types/preferences';
import type { ActiveShift } from '@/types/session';

import { decodeRecord, encodeRecord } from './recordFormat';

interface StoredRecord<Data> {
  load(): Data | null;
  /** Saving null removes the record. */
  save(data: Data | null): void;
}

export interface StateRecords {
  preferences: StoredRecord<Preferences>;
  user: StoredRecord<User>;
  clock: StoredRecord<{ offsetMs: number }>;
  shift: StoredRecord<ActiveShift>;
  getCheckQueue(userId: string): StoredRecord<CheckQueue>;
}

const text = string().defined();

const preferencesSchema: ObjectSchema<Preferences> = object({
  theme: text.oneOf([...THEMES, 'system'] as const),
  language: text.oneOf([...LANGUAGES, 'system'] as const),
  isSoundEnabled: boolean().defined(),
  isHardwareScannerEnabled: boolean().defined(),
});

const userSchema: ObjectSchema<User> = object({
  id: text,
  email: text,
  displayName: text,
  deviceTrusted: boolean().defined(),
});

const clockSchema = object({ offsetMs: number().defined() });

const shiftSchema: ObjectSchema<ActiveShift> = object({
  id: text,
  startedAt: text,
  event: object({ id: text, name: text, timezone: text }).defined(),
  zone: object({ id: text, name: text }).defined(),
  totals: object({ allowCount: number().defined(), denyCount: number().defined() }).defined(),
});

const localCheckSchema: ObjectSchema<LocalCheck> = object({
  id: text,
  shiftId: text,
  eventId: text,
  zoneId: text,
  zoneName: text,
  tokenHash: text,
  inputMethod: text.oneOf(['camera', 'manual'] as const),
  scannedAt: text,
  timezone: text,
});

const checkQueueSchema: ObjectSchema<CheckQueue> = object({
  pending: array(
    localCheckSchema.shape({ syncState: text.oneOf(['sent', 'pending', 'confirmed'] as const) }),
  ).defined(),
  unseen: array(localCheckSchema.shape({ checkedAt: text })).defined(),
});

interface Validator<Data> {
  validateSync(value: unknown, options: { strict: true }): Data;
}

export function createStateRecords(storage: KeyValueStorage): StateRecords {
  function createRecord<Data>(key: string, schema: Validator<Data>): StoredRecord<Data> {
    return {
      load: () =>
        decodeRecord(storage.getItem(key), (data) => schema.validateSync(data, { strict: true })),
      save: (data) => (data ? storage.setItem(key, encodeRecord(data)) : storage.removeItem(key)),
    };
  }

  return {
    preferences: createRecord('preferences', preferencesSchema),
    user: createRecord('user', userSchema),
    clock: createRecord('clock', clockSchema),
    shift: createRecord('shift', shiftSchema),
    getCheckQueue: (userId) => createRecord(`queue/${userId}`, checkQueueSchema),
  };
}
