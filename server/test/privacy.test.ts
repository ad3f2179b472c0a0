import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createGuardOnShift, postLogin, scanToken } from './support/guard-fixtures.js';
import { createPhotoDataUrl, getPhoto } from './support/photo-fixtures.js';
import { buildPass, createPass, putPasses } from './support/platform-fixtures.js';
import { getOutcome } from './support/responses.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

const guard = await createGuardOnShift(server);
const pass = await createPass(server, guard.eventId, { photoUrl: await createPhotoDataUrl() });
const { photoUrl } = await scanToken(server, guard, pass.token);
await getPhoto(server, photoUrl);
await postLogin(server, { email: guard.email, password: guard.password });
await server.send('post', '/auth/login', { body: `{"password":"${guard.password}",` });

/** Whole words only: six digits can occur by chance inside a timestamp or a hash. */
const secretPatterns = Object.entries({
  password: guard.password,
  code: server.mail.getLatestCode(guard.email),
  'session token': guard.sessionToken,
  'trust token': guard.trustToken,
  'pass token': pass.token,
  'platform API key': server.environment.PLATFORM_API_KEY,
  'photo signature': String(new URL(String(photoUrl)).searchParams.get('signature')),
}).map(([name, secret]) => [name, new RegExp(`(?<!\\w)${secret}(?!\\w)`)] as const);

describe('the log', () => {
  it.each(secretPatterns)('holds no %s', (_name, pattern) => {
    expect(server.logLines.join('')).not.toMatch(pattern);
  });

  it('holds no attendee name, even when a statement fails on that row', async () => {
    await server.query('alter table passes add constraint always_fails check (false) not valid');
    onTestFinished(async () => {
      await server.query('alter table passes drop constraint always_fails');
    });

    const response = await putPasses(server, guard.eventId, [buildPass()]);

    expect(getOutcome(response)).toBe('500 INTERNAL_ERROR');
    await expect.poll(() => server.logLines.join('')).toContain('always_fails');
    expect(server.logLines.join('')).not.toContain(pass.attendeeName);
  });

  it('has a JSON line with the request id, path and status', async () => {
    const id = (await server.send('get', '/events?secret=1')).get('X-Request-Id');

    await expect
      .poll(() => server.logLines.map((line): unknown => JSON.parse(line)))
      .toContainEqual(
        expect.objectContaining({
          req: { id, method: 'GET', path: '/events' },
          res: { statusCode: 401 },
        }),
      );
  });
});

describe("a proxy's request id", () => {
  it('is kept', async () => {
    const headers = { 'X-Request-Id': randomUUID() };

    const response = await server.send('get', '/health', { headers });

    expect(response.get('X-Request-Id')).toBe(headers['X-Request-Id']);
  });

  it('is replaced when it holds other text than an id', async () => {
    const response = await server.send('get', '/health', { headers: { 'X-Request-Id': 'a "b"' } });

    expect(response.get('X-Request-Id')).toMatch(/^[0-9a-f-]{36}$/);
  });
});

describe('the database', () => {
  it.each(secretPatterns)('holds no plain %s', async (_name, pattern) => {
    const dump = await server.query(`select schema_to_xml('public', true, false, '')`);

    expect(JSON.stringify(dump)).toContain(guard.email);
    expect(JSON.stringify(dump)).not.toMatch(pattern);
  });
});
