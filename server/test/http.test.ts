import { readFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { MAX_PASS_BATCH_BYTES } from '../src/features/platform/platform.schemas.js';
import { createOpenApiDocument } from '../src/http/openapi.js';
import { getInvalidFields, getOutcome } from './support/responses.js';
import { startSecondInstance, startTestServer } from './support/test-server.js';

const ALLOWED_ORIGIN = 'https://preview.gatepost.test';
const server = await startTestServer({ CORS_ORIGINS: `${ALLOWED_ORIGIN}/` });

it('openapi.json is current', async () => {
  const committed = await readFile(new URL('../openapi.json', import.meta.url), 'utf8');

  expect(JSON.parse(committed)).toEqual(createOpenApiDocument());
});

describe('every response', () => {
  it.each(['/health', '/events', '/unknown'])('forbids caching: %s', async (path) => {
    expect((await server.send('get', path)).get('Cache-Control')).toBe('no-store');
  });
});

describe('a malformed request', () => {
  it('gets an RFC 9457 problem document', async () => {
    const response = await server.send('get', '/unknown');

    expect(response.type).toBe('application/problem+json');
    expect(response.body).toMatchObject({ title: 'Not Found', status: 404, code: 'NOT_FOUND' });
  });

  it.each([
    ['broken JSON', '{"email":', {}],
    ['a JSON array', '[]', {}],
    ['a form', 'email=a', { 'Content-Type': 'application/x-www-form-urlencoded' }],
    ['an unsupported charset', '{}', { 'Content-Type': 'application/json; charset=latin1' }],
    ['broken gzip', '{}', { 'Content-Encoding': 'gzip' }],
  ])('with %s names the body', async (_name, body, headers) => {
    const response = await server.send('post', '/auth/login', { body, headers });

    expect(getInvalidFields(response)).toEqual(['body']);
  });

  it.each([
    ['%E0%A4%A', 'path'],
    ['a%00b', 'eventId'],
  ])('with the id %s names the %s', async (eventId, expectedField) => {
    const response = await server.sendAsPlatform('delete', `/events/${eventId}`);

    expect(getInvalidFields(response)).toEqual([expectedField]);
  });
});

describe('the body limit', () => {
  it('is 64 KiB by default', async () => {
    const response = await server.send('post', '/auth/login', {
      body: { email: 'x'.repeat(64 * 1024) },
    });

    expect(response.body).toMatchObject({ status: 413, detail: 'The body exceeds 65536 bytes' });
  });

  it('applies to the inflated size', async () => {
    const response = await fetch(`${server.url}/auth/login`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
      body: gzipSync(JSON.stringify({ email: 'x'.repeat(1024 * 1024) })),
    });

    expect(response.status).toBe(413);
  });

  it('is 20 MiB for a pass batch', async () => {
    const body = { passes: 'x'.repeat(MAX_PASS_BATCH_BYTES) };

    const response = await server.sendAsPlatform('put', '/events/festival/passes', body);

    expect(getOutcome(response)).toBe('413 PAYLOAD_TOO_LARGE');
  });
});

describe('CORS', () => {
  function sendPreflight(url: string, origin: string) {
    return supertest(url).options('/verify').set({
      Origin: origin,
      'Access-Control-Request-Method': 'POST',
      'Access-Control-Request-Headers': 'authorization,cache-control,content-type',
    });
  }

  it("allows the app's headers for a listed origin, with a cacheable preflight", async () => {
    expect((await sendPreflight(server.url, ALLOWED_ORIGIN)).headers).toMatchObject({
      'access-control-allow-origin': ALLOWED_ORIGIN,
      'access-control-allow-headers': 'authorization,cache-control,content-type',
      'access-control-max-age': '7200',
    });
  });

  it('exposes Retry-After, also on an error', async () => {
    const response = await server.send('get', '/events', { headers: { Origin: ALLOWED_ORIGIN } });

    expect(response.get('Access-Control-Expose-Headers')).toContain('Retry-After');
  });

  it('does not allow another origin', async () => {
    const response = await sendPreflight(server.url, 'https://other.test');

    expect(response.get('Access-Control-Allow-Origin')).toBeUndefined();
  });

  it('allows no origin by default', async () => {
    const instance = await startSecondInstance(server, { CORS_ORIGINS: '' });

    const response = await sendPreflight(instance.url, ALLOWED_ORIGIN);

    expect(response.get('Access-Control-Allow-Origin')).toBeUndefined();
  });
});
