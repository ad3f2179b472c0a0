import { describe, expect, it, onTestFinished } from 'vitest';
import { deleteExpiredRows } from '../src/cleanup.js';
import { migrateDatabase } from '../src/db/migrations.js';
import { advanceClock, HOUR_MS } from './support/clock.js';
import {
  createGuardOnShift,
  getEvents,
  isShiftOpen,
  postCode,
  postVerify,
  requestCode,
} from './support/guard-fixtures.js';
import { holdLocks, waitForBlockedStatement } from './support/locks.js';
import { createTemporaryDatabase } from './support/postgres.js';
import { getOutcome, runInParallel } from './support/responses.js';
import { spawnEntryPoint } from './support/server-process.js';
import { connectSocket } from './support/socket-client.js';
import { startTcpProxy } from './support/tcp-proxy.js';
import { startSecondInstance, startTestServer } from './support/test-server.js';

const server = await startTestServer();

async function createEmptyDatabase() {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  return database;
}

describe('the server process', () => {
  it('refuses to start without its configuration', async () => {
    const { exitCode, getOutput } = spawnEntryPoint('main.ts', {});

    expect(await exitCode).toBe(1);
    expect(getOutput()).toContain('JWT_SECRET: is required');
  });

  it('says so when its port is taken', async () => {
    const PORT = new URL(server.url).port;

    const { exitCode, getOutput } = spawnEntryPoint('main.ts', { ...server.environment, PORT });

    expect(await exitCode).toBe(1);
    expect(getOutput()).toContain(`Cannot listen on PORT ${PORT}`);
  });

  it.each(['local', 'postgres'])('exits with 0 on SIGTERM with the %s adapter', async (adapter) => {
    const environment = { ...server.environment, REALTIME_ADAPTER: adapter };
    const { child, exitCode, getOutput } = spawnEntryPoint('main.ts', environment);
    await expect.poll(getOutput).toContain('Listening');

    child.kill('SIGTERM');

    expect(await exitCode).toBe(0);
  });
});

describe('shutdown', () => {
  it('answers a scan that is in flight', async () => {
    const guard = await createGuardOnShift(server);
    const instance = await startSecondInstance(server);
    const commit = await holdLocks(server, 'lock table checks');
    const scan = postVerify(instance, guard);
    await waitForBlockedStatement(server);

    const shutdown = instance.stop();
    await commit();
    await shutdown;

    expect(getOutcome(await scan)).toBe('200');
  });

  it('closes sockets in a way that makes clients reconnect', async () => {
    const instance = await startSecondInstance(server);
    const { socket } = await connectSocket(
      instance,
      (await createGuardOnShift(server)).sessionToken,
    );
    const reason = new Promise((resolve) => socket.once('disconnect', resolve));

    await instance.stop();

    expect(await reason).toBe('transport close');
  });
});

describe('migrations', () => {
  it('can run concurrently', async () => {
    const { url } = await createEmptyDatabase();

    await runInParallel(3, () => migrateDatabase(url));

    const instance = await startSecondInstance(server, { DATABASE_URL: url });
    expect(getOutcome(await instance.send('get', '/ready'))).toBe('200');
  });

  it('must have run before the server is ready', async () => {
    const { url } = await createEmptyDatabase();

    const instance = await startSecondInstance(server, { DATABASE_URL: url });

    expect(getOutcome(await instance.send('get', '/ready'))).toBe('503 SERVICE_UNAVAILABLE');
  });

  it('say what to do when PostgreSQL is unreachable', async () => {
    const proxy = await startTcpProxy(server.database.url);
    proxy.setMode('reset');

    const { exitCode, getOutput } = spawnEntryPoint('migrate.ts', { DATABASE_URL: proxy.url });

    expect(await exitCode).toBe(1);
    expect(getOutput()).toContain('Start PostgreSQL');
  });
});

describe('cleanup', () => {
  it.each(['sessions', 'login_challenges', 'rate_limits'])('deletes expired %s', async (table) => {
    await requestCode(server, await createGuardOnShift(server));
    advanceClock(17 * HOUR_MS);

    await deleteExpiredRows(server.dependencies);

    expect(await server.query(`select from ${table}`)).toEqual([]);
  });

  it("closes an expired session's shift", async () => {
    const guard = await createGuardOnShift(server);
    advanceClock(17 * HOUR_MS);

    await deleteExpiredRows(server.dependencies);

    expect(await isShiftOpen(server, guard)).toBe(false);
  });

  it('keeps a live session and a live code', async () => {
    const guard = await createGuardOnShift(server);
    const { deviceId, code } = await requestCode(server, guard);

    await deleteExpiredRows(server.dependencies);

    expect(getOutcome(await getEvents(server, guard))).toBe('200');
    expect(getOutcome(await postCode(server, deviceId, code))).toBe('200');
  });
});
