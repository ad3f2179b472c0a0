import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

/** A data URL, a blob URL, the start of a base64 JPEG, or the address of a photo. */
const IMAGE_DATA = /data:image|blob:|\/9j\/|\/photos\//;

/** Cookies, localStorage, IndexedDB and sessionStorage as one string. */
async function dumpStorage(page: Page) {
  const persistentState = await page.context().storageState({ indexedDB: true });
  const sessionState = await page.evaluate(() => ({ ...sessionStorage }));
  return JSON.stringify([persistentState, sessionState]);
}

test.describe('Acceptance check 8: after a shift with a photo, a typed token and a pending check', () => {
  const tokens = { scanned: 'SCANNED-TOKEN', typed: 'TYPED-TOKEN', pending: 'PENDING-TOKEN' };

  test.beforeEach(async ({ app, guard, event, network, page }) => {
    const pass = await event.addPass({ token: tokens.scanned });
    await app.startShift(guard, event);

    const photoResponse = page.waitForResponse('**/photos/**');
    await app.scanPass(pass);
    await (await photoResponse).finished();
    await app.enterToken(tokens.typed);
    await app.getButton('Next scan').click();
    network.refuse();
    await app.scanPass({ token: tokens.pending });

    // The history is stored, so the tests below do not pass on an empty storage.
    await expect.poll(() => dumpStorage(page)).toContain(pass.attendeeName);
  });

  test('no storage holds a plain token', async ({ page }) => {
    expect(await dumpStorage(page)).not.toMatch(new RegExp(Object.values(tokens).join('|')));
  });

  test('no storage holds image data', async ({ page }) => {
    expect(await dumpStorage(page)).not.toMatch(IMAGE_DATA);
    expect(await page.evaluate(() => caches.keys())).toEqual([]);
  });
});

test('Acceptance check 8: the photo may not enter the HTTP cache', async ({
  app,
  guard,
  event,
  page,
}) => {
  const pass = await event.addPass();
  await app.startShift(guard, event);
  const photoResponse = page.waitForResponse('**/photos/**');

  await app.presentPass(pass);

  expect(await (await photoResponse).headerValue('Cache-Control')).toBe('no-store');
});
