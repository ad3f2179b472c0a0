import moment from 'moment-timezone';

import { createEvent, createGuard } from '../support/test-data';
import { test } from './fixtures';

const OTHER_EVENTS = [
  { name: 'Northern Tech Summit', venue: 'Expo Hall B, Helsinki', dayOffset: 11 },
  { name: 'City Marathon', venue: 'Riverside Park, Vienna', dayOffset: 62 },
  { name: 'Winter Jazz Nights', venue: 'Old Tram Depot, Porto', dayOffset: -9 },
];

test('event picker', async ({ app, driver, guard, network, platform, sample }) => {
  for (const { dayOffset, ...details } of OTHER_EVENTS) {
    const start = moment().add(dayOffset, 'days');
    const dates = { startsAt: start.toISOString(), endsAt: start.add(1, 'day').toISOString() };
    await (await createEvent(platform, { ...details, ...dates }, [])).assignGuard(guard);
  }

  network.hold('/events');
  await driver.signIn(guard);
  await driver.capture('events-skeleton', driver.getField('common.loading'));
  await driver.capture('events-error', driver.getText('events.loadFailed'));
  network.restore();

  await driver.press('common.tryAgain');
  await driver.capture('events-list', app.getText(sample.eventName));

  await driver.pressNamed('City Marathon');
  await driver.capture('zones-empty', driver.getText('zones.empty'));
});

test('no events', async ({ driver, platform }) => {
  await driver.signIn(await createGuard(platform));
  await driver.capture('events-empty', driver.getText('events.empty'));
});

test('zone picker', async ({ app, driver, event, guard, network, sample }) => {
  const [firstZone, secondZone] = sample.zones;
  await driver.signIn(guard);

  network.hold(`/events/${event.id}`);
  await driver.pressNamed(event.name);
  await driver.capture('zones-skeleton', driver.getField('common.loading'));
  network.restore();
  await driver.capture('zones-list', app.getText(firstZone.name));

  network.hold('/shifts');
  await driver.pressNamed(firstZone.name);
  await driver.capture('zones-opening', driver.getField('common.loading'));
  await driver.capture('zones-open-failed', driver.getText('zones.openFailed'));
  network.restore();

  await driver.pressNamed(firstZone.name);
  await driver.press('scanner.changeLocation');
  await driver.capture('zones-current', driver.getText('zones.current'));
  await driver.press('common.back');

  await event.assignGuard(guard, [secondZone.id]);
  await app.presentPass(await event.addPass());
  await driver.capture(
    'zones-after-403',
    driver.getText('zones.accessRemoved', { zone: firstZone.name }),
  );
});

test('camera permission', async ({ app, driver, event, guard, sample }) => {
  await driver.signIn(guard);
  await app.setCameraScene({ permission: 'undetermined' });
  await driver.pressNamed(event.name);
  await driver.pressNamed(sample.zones[0].name);
  await driver.capture(
    'camera-permission-request',
    driver.getText('camera.permissionUndetermined.title'),
  );

  await app.setCameraScene({ permission: 'denied' });
  await driver.press('camera.permissionUndetermined.action');
  await driver.capture('camera-permission-denied', driver.getText('camera.permissionDenied.title'));
});
