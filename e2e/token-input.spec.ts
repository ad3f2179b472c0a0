import { expect, test } from './support/fixtures';
import type { GuardApp } from './support/guard-app';

test.beforeEach(({ app, guard, event }) => app.startShift(guard, event));

test.describe('Acceptance check 6: a typed token that does not exist', () => {
  test.beforeEach(({ app }) => app.enterToken('NO-SUCH-PASS'));

  test('is a DENY with "Pass not recognised" and no error dialog', async ({ app, page }) => {
    await expect(app.getHeading('DENY')).toBeVisible();
    await expect(app.getText('Pass not recognised')).toBeVisible();
    await expect(page.getByRole('alertdialog').or(page.getByRole('alert'))).toHaveCount(0);
  });

  test('appears in My checks', async ({ app, page }) => {
    await app.getButton('Next scan').click();

    await app.getButton('My checks').click();

    await expect(page.getByRole('listitem')).toHaveAccessibleName(/^Unknown pass, DENY, Main Gate/);
  });
});

test('a URL, a Wi-Fi code and 2,000 characters are denied, and the next pass is allowed', async ({
  app,
  event,
}) => {
  const pass = await event.addPass();
  const foreignCodes = [
    'https://example.com/tickets?id=42&name=O%27Name',
    'WIFI:T:WPA;S:Venue Guest;P:p@ss\\;word;;',
    'x'.repeat(2000),
  ];

  for (const token of foreignCodes) {
    await app.scanPass({ token });
    await expect(app.getText('Pass not recognised')).toBeVisible();
    await app.getButton('Next scan').click();
  }
  await app.presentPass(pass);

  await expect(app.getHeading('ALLOW')).toBeVisible();
  await expect(app.getTotals(1, 3)).toBeVisible();
});

test.describe('a keyboard-wedge scanner', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.getButton('Settings').click();
    await page.getByRole('switch', { name: 'Hardware scanner' }).click();
    await app.getButton('Back').click();
  });

  /** The reader sends CR and LF, which arrive as two presses of Enter. */
  async function typeRead(app: GuardApp, token: string) {
    await expect(app.getField('Hardware scanner input')).toBeFocused();
    await app.page.keyboard.type(`${token}\r\n`);
  }

  test('makes exactly one camera check of a token followed by CR LF', async ({ app, event }) => {
    await event.addPass({ token: 'GATE_0042' });

    await typeRead(app, 'GATE_0042');

    await expect(app.getHeading('ALLOW')).toBeVisible();
    await expect(app.getHeading('ALLOW')).toBeHidden();
    expect(await event.listChecks()).toMatchObject([{ verdict: 'ALLOW', inputMethod: 'camera' }]);
  });

  test('is told "Scan again" for a read under a DENY', async ({ app, event }) => {
    const pass = await event.addPass();
    await typeRead(app, 'NO-SUCH-PASS');
    await expect(app.getHeading('DENY')).toBeVisible();

    await typeRead(app, pass.token);

    await expect(app.getText('Scan again').last()).toBeVisible();
    expect(await event.listChecks()).toMatchObject([{ reason: 'UNKNOWN_PASS' }]);
  });
});
