import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import type { TestServer } from './test-server.js';

/** Runs `statement` in a transaction that holds its locks until the returned function commits. */
export async function holdLocks(server: TestServer, statement: string, values: unknown[] = []) {
  const client = new pg.Client({ connectionString: server.database.url });
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query(statement, values);
  return () => client.query('commit');
}

export async function waitForBlockedStatement(server: TestServer): Promise<void> {
  const selectBlocked = `
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(() => server.query(selectBlocked)).toHaveLength(1);
}
