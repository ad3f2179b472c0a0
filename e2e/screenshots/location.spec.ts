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
  await driver.captureState('events-skeleton', driver.getField('common.loading'));
  await driver.captureState('events-error', driver.getText('events.loadFailed'));
  network.restore();

  await driver.pressControl('common.tryAgain');
  await driver.captureState('events-list', app.getText(sample.eventName));

  await driver.pressButtonNamed('City Marathon');
  await driver.captureState('zones-empty', driver.getText('zones.empty'));
});

test('no events', async ({ driver, platform }) => {
  await driver.signIn(await createGuard(platform));
  await driver.captureState('events-empty', driver.getText('events.empty'));
});

test('zone picker', async ({ app, driver, event, guard, network, sample }) => {
  const [firstZone, secondZone] = sample.zones;
  await driver.signIn(guard);

  network.hold(`/events/${event.id}`);
  await driver.pressButtonNamed(event.name);
  await driver.captureState('zones-skeleton', driver.getField('common.loading'));
  network.restore();
  await driver.captureState('zones-list', app.getText(firstZone.name));

  network.hold('/shifts');
  await driver.pressButtonNamed(firstZone.name);
  await driver.captureState('zones-opening', driver.getField('common.loading'));
  await driver.captureState('zones-open-failed', driver.getText('zones.openFailed'));
  network.restore();

  await driver.pressButtonNamed(firstZone.name);
  await driver.pressControl('scanner.changeLocation');
  await driver.captureState('zones-current', driver.getText('zones.current'));
  await driver.pressControl('common.back');

  await event.assignGuard(guard, [secondZone.id]);
  await app.presentPass(await event.addPass());
  await driver.captureState(
    'zones-after-403',
    driver.getText('zones.accessRemoved', { zone: firstZone.name }),
  );
});

test('camera permission', async ({ app, driver, event, guard, sample }) => {
  await driver.signIn(guard);
  await app.setCameraScene({ permission: 'undetermined' });
  await driver.pressButtonNamed(event.name);
  await driver.pressButtonNamed(sample.zones[0].name);
  await driver.captureState(
    'camera-permission-request',
    driver.getText('camera.permissionUndetermined.title'),
  );

  await app.setCameraScene({ permission: 'denied' });
  await driver.pressControl('camera.permissionUndetermined.action');
  await driver.captureState(
    'camera-permission-denied',
    driver.getText('camera.permissionDenied.title'),
  );
});
