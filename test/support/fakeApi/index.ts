import express, { json, type Request } from 'express';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Socket } from 'node:net';

import type { Check } from '@/types/api';

import { buildCheck, buildGuard, buildPass, type Guard, type Pass } from '../builders';
import { registerCleanup } from '../cleanup';
import { insertCheck } from './checks';
import { createFaultInjector } from './faults';
import { createRealtime } from './realtime';
import { createRoutes } from './routes';
import { createApiState } from './state';

export type FakeApi = Awaited<ReturnType<typeof startFakeApi>>;

/** The guard API and its socket, in memory, on a loopback port until the test ends. */
export async function startFakeApi() {
  const state = createApiState();
  const { wrapHandler, ...faults } = createFaultInjector();
  const requests: Request[] = [];
  const connections = new Set<Socket>();
  let isReachable = true;

  const app = express();
  const server = createServer(app);
  const realtime = createRealtime(server, state);

  app.use(json(), (request, response, next) => {
    requests.push(request);
    // A pooled connection that a fault closed would fail a later request at random.
    response.set('Connection', 'close');
    next();
  });
  app.use(createRoutes(state, wrapHandler, realtime.publishCheck));

  server.on('connection', (connection) => {
    connections.add(connection);
    connection.on('close', () => connections.delete(connection));
    if (!isReachable) connection.destroy();
  });

  function dropConnections() {
    for (const connection of connections) connection.destroy();
  }

  /** Later connections are refused. */
  function stop() {
    server.close();
    dropConnections();
  }

  function getOpenShift() {
    const shift = [...state.shiftsById.values()].findLast(({ endedAt }) => endedAt === null);
    if (!shift) throw new Error('The fake API has no open shift');
    return shift;
  }

  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(stop);
  const address = server.address();
  if (typeof address !== 'object' || !address) throw new Error('The fake API has no TCP address');

  return {
    ...faults,
    url: `http://127.0.0.1:${address.port}`,
    state,
    realtime,
    stop,
    dropConnections,
    getOpenShift,
    getIsReachable: () => isReachable && server.listening,
    setReachable(value: boolean) {
      isReachable = value;
      if (!isReachable) dropConnections();
    },
    addGuard(overrides?: Partial<Guard>) {
      const guard = buildGuard(overrides);
      state.guards.push(guard);
      return guard;
    },
    addPass(overrides?: Partial<Pass>) {
      const pass = buildPass(overrides);
      state.passes.push(pass);
      return pass;
    },
    /** Stores a check in the open shift without telling the phone. */
    addCheck(overrides?: Partial<Check>) {
      const shift = getOpenShift();
      return insertCheck(state, shift, buildCheck({ shiftId: shift.id, ...overrides })).check;
    },
    getChecks: () => [...state.checksById.values()].map(({ check }) => check),
    /** The requests that arrived at `path`, whether or not a fault followed. */
    getRequests: (path: string) => requests.filter((request) => request.path === path),
    getMailedCode() {
      const code = state.mailedCodes.at(-1);
      if (!code) throw new Error('The fake API has mailed no code');
      return code;
    },
  };
}
