import { randomUUID } from 'node:crypto';
import jwt from 'jsonwebtoken';
import type { Response } from 'supertest';
import { describe, expect, it } from 'vitest';
import { routes } from '../src/routes.js';
import { createSecret } from './support/environment.js';
import {
  createGuardOnShift,
  getChecks,
  getEvents,
  type GuardOnShift,
  postCloseShift,
  postLogout,
  postShift,
  postVerify,
} from './support/guard-fixtures.js';
import { assignGuard, createEvent } from './support/platform-fixtures.js';
import { getOutcome } from './support/responses.js';
import { connectSocket } from './support/socket-client.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const { JWT_SECRET, PLATFORM_API_KEY } = server.environment;

const guardRequests = {
  verifyPass: (guard) => postVerify(server, guard),
  listChecks: (guard) => getChecks(server, guard),
  logOut: (guard) => postLogout(server, guard),
  listEvents: (guard) => getEvents(server, guard),
  listZones: ({ eventId, sessionToken }) =>
    server.send('get', `/events/${eventId}/zones`, { token: sessionToken }),
  openShift: (guard) => postShift(server, guard),
  closeShift: (guard) => postCloseShift(server, guard),
} satisfies Record<string, (guard: GuardOnShift) => Promise<Response>>;
type GuardOperationId = keyof typeof guardRequests;

function listOperations(securityScheme: string | undefined) {
  return routes
    .map(({ operation }) => operation)
    .filter(({ auth }) => auth.securityScheme === securityScheme);
}

function listOperationIds(securityScheme: string | undefined) {
  return listOperations(securityScheme).map(({ operationId }) => operationId);
}

const validGuard = await createGuardOnShift(server);
const validClaims = { ...jwt.decode(validGuard.sessionToken, { json: true }) };
const signedOutGuard = await createGuardOnShift(server);
await postLogout(server, signedOutGuard);

function withToken(sessionToken: string): GuardOnShift {
  return { ...validGuard, sessionToken };
}

describe('the tables below', () => {
  it('cover every guard route', () => {
    expect(Object.keys(guardRequests)).toEqual(listOperationIds('sessionToken'));
  });

  it('leave out only the routes that are public on purpose', () => {
    expect(listOperationIds(undefined)).toEqual([
      'getPhoto',
      'logIn',
      'confirmCode',
      'resendCode',
      'getHealth',
      'getReadiness',
    ]);
  });
});

describe('a valid session', () => {
  it.each(Object.entries(guardRequests))('is accepted by %s', async (_name, sendRequest) => {
    expect((await sendRequest(await createGuardOnShift(server))).ok).toBe(true);
  });
});

describe.each([
  ['no token', withToken('')],
  ['a malformed token', withToken('not.a.jwt')],
  ['an expired token', withToken(jwt.sign({ ...validClaims, exp: validClaims.iat }, JWT_SECRET))],
  ['a token signed with another key', withToken(jwt.sign(validClaims, createSecret()))],
  ['an unsigned token', withToken(jwt.sign(validClaims, null, { algorithm: 'none' }))],
  ['an HS512 token', withToken(jwt.sign(validClaims, JWT_SECRET, { algorithm: 'HS512' }))],
  ['a signed-out token', signedOutGuard],
  ['the platform API key', withToken(PLATFORM_API_KEY)],
])('%s', (_name, guard) => {
  it.each(Object.entries(guardRequests))('is refused by %s', async (_operation, sendRequest) => {
    expect(getOutcome(await sendRequest(guard))).toBe('401 UNAUTHENTICATED');
  });

  it('is refused by the socket', async () => {
    await expect(connectSocket(server, guard.sessionToken)).rejects.toThrow(/^UNAUTHENTICATED$/);
  });
});

it.each([undefined, 42, { sub: 'a' }])('the socket refuses the token %j', async (token) => {
  await expect(connectSocket(server, token)).rejects.toThrow(/^UNAUTHENTICATED$/);
});

describe.each([
  ['no key', undefined],
  ['a wrong key', createSecret()],
  ["a guard's token", validGuard.sessionToken],
])('on the platform API, %s', (_name, token) => {
  it.each(listOperations('platformApiKey'))('is refused by $operationId', async (operation) => {
    const path = operation.path
      .replace('{userId}', validGuard.id)
      .replace('{eventId}', validGuard.eventId)
      .replace('{zoneId}', validGuard.zoneId);

    const response = await server.send(operation.method, path, { token });

    expect(getOutcome(response)).toBe('401 UNAUTHENTICATED');
  });
});

type ArrangeScope = (guard: GuardOnShift) => Promise<Partial<GuardOnShift>> | Partial<GuardOnShift>;

describe.each<[string, GuardOperationId[], ArrangeScope]>([
  [
    "another guard's shift",
    ['verifyPass', 'listChecks', 'openShift', 'closeShift'],
    async ({ eventId }) => ({ shiftId: (await createGuardOnShift(server, eventId)).shiftId }),
  ],
  [
    'an unknown shift',
    ['verifyPass', 'listChecks', 'closeShift'],
    () => ({ shiftId: randomUUID() }),
  ],
  [
    'an unassigned event',
    ['verifyPass', 'listZones', 'openShift'],
    async () => ({ eventId: await createEvent(server) }),
  ],
  ['an unknown event', ['verifyPass', 'listZones', 'openShift'], () => ({ eventId: 'unknown' })],
  ['an unknown zone', ['verifyPass', 'openShift'], () => ({ zoneId: 'unknown' })],
  ["an assigned zone that is not the shift's", ['verifyPass'], () => ({ zoneId: 'b' })],
  [
    "an assigned event that is not the shift's",
    ['verifyPass'],
    async ({ id }) => {
      const eventId = await createEvent(server);
      await assignGuard(server, eventId, id);
      return { eventId };
    },
  ],
  [
    'a zone removed from the assignment',
    ['verifyPass', 'listChecks', 'openShift'],
    async (guard) => {
      await assignGuard(server, guard.eventId, guard.id, { zoneIds: ['b'] });
      return guard;
    },
  ],
  [
    'an inactive assignment',
    ['verifyPass', 'listChecks', 'listZones', 'openShift'],
    async (guard) => {
      await assignGuard(server, guard.eventId, guard.id, { active: false });
      return guard;
    },
  ],
])('%s', (_name, operationIds, arrangeScope) => {
  it.each(operationIds)('is out of scope for %s', async (operationId) => {
    const guard = await createGuardOnShift(server);

    const response = await guardRequests[operationId]({ ...guard, ...(await arrangeScope(guard)) });

    expect(getOutcome(response)).toBe('403 OUT_OF_SCOPE');
  });
});
