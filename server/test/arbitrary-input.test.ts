import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Operation } from '../src/http/route.js';
import { routes } from '../src/routes.js';
import { buildVerifyRequest, createGuardOnShift } from './support/guard-fixtures.js';
import {
  buildAccount,
  buildEvent,
  buildPass,
  createAccount,
  createEvent,
} from './support/platform-fixtures.js';
import { startTestServer } from './support/test-server.js';

const RUN_COUNT = 150;

const server = await startTestServer();
const guard = await createGuardOnShift(server);
const eventId = await createEvent(server);
const { id: userId } = await createAccount(server);

const hostileStringArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({
    unit: fc.constantFrom('\0', '\ud800', '\udfff', "'", '"', '\\', '%', '{', ' ', 'a'),
  }),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  fc.constantFrom(
    '0000-01-01T00:00:00Z',
    '0000-01-01T00:00',
    '9999-12-31T23:59:59-23:59',
    '9999-12-31T23:59',
    '2026-07-01T10:00:00.1234567890123',
    'data:',
    'data:;base64,====',
    '票'.repeat(128),
    'x'.repeat(8000),
  ),
  fc.uuid(),
);
const valueArbitrary = fc.oneof(
  { arbitrary: hostileStringArbitrary, weight: 3 },
  fc.array(hostileStringArbitrary, { maxLength: 3 }),
  fc.jsonValue({ maxDepth: 2 }),
  fc.constant(undefined),
);

/** Changes one field of a valid body, so that the value gets past the other fields' checks. */
function mutateOneField(validBody: object): fc.Arbitrary<object> {
  return fc
    .tuple(fc.constantFrom(...Object.keys(validBody)), valueArbitrary)
    .map(([field, value]) => ({ ...validBody, [field]: value }));
}

const deviceId = randomUUID();
const bodyArbitraries: Record<string, fc.Arbitrary<object>> = {
  verifyPass: mutateOneField(buildVerifyRequest(guard, { tokenHash: undefined })).map((body) => ({
    ...body,
    checkId: randomUUID(),
  })),
  logIn: mutateOneField({ email: guard.email, password: 'wrong', deviceId, trustToken: 'wrong' }),
  confirmCode: mutateOneField({ code: '123456', deviceId }),
  resendCode: mutateOneField({ deviceId }),
  openShift: mutateOneField({ id: randomUUID(), eventId: guard.eventId, zoneId: 'a' }),
  upsertUser: mutateOneField({ ...buildAccount(), password: undefined, passwordHash: undefined }),
  upsertEvent: mutateOneField(buildEvent()),
  upsertZone: mutateOneField({ name: 'Gate', allowedCategories: [] }),
  upsertAssignment: mutateOneField({ role: 'security', zoneIds: [], active: true }),
  syncPasses: mutateOneField(buildPass()).map((pass) => ({ passes: [pass] })),
};

const operations = routes.map(({ operation }) => operation);

function getToken({ auth }: Operation) {
  const isPlatform = auth.securityScheme === 'platformApiKey';
  return isPlatform ? server.environment.PLATFORM_API_KEY : guard.sessionToken;
}

function getValidPath({ path }: Operation) {
  return path.replace('{eventId}', eventId).replace('{userId}', userId).replace('{zoneId}', 'a');
}

function encodeUrlComponent(text: string) {
  return Buffer.from(text).toString('hex').replaceAll(/../g, '%$&').slice(0, 3000);
}

async function expectNoServerError(operation: Operation, path: string, body?: object | string) {
  const response = await server.send(operation.method, path, { token: getToken(operation), body });
  expect(response.status).toBeLessThan(500);
}

describe.each(operations.filter(({ request }) => request.body))('$operationId', (operation) => {
  it('never answers an arbitrary body with a 5xx', async () => {
    const mutatedBody = bodyArbitraries[operation.operationId];
    if (!mutatedBody) throw new Error(`bodyArbitraries has no ${operation.operationId}`);
    const bodyArbitrary = fc.oneof({ arbitrary: mutatedBody, weight: 9 }, fc.json());

    await fc.assert(
      fc.asyncProperty(bodyArbitrary, (body) =>
        expectNoServerError(operation, getValidPath(operation), body),
      ),
      { numRuns: RUN_COUNT },
    );
  });
});

describe.each(
  operations.filter(({ request }) => !request.body && (request.params ?? request.query)),
)('$operationId', (operation) => {
  it('never answers an arbitrary path or query with a 5xx', async () => {
    const componentArbitrary = hostileStringArbitrary.filter(Boolean).map(encodeUrlComponent);
    const fieldArbitrary = fc.constantFrom('cursor', 'limit', 'verdict', 'expires', 'signature');

    await fc.assert(
      fc.asyncProperty(componentArbitrary, fieldArbitrary, (component, field) => {
        const path = operation.path.replaceAll(/\{\w+\}/g, component);
        const query = `shiftId=${guard.shiftId}&${field}=${component}`;
        return expectNoServerError(operation, `${path}?${query}`);
      }),
      { numRuns: RUN_COUNT / 3 },
    );
  });
});
