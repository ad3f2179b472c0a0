import { DUPLICATE_READ_WINDOW_MS } from '@/constants/timing';

import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, guard, event, page }) => {
  await page.clock.install();
  await app.startShift(guard, event);
});

test('Acceptance check 7: Retry after a dropped response counts the check once', async ({
  app,
  event,
  network,
}) => {
  const pass = await event.addPass();
  network.dropResponses();
  await app.scanPass(pass);
  await expect(app.getHeading('Cannot verify — connection lost')).toBeVisible();
  const committedChecks = await event.listChecks();
  expect(committedChecks).toHaveLength(1);

  network.restore();
  await app.getButton('Retry').click();

  await expect(app.getHeading('ALLOW')).toBeVisible();
  await expect(app.getTotals(1, 0)).toBeVisible();
  expect(await event.listChecks()).toEqual(committedChecks);
});

test('a server that does not answer gives the grey screen and no verdict', async ({
  app,
  event,
  network,
}) => {
  network.hold('/verify');

  await app.scanPass(await event.addPass());

  await expect(app.getHeading('Cannot verify — connection lost')).toBeVisible();
  expect(await event.listChecks()).toEqual([]);
});

test('a check pending when the app is killed is resent by hash and counted once', async ({
  app,
  event,
  network,
  page,
}) => {
  network.refuse();
  await app.scanPass(await event.addPass());
  await app.kill();
  network.restore();
  const resend = page.waitForRequest('**/verify');

  await app.launch();

  await expect(app.getTotals(1, 0)).toBeVisible();
  const body = (await resend).postDataJSON();
  expect(body).not.toHaveProperty('token');
  expect(await event.listChecks()).toMatchObject([{ id: body.checkId, tokenHash: body.tokenHash }]);
});

test('a pass scanned offline and again online is one check, not a repeat entry', async ({
  app,
  context,
  event,
  page,
}) => {
  const pass = await event.addPass();
  await context.setOffline(true);
  await app.scanPass(pass);
  await app.getButton('Back to scanner').click();
  await context.setOffline(false);
  await expect(app.getTotals(1, 0)).toBeVisible();
  await app.freezeTime();
  await page.clock.fastForward(DUPLICATE_READ_WINDOW_MS);

  await app.scanPass(pass);

  await expect(app.getHeading('ALLOW')).toBeVisible();
  await expect(page.getByText('Already allowed here')).toBeHidden();
  expect(await event.listChecks()).toHaveLength(1);
});

test('a pass scanned twice with both answers seen is two checks, with the notice', async ({
  app,
  event,
  page,
}) => {
  const pass = await event.addPass();
  await app.waitUntilCameraReady();
  await app.freezeTime();
  await app.scanPass(pass);
  await app.getButton('Next scan').click();
  await page.clock.fastForward(DUPLICATE_READ_WINDOW_MS);

  await app.scanPass(pass);

  await expect(page.getByText('Already allowed here')).toBeVisible();
  expect(await event.listChecks()).toHaveLength(2);
});
