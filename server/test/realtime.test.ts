import jwt from 'jsonwebtoken';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createGuardOnShift,
  type GuardOnShift,
  postLogout,
  postVerify,
  scanToken,
  signIn,
} from './support/guard-fixtures.js';
import { putUser } from './support/platform-fixtures.js';
import { terminateConnections } from './support/postgres.js';
import { connectSocket, type SocketClient } from './support/socket-client.js';
import { startSecondInstance, startTestServer, type TestServer } from './support/test-server.js';

const server = await startTestServer();
let guard: GuardOnShift;

beforeEach(async () => {
  guard = await createGuardOnShift(server);
});

function buildFirstDenyEvents({ shiftId }: GuardOnShift, checkId: string) {
  return [
    { name: 'check:confirmed', payload: { checkId } },
    { name: 'shift:totals', payload: { shiftId, allowCount: 0, denyCount: 1 } },
  ];
}

describe('events', () => {
  it("sends a check's confirmation and the totals to its guard", async () => {
    const { events } = await connectSocket(server, guard.sessionToken);

    const { checkId } = await scanToken(server, guard);

    await expect.poll(() => events).toEqual(buildFirstDenyEvents(guard, checkId));
  });

  it('sends nothing to another guard in the same zone', async () => {
    const colleague = await createGuardOnShift(server, guard.eventId);
    const { events } = await connectSocket(server, colleague.sessionToken);

    await scanToken(server, guard);
    const ownCheck = await scanToken(server, colleague);

    await expect.poll(() => events).toEqual(buildFirstDenyEvents(colleague, ownCheck.checkId));
  });

  it('confirms a replay with unchanged totals', async () => {
    const { checkId } = await scanToken(server, guard);
    const { events } = await connectSocket(server, guard.sessionToken);

    await postVerify(server, guard, { checkId });

    await expect.poll(() => events).toEqual(buildFirstDenyEvents(guard, checkId));
  });
});

describe('disconnection', () => {
  it.each<[string, () => Promise<unknown>]>([
    ['sign-out', () => postLogout(server, guard)],
    ['deactivation', () => putUser(server, { ...guard, active: false })],
    ['a password change', () => putUser(server, { ...guard, password: crypto.randomUUID() })],
    ['a lost-phone call', () => server.sendAsPlatform('delete', `/users/${guard.id}/devices`)],
  ])('follows %s', async (_name, endSession) => {
    const { socket } = await connectSocket(server, guard.sessionToken);

    await endSession();

    await expect.poll(() => socket.connected).toBe(false);
  });

  it("follows the session's expiry", async () => {
    const claims = { ...jwt.decode(guard.sessionToken, { json: true }) };
    const exp = Math.ceil(Date.now() / 1000) + 3;
    const expiringToken = jwt.sign({ ...claims, exp }, server.environment.JWT_SECRET);

    const { socket } = await connectSocket(server, expiringToken);

    await expect.poll(() => socket.connected).toBe(false);
  });

  it("spares the guard's other session at sign-out", async () => {
    const otherPhone = { ...guard, ...(await signIn(server, guard)) };
    const { events } = await connectSocket(server, otherPhone.sessionToken);

    await postLogout(server, guard);
    const { checkId } = await scanToken(server, otherPhone);

    await expect.poll(() => events).toEqual(buildFirstDenyEvents(guard, checkId));
  });
});

describe('two instances with REALTIME_ADAPTER=postgres', () => {
  let scanInstance: TestServer;
  let socketInstance: TestServer;
  let client: SocketClient;

  beforeEach(async () => {
    scanInstance = await startSecondInstance(server, { REALTIME_ADAPTER: 'postgres' });
    socketInstance = await startSecondInstance(server, { REALTIME_ADAPTER: 'postgres' });
    client = await connectSocket(socketInstance, guard.sessionToken);
  });

  /** Replays one check, since a notification sent before the other instance listens is lost. */
  async function replayCheck(checkId: string) {
    await postVerify(scanInstance, guard, { checkId });
    return client.events;
  }

  async function expectRelayedCheck() {
    const checkId = crypto.randomUUID();
    await expect
      .poll(() => replayCheck(checkId), { interval: 200 })
      .toContainEqual({ name: 'check:confirmed', payload: { checkId } });
  }

  it('relays a check on one to a socket on the other', async () => {
    await expectRelayedCheck();
  });

  it('relays a sign-out on one to a socket on the other', async () => {
    await expectRelayedCheck();

    await postLogout(scanInstance, guard);

    await expect.poll(() => client.socket.connected).toBe(false);
  });

  it('relays again after the database connections were cut', async () => {
    await expectRelayedCheck();

    await terminateConnections(server.database);

    await expectRelayedCheck();
  });
});
