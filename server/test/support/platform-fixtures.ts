import { randomUUID } from 'node:crypto';
import type { Response } from 'supertest';
import type {
  PassBatchResult,
  PlatformAssignment,
  PlatformEvent,
  PlatformPass,
  PlatformUser,
} from '../../src/features/platform/platform.schemas.js';
import { getTimeFromNow, HOUR_MS } from './clock.js';
import { createSecret } from './environment.js';
import { getSuccessBody } from './responses.js';
import type { TestServer } from './test-server.js';

export interface Account {
  id: string;
  email: string;
  password: string;
  displayName: string;
  active: boolean;
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  const id = randomUUID();
  const email = `${id}@gatepost.test`;
  return {
    id,
    email,
    password: createSecret(),
    displayName: 'Sam Guard',
    active: true,
    ...overrides,
  };
}

export function putUser(
  server: TestServer,
  user: PlatformUser & { id: string },
): Promise<Response> {
  return server.sendAsPlatform('put', `/users/${user.id}`, user);
}

export async function createAccount(
  server: TestServer,
  overrides: Partial<Account> = {},
): Promise<Account> {
  const account = buildAccount(overrides);
  await getSuccessBody(putUser(server, account));
  return account;
}

export function buildEvent(overrides: Partial<PlatformEvent> = {}): PlatformEvent {
  return {
    name: 'Harbour Festival',
    venue: 'Pier 4',
    startsAt: getTimeFromNow(-HOUR_MS),
    endsAt: getTimeFromNow(48 * HOUR_MS),
    timezone: 'America/Los_Angeles',
    ...overrides,
  };
}

export async function createZone(
  server: TestServer,
  eventId: string,
  zoneId: string,
  zone = { name: `Zone ${zoneId}`, allowedCategories: [] as string[] },
): Promise<void> {
  await getSuccessBody(server.sendAsPlatform('put', `/events/${eventId}/zones/${zoneId}`, zone));
}

/** Creates an event with the zones "a" and "b", and returns its id. */
export async function createEvent(
  server: TestServer,
  overrides: Partial<PlatformEvent> = {},
): Promise<string> {
  const eventId = randomUUID();
  await getSuccessBody(server.sendAsPlatform('put', `/events/${eventId}`, buildEvent(overrides)));
  await createZone(server, eventId, 'a');
  await createZone(server, eventId, 'b');
  return eventId;
}

export async function assignGuard(
  server: TestServer,
  eventId: string,
  userId: string,
  overrides: Partial<PlatformAssignment> = {},
): Promise<void> {
  const assignment = { role: 'security', zoneIds: [], active: true, ...overrides };
  await getSuccessBody(
    server.sendAsPlatform('put', `/events/${eventId}/assignments/${userId}`, assignment),
  );
}

/** Valid now, for zone "a". */
export function buildPass(overrides: Partial<PlatformPass> = {}): PlatformPass {
  return {
    token: createSecret(),
    attendeeName: 'Amara Okafor',
    category: 'Press',
    sessionLabel: 'Day 1',
    photoUrl: null,
    status: 'active',
    validFrom: getTimeFromNow(-HOUR_MS),
    validTo: getTimeFromNow(48 * HOUR_MS),
    zoneIds: ['a'],
    ...overrides,
  };
}

export function putPasses(
  server: TestServer,
  eventId: string,
  passes: object[],
): Promise<Response> {
  return server.sendAsPlatform('put', `/events/${eventId}/passes`, { passes });
}

export async function syncPasses(
  server: TestServer,
  eventId: string,
  passes: PlatformPass[],
): Promise<PassBatchResult> {
  return (await getSuccessBody(putPasses(server, eventId, passes))) as PassBatchResult;
}

export async function createPass(
  server: TestServer,
  eventId: string,
  overrides: Partial<PlatformPass> = {},
): Promise<PlatformPass> {
  const pass = buildPass(overrides);
  await syncPasses(server, eventId, [pass]);
  return pass;
}
