import { createHash, randomUUID } from 'node:crypto';

import type { Check, Event, User, VerdictResponse, Zone } from '@/types/api';
import type { components } from '@/types/api.generated';
import type { LocalCheck, PendingCheck } from '@/types/checks';

import { START_TIME } from './clock';

export type Pass = components['schemas']['PlatformPass'] & { eventId: string };

export interface Guard {
  user: User;
  password: string;
  /** The zones that the guard may cover, and through them the events. */
  zoneIds: string[];
}

export const EVENT = buildEvent();
export const NORTH_GATE = buildZone({ id: 'north-gate', name: 'North Gate' });
export const SOUTH_GATE = buildZone({ id: 'south-gate', name: 'South Gate' });

export function hashToken(token: string) {
  return createHash('sha256').update(token).digest('hex');
}

export function buildEvent(overrides: Partial<Event> = {}): Event {
  return {
    id: 'harbour-summit',
    name: 'Harbour Summit',
    venue: 'Pier Hall',
    startsAt: '2027-06-14T07:00:00.000Z',
    endsAt: '2027-06-17T20:00:00.000Z',
    timezone: 'Europe/Berlin',
    ...overrides,
  };
}

export function buildZone(overrides: Partial<Zone> & Pick<Zone, 'id' | 'name'>): Zone {
  return { eventId: EVENT.id, allowedCategories: [], ...overrides };
}

export function buildGuard(overrides: Partial<Guard> = {}): Guard {
  const id = randomUUID();
  return {
    user: { id, email: `guard-${id}@example.com`, displayName: 'Sam Okafor', deviceTrusted: true },
    password: randomUUID(),
    zoneIds: [NORTH_GATE.id, SOUTH_GATE.id],
    ...overrides,
  };
}

export function buildPass(overrides: Partial<Pass> = {}): Pass {
  return {
    token: `PASS_${randomUUID()}`,
    eventId: EVENT.id,
    attendeeName: 'Amara Diallo',
    category: 'Speaker',
    sessionLabel: 'Opening keynote',
    photoUrl: 'https://platform.example.com/portrait.jpg',
    status: 'active',
    validFrom: EVENT.startsAt,
    validTo: EVENT.endsAt,
    zoneIds: [NORTH_GATE.id, SOUTH_GATE.id],
    ...overrides,
  };
}

function buildScan() {
  return {
    id: randomUUID(),
    shiftId: 'shift-1',
    eventId: EVENT.id,
    zoneId: NORTH_GATE.id,
    zoneName: NORTH_GATE.name,
    tokenHash: hashToken(randomUUID()),
    inputMethod: 'camera' as const,
    scannedAt: START_TIME,
  };
}

export function buildLocalCheck(overrides: Partial<LocalCheck> = {}): LocalCheck {
  return { ...buildScan(), timezone: EVENT.timezone, ...overrides };
}

export function buildPendingCheck(overrides: Partial<PendingCheck> = {}): PendingCheck {
  return { ...buildLocalCheck(), syncState: 'pending', ...overrides };
}

const ALLOW_OUTCOME = {
  verdict: 'ALLOW',
  reason: 'OK',
  attendeeName: 'Amara Diallo',
  category: 'Speaker',
  sessionLabel: 'Opening keynote',
  validFrom: null,
} as const;

export function buildCheck(overrides: Partial<Check> = {}): Check {
  return { ...buildScan(), ...ALLOW_OUTCOME, syncState: 'confirmed', ...overrides };
}

export function buildVerdictResponse(overrides: Partial<VerdictResponse> = {}): VerdictResponse {
  return {
    ...ALLOW_OUTCOME,
    checkId: randomUUID(),
    photoUrl: null,
    previousAllowAt: null,
    checkedAt: START_TIME,
    serverTime: START_TIME,
    totals: { shiftId: 'shift-1', allowCount: 1, denyCount: 0 },
    ...overrides,
  };
}

/** An unsigned JWT. The app only decodes it. */
export function buildSessionToken(issuedAtMs: number, expiresAtMs: number) {
  const claims = {
    jti: randomUUID(),
    iat: Math.floor(issuedAtMs / 1000),
    exp: Math.floor(expiresAtMs / 1000),
  };
  const encodePart = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');
  return `${encodePart({ alg: 'none' })}.${encodePart(claims)}.`;
}
