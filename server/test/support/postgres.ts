import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { isDatabaseUnavailable } from '../../src/db/errors.js';

const ADMIN_URL = process.env.DATABASE_URL ?? 'postgres://postgres@localhost:5432/postgres';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

export async function queryDatabase<Row extends pg.QueryResultRow>(
  url: string,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: url });
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function exitIfPostgresIsUnreachable(): Promise<void> {
  try {
    await queryDatabase(ADMIN_URL, 'select');
  } catch (error) {
    if (!isDatabaseUnavailable(error)) throw error;
    console.error(
      `Cannot use PostgreSQL at ${new URL(ADMIN_URL).host} (${String(error)}). ` +
        'Start it, or set DATABASE_URL to a role that may create databases.',
    );
    process.exit(1);
  }
}

export async function createTemporaryDatabase(template = 'template0'): Promise<TemporaryDatabase> {
  const name = `gatepost_tmp_${randomBytes(8).toString('hex')}`;
  await queryDatabase(ADMIN_URL, `create database ${name} template ${template}`);

  const url = new URL(ADMIN_URL);
  url.pathname = name;
  return {
    name,
    url: url.href,
    async drop() {
      await queryDatabase(ADMIN_URL, `drop database ${name} with (force)`);
    },
  };
}

export async function terminateConnections({ name }: TemporaryDatabase): Promise<void> {
  await queryDatabase(
    ADMIN_URL,
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1',
    [name],
  );
}
