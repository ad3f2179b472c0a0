import { connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';
import { listenOnLoopback, LOOPBACK_HOST } from './loopback.js';

const DEFAULT_POSTGRES_PORT = 5432;

/** `reset` behaves like a stopped service, `drop` like a network that loses every packet. */
type ProxyMode = 'forward' | 'reset' | 'drop';

export interface TcpProxy {
  /** `targetUrl` with the proxy's address. */
  url: string;
  setMode: (mode: ProxyMode) => void;
}

/** Simulates outages of a service for the calling test, without stopping the service. */
export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forward';

  function relayData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.on('data', (chunk) => mode === 'forward' && destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  function setMode(nextMode: ProxyMode): void {
    mode = nextMode;
    if (mode === 'reset') for (const socket of sockets) socket.destroy();
  }

  const server = createServer((client) => {
    if (mode === 'reset') {
      client.resetAndDestroy();
      return;
    }
    const upstream = connect(Number(target.port) || DEFAULT_POSTGRES_PORT, target.hostname);
    relayData(client, upstream);
    relayData(upstream, client);
  });
  const url = new URL(target);
  url.host = `${LOOPBACK_HOST}:${await listenOnLoopback(server)}`;

  onTestFinished(() => {
    setMode('reset');
    server.close();
  });
  return { url: url.href, setMode };
}
