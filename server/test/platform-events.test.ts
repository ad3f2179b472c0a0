import { beforeEach, describe, expect, it } from 'vitest';
import type { AuditPage } from '../src/features/platform/platform.schemas.js';
import {
  createGuardOnShift,
  getEvents,
  type GuardOnShift,
  postVerify,
  scanToken,
} from './support/guard-fixtures.js';
import { holdLocks, waitForBlockedStatement } from './support/locks.js';
import { createPhotoDataUrl } from './support/photo-fixtures.js';
import {
  buildEvent,
  buildPass,
  createPass,
  putPasses,
  syncPasses,
} from './support/platform-fixtures.js';
import {
  countOutcomes,
  getInvalidFields,
  getOutcome,
  getSuccessBody,
  type Json,
} from './support/responses.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
let guard: GuardOnShift;

beforeEach(async () => {
  guard = await createGuardOnShift(server);
});

function buildPasses(count: number) {
  return Array.from({ length: count }, () => buildPass());
}

describe('PUT /platform/events/:eventId', () => {
  function putEvent(overrides: Parameters<typeof buildEvent>[0]) {
    return server.sendAsPlatform('put', `/events/${guard.eventId}`, buildEvent(overrides));
  }

  it('updates the event and reads a time without an offset in its timezone', async () => {
    await putEvent({ name: 'Renamed', timezone: 'Europe/Berlin', startsAt: '2020-07-01T10:00' });

    expect((await getEvents(server, guard)).body).toMatchObject({
      events: [{ name: 'Renamed', startsAt: '2020-07-01T08:00:00.000Z' }],
    });
  });

  it.each([
    ['timezone', 'Mars/Olympus'],
    ['timezone', '+01:00'],
    ['endsAt', '2000-01-01T00:00:00Z'],
    ['startsAt', '0000-01-01T00:00:00Z'],
    ['name', '   '],
    ['venue', 'a\0b'],
  ])('rejects the %s %j', async (field, value) => {
    expect(getInvalidFields(await putEvent({ [field]: value }))).toEqual([field]);
  });
});

describe('a missing parent', () => {
  const assignment = { role: 'security', zoneIds: [], active: true };

  it.each([
    ['a zone', () => '/events/unknown/zones/a', { name: 'Gate', allowedCategories: [] }],
    ['passes', () => '/events/unknown/passes', { passes: [] }],
    ["an assignment's event", () => `/events/unknown/assignments/${guard.id}`, assignment],
    ["an assignment's user", () => `/events/${guard.eventId}/assignments/unknown`, assignment],
  ])('of %s is a 404', async (_name, getPath, body) => {
    expect(getOutcome(await server.sendAsPlatform('put', getPath(), body))).toBe('404 NOT_FOUND');
  });
});

describe('PUT /platform/events/:eventId/passes', () => {
  it('accepts 1,000 passes', async () => {
    const result = await syncPasses(server, guard.eventId, buildPasses(1000));

    expect(result).toEqual({ upsertedCount: 1000, photoErrors: [] });
  });

  it('rejects 1,001 passes', async () => {
    const response = await putPasses(server, guard.eventId, buildPasses(1001));

    expect(getInvalidFields(response)).toEqual(['passes']);
  });

  it('rejects a million empty passes', async () => {
    const response = await putPasses(server, guard.eventId, Array<object>(1_000_000).fill({}));

    expect(getOutcome(response)).toBe('400 VALIDATION_FAILED');
  });

  it.each([
    ['an unknown status', 'status', 'cancelled'],
    ['a missing name', 'attendeeName', undefined],
    ['an impossible date', 'validFrom', '2026-02-30T10:00:00Z'],
    ['a local time that a clock change skips', 'validFrom', '2025-03-09T02:30:00'],
    ['a local time that a clock change repeats', 'validFrom', '2025-11-02T01:30:00'],
    ['an end before the start', 'validTo', '2000-01-01T00:00:00Z'],
    ['a repeated token', 'token', 'FIRST_TOKEN'],
  ])('names the index and field of %s', async (_name, field, value) => {
    const passes = [buildPass({ token: 'FIRST_TOKEN' }), buildPass({ [field]: value })];

    const response = await putPasses(server, guard.eventId, passes);

    expect(getInvalidFields(response)).toEqual([`passes[1].${field}`]);
  });

  it('stores nothing of an invalid batch', async () => {
    const validPass = buildPass();

    await putPasses(server, guard.eventId, [validPass, buildPass({ validTo: '2000-01-01T00:00' })]);

    expect((await scanToken(server, guard, validPass.token)).reason).toBe('UNKNOWN_PASS');
  });

  it('leaves the passes that a batch omits', async () => {
    const earlierPass = await createPass(server, guard.eventId);

    await createPass(server, guard.eventId);

    expect((await scanToken(server, guard, earlierPass.token)).verdict).toBe('ALLOW');
  });

  it('trims a token, as the app does', async () => {
    await createPass(server, guard.eventId, { token: ' GATE_0042\r\n' });

    expect((await scanToken(server, guard, 'GATE_0042')).verdict).toBe('ALLOW');
  });

  it.each([`Test "T" O'Name, Jr. \\ {a,b} $1`, 'محمد عبد الله', '王小明 🎫'])(
    'keeps the name %s',
    async (attendeeName) => {
      const { token } = await createPass(server, guard.eventId, { attendeeName });

      expect((await scanToken(server, guard, token)).attendeeName).toBe(attendeeName);
    },
  );

  it('accepts parallel batches of the same passes in opposite order', async () => {
    const passes = buildPasses(1000);

    const responses = await Promise.all([
      putPasses(server, guard.eventId, passes),
      putPasses(server, guard.eventId, passes.toReversed()),
    ]);

    expect(countOutcomes(responses)).toEqual({ '200': 2 });
  });
});

describe('GET /platform/events/:eventId/checks', () => {
  async function getAuditPage(query = '') {
    const request = server.sendAsPlatform('get', `/events/${guard.eventId}/checks${query}`);
    return (await getSuccessBody(request)) as Json<AuditPage>;
  }

  it("lists the event's checks by every guard, and no other event's", async () => {
    const colleague = await createGuardOnShift(server, guard.eventId);
    const tokenHash = 'a'.repeat(64);
    await postVerify(server, guard, { token: undefined, tokenHash });
    await scanToken(server, await createGuardOnShift(server));
    await scanToken(server, colleague);

    expect((await getAuditPage()).checks).toMatchObject([
      { guardId: guard.id, guardName: guard.displayName, zoneId: 'a', tokenHash },
      { guardId: colleague.id },
    ]);
  });

  it('continues at the cursor', async () => {
    await scanToken(server, guard);
    const { checkId } = await scanToken(server, guard);
    const { nextCursor } = await getAuditPage('?limit=1');

    const page = await getAuditPage(`?cursor=${String(nextCursor)}`);

    expect(page).toMatchObject({ checks: [{ id: checkId }], nextCursor: null });
  });
});

describe('DELETE /platform/events/:eventId', () => {
  function eraseEvent(eventId: string) {
    return server.sendAsPlatform('delete', `/events/${eventId}`);
  }

  it('leaves no row of the event', async () => {
    const pass = await createPass(server, guard.eventId, { photoUrl: await createPhotoDataUrl() });
    await scanToken(server, guard, pass.token);

    await eraseEvent(guard.eventId);

    for (const table of ['zones', 'assignments', 'passes', 'photos', 'shifts', 'checks']) {
      const rows = await server.query(`select from ${table} where event_id = $1`, [guard.eventId]);
      expect(rows, table).toEqual([]);
    }
  });

  it("spares another event's pass with the same token", async () => {
    const otherGuard = await createGuardOnShift(server);
    const pass = await createPass(server, guard.eventId);
    await createPass(server, otherGuard.eventId, pass);

    await eraseEvent(guard.eventId);

    expect((await scanToken(server, otherGuard, pass.token)).verdict).toBe('ALLOW');
  });

  it('succeeds when repeated', async () => {
    await eraseEvent(guard.eventId);

    expect(getOutcome(await eraseEvent(guard.eventId))).toBe('204');
  });

  it('refuses a scan that waits for the erasure as out of scope', async () => {
    const commit = await holdLocks(server, 'delete from events where id = $1', [guard.eventId]);
    const scan = postVerify(server, guard);
    await waitForBlockedStatement(server);

    await commit();

    expect(getOutcome(await scan)).toBe('403 OUT_OF_SCOPE');
  });
});
