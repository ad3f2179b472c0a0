import { screen } from '@testing-library/react-native';

import { getRowLabels, openMyChecks, pressControl, signInWithCode } from '../support/actions';
import { HOUR_MS, MINUTE_MS, START_TIME } from '../support/clock';
import { launchApp, type App } from '../support/renderApp';
import { advanceTime } from '../support/waiting';

it("gives a Los Angeles pass's start in that timezone on a phone set to New York", async () => {
  expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe('America/New_York');
  const app = await launchApp({
    eventTimezone: 'America/Los_Angeles',
    time: '2027-06-15T17:59:00-07:00',
  });

  await app.scan(app.api.addPass({ validFrom: '2027-06-16T01:00:00.000Z' }).token);

  expect(screen.getByText('Not valid until 18:00')).toBeOnTheScreen();
  expect(screen.queryByText(/June/)).toBeNull();
});

describe("with the phone's clock 26 hours fast", () => {
  const phoneClockErrorMs = 26 * HOUR_MS;

  it('shows the same verdict', async () => {
    const app = await launchApp({ phoneClockErrorMs });

    await app.scan(app.api.addPass({ validTo: '2027-06-15T13:00:00.000Z' }).token);

    expect(screen.getByText('ALLOW')).toBeOnTheScreen();
  });

  it("dates a scan by the server's clock", async () => {
    const app = await launchApp({ phoneClockErrorMs });

    await app.scan(app.api.addPass().token);

    expect(app.api.getChecks()[0]?.scannedAt).toContain(START_TIME.slice(0, 16));
  });

  it("lists the check under the event's today, also offline", async () => {
    const app = await launchApp({ phoneClockErrorMs });
    await app.scan(app.api.addPass().token);
    await app.setOnline(false);
    await app.restart();

    await openMyChecks(app);

    expect(getRowLabels()).toEqual(['Amara Diallo, ALLOW, North Gate, 14:00']);
  });

  it('stays signed in after signing in', async () => {
    const app = await launchApp({ phoneClockErrorMs, stage: 'newInstall' });
    await signInWithCode(app, app.guard);

    await advanceTime(5000);

    expect(screen.getByRole('heading', { name: 'Your events' })).toBeOnTheScreen();
  });
});

describe("when the event's midnight passes during a shift", () => {
  async function scanBeforeMidnight() {
    const app = await launchApp({ time: '2027-06-15T23:59:00+02:00' });
    await app.scan(app.api.addPass({ attendeeName: 'Li Wei' }).token);
    await pressControl('Next scan');
    return app;
  }

  async function passMidnight(app: App) {
    await advanceTime(2 * MINUTE_MS);
    await app.waitUntilIdle();
  }

  it('starts the open list again', async () => {
    const app = await scanBeforeMidnight();
    await openMyChecks(app);
    expect(getRowLabels()).toHaveLength(1);

    await passMidnight(app);

    expect(screen.getByText('No checks yet today.')).toBeOnTheScreen();
  });

  it('continues the shift totals', async () => {
    const app = await scanBeforeMidnight();
    await passMidnight(app);
    await app.scan(app.api.addPass().token);
    await pressControl('Next scan');

    await openMyChecks(app);

    expect(getRowLabels()).toEqual(['Amara Diallo, ALLOW, North Gate, 00:01']);
    expect(screen.getByLabelText('Allowed this shift: 2')).toBeOnTheScreen();
  });

  it("removes the previous day's checks from the phone", async () => {
    const app = await scanBeforeMidnight();
    expect(app.device.storage.getStoredText()).toContain('Li Wei');

    await passMidnight(app);

    expect(app.device.storage.getStoredText()).not.toContain('Li Wei');
  });
});
