import { createServer } from 'node:http';
import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { MAX_PHOTO_BYTES } from '../src/features/photos/photo-source.js';
import { advanceClock, MINUTE_MS } from './support/clock.js';
import { createGuardOnShift, type GuardOnShift, scanToken } from './support/guard-fixtures.js';
import { listenOnLoopback, LOOPBACK_HOST } from './support/loopback.js';
import { createImage, createPhotoDataUrl, getPhoto, toDataUrl } from './support/photo-fixtures.js';
import { buildPass, createPass, syncPasses } from './support/platform-fixtures.js';
import { getOutcome } from './support/responses.js';
import { startSecondInstance, startTestServer } from './support/test-server.js';

const png = await createImage(30, 40).png().toBuffer();
const requestedPaths: string[] = [];
let photoResponseGate = Promise.resolve();

const photoHost = createServer(({ url = '' }, response) => {
  const isFirstRequest = !requestedPaths.includes(url);
  requestedPaths.push(url);
  if (url === '/redirect') response.writeHead(302, { Location: '/photo.png' }).end();
  else if (url === '/huge') response.end(Buffer.alloc(MAX_PHOTO_BYTES + 1));
  else if (url === '/stalled') response.write('partial');
  else if (url === '/fails-once' && isFirstRequest) response.writeHead(500).end();
  else void photoResponseGate.then(() => response.end(png));
});
const photoOrigin = `http://${LOOPBACK_HOST}:${await listenOnLoopback(photoHost)}`;
const server = await startTestServer({ PHOTO_ORIGINS: photoOrigin });
let guard: GuardOnShift;

beforeEach(async () => {
  requestedPaths.length = 0;
  guard = await createGuardOnShift(server);
});

afterAll(() => {
  photoHost.closeAllConnections();
  photoHost.close();
});

async function getSignedUrl(photoUrl: string) {
  const { token } = await createPass(server, guard.eventId, { photoUrl });
  return String((await scanToken(server, guard, token)).photoUrl);
}

async function getServedMetadata(token: string) {
  const response = await getPhoto(server, (await scanToken(server, guard, token)).photoUrl);
  return sharp(response.body as Buffer).metadata();
}

async function importPhoto(photoUrl: string) {
  return getServedMetadata((await createPass(server, guard.eventId, { photoUrl })).token);
}

/** Starts a sync and holds its photo download until `finishSync` is called. */
async function startHeldSync(pass: ReturnType<typeof buildPass>) {
  let openGate: () => void;
  photoResponseGate = new Promise((resolve) => (openGate = resolve));
  const sync = syncPasses(server, guard.eventId, [{ ...pass, photoUrl: `${photoOrigin}/held` }]);
  await expect.poll(() => requestedPaths).toContain('/held');
  return async function finishSync() {
    openGate();
    await sync;
  };
}

describe('a signed photo URL', () => {
  it('serves an uncacheable JPEG that another origin may embed', async () => {
    const response = await getPhoto(server, await getSignedUrl(await createPhotoDataUrl()));

    expect(response.headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'no-store',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  it.each([
    [MINUTE_MS - 1, '200'],
    [MINUTE_MS, '403 INVALID_PHOTO_URL'],
  ])('answers after %i ms with %s', async (ageMs, expectedOutcome) => {
    advanceClock(0);
    const signedUrl = await getSignedUrl(await createPhotoDataUrl());

    advanceClock(ageMs);

    expect(getOutcome(await getPhoto(server, signedUrl))).toBe(expectedOutcome);
  });

  it.each([
    ['photo id', /photos\/[\w-]+/, `photos/${crypto.randomUUID()}`],
    ['expiry', /expires=/, 'expires=9'],
    ['signature', /signature=.*/, 'signature=forged'],
  ])('is refused with an altered %s', async (_name, pattern, replacement) => {
    const signedUrl = await getSignedUrl(await createPhotoDataUrl());

    const response = await getPhoto(server, signedUrl.replace(pattern, replacement));

    expect(getOutcome(response)).toBe('403 INVALID_PHOTO_URL');
  });
});

describe('a stored photo', () => {
  it('fits into 640 px', async () => {
    const metadata = await importPhoto(await createPhotoDataUrl(1500, 2000));

    expect(metadata).toMatchObject({ format: 'jpeg', width: 480, height: 640 });
  });

  it('is upright', async () => {
    const sideways = createImage(40, 30).jpeg().withMetadata({ orientation: 6 });

    expect(await importPhoto(await toDataUrl(sideways))).toMatchObject({ width: 30, height: 40 });
  });

  it('has no metadata', async () => {
    const tagged = createImage(30, 40)
      .jpeg()
      .withExif({ IFD0: { Artist: 'Photographer' } });

    expect((await importPhoto(await toDataUrl(tagged))).exif).toBeUndefined();
  });

  it('can come from a percent-encoded SVG', async () => {
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="30" height="40"/>';

    const metadata = await importPhoto(`data:image/svg+xml;utf8,${encodeURIComponent(svg)}`);

    expect(metadata).toMatchObject({ format: 'jpeg', width: 30 });
  });
});

describe('a sync', () => {
  it('downloads an unchanged photoUrl once, and a scan never does', async () => {
    const pass = await createPass(server, guard.eventId, { photoUrl: `${photoOrigin}/photo.png` });

    await syncPasses(server, guard.eventId, [{ ...pass, attendeeName: 'Renamed' }]);

    expect(await getServedMetadata(pass.token)).toMatchObject({ width: 30 });
    expect(requestedPaths).toEqual(['/photo.png']);
  });

  it('tries a failed photo again', async () => {
    const pass = await createPass(server, guard.eventId, { photoUrl: `${photoOrigin}/fails-once` });

    await syncPasses(server, guard.eventId, [pass]);

    expect(await getServedMetadata(pass.token)).toMatchObject({ width: 30 });
  });

  it.each([null, 'data:,unreadable'])('clears the old photo for photoUrl %s', async (photoUrl) => {
    const pass = await createPass(server, guard.eventId, { photoUrl: await createPhotoDataUrl() });

    await syncPasses(server, guard.eventId, [{ ...pass, photoUrl }]);

    expect((await scanToken(server, guard, pass.token)).photoUrl).toBeNull();
  });

  it('applies a revocation while its photo is still downloading', async () => {
    const pass = await createPass(server, guard.eventId);
    const finishSync = await startHeldSync({ ...pass, status: 'revoked' });

    const verdict = await scanToken(server, guard, pass.token);
    await finishSync();

    expect(verdict.reason).toBe('REVOKED');
  });

  it('discards a slow photo that a later sync has removed', async () => {
    const pass = buildPass();
    const finishSync = await startHeldSync(pass);

    await syncPasses(server, guard.eventId, [{ ...pass, photoUrl: null }]);
    await finishSync();

    expect((await scanToken(server, guard, pass.token)).photoUrl).toBeNull();
  });

  it('sends no request to an origin outside PHOTO_ORIGINS', async () => {
    const instance = await startSecondInstance(server, { PHOTO_ORIGINS: '' });

    await createPass(instance, guard.eventId, { photoUrl: `${photoOrigin}/photo.png` });

    expect(requestedPaths).toEqual([]);
  });

  it.each([
    ['a malformed URL', 'photo.png', 'PHOTO_ORIGINS'],
    ['a redirect', `${photoOrigin}/redirect`, 'status 302'],
    ['too large a download', `${photoOrigin}/huge`, `exceeds ${MAX_PHOTO_BYTES} bytes`],
    ['a stalled download', `${photoOrigin}/stalled`, 'exceeded 5000 ms'],
    ['too large a data: URL', `data:,${'x'.repeat(MAX_PHOTO_BYTES + 1)}`, 'exceeds'],
    ['data that is no image', 'data:text/html,<p>', 'not a readable image'],
    [
      'too many pixels',
      'data:,<svg xmlns="http://www.w3.org/2000/svg" width="8000" height="5001"/>',
      '40000000 pixels',
    ],
  ])('stores the passes and reports %s', async (_name, photoUrl, expectedMessage) => {
    const result = await syncPasses(server, guard.eventId, [buildPass(), buildPass({ photoUrl })]);

    expect(result).toMatchObject({ upsertedCount: 2, photoErrors: [{ index: 1 }] });
    expect(result.photoErrors[0]?.message).toContain(expectedMessage);
  });
});
