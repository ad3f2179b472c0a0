import { randomUUID } from 'node:crypto';
import type { Response } from 'supertest';
import type { CodeResponse, LoginRequest } from '../../src/features/auth/auth.schemas.js';
import type {
  CheckPage,
  VerdictResponse,
  VerifyRequest,
} from '../../src/features/checks/checks.schemas.js';
import { type Account, assignGuard, createAccount, createEvent } from './platform-fixtures.js';
import { getSuccessBody, type Json } from './responses.js';
import type { TestServer } from './test-server.js';

export interface Guard extends Account {
  deviceId: string;
  sessionToken: string;
  trustToken: string;
}

export interface GuardOnShift extends Guard {
  eventId: string;
  zoneId: string;
  shiftId: string;
}

export function postLogin(
  server: TestServer,
  { email, password, deviceId = randomUUID(), trustToken }: Partial<LoginRequest>,
  headers: Record<string, string> = {},
): Promise<Response> {
  const body = { email, password, deviceId, trustToken };
  return server.send('post', '/auth/login', { body, headers });
}

export function postCode(server: TestServer, deviceId: string, code: string): Promise<Response> {
  return server.send('post', '/auth/code', { body: { deviceId, code } });
}

export function postResend(server: TestServer, deviceId: string): Promise<Response> {
  return server.send('post', '/auth/code/resend', { body: { deviceId } });
}

/** Signs in with the password and returns the mailed code. */
export async function requestCode(
  server: TestServer,
  { email, password }: Account,
  deviceId: string = randomUUID(),
) {
  await getSuccessBody(postLogin(server, { email, password, deviceId }));
  return { deviceId, code: server.mail.getLatestCode(email) };
}

/** Signs in on a new device. */
export async function signIn(server: TestServer, account: Account): Promise<Guard> {
  const { deviceId, code } = await requestCode(server, account);
  const body = (await getSuccessBody(postCode(server, deviceId, code))) as CodeResponse;
  return { ...account, deviceId, sessionToken: body.sessionToken, trustToken: body.trustToken };
}

export async function createGuard(server: TestServer): Promise<Guard> {
  return signIn(server, await createAccount(server));
}

export function getEvents(server: TestServer, guard: Guard): Promise<Response> {
  return server.send('get', '/events', { token: guard.sessionToken });
}

export function postLogout(server: TestServer, guard: Guard): Promise<Response> {
  return server.send('post', '/auth/logout', { token: guard.sessionToken });
}

export function postShift(server: TestServer, guard: GuardOnShift): Promise<Response> {
  const body = { id: guard.shiftId, eventId: guard.eventId, zoneId: guard.zoneId };
  return server.send('post', '/shifts', { token: guard.sessionToken, body });
}

export function postCloseShift(server: TestServer, guard: GuardOnShift): Promise<Response> {
  return server.send('post', `/shifts/${guard.shiftId}/close`, { token: guard.sessionToken });
}

export async function openShift(
  server: TestServer,
  guard: Guard,
  eventId: string,
  zoneId: string,
): Promise<GuardOnShift> {
  const guardOnShift = { ...guard, eventId, zoneId, shiftId: randomUUID() };
  await getSuccessBody(postShift(server, guardOnShift));
  return guardOnShift;
}

/** A new guard, assigned to every zone and working zone "a" of `eventId` or of a new event. */
export async function createGuardOnShift(
  server: TestServer,
  eventId?: string,
): Promise<GuardOnShift> {
  const guard = await createGuard(server);
  const assignedEventId = eventId ?? (await createEvent(server));
  await assignGuard(server, assignedEventId, guard.id);
  return openShift(server, guard, assignedEventId, 'a');
}

export async function isShiftOpen(server: TestServer, guard: GuardOnShift): Promise<boolean> {
  const rows = await server.query('select from shifts where id = $1 and ended_at is null', [
    guard.shiftId,
  ]);
  return rows.length === 1;
}

export function buildVerifyRequest(
  { shiftId, eventId, zoneId }: GuardOnShift,
  overrides: Partial<VerifyRequest> = {},
): VerifyRequest {
  const scannedAt = new Date().toISOString();
  const request = { checkId: randomUUID(), shiftId, eventId, zoneId, scannedAt };
  return { ...request, token: 'UNKNOWN_TOKEN', inputMethod: 'camera', ...overrides };
}

export function postVerify(
  server: TestServer,
  guard: GuardOnShift,
  overrides: Partial<VerifyRequest> = {},
): Promise<Response> {
  const body = buildVerifyRequest(guard, overrides);
  return server.send('post', '/verify', { token: guard.sessionToken, body });
}

export async function scanToken(
  server: TestServer,
  guard: GuardOnShift,
  token = 'UNKNOWN_TOKEN',
  overrides: Partial<VerifyRequest> = {},
): Promise<Json<VerdictResponse>> {
  const request = postVerify(server, guard, { token, ...overrides });
  return (await getSuccessBody(request)) as Json<VerdictResponse>;
}

export function getChecks(
  server: TestServer,
  guard: GuardOnShift,
  query: Record<string, string> = {},
): Promise<Response> {
  const search = new URLSearchParams({ shiftId: guard.shiftId, ...query });
  return server.send('get', `/checks?${search.toString()}`, { token: guard.sessionToken });
}

export async function listChecks(
  server: TestServer,
  guard: GuardOnShift,
  query: Record<string, string> = {},
): Promise<Json<CheckPage>> {
  return (await getSuccessBody(getChecks(server, guard, query))) as Json<CheckPage>;
}
