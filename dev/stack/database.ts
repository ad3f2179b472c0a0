import { Client, escapeIdentifier } from 'pg';

import { SetupError } from './setup-error';

const DEFAULT_DATABASE_URL = 'postgres://postgres@localhost:5432/postgres';
const CONNECTION_TIMEOUT_MS = 5000;

/** DATABASE_URL selects the server and the role. No data is written to the database it names. */
function getDatabaseUrl(databaseName: string): URL {
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (!url) throw new SetupError(`DATABASE_URL must be a URL such as ${DEFAULT_DATABASE_URL}`);
  url.pathname = databaseName;
  return url;
}

function describeConnectionError(error: unknown): string {
  // Node reports one error for each address of the host, under an empty message.
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  return cause instanceof Error ? cause.message : String(cause);
}

async function withMaintenanceClient(run: (client: Client) => Promise<unknown>): Promise<void> {
  const url = getDatabaseUrl('postgres');
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${url.host}: ${describeConnectionError(error)}.\n` +
        'Start it (`sudo service postgresql start` or `brew services start postgresql`), or set\n' +
        'DATABASE_URL=postgres://user:password@host:5432/postgres for a role that can create databases.',
    );
  }
  try {
    await run(client);
  } finally {
    await client.end();
  }
}

export function assertPostgresReachable(): Promise<void> {
  return withMaintenanceClient((client) => client.query('SELECT 1'));
}

/** Resolves to the database's connection URL. */
export async function createDatabaseIfAbsent(databaseName: string): Promise<string> {
  await withMaintenanceClient(async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  });
  return getDatabaseUrl(databaseName).href;
}

export function dropDatabase(databaseName: string): Promise<void> {
  return withMaintenanceClient((client) =>
    client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`),
  );
}
