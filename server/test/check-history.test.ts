import { createHash } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { advanceClock, getTimeFromNow, MINUTE_MS, setClock } from './support/clock.js';
import {
  createGuardOnShift,
  getChecks,
  type GuardOnShift,
  listChecks,
  openShift,
  scanToken,
} from './support/guard-fixtures.js';
import { assignGuard, createEvent, createPass } from './support/platform-fixtures.js';
import { getInvalidFields, runInParallel } from './support/responses.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
let guard: GuardOnShift;

beforeEach(async () => {
  setClock('2026-07-01T16:58:00-07:00');
  guard = await createGuardOnShift(server);
});

async function listCheckIds(shift: GuardOnShift, query?: Record<string, string>) {
  return (await listChecks(server, shift, query)).checks.map(({ id }) => id);
}

describe('GET /checks', () => {
  it('returns each check with its zone and without a photo', async () => {
    const validFrom = getTimeFromNow(MINUTE_MS);
    const pass = await createPass(server, guard.eventId, { validFrom });
    const { checkId } = await scanToken(server, guard, pass.token, { inputMethod: 'manual' });

    expect((await listChecks(server, guard)).checks).toEqual([
      {
        id: checkId,
        shiftId: guard.shiftId,
        eventId: guard.eventId,
        zoneId: 'a',
        zoneName: 'Zone a',
        tokenHash: createHash('sha256').update(pass.token).digest('hex'),
        inputMethod: 'manual',
        scannedAt: getTimeFromNow(0),
        verdict: 'DENY',
        reason: 'NOT_YET_VALID',
        attendeeName: pass.attendeeName,
        category: pass.category,
        sessionLabel: pass.sessionLabel,
        validFrom,
        syncState: 'confirmed',
      },
    ]);
  });

  it('sorts by scannedAt, newest first, whatever the order of arrival', async () => {
    const scannedAt = getTimeFromNow(0);
    advanceClock(MINUTE_MS);
    const newer = await scanToken(server, guard);
    const resent = await scanToken(server, guard, 'TOKEN', { scannedAt });

    expect(await listCheckIds(guard)).toEqual([newer.checkId, resent.checkId]);
  });

  it("lists the guard's earlier zones, with the totals of the given shift", async () => {
    await scanToken(server, guard);
    const nextShift = await openShift(server, guard, guard.eventId, 'b');

    expect(await listChecks(server, nextShift)).toMatchObject({
      checks: [{ zoneId: 'a' }],
      totals: { shiftId: nextShift.shiftId, allowCount: 0, denyCount: 0 },
    });
  });

  it("omits another guard's checks", async () => {
    await scanToken(server, await createGuardOnShift(server, guard.eventId));

    expect(await listCheckIds(guard)).toEqual([]);
  });

  it("omits the guard's checks at another event", async () => {
    await scanToken(server, guard);
    const otherEventId = await createEvent(server);
    await assignGuard(server, otherEventId, guard.id);

    expect(await listCheckIds(await openShift(server, guard, otherEventId, 'a'))).toEqual([]);
  });

  it('filters by verdict', async () => {
    const allowed = await scanToken(server, guard, (await createPass(server, guard.eventId)).token);
    await scanToken(server, guard);

    expect(await listCheckIds(guard, { verdict: 'ALLOW' })).toEqual([allowed.checkId]);
  });

  it('keeps the list when midnight passes in UTC', async () => {
    const { checkId } = await scanToken(server, guard);

    setClock('2026-07-01T23:59:59-07:00');

    expect(await listCheckIds(guard)).toEqual([checkId]);
  });

  it("starts the list again at the event's midnight while the totals go on", async () => {
    await scanToken(server, guard);

    setClock('2026-07-02T00:00:00-07:00');

    expect(await listChecks(server, guard)).toMatchObject({ checks: [], totals: { denyCount: 1 } });
  });
});

describe('paging', () => {
  it('returns each check once when they share a scannedAt', async () => {
    const verdicts = await runInParallel(6, () => scanToken(server, guard));

    const firstPage = await listChecks(server, guard, { limit: '4' });
    const secondPageIds = await listCheckIds(guard, { cursor: String(firstPage.nextCursor) });

    const listedIds = [...firstPage.checks.map(({ id }) => id), ...secondPageIds];
    expect(listedIds.sort()).toEqual(verdicts.map(({ checkId }) => checkId).sort());
  });

  it('has no nextCursor on a full last page', async () => {
    await runInParallel(2, () => scanToken(server, guard));

    expect((await listChecks(server, guard, { limit: '2' })).nextCursor).toBeNull();
  });

  it('returns 50 checks by default', async () => {
    for (let count = 0; count < 51; count += 1) await scanToken(server, guard);

    expect(await listCheckIds(guard)).toHaveLength(50);
  });

  it.each([
    ['limit', '201'],
    ['limit', '0'],
    ['cursor', 'not-a-cursor'],
    ['verdict', 'MAYBE'],
  ])('rejects %s=%s', async (field, value) => {
    expect(getInvalidFields(await getChecks(server, guard, { [field]: value }))).toEqual([field]);
  });
});
