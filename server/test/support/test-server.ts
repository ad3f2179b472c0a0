import supertest, { type Response } from 'supertest';
import { afterAll, inject, onTestFinished } from 'vitest';
import { loadConfig } from '../../src/config.js';
import type { Dependencies } from '../../src/dependencies.js';
import type { Operation } from '../../src/http/route.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/server.js';
import { buildEnvironment, type ServerEnvironment } from './environment.js';
import { LOOPBACK_HOST } from './loopback.js';
import { type MailServer, startMailServer } from './mail-server.js';
import { assertMatchesContract } from './openapi-contract.js';
import { createTemporaryDatabase, queryDatabase, type TemporaryDatabase } from './postgres.js';

interface RequestOptions {
  token?: string;
  body?: object | string;
  headers?: Record<string, string>;
}

interface Backend {
  database: TemporaryDatabase;
  mail: MailServer;
  environment: ServerEnvironment;
}

export interface TestServer extends Backend {
  url: string;
  dependencies: Dependencies;
  logLines: string[];
  send: (method: Operation['method'], path: string, options?: RequestOptions) => Promise<Response>;
  sendAsPlatform: (method: Operation['method'], path: string, body?: object) => Promise<Response>;
  query: (text: string, values?: unknown[]) => Promise<Record<string, unknown>[]>;
  stop: () => Promise<void>;
}

/** A real server with its own database and SMTP listener, for the calling test file. */
export async function startTestServer(overrides: Record<string, string> = {}): Promise<TestServer> {
  const database = await createTemporaryDatabase(inject('templateDatabaseName'));
  const mail = await startMailServer();
  const environment = { ...buildEnvironment(database.url, mail.url), ...overrides };
  const server = await startInstance({ database, mail, environment });

  afterAll(async () => {
    await server.stop();
    await mail.stop();
    await database.drop();
  });
  return server;
}

/** Another instance on the same database, for the calling test. */
export async function startSecondInstance(
  { database, mail, environment }: TestServer,
  overrides: Record<string, string> = {},
): Promise<TestServer> {
  const server = await startInstance({
    database,
    mail,
    environment: { ...environment, ...overrides },
  });
  onTestFinished(server.stop);
  return server;
}

async function startInstance(backend: Backend): Promise<TestServer> {
  const logLines: string[] = [];
  const logger = createLogger('trace', { write: (line) => logLines.push(line) });
  const { port, dependencies, stop } = await startServer(loadConfig(backend.environment), logger);
  const url = `http://${LOOPBACK_HOST}:${port}`;

  const send: TestServer['send'] = async (method, path, { token, body, headers = {} } = {}) => {
    const request = supertest(url)[method](path).type('json').set(headers);
    if (token !== undefined) request.auth(token, { type: 'bearer' });
    const response = await request.send(body);
    assertMatchesContract(method, path, response);
    return response;
  };

  return {
    ...backend,
    url,
    dependencies,
    logLines,
    send,
    sendAsPlatform: (method, path, body) =>
      send(method, `/platform${path}`, { token: backend.environment.PLATFORM_API_KEY, body }),
    query: (text, values) => queryDatabase(backend.database.url, text, values),
    stop,
  };
}
