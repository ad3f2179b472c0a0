import { once } from 'node:events';
import type { Server } from 'node:http';
import pTimeout from 'p-timeout';
import type { Logger } from 'pino';
import { createApp } from './app.js';
import { scheduleCleanup } from './cleanup.js';
import { type Config, ConfigError } from './config.js';
import { createDatabase, GUARD_POOL_SETTINGS, PLATFORM_POOL_SETTINGS } from './db/database.js';
import type { Dependencies } from './dependencies.js';
import { createMailer } from './features/auth/mailer.js';
import { createRealtime } from './features/realtime/realtime.js';
import { createHttpServer } from './http/http-server.js';
import { createRateLimiters } from './rate-limiters.js';

const DRAIN_TIMEOUT_MS = 10_000;
const POOL_END_TIMEOUT_MS = 2000;
const IDLE_CONNECTION_SWEEP_MS = 50;

interface RunningServer {
  port: number;
  dependencies: Dependencies;
  /** Lets the requests in flight finish, then releases every connection. Idempotent. */
  stop: () => Promise<void>;
}

export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  const database = createDatabase(config.databaseUrl, GUARD_POOL_SETTINGS, logger);
  const dependencies: Dependencies = {
    config,
    logger,
    database,
    platformDatabase: createDatabase(config.databaseUrl, PLATFORM_POOL_SETTINGS, logger),
    mailer: createMailer(config),
    rateLimiters: createRateLimiters(config, database),
    realtime: createRealtime(config, database, logger),
  };

  const httpServer = createHttpServer(createApp(dependencies));
  dependencies.realtime.attach(httpServer);
  const port = await startListening(httpServer, config);
  const cleanupTimer = scheduleCleanup(dependencies);

  async function shutDown(): Promise<void> {
    clearInterval(cleanupTimer);
    // close() drops only the connections that are idle at that moment.
    const sweepTimer = setInterval(() => {
      httpServer.closeIdleConnections();
    }, IDLE_CONNECTION_SWEEP_MS);
    // Socket.IO also closes the HTTP server that it is attached to, and waits for it.
    await waitWithTimeout(DRAIN_TIMEOUT_MS, dependencies.realtime.close());
    clearInterval(sweepTimer);
    httpServer.closeAllConnections();

    const pools = [database.$client, dependencies.platformDatabase.$client];
    await waitWithTimeout(POOL_END_TIMEOUT_MS, Promise.all(pools.map((pool) => pool.end())));
  }

  let shutdown: Promise<void> | undefined;
  return { port, dependencies, stop: () => (shutdown ??= shutDown()) };
}

async function startListening(httpServer: Server, { host, port }: Config): Promise<number> {
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (cause) {
    throw new ConfigError(`Cannot listen on PORT ${port}: ${String(cause)}`, { cause });
  }
  const address = httpServer.address();
  return typeof address === 'object' && address ? address.port : port;
}

/** An offline phone never acknowledges a close, and a long statement holds its connection. */
async function waitWithTimeout(milliseconds: number, task: Promise<unknown>): Promise<void> {
  await pTimeout(task, { milliseconds, message: false });
}
