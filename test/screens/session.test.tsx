import { screen } from '@testing-library/react-native';

import {
  getRowLabels,
  getTotalsLabel,
  openMyChecks,
  pressControl,
  queuePendingCheck,
  signInWithCode,
  startShift,
  submitCredentials,
} from '../support/actions';
import { hashToken, NORTH_GATE } from '../support/builders';
import { MINUTE_MS } from '../support/clock';
import { SESSION_DURATION_MS } from '../support/fakeApi/auth';
import { launchApp, renderApp, type App } from '../support/renderApp';
import { createScenario } from '../support/scenario';
import { advanceTime, findHeading, findText, waitUntil } from '../support/waiting';

const SESSION_ENDED = 'Your session has ended. Sign in again.';

async function skipTime(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
  await advanceTime(1000);
}

describe('after a restart', () => {
  it('returns to the open shift with its totals, also offline', async () => {
    const app = await launchApp();
    await app.scan(app.api.addPass().token);
    await app.setOnline(false);

    await app.restart();

    expect(screen.getByRole('heading', { name: NORTH_GATE.name })).toBeOnTheScreen();
    expect(getTotalsLabel()).toBe('1 allowed, 0 denied');
  });

  it('shows the Event picker when no shift was open', async () => {
    await launchApp({ stage: 'signedIn' });

    expect(screen.getByRole('heading', { name: 'Your events' })).toBeOnTheScreen();
  });

  it('shows Sign-in when the session expired meanwhile', async () => {
    const scenario = await createScenario();
    jest.setSystemTime(Date.now() + SESSION_DURATION_MS);

    await renderApp(scenario);

    expect(screen.getByText(SESSION_ENDED)).toBeOnTheScreen();
  });
});

describe('the app returns to Sign-in', () => {
  it('when the token expires, without a request', async () => {
    const app = await launchApp();
    await app.setOnline(false);

    await skipTime(SESSION_DURATION_MS - MINUTE_MS);
    expect(screen.queryByText(SESSION_ENDED)).toBeNull();
    await skipTime(MINUTE_MS);
    expect(await findText(SESSION_ENDED)).toBeOnTheScreen();
  });

  it('on a 401', async () => {
    const app = await launchApp();
    app.api.state.sessionsByToken.clear();

    await app.scan(app.api.addPass().token);

    expect(screen.getByText(SESSION_ENDED)).toBeOnTheScreen();
  });

  it('when the socket is refused as unauthenticated', async () => {
    const { api } = await launchApp();

    api.state.sessionsByToken.clear();
    api.realtime.disconnectSockets();

    await waitUntil(() => expect(screen.getByText(SESSION_ENDED)).toBeOnTheScreen(), {
      stepMs: 100,
    });
  });
});

describe('when the session ends with a check pending', () => {
  async function endSessionWithPendingCheck() {
    const app = await launchApp();
    await app.scan(app.api.addPass({ attendeeName: 'Confirmed Attendee' }).token);
    await pressControl('Next scan');
    app.api.state.sessionsByToken.clear();
    await app.scan(app.api.addPass({ attendeeName: 'Pending Attendee' }).token);
    return app;
  }

  async function signInAnotherGuard(app: App) {
    await signInWithCode(app, app.api.addGuard());
    await startShift(app, NORTH_GATE.name);
  }

  it('shows another guard nothing of the first', async () => {
    const app = await endSessionWithPendingCheck();
    await signInAnotherGuard(app);

    await openMyChecks(app);

    expect(getRowLabels()).toEqual([]);
  });

  it("does not send the check in another guard's session", async () => {
    const app = await endSessionWithPendingCheck();
    const requestCount = app.api.getRequests('/verify').length;

    await signInAnotherGuard(app);
    await advanceTime(30_000);
    await app.waitUntilIdle();

    expect(app.api.getRequests('/verify')).toHaveLength(requestCount);
  });

  it('sends the check when its guard returns after another guard signed out', async () => {
    const app = await endSessionWithPendingCheck();
    await signInAnotherGuard(app);
    await signOut(app);

    await submitCredentials(app.guard);

    await waitUntil(() =>
      expect(app.api.getChecks()).toMatchObject([
        { attendeeName: 'Confirmed Attendee' },
        { attendeeName: 'Pending Attendee' },
      ]),
    );
  });

  it('starts the returning guard at the Event picker', async () => {
    const app = await endSessionWithPendingCheck();

    await submitCredentials(app.guard);

    expect(await findHeading('Your events')).toBeOnTheScreen();
  });
});

async function requestSignOut() {
  await pressControl('Settings');
  await pressControl('Sign out');
  await waitUntil(() => screen.getByRole('button', { name: 'Stay signed in' }));
}

async function signOut(app: App) {
  await requestSignOut();
  await pressControl(/^Sign out/);
  await findHeading('Gatepost');
  await app.waitUntilIdle();
}

describe('sign-out', () => {
  it('ends the session on the server', async () => {
    const app = await launchApp();

    await signOut(app);

    await waitUntil(() => expect(app.api.state.sessionsByToken.size).toBe(0));
  });

  it('closes the socket', async () => {
    const app = await launchApp();

    await signOut(app);

    await waitUntil(() => expect(app.api.realtime.getSocketCount()).toBe(0));
  });

  it('removes the session, the shift and the history from the phone', async () => {
    const app = await launchApp();
    await app.scan(app.api.addPass().token);
    await pressControl('Next scan');

    await signOut(app);

    const storedText = app.device.storage.getStoredText();
    for (const text of ['sessionToken', app.guard.user.displayName, 'North Gate', 'Amara Diallo']) {
      expect(storedText).not.toContain(text);
    }
  });

  it('keeps the device trusted', async () => {
    const app = await launchApp();
    await signOut(app);

    await submitCredentials(app.guard);

    expect(await findHeading('Your events')).toBeOnTheScreen();
  });

  it('sends a pending check before it asks for confirmation', async () => {
    const app = await launchApp();
    app.api.failNext('/verify', 'dropRequest');
    await queuePendingCheck(app);

    await requestSignOut();

    expect(app.api.getChecks()).toHaveLength(1);
    expect(screen.getByText('Sign out?')).toBeOnTheScreen();
  });
});

describe('sign-out with a check that cannot be sent', () => {
  async function launchOfflineWithPendingCheck() {
    const app = await launchApp();
    await app.setOnline(false);
    await queuePendingCheck(app, 'GATE_0042');
    return app;
  }

  it('warns that the check will be deleted', async () => {
    await launchOfflineWithPendingCheck();

    await requestSignOut();

    expect(screen.getByText('1 check is not sent yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign out and delete' })).toBeOnTheScreen();
  });

  it('keeps the check when the guard stays signed in', async () => {
    const app = await launchOfflineWithPendingCheck();
    await requestSignOut();

    await pressControl('Stay signed in');
    await app.setOnline(true);

    expect(app.api.getChecks()).toHaveLength(1);
  });

  it('deletes the check when the guard confirms', async () => {
    const app = await launchOfflineWithPendingCheck();

    await signOut(app);

    expect(app.device.storage.getStoredText()).not.toContain(hashToken('GATE_0042'));
  });
});
