import { expect, test } from './fixtures';

test.beforeEach(({ driver, event, guard, sample }) =>
  driver.startShift(guard, event.name, sample.zones[0].name),
);

test('scanning', async ({ app, driver, event, network, page }) => {
  const pass = await event.addPass();
  await driver.captureState('scanner-ready', driver.getText('scanner.ready'));

  await app.setCameraScene({ codes: [pass.token, 'ANOTHER-PASS'] });
  await driver.captureState('scanner-multiple-codes', driver.getText('scanner.multipleCodes'));

  network.hold('/verify');
  await app.presentPass(pass);
  await driver.captureState('scanner-verifying', driver.getText('scanner.verifying'));
  network.restore();

  await driver.pressControl('result.nextScan');
  await driver.captureState('scanner-duplicate-read', driver.getText('scanner.duplicateRead'));
  await app.removePass();

  await driver.pressControl('scanner.torch');
  await driver.pressButtonNamed(driver.translator.t('scanner.zoom', { zoom: 1 }));
  network.refuse();
  await driver.scanPass(await event.addPass());
  await driver.pressControl('result.backToScanner');
  await driver.captureState(
    'scanner-pending-torch-zoom',
    driver.getText('scanner.pendingCount', { count: 1 }),
  );

  await page.context().setOffline(true);
  await driver.captureState(
    'scanner-offline',
    driver.getText('scanner.offlinePendingCount', { count: 1 }),
  );
});

test('refused check', async ({ app, driver, event }) => {
  await driver.stubProblem('/verify', 409, 'CHECK_CONFLICT');
  await app.presentPass(await event.addPass());
  await expect(driver.getText('scanner.scanAgain')).toBeVisible();
  await app.removePass();
  await driver.captureState('scanner-scan-again', driver.getText('scanner.scanAgain'));
});

test('camera problems', async ({ app, driver, consoleProblems }) => {
  await app.setCameraScene({ status: 'error' });
  await driver.captureState('camera-error', driver.getText('camera.failed.title'));
  expect(consoleProblems.splice(0).join()).toContain('The camera failed');

  await app.setCameraScene({ status: 'starting' });
  await driver.pressControl('camera.failed.action');
  await driver.captureState('camera-starting', driver.getText('scanner.starting'));

  await app.setCameraScene({ status: 'unavailable' });
  await driver.captureState('camera-unavailable', driver.getText('camera.unavailable.title'));
});

test('manual entry', async ({ driver, page, viewport }) => {
  await driver.pressControl('manualEntry.title');
  const field = driver.getField('manualEntry.field');
  await driver.captureState('manual-entry-empty', field);

  await field.fill('HLF 7');
  await driver.pressControl('manualEntry.submit');
  await driver.captureState('manual-entry-invalid', driver.getText('manualEntry.invalid'));

  await field.fill('HLF-7K2M-94QX');
  await driver.captureState('manual-entry-valid', driver.getText('manualEntry.rule'));

  // A browser shows no keyboard, so the window shrinks by the height of one.
  if (viewport)
    await page.setViewportSize({ ...viewport, height: Math.round(viewport.height * 0.6) });
  await driver.captureState('manual-entry-keyboard', field);
});
