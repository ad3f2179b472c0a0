import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';

/** Relays socket events between instances with LISTEN and NOTIFY. */
export function createPostgresAdapter(
  pool: Pool,
  logger: Logger,
): ReturnType<typeof createAdapter> {
  // The adapter replaces a lost LISTEN connection without releasing it, so each database outage
  // would shrink the pool by one.
  async function connectListener(): Promise<PoolClient> {
    const client = await pool.connect();
    client.once('end', () => {
      client.release(true);
    });
    return client;
  }

  const adapterPool = Object.assign(Object.create(pool) as Pool, {
    query: pool.query.bind(pool),
    connect: connectListener,
  });
  return createAdapter(adapterPool, {
    errorHandler: (error) => {
      logger.warn({ err: error }, 'Realtime adapter failed');
    },
  });
}
