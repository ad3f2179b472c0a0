import { randomUUID } from 'node:crypto';

import type { CheckPage } from '@/types/api';

import { test } from './fixtures';

test.beforeEach(({ driver, event, guard, sample }) =>
  driver.startShift(guard, event.name, sample.zones[0].name),
);

test('no checks', async ({ driver, network }) => {
  network.hold('/checks');
  await driver.pressControl('checks.title');
  await driver.captureState('checks-skeleton', driver.getField('common.loading'));
  await driver.captureState('checks-error', driver.getText('checks.loadFailed'));
  network.restore();

  await driver.pressControl('common.tryAgain');
  await driver.captureState('checks-empty', driver.getText('checks.empty.all'));
  await driver.pressControl('checks.filters.DENY');
  await driver.captureState('checks-empty-filter', driver.getText('checks.empty.DENY'));
});

test('checks', async ({ app, driver, event, network, page, sample }) => {
  const passes = [{ token: 'NOT-A-PASS' }];
  for (const [index, attendeeName] of [...sample.attendeeNames, 'Priya Raman'].entries()) {
    passes.push(await event.addPass({ attendeeName, ...(index === 2 && { zoneIds: [] }) }));
  }
  for (const pass of passes) {
    await driver.scanPass(pass);
    await driver.pressControl('result.nextScan');
  }

  const today = driver.getText('checks.today');
  await driver.pressControl('checks.title');
  await driver.captureState('checks-list', today);
  await today.hover();
  await page.mouse.wheel(0, 450);
  await driver.captureState('checks-list-scrolled', today);
  for (const filter of ['ALLOW', 'DENY'] as const) {
    await driver.pressControl(`checks.filters.${filter}`);
    await driver.captureState(`checks-filter-${filter.toLowerCase()}`, today);
  }
  await driver.pressControl('common.back');

  network.refuse();
  await driver.scanPass(await event.addPass());
  await driver.pressControl('result.backToScanner');
  await driver.pressControl('checks.title');
  await driver.captureState('checks-offline-pending', driver.getText('checks.offline'));
  await driver.pressControl('common.back');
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
  await driver.pressControl('checks.title');
  const total = app.getText(driver.translator.formatCount(48_216));
  await driver.captureState('checks-large-totals', total);
  await today.hover();
  await page.mouse.wheel(0, 5000);
  await driver.captureState('checks-loading-more', driver.getField('common.loading'));
  await driver.pressControl('common.back');
  await driver.captureState('scanner-large-totals', total);
});

test('settings', async ({ driver, event, network }) => {
  await driver.pressControl('settings.title');
  await driver.captureState('settings', driver.getText('settings.sounds'));

  await driver.pressButtonNamed(driver.translator.t('settings.theme'));
  await driver.captureSheet('settings-theme-sheet', driver.getText('settings.themes.dark'));
  await driver.pressControl('settings.system');

  await driver.pressButtonNamed(driver.translator.t('settings.language'));
  await driver.captureSheet('settings-language-sheet', driver.getField('settings.system'));
  await driver.pressControl('settings.system');

  await driver.pressControl('signOut.submit');
  await driver.captureSheet('settings-sign-out', driver.getText('signOut.title'));
  await driver.pressControl('signOut.cancel');

  await driver.pressControl('settings.hardwareScanner');
  await driver.captureState(
    'settings-hardware-scanner',
    driver.getText('settings.hardwareScannerHelp'),
  );
  await driver.pressControl('common.back');

  network.refuse();
  await driver.scanPass(await event.addPass());
  await driver.pressControl('result.backToScanner');
  await driver.pressControl('settings.title');
  await driver.pressControl('signOut.submit');
  await driver.captureSheet('settings-sign-out-pending', driver.getText('signOut.submitAndDelete'));
});
