import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

import type {
  Check,
  CheckPage,
  CheckQuery,
  Shift,
  ShiftTotals,
  VerdictResponse,
  VerifyRequest,
  Zone,
} from '@/types/api';

import { hashToken, type Guard, type Pass } from '../builders';
import { MINUTE_MS } from '../clock';
import { Refusal } from './problem';
import { getShiftScope } from './shifts';
import { getNowMs, getNowText, type ApiState, type StoredCheck } from './state';

export const PHOTO_URL = 'https://api.example.com/photos/portrait?signature=signed';
const REPEAT_ENTRY_WINDOW_MS = 30 * MINUTE_MS;
const DEFAULT_PAGE_SIZE = 50;

/** Stores a check once by its id, and returns the stored result for a repeat. */
export function verifyPass(state: ApiState, guard: Guard, request: VerifyRequest): VerdictResponse {
  state.verifyRequests.push(request);
  const { shift, zone } = getShiftScope(state, guard, request.shiftId);
  if (request.eventId !== shift.eventId || request.zoneId !== shift.zoneId) {
    throw new Refusal('OUT_OF_SCOPE');
  }

  const tokenHash = request.tokenHash ?? hashToken(request.token ?? '');
  const pass = state.passes.find(({ token }) => hashToken(token) === tokenHash);
  const { check, checkedAt, previousAllowAt } =
    state.checksById.get(request.checkId) ??
    insertCheck(state, shift, createCheck(state, { ...request, tokenHash }, zone, pass));
  if (check.tokenHash !== tokenHash || check.shiftId !== shift.id) {
    throw new Refusal('CHECK_CONFLICT');
  }

  return {
    checkId: check.id,
    verdict: check.verdict,
    reason: check.reason,
    attendeeName: check.attendeeName,
    category: check.category,
    sessionLabel: check.sessionLabel,
    validFrom: check.validFrom,
    photoUrl: check.verdict === 'ALLOW' && pass?.photoUrl ? PHOTO_URL : null,
    previousAllowAt,
    checkedAt,
    serverTime: getNowText(state),
    totals: getTotals(shift),
  };
}

export function insertCheck(state: ApiState, shift: Shift, check: Check): StoredCheck {
  const previousAllowAt = check.verdict === 'ALLOW' ? findPreviousAllowTime(state, check) : null;
  const storedCheck = {
    userId: shift.userId,
    check,
    checkedAt: getNowText(state),
    previousAllowAt,
  };
  state.checksById.set(check.id, storedCheck);
  shift[check.verdict === 'ALLOW' ? 'allowCount' : 'denyCount'] += 1;
  return storedCheck;
}

/** The cursor is the index of the page's first row. */
export function listChecks(state: ApiState, guard: Guard, query: CheckQuery): CheckPage {
  const { shift, event } = getShiftScope(state, guard, query.shiftId);
  const dayStart = moment.tz(getNowMs(state), event.timezone).startOf('day').toISOString();
  const checks = [...state.checksById.values()]
    .filter(({ userId }) => userId === guard.user.id)
    .map(({ check }) => check)
    .filter((check) => check.eventId === event.id && check.scannedAt >= dayStart)
    .filter((check) => !query.verdict || check.verdict === query.verdict)
    .sort((first, second) => Date.parse(second.scannedAt) - Date.parse(first.scannedAt));

  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + (query.limit ?? DEFAULT_PAGE_SIZE);
  return {
    checks: checks.slice(startIndex, endIndex),
    totals: getTotals(shift),
    nextCursor: endIndex < checks.length ? String(endIndex) : null,
  };
}

function getTotals({ id, allowCount, denyCount }: Shift): ShiftTotals {
  return { shiftId: id, allowCount, denyCount };
}

function createCheck(
  state: ApiState,
  request: VerifyRequest & { tokenHash: string },
  zone: Zone,
  pass: Pass | undefined,
): Check {
  const reason = findReason(pass, zone, getNowMs(state));
  const disclosedPass = reason === 'WRONG_EVENT' ? undefined : pass;
  return {
    id: request.checkId,
    shiftId: request.shiftId,
    eventId: zone.eventId,
    zoneId: zone.id,
    zoneName: zone.name,
    tokenHash: request.tokenHash,
    inputMethod: request.inputMethod,
    scannedAt: request.scannedAt,
    verdict: reason === 'OK' ? 'ALLOW' : 'DENY',
    reason,
    attendeeName: disclosedPass?.attendeeName ?? null,
    category: disclosedPass?.category ?? null,
    sessionLabel: disclosedPass?.sessionLabel ?? null,
    validFrom: reason === 'NOT_YET_VALID' && pass ? pass.validFrom : null,
    syncState: 'confirmed',
  };
}

function findReason(pass: Pass | undefined, zone: Zone, nowMs: number): Check['reason'] {
  if (!pass) return 'UNKNOWN_PASS';
  if (pass.eventId !== zone.eventId) return 'WRONG_EVENT';
  if (pass.status === 'revoked') return 'REVOKED';
  if (pass.status === 'suspended') return 'SUSPENDED';
  if (nowMs < Date.parse(pass.validFrom)) return 'NOT_YET_VALID';
  if (nowMs >= Date.parse(pass.validTo)) return 'EXPIRED';
  return pass.zoneIds.includes(zone.id) ? 'OK' : 'WRONG_ZONE';
}

function findPreviousAllowTime(state: ApiState, { tokenHash, zoneId }: Check) {
  const previousAllow = [...state.checksById.values()].findLast(
    ({ check }) =>
      check.tokenHash === tokenHash && check.zoneId === zoneId && check.verdict === 'ALLOW',
  );
  if (!previousAllow) return null;
  const ageMs = getNowMs(state) - Date.parse(previousAllow.checkedAt);
  return ageMs <= REPEAT_ENTRY_WINDOW_MS ? previousAllow.checkedAt : null;
}
