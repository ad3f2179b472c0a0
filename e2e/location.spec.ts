import { expect, test } from './support/fixtures';
import { ZONE_A, ZONE_B, ZONE_C } from './support/test-data';

test('Acceptance check 10: changing to zone C starts a new shift at 0/0', async ({
  app,
  guard,
  event,
}) => {
  await app.startShift(guard, event, ZONE_A);
  await app.scanPass({ token: 'NO-SUCH-PASS' });
  await app.getButton('Next scan').click();
  await expect(app.getTotals(0, 1)).toBeVisible();

  await app.getButton('Change location').click();
  await app.pickZone(ZONE_C);

  await expect(app.getHeading(ZONE_C.name)).toBeVisible();
  await expect(app.getTotals(0, 0)).toBeVisible();
});

test('Acceptance check 11: a forced unassigned zone id is refused and leads to the Zone picker', async ({
  app,
  guard,
  event,
  page,
}) => {
  const pass = await event.addPass({ zoneIds: [ZONE_A.id, ZONE_B.id] });
  await event.assignGuard(guard, [ZONE_A.id]);
  await app.startShift(guard, event, ZONE_A);
  await page.route('**/verify', (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), zoneId: ZONE_B.id } }),
  );
  const response = page.waitForResponse('**/verify');

  await app.presentPass(pass);

  expect((await response).status()).toBe(403);
  await expect(app.getHeading('Your zone')).toBeVisible();
  expect(await event.listChecks()).toEqual([]);
});

test('a guard removed from the zone mid-shift is told why at the next scan', async ({
  app,
  guard,
  event,
}) => {
  const pass = await event.addPass();
  await app.startShift(guard, event, ZONE_A);
  await event.assignGuard(guard, [ZONE_B.id]);

  await app.presentPass(pass);

  await expect(
    app.getText(`You are no longer assigned to ${ZONE_A.name}. Choose another zone.`),
  ).toBeVisible();
});
