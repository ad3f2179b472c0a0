import moment from 'moment-timezone';

import type { PlatformPass } from '../../dev/stack/platform-client';
import { createEvent } from '../support/test-data';
import { expect, test } from './fixtures';

test.beforeEach(({ driver, event, guard, sample }) =>
  driver.startShift(guard, event.name, sample.zones[0].name),
);

test('allow', async ({ driver, event, network, page, sample }) => {
  const [firstName, secondName, thirdName, fourthName] = sample.attendeeNames;
  const addPass = (attendeeName: string, overrides = {}) =>
    event.addPass({ ...sample.pass, attendeeName, ...overrides });
  const firstPass = await addPass(firstName);

  await driver.scanPass(firstPass);
  await driver.captureState('result-allow', page.getByAltText(driver.translator.t('result.photo')));
  await driver.pressControl('result.nextScan');

  await driver.scanPass(await addPass(secondName, { photoUrl: null }));
  await driver.captureState('result-allow-no-photo', driver.getText('result.noPhoto'));
  await driver.pressControl('result.nextScan');

  network.hold('/photos');
  await driver.scanPass(await addPass(thirdName));
  await page.mouse.move(150, 200);
  await page.mouse.down();
  await driver.captureState('result-allow-paused-photo-loading', driver.getText('result.paused'));
  await page.mouse.up();
  await driver.pressControl('result.nextScan');
  network.restore();

  network.refuse('/photos');
  await driver.scanPass(await addPass(fourthName));
  await driver.captureState('result-allow-photo-failed', driver.getText('result.photoFailed'));
  await driver.pressControl('result.nextScan');
  network.restore();

  await driver.scanPass(firstPass);
  await driver.captureState('result-allow-repeat-entry', driver.getText('result.repeatEntry'));
});

test('deny', async ({ driver, event, platform, sample }) => {
  const [firstName, secondName, thirdName, fourthName] = sample.attendeeNames;
  const addPass = (attendeeName: string, overrides: Partial<PlatformPass>) =>
    event.addPass({ ...sample.pass, attendeeName, ...overrides });
  const tomorrowMorning = moment.tz(event.timezone).add(1, 'day').startOf('day').hour(10);

  const passesByState = {
    unknown: { token: 'https://example.com/menu' },
    revoked: await addPass(firstName, { status: 'revoked' }),
    suspended: await addPass(secondName, { status: 'suspended' }),
    'wrong-event': await (await createEvent(platform)).addPass(),
    'wrong-zone': await addPass(thirdName, { zoneIds: [] }),
    'not-yet-valid': await addPass(firstName, { validFrom: tomorrowMorning.toISOString() }),
    expired: await addPass(fourthName, { validTo: moment().subtract(1, 'hour').toISOString() }),
  };
  for (const [state, pass] of Object.entries(passesByState)) {
    await driver.scanPass(pass);
    await driver.captureState(`result-deny-${state}`, driver.getText('verdicts.DENY'));
    await driver.pressControl('result.nextScan');
  }
});

test('cannot verify', async ({ driver, event, network }) => {
  network.refuse();
  await driver.scanPass(await event.addPass());
  await driver.captureState('result-cannot-verify', driver.getText('result.cannotVerify'));

  network.hold();
  await driver.pressControl('result.retry');
  await driver.captureState('result-retrying', driver.getText('result.retrying'));
});

test('hardware read under a Result', async ({ driver, event, page, sample }) => {
  await driver.pressControl('settings.title');
  await driver.pressControl('settings.hardwareScanner');
  await driver.pressControl('common.back');
  await expect(driver.getField('scanner.hardwareInput')).toBeFocused();
  await driver.captureState('scanner-hardware', driver.getText('scanner.hardwareReady'));

  const [attendeeName] = sample.attendeeNames;
  const { token } = await event.addPass({ ...sample.pass, attendeeName, zoneIds: [] });
  await page.keyboard.type(`${token}\n`);
  await expect(driver.getText('verdicts.DENY')).toBeVisible();
  await page.keyboard.type('NEXT-PASS\n');
  await driver.captureState('result-deny-scan-again', driver.getText('scanner.scanAgain'));
});
