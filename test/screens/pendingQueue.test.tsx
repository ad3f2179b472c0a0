import { screen } from '@testing-library/react-native';

import { chooseZone, getTotalsLabel, pressControl, queuePendingCheck } from '../support/actions';
import { hashToken, NORTH_GATE, SOUTH_GATE } from '../support/builders';
import { launchApp, type App } from '../support/renderApp';
import { setAppState } from '../support/system';
import { advanceTime, findText, waitUntil } from '../support/waiting';

async function launchWithPendingCheck() {
  const app = await launchApp();
  app.api.failAlways('/verify', 'dropRequest');
  await queuePendingCheck(app);
  return app;
}

/** Lets `/verify` answer again, and waits for the longest backoff. */
async function restoreVerification(app: App) {
  app.api.clearFaults();
  await advanceTime(30_000);
  await app.waitUntilIdle();
}

describe('the Scanner', () => {
  it('shows the number of checks that are being sent', async () => {
    const app = await launchWithPendingCheck();

    await queuePendingCheck(app);

    expect(screen.getByText('2 checks sending…')).toBeOnTheScreen();
  });

  it('shows the number of checks that wait for a connection', async () => {
    const app = await launchWithPendingCheck();

    await app.setOnline(false);

    expect(screen.getByText('No connection · 1 check waiting')).toBeOnTheScreen();
  });

  it('removes the number once the checks are confirmed', async () => {
    const app = await launchWithPendingCheck();

    await restoreVerification(app);

    expect(screen.queryByText(/sending…/)).toBeNull();
  });
});

describe('a pending check is resent', () => {
  it('when the network returns', async () => {
    const app = await launchWithPendingCheck();
    await app.setOnline(false);
    app.api.clearFaults();

    await app.setOnline(true);

    expect(getTotalsLabel()).toBe('1 allowed, 0 denied');
  });

  it('when the app returns to the foreground', async () => {
    const app = await launchWithPendingCheck();
    await setAppState('background');
    app.api.clearFaults();

    await setAppState('active');
    await app.waitUntilIdle();

    expect(getTotalsLabel()).toBe('1 allowed, 0 denied');
  });

  it('on a timer, also after earlier resends got no answer', async () => {
    const app = await launchWithPendingCheck();
    for (const delayMs of [2000, 4000]) {
      await advanceTime(delayMs);
      await app.waitUntilIdle();
    }
    expect(app.api.getRequests('/verify')).toHaveLength(3);

    await restoreVerification(app);

    expect(getTotalsLabel()).toBe('1 allowed, 0 denied');
  });

  it('without opening a Result', async () => {
    const app = await launchWithPendingCheck();

    await restoreVerification(app);

    expect(screen.queryByText('ALLOW')).toBeNull();
  });
});

describe('when the app is killed while a check is in flight', () => {
  async function killDuringRequest() {
    const app = await launchApp();
    const { token } = app.api.addPass();
    app.api.failNext('/verify', { delayMs: 3000 });
    await app.showFrame(token);
    await waitUntil(() => expect(app.api.getChecks()).toHaveLength(1));
    await app.restart();
    return { app, token };
  }

  it('resends the check by its hash after the restart', async () => {
    const { app, token } = await killDuringRequest();

    const [firstRequest, resentRequest] = app.api.state.verifyRequests;
    expect(resentRequest).toEqual({ ...firstRequest, tokenHash: hashToken(token) });
  });

  it('counts one check', async () => {
    const { app } = await killDuringRequest();

    expect(app.api.getChecks()).toHaveLength(1);
    expect(getTotalsLabel()).toBe('1 allowed, 0 denied');
  });

  it('treats a rescan of the pass as the same check', async () => {
    const { app, token } = await killDuringRequest();

    await app.scan(token);

    expect(screen.getByText('ALLOW')).toBeOnTheScreen();
    expect(app.api.getChecks()).toHaveLength(1);
  });
});

it("leaves another person's Result unchanged when an old check confirms", async () => {
  const app = await launchWithPendingCheck();
  app.api.clearFaults();
  await app.scan(app.api.addPass({ attendeeName: 'Li Wei', status: 'revoked' }).token);

  await restoreVerification(app);

  expect(getTotalsLabel()).toBe('1 allowed, 1 denied');
  expect(screen.getByText('DENY')).toBeOnTheScreen();
  expect(screen.getByText('Li Wei')).toBeOnTheScreen();
});

describe('after Change location with a check pending', () => {
  async function changeLocationAndResend() {
    const app = await launchWithPendingCheck();
    const previousShift = app.api.getOpenShift();
    await pressControl('Change location');
    await chooseZone(app, SOUTH_GATE.name);
    await restoreVerification(app);
    return previousShift;
  }

  it('keeps the new shift at 0/0', async () => {
    await changeLocationAndResend();

    expect(getTotalsLabel()).toBe('0 allowed, 0 denied');
  });

  it('counts the check in the previous shift', async () => {
    const previousShift = await changeLocationAndResend();

    expect(previousShift).toMatchObject({ zoneId: NORTH_GATE.id, allowCount: 1 });
  });
});

describe('of three pending checks, the first from an earlier zone gets a 403', () => {
  async function resendThreeChecks() {
    const app = await launchWithPendingCheck();
    await pressControl('Change location');
    await chooseZone(app, SOUTH_GATE.name);
    await queuePendingCheck(app);
    await queuePendingCheck(app);
    app.guard.zoneIds = [SOUTH_GATE.id];
    await restoreVerification(app);
    return app;
  }

  it('confirms the other two', async () => {
    await resendThreeChecks();

    expect(getTotalsLabel()).toBe('2 allowed, 0 denied');
  });

  it('keeps the guard on the Scanner', async () => {
    await resendThreeChecks();

    expect(screen.getByText('Point at the pass QR code')).toBeOnTheScreen();
  });

  it('tells the guard about the refused check', async () => {
    await resendThreeChecks();

    expect(await findText('1 check could not be confirmed.')).toBeOnTheScreen();
  });
});

it('reports a refused check only after the open Result has closed', async () => {
  const app = await launchWithPendingCheck();
  app.api.clearFaults();
  await app.scan(app.api.addPass({ status: 'revoked' }).token);
  app.api.failNext('/verify', { refusal: 'CHECK_CONFLICT' });
  await advanceTime(2000);
  await app.waitUntilIdle();
  expect(screen.queryByText(/refused/)).toBeNull();

  await pressControl('Next scan');

  expect(await findText('1 check could not be confirmed.')).toBeOnTheScreen();
});
