import express, { type RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { createServer } from 'node:http';
import type { Socket } from 'node:net';

import { closeHttpServer, listenOnLoopback } from '../../dev/stack/network';

const SOCKET_PATH = '/socket.io/';

/**
 * The network between the app and the server. A fault applies to the API paths that start with
 * `pathPrefix` (by default all) until `restore`, and the latest matching fault wins. Every fault
 * but `delay` also disconnects the realtime socket, when its path matches.
 */
export interface Network {
  /** Closes the connection before the request reaches the server. */
  refuse(pathPrefix?: string): void;
  /** Forwards the request, waits for the server's response, then closes the connection instead. */
  dropResponses(pathPrefix?: string): void;
  /** Keeps requests from the server until `restore`. */
  hold(pathPrefix?: string): void;
  delay(durationMs: number, pathPrefix?: string): void;
  restore(): void;
}

export interface NetworkProxy extends Network {
  url: string;
  close(): Promise<void>;
}

interface Fault {
  pathPrefix: string;
  blocksSocket: boolean;
  handle: RequestHandler;
}

/** Serves the preview and its API on one origin, so requests need no CORS preflight, as on a phone. */
export async function startNetworkProxy(
  previewDirectory: string,
  apiUrl: string,
): Promise<NetworkProxy> {
  const faults: Fault[] = [];
  const heldRequests: (() => void)[] = [];
  const webSockets = new Set<Socket>();

  const forward = createProxyMiddleware({ target: apiUrl });
  const forwardAndDropResponse = createProxyMiddleware({
    target: apiUrl,
    selfHandleResponse: true,
    on: {
      proxyRes: (response, request) => response.resume().on('end', () => request.socket.destroy()),
    },
  });
  const holdRequest: RequestHandler = (request, _response, next) => {
    heldRequests.push(() => {
      if (!request.socket.destroyed) next();
    });
  };

  const findFault = (path: string): Fault | undefined =>
    faults.findLast(({ pathPrefix }) => path.startsWith(pathPrefix));
  const isSocketBlocked = (): boolean => findFault(SOCKET_PATH)?.blocksSocket ?? false;
  const disconnectSockets = (): void => webSockets.forEach((socket) => socket.destroy());
  const addFault = (handle: RequestHandler, pathPrefix = '/', blocksSocket = true): void => {
    faults.push({ handle, pathPrefix, blocksSocket });
    if (isSocketBlocked()) disconnectSockets();
  };

  const app = express();
  app.use(express.static(previewDirectory));
  // The app and the API share paths such as /events, so a page load is told apart by its header.
  app.use((request, response, next) =>
    request.get('Sec-Fetch-Mode') === 'navigate'
      ? response.sendFile('index.html', { root: previewDirectory })
      : next(),
  );
  app.use((request, response, next) => {
    const fault = findFault(request.path);
    return fault ? fault.handle(request, response, next) : next();
  });
  app.use(forward);

  const server = createServer(app).on('upgrade', (request, socket: Socket, head) => {
    if (isSocketBlocked()) {
      socket.destroy();
      return;
    }
    webSockets.add(socket.on('close', () => webSockets.delete(socket)));
    forward.upgrade(request, socket, head);
  });
  const port = await listenOnLoopback(server);

  return {
    url: `http://localhost:${port}`,
    refuse: (pathPrefix) => addFault((request) => request.socket.destroy(), pathPrefix),
    dropResponses: (pathPrefix) => addFault(forwardAndDropResponse, pathPrefix),
    hold: (pathPrefix) => addFault(holdRequest, pathPrefix),
    delay: (durationMs, pathPrefix) =>
      addFault((_request, _response, next) => setTimeout(next, durationMs), pathPrefix, false),
    restore() {
      faults.length = 0;
      heldRequests.splice(0).forEach((release) => release());
    },
    close() {
      disconnectSockets();
      return closeHttpServer(server);
    },
  };
}
