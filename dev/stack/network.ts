import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import { connect, createServer, type Server } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const POLL_INTERVAL_MS = 200;

/** Resolves to the bound port, which the system chooses when `port` is 0. */
export async function listenOnLoopback(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`Expected a TCP address for port ${port}, received ${address}`);
  }
  return address.port;
}

export async function closeHttpServer(server: HttpServer): Promise<void> {
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return port;
}

export function isPortInUse(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(port, 'localhost');
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

/** Waits until `url` accepts connections, then requires a successful response from it. */
export async function waitUntilResponding(url: string, timeoutMs: number): Promise<void> {
  const signal = AbortSignal.timeout(timeoutMs);
  while (!(await isPortInUse(Number(new URL(url).port)))) {
    if (signal.aborted) throw new Error(`${url} accepted no connection within ${timeoutMs} ms`);
    await sleep(POLL_INTERVAL_MS);
  }
  const response = await fetch(url, { signal });
  await response.arrayBuffer();
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
}
