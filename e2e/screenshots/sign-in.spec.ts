import { CODE_RESEND_COOLDOWN_MS } from '@/constants/timing';

import { expect, test } from './fixtures';

test('launch', async ({ app, driver, page, consoleProblems }) => {
  await page.goto('/no-such-screen');
  await driver.captureState('launch-unknown-link', driver.getText('notFound.title'));

  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('Storage is unavailable');
    };
  });
  await app.launch();
  await driver.captureState('launch-crash', driver.getText('crash.title'));
  expect(consoleProblems.splice(0).join()).toContain('Storage is unavailable');
});

test('sign-in', async ({ app, driver, guard, network, page }) => {
  await app.launch();
  await driver.captureState('sign-in-empty', driver.getText('signIn.subtitle'));

  await driver.pressButtonNamed(driver.translator.t('settings.language'));
  await driver.captureSheet('sign-in-language-sheet', driver.getText('settings.system'));
  await driver.pressControl('settings.system');

  await driver.getField('signIn.email').fill('sam.example.com');
  await driver.pressControl('signIn.submit');
  await driver.captureState('sign-in-field-errors', driver.getText('signIn.emailInvalid'));

  network.hold('/auth');
  await driver.submitCredentials({ ...guard, password: `not-${guard.password}` });
  await driver.captureState('sign-in-submitting', driver.getField('common.loading'));
  network.restore();
  await driver.captureState(
    'sign-in-wrong-credentials',
    driver.getText('signIn.invalidCredentials'),
  );

  await page.context().setOffline(true);
  await driver.captureState('sign-in-no-connection', driver.getText('common.noConnection'));
  await page.context().setOffline(false);

  await driver.stubProblem('/auth/login', 429, 'RATE_LIMITED');
  await driver.submitCredentials(guard);
  await driver.captureState('sign-in-rate-limited', driver.getText('signIn.rateLimited'));

  await driver.stubProblem('/auth/login', 503, 'MAIL_UNAVAILABLE');
  await driver.submitCredentials(guard);
  await driver.captureState('sign-in-mail-failed', driver.getText('signIn.mailUnavailable'));
});

test('one-time code', async ({ app, driver, guard, network, page }) => {
  await app.launch();
  await driver.submitCredentials(guard);
  const wrongCode = (await driver.getMailedCode(guard)) === '481209' ? '481200' : '481209';
  const field = driver.getField('code.field');

  await field.fill(wrongCode.slice(0, 3));
  await driver.captureState('code-typing', field);

  network.hold('/auth');
  await field.fill(wrongCode);
  await driver.captureState('code-submitting', driver.getText('code.checking'));
  network.restore();
  await driver.captureState('code-wrong', driver.getText('code.wrong', { count: 4 }));

  await driver.getField('code.resend').click({ timeout: CODE_RESEND_COOLDOWN_MS * 2 });
  await driver.captureState('code-resent', driver.getText('code.resent'));

  network.refuse();
  await field.fill(wrongCode);
  await driver.captureState('code-no-connection', driver.getText('common.noConnection'));
  network.restore();

  await driver.stubProblem('/auth/code', 410, 'CODE_EXPIRED');
  await driver.pressControl('common.tryAgain');
  await driver.captureState('code-expired', driver.getText('code.expired'));
  await page.unrouteAll();

  for (const count of [3, 2, 1]) {
    await field.fill(wrongCode);
    await expect(driver.getText('code.wrong', { count })).toBeVisible();
  }
  await field.fill(wrongCode);
  await driver.captureState(
    'sign-in-after-wrong-codes',
    driver.getText('signIn.tooManyCodeAttempts'),
  );
});

test('ended session', async ({ driver, guard, platform }) => {
  await driver.signIn(guard);
  await platform.putUser({ ...guard, active: false });
  await driver.captureState('sign-in-after-expiry', driver.getText('signIn.sessionExpired'));
});
