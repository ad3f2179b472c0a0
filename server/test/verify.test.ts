import { createHash } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { advanceClock, getTimeFromNow, HOUR_MS, MINUTE_MS, setClock } from './support/clock.js';
import {
  createGuardOnShift,
  type GuardOnShift,
  listChecks,
  openShift,
  postVerify,
  scanToken,
} from './support/guard-fixtures.js';
import { createPhotoDataUrl } from './support/photo-fixtures.js';
import { createEvent, createPass, createZone } from './support/platform-fixtures.js';
import { getInvalidFields, getOutcome } from './support/responses.js';
import { startSecondInstance, startTestServer } from './support/test-server.js';

const server = await startTestServer();
const photoUrl = await createPhotoDataUrl();
const NO_DETAILS = { attendeeName: null, category: null, sessionLabel: null, photoUrl: null };
let guard: GuardOnShift;

beforeEach(async () => {
  guard = await createGuardOnShift(server);
});

describe('verdicts', () => {
  it('allows a valid pass and returns its details', async () => {
    const pass = await createPass(server, guard.eventId);
    const checkId = crypto.randomUUID();
    advanceClock(0);

    const verdict = await scanToken(server, guard, pass.token, { checkId });

    expect(verdict).toEqual({
      checkId,
      verdict: 'ALLOW',
      reason: 'OK',
      attendeeName: pass.attendeeName,
      category: pass.category,
      sessionLabel: pass.sessionLabel,
      photoUrl: null,
      validFrom: null,
      previousAllowAt: null,
      checkedAt: getTimeFromNow(0),
      serverTime: getTimeFromNow(0),
      totals: { shiftId: guard.shiftId, allowCount: 1, denyCount: 0 },
    });
  });

  it.each([
    ['REVOKED', { status: 'revoked' as const }],
    ['SUSPENDED', { status: 'suspended' as const }],
    ['NOT_YET_VALID', { validFrom: getTimeFromNow(HOUR_MS) }],
    ['EXPIRED', { validFrom: getTimeFromNow(-HOUR_MS), validTo: getTimeFromNow(-MINUTE_MS) }],
    ['WRONG_ZONE', { zoneIds: ['b'] }],
  ])('denies with %s, with the name and without the photo', async (reason, overrides) => {
    const { token, attendeeName } = await createPass(server, guard.eventId, {
      photoUrl,
      ...overrides,
    });

    const verdict = await scanToken(server, guard, token);

    expect(verdict).toMatchObject({ verdict: 'DENY', reason, attendeeName, photoUrl: null });
  });

  it("denies another event's pass without its details", async () => {
    const pass = await createPass(server, await createEvent(server), { photoUrl });

    const verdict = await scanToken(server, guard, pass.token);

    expect(verdict).toMatchObject({ reason: 'WRONG_EVENT', ...NO_DETAILS });
  });

  it("uses this event's pass when other events have the same token", async () => {
    const { token } = await createPass(server, await createEvent(server));
    await createPass(server, guard.eventId, { token, attendeeName: 'This Event' });
    await createPass(server, await createEvent(server), { token });

    const verdict = await scanToken(server, guard, token);

    expect(verdict).toMatchObject({ reason: 'OK', attendeeName: 'This Event' });
  });

  it("applies the zone's allowed categories", async () => {
    await createZone(server, guard.eventId, 'a', { name: 'Lounge', allowedCategories: ['VIP'] });
    const pass = await createPass(server, guard.eventId, { category: 'Press' });

    expect(await scanToken(server, guard, pass.token)).toMatchObject({ reason: 'WRONG_ZONE' });
  });

  it('compares tokens case-sensitively', async () => {
    await createPass(server, guard.eventId, { token: 'Gate_0042' });

    expect(await scanToken(server, guard, 'GATE_0042')).toMatchObject({ reason: 'UNKNOWN_PASS' });
  });

  it('applies a revocation at the next scan', async () => {
    const pass = await createPass(server, guard.eventId);
    await scanToken(server, guard, pass.token);

    await createPass(server, guard.eventId, { ...pass, status: 'revoked' });

    expect(await scanToken(server, guard, pass.token)).toMatchObject({ reason: 'REVOKED' });
  });

  it.each([
    ['a URL', 'https://example.com/?a=1&b=2'],
    ['a Wi-Fi code', 'WIFI:T:WPA;S:venue;P:secret;;'],
    ['SQL', "'; drop table passes; --"],
    ['7,089 digits', '7'.repeat(7089)],
    ['7,089 NUL characters', '\0'.repeat(7089)],
    ['an unpaired surrogate', '\ud83d'],
    ['an empty code', ''],
  ])('denies %s as an unknown pass', async (_name, token) => {
    const verdict = await scanToken(server, guard, token);

    expect(verdict).toMatchObject({ verdict: 'DENY', reason: 'UNKNOWN_PASS', ...NO_DETAILS });
  });

  it('finds a pass by the SHA-256 of its UTF-8 token', async () => {
    const pass = await createPass(server, guard.eventId, { token: 'größe-票' });
    const tokenHash = createHash('sha256').update(pass.token, 'utf8').digest('hex');

    const response = await postVerify(server, guard, { token: undefined, tokenHash });

    expect(response.body).toMatchObject({ verdict: 'ALLOW' });
  });

  it.each([
    ['neither token nor tokenHash', { token: undefined }],
    ['both token and tokenHash', { token: 'abc', tokenHash: 'a'.repeat(64) }],
    ['a token longer than any QR code', { token: '7'.repeat(7090) }],
  ])('rejects %s', async (_name, overrides) => {
    expect(getInvalidFields(await postVerify(server, guard, overrides))).toEqual(['token']);
  });
});

describe('time', () => {
  it("reads a pass time without an offset in the event's timezone", async () => {
    setClock('2026-07-01T17:59:00-07:00');
    const localGuard = await createGuardOnShift(server);
    const pass = await createPass(server, localGuard.eventId, { validFrom: '2026-07-01T18:00' });

    const verdict = await scanToken(server, localGuard, pass.token);

    expect(verdict).toMatchObject({
      reason: 'NOT_YET_VALID',
      validFrom: '2026-07-02T01:00:00.000Z',
    });
  });

  it("decides by the server's clock, not by scannedAt", async () => {
    const pass = await createPass(server, guard.eventId, { validTo: getTimeFromNow(HOUR_MS) });
    const scannedAt = getTimeFromNow(26 * HOUR_MS);

    const verdict = await scanToken(server, guard, pass.token, { scannedAt });

    expect(verdict.verdict).toBe('ALLOW');
  });

  it.each([
    ['clamps a future scannedAt to the arrival', 26 * HOUR_MS, 10 * MINUTE_MS],
    ["clamps an early scannedAt to the shift's start", -26 * HOUR_MS, 0],
    ['keeps a scannedAt inside the shift', 4 * MINUTE_MS, 4 * MINUTE_MS],
  ])('%s', async (_name, sentOffsetMs, expectedOffsetMs) => {
    advanceClock(0);
    const shift = await openShift(server, guard, guard.eventId, 'b');
    const scannedAt = getTimeFromNow(sentOffsetMs);
    const expectedScannedAt = getTimeFromNow(expectedOffsetMs);
    advanceClock(10 * MINUTE_MS);

    await postVerify(server, shift, { scannedAt });

    const rows = await server.query('select scanned_at from checks where shift_id = $1', [
      shift.shiftId,
    ]);
    expect(rows).toEqual([{ scanned_at: new Date(expectedScannedAt) }]);
  });
});

describe('repeat entry', () => {
  it("reports the pass's last ALLOW in this zone, by any guard", async () => {
    const { token } = await createPass(server, guard.eventId);
    await scanToken(server, guard, token);
    advanceClock(MINUTE_MS);
    const last = await scanToken(server, await createGuardOnShift(server, guard.eventId), token);
    advanceClock(29 * MINUTE_MS);

    const verdict = await scanToken(server, guard, token);

    expect(verdict).toMatchObject({ verdict: 'ALLOW', previousAllowAt: last.checkedAt });
  });

  it('ignores an ALLOW older than 30 minutes', async () => {
    const { token } = await createPass(server, guard.eventId);
    await scanToken(server, guard, token);
    advanceClock(31 * MINUTE_MS);

    expect((await scanToken(server, guard, token)).previousAllowAt).toBeNull();
  });

  it('ignores an ALLOW in another zone', async () => {
    const { token } = await createPass(server, guard.eventId, { zoneIds: ['a', 'b'] });
    await scanToken(server, guard, token);
    const nextShift = await openShift(server, guard, guard.eventId, 'b');

    expect((await scanToken(server, nextShift, token)).previousAllowAt).toBeNull();
  });

  it('ignores an earlier DENY', async () => {
    const pass = await createPass(server, guard.eventId, { status: 'suspended' });
    await scanToken(server, guard, pass.token);
    await createPass(server, guard.eventId, { ...pass, status: 'active' });

    expect((await scanToken(server, guard, pass.token)).previousAllowAt).toBeNull();
  });
});

describe('cost', () => {
  it('runs two SQL statements for a new check', async () => {
    const query = vi.spyOn(server.dependencies.database.$client, 'query');

    await scanToken(server, guard);

    expect(query).toHaveBeenCalledTimes(2);
  });

  it('runs three SQL statements for a replay', async () => {
    const { checkId } = await scanToken(server, guard);
    const query = vi.spyOn(server.dependencies.database.$client, 'query');

    await postVerify(server, guard, { checkId });

    expect(query).toHaveBeenCalledTimes(3);
  });
});

describe('rate limit', () => {
  async function exhaustRateLimit() {
    const limited = await startSecondInstance(server, { VERIFY_RATE_LIMIT_PER_MINUTE: '1' });
    await scanToken(limited, guard);
    return limited;
  }

  it('refuses a guard over the limit, with Retry-After', async () => {
    const response = await postVerify(await exhaustRateLimit(), guard);

    expect(getOutcome(response)).toBe('429 RATE_LIMITED');
    expect(Number(response.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('records no refused check', async () => {
    await postVerify(await exhaustRateLimit(), guard);

    expect((await listChecks(server, guard)).checks).toHaveLength(1);
  });

  it('does not affect another guard', async () => {
    const limited = await exhaustRateLimit();

    expect(getOutcome(await postVerify(limited, await createGuardOnShift(server)))).toBe('200');
  });
});
