import type { Locator } from '@playwright/test';

import { resultColors } from '@/constants/palette';

import { expect, test } from './support/fixtures';
import type { GuardApp } from './support/guard-app';
import { readScreenColor } from './support/screen-color';
import { ZONE_A, ZONE_B } from './support/test-data';
import type { Webcam } from './support/webcam';

const FRAME_INTERVAL_MS = 100;

test.use({ hasWebcam: true, permissions: ['camera'] });

test.beforeEach(async ({ app, guard, event, page }) => {
  await page.clock.install();
  await app.startShift(guard, event, ZONE_A);
  await app.waitUntilCameraReady();
  await app.freezeTime();
});

/** Advances the frozen clock a frame at a time until the QR code is decoded. */
async function scanWithWebcam(app: GuardApp, webcam: Webcam, token: string) {
  await webcam.showCode(token);
  await expect(async () => {
    await app.page.clock.runFor(FRAME_INTERVAL_MS);
    expect(await app.getText('Point at the pass QR code').isVisible()).toBe(false);
  }).toPass({ intervals: [500] });
  await expect(app.getButton('Next scan')).toBeVisible();
  await webcam.clear();
}

function getNaturalWidth(image: Locator) {
  return image.evaluate(({ naturalWidth }: HTMLImageElement) => naturalWidth);
}

test.describe('Acceptance check 4: a pass valid for the zone', () => {
  test('gives a green ALLOW with photo, name, category and session', async ({
    app,
    event,
    webcam,
  }) => {
    const pass = await event.addPass({ zoneIds: [ZONE_A.id] });

    await scanWithWebcam(app, webcam, pass.token);

    await expect(app.getHeading('ALLOW')).toBeVisible();
    await expect.poll(() => getNaturalWidth(app.getPhoto())).toBeGreaterThan(0);
    await expect(app.getText(pass.attendeeName)).toBeVisible();
    await expect(app.getText(pass.category)).toBeVisible();
    await expect(app.getText(pass.sessionLabel)).toBeVisible();
    expect(await readScreenColor(app.page)).toBe(resultColors.allow.background);
  });

  test('returns to the Scanner after 3 s', async ({ app, event, page, webcam }) => {
    await scanWithWebcam(app, webcam, (await event.addPass()).token);

    await page.clock.fastForward(2500);
    await expect(app.getHeading('ALLOW')).toBeVisible();
    await page.clock.fastForward(500);

    await expect(app.getHeading('ALLOW')).toBeHidden();
    await expect(app.getHeading(ZONE_A.name)).toBeVisible();
  });

  test('raises the allow total by 1', async ({ app, event, webcam }) => {
    await expect(app.getTotals(0, 0)).toBeVisible();

    await scanWithWebcam(app, webcam, (await event.addPass()).token);
    await app.getButton('Next scan').click();

    await expect(app.getTotals(1, 0)).toBeVisible();
    expect(await event.listChecks()).toMatchObject([{ verdict: 'ALLOW', inputMethod: 'camera' }]);
  });
});

test.describe('Acceptance check 5: a pass valid only for another zone', () => {
  test.beforeEach(async ({ app, event, webcam }) => {
    const pass = await event.addPass({ zoneIds: [ZONE_B.id] });
    await scanWithWebcam(app, webcam, pass.token);
  });

  test('gives a red DENY with the reason', async ({ app }) => {
    await expect(app.getHeading('DENY')).toBeVisible();
    await expect(app.getText('No access to this zone')).toBeVisible();
    expect(await readScreenColor(app.page)).toBe(resultColors.deny.background);
  });

  test('stays until Next scan is tapped', async ({ app, page }) => {
    await page.clock.fastForward('01:00');
    await expect(app.getHeading('DENY')).toBeVisible();

    await app.getButton('Next scan').click();

    await expect(app.getHeading('DENY')).toBeHidden();
    await expect(app.getHeading(ZONE_A.name)).toBeVisible();
  });
});

test('Acceptance check 6: a QR code that no pass has is "Pass not recognised"', async ({
  app,
  webcam,
}) => {
  await scanWithWebcam(app, webcam, 'NO-SUCH-PASS');

  await expect(app.getHeading('DENY')).toBeVisible();
  await expect(app.getText('Pass not recognised')).toBeVisible();
});
