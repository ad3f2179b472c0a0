import { VERDICT_MAX_AGE_MS } from '@/constants/timing';
import type { Check, VerdictResponse } from '@/types/api';
import type { CheckQueue, LocalCheck } from '@/types/checks';

export function isVerdictStale(checkedAt: string, nowMs: number): boolean {
  return nowMs - Date.parse(checkedAt) > VERDICT_MAX_AGE_MS;
}

/** A rescan of a pass whose verdict the guard never saw is the same check, not a second one. */
export function findReusableCheck(
  queue: CheckQueue,
  scan: Pick<LocalCheck, 'shiftId' | 'tokenHash'>,
  nowMs: number,
): LocalCheck | undefined {
  const recentUnseenChecks = queue.unseen.filter(
    (check) => !isVerdictStale(check.checkedAt, nowMs),
  );
  return [...queue.pending, ...recentUnseenChecks].find(
    (check) => check.shiftId === scan.shiftId && check.tokenHash === scan.tokenHash,
  );
}

/** Copies each field by name, so that the signed photo URL never reaches the stored history. */
export function createConfirmedCheck(check: LocalCheck, response: VerdictResponse): Check {
  return {
    id: check.id,
    shiftId: check.shiftId,
    eventId: check.eventId,
    zoneId: check.zoneId,
    zoneName: check.zoneName,
    tokenHash: check.tokenHash,
    inputMethod: check.inputMethod,
    scannedAt: check.scannedAt,
    verdict: response.verdict,
    reason: response.reason,
    attendeeName: response.attendeeName,
    category: response.category,
    sessionLabel: response.sessionLabel,
    validFrom: response.validFrom,
    syncState: 'confirmed',
  };
}
