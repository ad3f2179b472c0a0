import moment from 'moment-timezone';

import { expect, test } from './support/fixtures';
import { createEvent } from './support/test-data';

test.describe('on a phone set to New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a Los Angeles pass valid from 18:00 there shows 18:00', async ({
    app,
    guard,
    platform,
  }) => {
    const timezone = 'America/Los_Angeles';
    const event = await createEvent(platform, { name: 'Sunset Sessions', timezone });
    await event.assignGuard(guard);
    const tomorrow = moment.tz(timezone).add(1, 'day').format('YYYY-MM-DD');
    const pass = await event.addPass({ validFrom: `${tomorrow}T18:00:00` });
    await app.startShift(guard, event);

    await app.scanPass(pass);

    await expect(app.getText('Not valid until 18:00')).toBeVisible();
  });
});

test.describe('on a phone whose clock is 26 hours fast', () => {
  test.beforeEach(async ({ app, guard, event, page }) => {
    await page.clock.install({ time: moment().add(26, 'hours').toDate() });
    await app.startShift(guard, event);
  });

  test('a pass that expires in an hour is allowed', async ({ app, event }) => {
    const pass = await event.addPass({ validTo: moment().add(1, 'hour').toISOString() });

    await app.presentPass(pass);

    await expect(app.getHeading('ALLOW')).toBeVisible();
  });

  test("a check is listed today, at the server's time", async ({ app, event, page }) => {
    await app.scanPass({ token: 'NO-SUCH-PASS' });
    await app.getButton('Next scan').click();

    await app.getButton('My checks').click();

    const checks = await event.listChecks();
    const times = checks.map(({ scannedAt }) =>
      moment.tz(scannedAt, event.timezone).format('HH:mm'),
    );
    expect(times).toHaveLength(1);
    await expect(page.getByRole('listitem')).toContainText(times);
  });

  test('the session survives a restart', async ({ app }) => {
    await app.launch();

    await expect(app.getTotals(0, 0)).toBeVisible();
  });
});
