import type { Check, Event, Shift, VerdictResponse, VerifyRequest, Zone } from '@/types/api';

import { EVENT, NORTH_GATE, SOUTH_GATE, type Guard, type Pass } from '../builders';

export interface StoredCheck extends Pick<VerdictResponse, 'checkedAt' | 'previousAllowAt'> {
  userId: string;
  check: Check;
}

interface Challenge {
  guard: Guard;
  code: string;
  sentAtMs: number;
  remainingAttempts: number;
}

export interface ApiState {
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  guards: Guard[];
  events: Event[];
  zones: Zone[];
  passes: Pass[];
  challengesByDeviceId: Map<string, Challenge>;
  trustedLoginsByToken: Map<string, { guard: Guard; deviceId: string }>;
  sessionsByToken: Map<string, { guard: Guard; expiresAtMs: number }>;
  shiftsById: Map<string, Shift>;
  checksById: Map<string, StoredCheck>;
  mailedCodes: string[];
  /** Every `/verify` request that was processed, repeats included. */
  verifyRequests: VerifyRequest[];
}

export function createApiState(): ApiState {
  return {
    clockOffsetMs: 0,
    guards: [],
    events: [EVENT],
    zones: [NORTH_GATE, SOUTH_GATE],
    passes: [],
    challengesByDeviceId: new Map(),
    trustedLoginsByToken: new Map(),
    sessionsByToken: new Map(),
    shiftsById: new Map(),
    checksById: new Map(),
    mailedCodes: [],
    verifyRequests: [],
  };
}

export function getNowMs(state: ApiState) {
  return Date.now() + state.clockOffsetMs;
}

export function getNowText(state: ApiState) {
  return new Date(getNowMs(state)).toISOString();
}

export function findSessionGuard(state: ApiState, sessionToken: string) {
  const session = state.sessionsByToken.get(sessionToken);
  return session && session.expiresAtMs > getNowMs(state) ? session.guard : undefined;
}
