import type { Check, Verdict } from './api';

/** What the phone knows of a check before the server answers. It never holds the token. */
export type LocalCheck = Pick<
  Check,
  'id' | 'shiftId' | 'eventId' | 'zoneId' | 'zoneName' | 'tokenHash' | 'inputMethod' | 'scannedAt'
> & { timezone: string };

export interface PendingCheck extends LocalCheck {
  /** `sent`: in flight. `pending`: unanswered. `confirmed`: the socket reported it as stored. */
  syncState: 'sent' | 'pending' | 'confirmed';
}

/** A confirmed check whose verdict the guard has not seen. */
interface UnseenCheck extends LocalCheck {
  checkedAt: string;
}

export interface CheckQueue {
  pending: PendingCheck[];
  unseen: UnseenCheck[];
}

export type CheckFilter = Verdict | 'all';
