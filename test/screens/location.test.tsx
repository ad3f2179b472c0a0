import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { chooseZone, getTotalsLabel, pressControl, startShift } from '../support/actions';
import { buildEvent, buildZone, NORTH_GATE, SOUTH_GATE } from '../support/builders';
import { BAD_GATEWAY } from '../support/fakeApi/faults';
import { launchApp, mountApp, renderApp } from '../support/renderApp';
import { createScenario, type Scenario } from '../support/scenario';
import { findHeading, findText, waitUntil } from '../support/waiting';

const NORTH_GATE_REMOVED = 'You are no longer assigned to North Gate. Choose another zone.';

function assignSecondEvent({ api, guard }: Scenario) {
  const event = buildEvent({ id: 'river-fair', name: 'River Fair' });
  const zone = buildZone({ id: 'jetty', name: 'Jetty', eventId: event.id });
  api.state.events.push(event);
  api.state.zones.push(zone);
  guard.zoneIds.push(zone.id);
}

describe('the Event picker', () => {
  it('lists the name, status, dates and venue of an event', async () => {
    await launchApp({ stage: 'signedIn' });

    expect(
      screen.getByRole('button', { name: 'Harbour Summit, On now, 14 – 17 Jun 2027, Pier Hall' }),
    ).toBeOnTheScreen();
  });

  it('shows a skeleton while the events load', async () => {
    const scenario = await createScenario({ stage: 'signedIn' });
    scenario.api.failNext('/events', { delayMs: 3000 });

    mountApp(scenario);

    expect(await waitUntil(() => screen.getByRole('progressbar'))).toBeOnTheScreen();
  });

  it('says when the guard has no events', async () => {
    const scenario = await createScenario({ stage: 'signedIn' });
    scenario.guard.zoneIds = [];

    await renderApp(scenario);

    expect(screen.getByText('No events assigned to you.')).toBeOnTheScreen();
    expect(screen.getByText('Contact your organizer.')).toBeOnTheScreen();
  });

  it('offers to try again after a failure', async () => {
    const scenario = await createScenario({ stage: 'signedIn' });
    scenario.api.failNext('/events', BAD_GATEWAY);
    await renderApp(scenario);
    expect(screen.getByText('Could not load your events')).toBeOnTheScreen();

    await pressControl('Try again');

    expect(await findText('Harbour Summit')).toBeOnTheScreen();
  });

  it('loads the events again on pull to refresh', async () => {
    const app = await launchApp({ stage: 'signedIn' });
    assignSecondEvent(app);

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await findText('River Fair')).toBeOnTheScreen();
  });
});

describe('the Zone picker', () => {
  it("lists only the guard's zones", async () => {
    const app = await launchApp({ stage: 'signedIn' });
    app.guard.zoneIds = [SOUTH_GATE.id];

    await pressControl(/^Harbour Summit,/);

    expect(await findText('South Gate')).toBeOnTheScreen();
    expect(screen.queryByText('North Gate')).toBeNull();
  });

  it('says when the event has no zones for the guard', async () => {
    const { api } = await launchApp({ stage: 'signedIn' });
    api.failNext('/events/harbour-summit/zones', { status: 200, body: { zones: [] } });

    await pressControl(/^Harbour Summit,/);

    expect(await findText('No zones assigned to you.')).toBeOnTheScreen();
  });

  it('opens a shift in the chosen zone', async () => {
    const app = await launchApp({ stage: 'signedIn' });

    await startShift(app, SOUTH_GATE.name);

    expect(app.api.getOpenShift().zoneId).toBe(SOUTH_GATE.id);
  });

  it('says when the shift could not start', async () => {
    const app = await launchApp({ stage: 'signedIn' });
    app.api.failNext('/shifts', 'dropRequest');
    await pressControl(/^Harbour Summit,/);

    await pressControl(/^North Gate,/);

    expect(await findText(/^Could not start your shift/)).toBeOnTheScreen();
  });

  it('opens one shift when the first response is lost', async () => {
    const app = await launchApp({ stage: 'signedIn' });
    app.api.failNext('/shifts', 'dropResponse');
    await pressControl(/^Harbour Summit,/);
    await pressControl(/^North Gate,/);
    await findText(/^Could not start your shift/);

    await chooseZone(app, NORTH_GATE.name);

    expect(app.api.state.shiftsById.size).toBe(1);
  });
});

describe('Change location', () => {
  async function openZonePickerAfterOneScan() {
    const app = await launchApp();
    const pass = app.api.addPass();
    await app.scan(pass.token);
    await pressControl('Next scan');
    await pressControl('Change location');
    await findText('South Gate');
    return { app, pass };
  }

  it('starts a shift at 0/0 in another zone', async () => {
    const { app } = await openZonePickerAfterOneScan();

    await chooseZone(app, SOUTH_GATE.name);

    expect(getTotalsLabel()).toBe('0 allowed, 0 denied');
  });

  it('verifies the next pass in the new zone, even the one just scanned', async () => {
    const { app, pass } = await openZonePickerAfterOneScan();
    await chooseZone(app, SOUTH_GATE.name);

    await app.scan(pass.token);

    expect(app.api.getChecks()).toMatchObject([{ zoneId: 'north-gate' }, { zoneId: 'south-gate' }]);
  });

  it.each([
    ['goes back', 'Back'],
    ['chooses the current zone', /^North Gate,.*Current$/],
  ])('keeps the shift when the guard %s', async (_description, buttonName) => {
    const { app } = await openZonePickerAfterOneScan();

    await pressControl(buttonName);

    expect(await findHeading(NORTH_GATE.name)).toBeOnTheScreen();
    expect(app.api.getOpenShift().allowCount).toBe(1);
  });

  it('leads to the zones of another event', async () => {
    const { app } = await openZonePickerAfterOneScan();
    assignSecondEvent(app);

    await pressControl('Change event');
    await pressControl(/^River Fair,/);
    await chooseZone(app, 'Jetty');

    expect(app.api.getOpenShift().eventId).toBe('river-fair');
  });
});

describe('after a 403', () => {
  it('for a scan, returns to the Zone picker and says why', async () => {
    const app = await launchApp();
    app.guard.zoneIds = [SOUTH_GATE.id];

    await app.scan(app.api.addPass().token);

    expect(await findText(NORTH_GATE_REMOVED)).toBeOnTheScreen();
  });

  it('for a scan, lets the guard start a shift in another zone', async () => {
    const app = await launchApp();
    app.guard.zoneIds = [SOUTH_GATE.id];
    await app.scan(app.api.addPass().token);

    await chooseZone(app, SOUTH_GATE.name);
    await app.scan(app.api.addPass().token);

    expect(screen.getByText('ALLOW')).toBeOnTheScreen();
  });

  it('for My checks, returns to the Zone picker', async () => {
    const app = await launchApp();
    const shift = app.api.getOpenShift();
    app.guard.zoneIds = [SOUTH_GATE.id];

    await pressControl('My checks');
    await waitUntil(() => expect(shift.endedAt).not.toBeNull());

    expect(await findText(NORTH_GATE_REMOVED)).toBeOnTheScreen();
  });

  it('for opening a shift, says why and removes the zone', async () => {
    const app = await launchApp({ stage: 'signedIn' });
    await pressControl(/^Harbour Summit,/);
    await findText('North Gate');
    app.guard.zoneIds = [SOUTH_GATE.id];

    await pressControl(/^North Gate,/);
    await app.waitUntilIdle();

    expect(screen.getByText(NORTH_GATE_REMOVED)).toBeOnTheScreen();
    expect(screen.queryByText('North Gate')).toBeNull();
  });

  it('for a scan and then the zone list, goes on to the Event picker', async () => {
    const app = await launchApp();
    app.guard.zoneIds = [];

    await app.scan(app.api.addPass().token);

    expect(await findText('You are no longer assigned to that event.')).toBeOnTheScreen();
    expect(await findText('No events assigned to you.')).toBeOnTheScreen();
  });

  it("for another event's zone list, keeps the current shift", async () => {
    const app = await launchApp();
    assignSecondEvent(app);
    await pressControl('Change location');
    await pressControl('Change event');
    await findText('River Fair');
    app.guard.zoneIds = [NORTH_GATE.id];
    await pressControl(/^River Fair,/);
    await findText('You are no longer assigned to that event.');

    await pressControl('Back');

    expect(await findHeading(NORTH_GATE.name)).toBeOnTheScreen();
  });
});
