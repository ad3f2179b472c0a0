import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { advanceClock, getTimeFromNow, HOUR_MS, MINUTE_MS } from './support/clock.js';
import {
  createGuard,
  createGuardOnShift,
  getEvents,
  type GuardOnShift,
  isShiftOpen,
  openShift,
  postCloseShift,
  postShift,
  scanToken,
} from './support/guard-fixtures.js';
import { assignGuard, buildEvent, createEvent, createZone } from './support/platform-fixtures.js';
import { countOutcomes, getOutcome, runInParallel } from './support/responses.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
let guard: GuardOnShift;

beforeEach(async () => {
  advanceClock(0);
  guard = await createGuardOnShift(server);
});

describe('GET /events', () => {
  it('is empty for an account without a role', async () => {
    expect((await getEvents(server, await createGuard(server))).body).toEqual({ events: [] });
  });

  it('lists the assigned events by start date', async () => {
    const earlierEvent = buildEvent({ startsAt: getTimeFromNow(-5 * HOUR_MS) });
    const earlierEventId = await createEvent(server, earlierEvent);
    await assignGuard(server, earlierEventId, guard.id);

    expect((await getEvents(server, guard)).body).toMatchObject({
      events: [{ id: earlierEventId, ...earlierEvent }, { id: guard.eventId }],
    });
  });

  it('omits an inactive assignment', async () => {
    await assignGuard(server, guard.eventId, guard.id, { active: false });

    expect((await getEvents(server, guard)).body).toEqual({ events: [] });
  });
});

describe('GET /events/:id/zones', () => {
  function getZones() {
    return server.send('get', `/events/${guard.eventId}/zones`, { token: guard.sessionToken });
  }

  it('lists every zone for an empty zoneIds, with numbers in order', async () => {
    await createZone(server, guard.eventId, 'a', { name: 'Gate 10', allowedCategories: [] });
    await createZone(server, guard.eventId, 'b', { name: 'Gate 2', allowedCategories: [] });

    expect((await getZones()).body).toMatchObject({
      zones: [{ name: 'Gate 2' }, { name: 'Gate 10' }],
    });
  });

  it('lists only the assigned zones', async () => {
    await assignGuard(server, guard.eventId, guard.id, { zoneIds: ['b'] });

    expect((await getZones()).body).toEqual({
      zones: [{ id: 'b', eventId: guard.eventId, name: 'Zone b', allowedCategories: [] }],
    });
  });

  it('is empty when the assigned zones are not synced yet', async () => {
    await assignGuard(server, guard.eventId, guard.id, { zoneIds: ['later'] });

    expect((await getZones()).body).toEqual({ zones: [] });
  });
});

describe('POST /shifts', () => {
  it('opens a shift at 0/0', async () => {
    await scanToken(server, guard);
    const shiftId = randomUUID();

    const response = await postShift(server, { ...guard, shiftId, zoneId: 'b' });

    expect(response.body).toEqual({
      id: shiftId,
      userId: guard.id,
      eventId: guard.eventId,
      zoneId: 'b',
      startedAt: getTimeFromNow(0),
      endedAt: null,
      allowCount: 0,
      denyCount: 0,
    });
  });

  it("closes the guard's other shift", async () => {
    await openShift(server, guard, guard.eventId, 'b');

    expect(await isShiftOpen(server, guard)).toBe(false);
  });

  it('returns the stored shift for a repeated id', async () => {
    await scanToken(server, guard);

    expect((await postShift(server, guard)).body).toMatchObject({ endedAt: null, denyCount: 1 });
  });

  it('leaves the current shift open when an old id is repeated', async () => {
    const currentShift = await openShift(server, guard, guard.eventId, 'b');

    await postShift(server, guard);

    expect(await isShiftOpen(server, currentShift)).toBe(true);
  });

  it('refuses a stored id with another zone and leaves that shift open', async () => {
    const response = await postShift(server, { ...guard, zoneId: 'b' });

    expect(getOutcome(response)).toBe('403 OUT_OF_SCOPE');
    expect(await isShiftOpen(server, guard)).toBe(true);
  });

  it('leaves one shift open after parallel requests', async () => {
    const responses = await runInParallel(8, () =>
      postShift(server, { ...guard, shiftId: randomUUID() }),
    );

    expect(countOutcomes(responses)).toEqual({ '200': 8 });
    expect(
      await server.query('select from shifts where user_id = $1 and ended_at is null', [guard.id]),
    ).toHaveLength(1);
  });
});

describe('POST /shifts/:id/close', () => {
  it('keeps the first endedAt when repeated', async () => {
    const endedAt = getTimeFromNow(0);
    await postCloseShift(server, guard);
    advanceClock(MINUTE_MS);

    expect((await postCloseShift(server, guard)).body).toMatchObject({ endedAt });
  });

  it("closes the guard's own shift after the assignment ended", async () => {
    await assignGuard(server, guard.eventId, guard.id, { active: false });

    await postCloseShift(server, guard);

    expect(await isShiftOpen(server, guard)).toBe(false);
  });
});
