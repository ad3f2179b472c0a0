import { randomUUID } from 'node:crypto';

import type { CheckPage } from '@/types/api';

import { test } from './fixtures';

test.beforeEach(({ driver, event, guard, sample }) =>
  driver.startShift(guard, event.name, sample.zones[0].name),
);

test('no checks', async ({ driver, network }) => {
  network.hold('/checks');
  await driver.press('checks.title');
  await driver.capture('checks-skeleton', driver.getField('common.loading'));
  await driver.capture('checks-error', driver.getText('checks.loadFailed'));
  network.restore();

  await driver.press('common.tryAgain');
  await driver.capture('checks-empty', driver.getText('checks.empty.all'));
  await driver.press('checks.filters.DENY');
  await driver.capture('checks-empty-filter', driver.getText('checks.empty.DENY'));
});

test('checks', async ({ app, driver, event, network, page, sample }) => {
  const passes = [{ token: 'NOT-A-PASS' }];
  for (const [index, attendeeName] of [...sample.attendeeNames, 'Priya Raman'].entries()) {
    passes.push(await event.addPass({ attendeeName, ...(index === 2 && { zoneIds: [] }) }));
  }
  for (const pass of passes) {
    await driver.scanPass(pass);
    await driver.press('result.nextScan');
  }

  const today = driver.getText('checks.today');
  await driver.press('checks.title');
  await driver.capture('checks-list', today);
  await today.hover();
  await page.mouse.wheel(0, 450);
  await driver.capture('checks-list-scrolled', today);
  for (const filter of ['ALLOW', 'DENY'] as const) {
    await driver.press(`checks.filters.${filter}`);
    await driver.capture(`checks-filter-${filter.toLowerCase()}`, today);
  }
  await driver.press('common.back');

  network.refuse();
  await driver.scanPass(await event.addPass());
  await driver.press('result.backToScanner');
  await driver.press('checks.title');
  await driver.capture('checks-offline-pending', driver.getText('checks.offline'));
  await driver.press('common.back');
  network.restore();

  // A stadium's totals and a further page, without the scans that they would take.
  await page.route('**/checks?*', async (route) => {
    if (route.request().url().includes('cursor=')) return;
    const body: CheckPage = await (await route.fetch()).json();
    const totals = { ...body.totals, allowCount: 48_216, denyCount: 10_375 };
    const copies = body.checks.map((check) => ({ ...check, id: randomUUID() }));
    const checks = [...body.checks, ...copies];
    await route.fulfill({ json: { checks, totals, nextCursor: 'next' } });
  });
  await driver.press('checks.title');
  const total = app.getText(driver.translator.formatCount(48_216));
  await driver.capture('checks-large-totals', total);
  await today.hover();
  await page.mouse.wheel(0, 5000);
  await driver.capture('checks-loading-more', driver.getField('common.loading'));
  await driver.press('common.back');
  await driver.capture('scanner-large-totals', total);
});

test('settings', async ({ driver, event, network }) => {
  await driver.press('settings.title');
  await driver.capture('settings', driver.getText('settings.sounds'));

  await driver.pressNamed(driver.translator.t('settings.theme'));
  await driver.captureSheet('settings-theme-sheet', driver.getText('settings.themes.dark'));
  await driver.press('settings.system');

  await driver.pressNamed(driver.translator.t('settings.language'));
  await driver.captureSheet('settings-language-sheet', driver.getField('settings.system'));
  await driver.press('settings.system');

  await driver.press('signOut.submit');
  await driver.captureSheet('settings-sign-out', driver.getText('signOut.title'));
  await driver.press('signOut.cancel');

  await driver.press('settings.hardwareScanner');
  await driver.capture('settings-hardware-scanner', driver.getText('settings.hardwareScannerHelp'));
  await driver.press('common.back');

  network.refuse();
  await driver.scanPass(await event.addPass());
  await driver.press('result.backToScanner');
  await driver.press('settings.title');
  await driver.press('signOut.submit');
  await driver.captureSheet('settings-sign-out-pending', driver.getText('signOut.submitAndDelete'));
});
