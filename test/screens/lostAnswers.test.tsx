import { fireEvent, screen } from '@testing-library/react-native';

import { CANNOT_VERIFY, getTotalsLabel, pressControl, queuePendingCheck } from '../support/actions';
import { MINUTE_MS } from '../support/clock';
import { BAD_GATEWAY, CAPTIVE_PORTAL, type Fault } from '../support/fakeApi/faults';
import { launchApp, type App } from '../support/renderApp';
import { advanceTime, findText, waitUntil } from '../support/waiting';

function expectOneAllowedCheck(app: App) {
  expect(app.api.getChecks()).toHaveLength(1);
  expect(getTotalsLabel()).toBe('1 allowed, 0 denied');
}

async function scanWithFault(fault: Fault) {
  const app = await launchApp();
  const pass = app.api.addPass();
  app.api.failNext('/verify', fault);
  await app.scan(pass.token);
  return { app, pass };
}

describe.each<[string, (app: App) => void]>([
  ['HTTP 200 with an HTML body', ({ api }) => api.failNext('/verify', CAPTIVE_PORTAL)],
  ['a 502', ({ api }) => api.failNext('/verify', BAD_GATEWAY)],
  ['a refused connection', ({ api }) => api.stop()],
])('after %s', (_description, injectFault) => {
  async function scanPass() {
    const app = await launchApp();
    injectFault(app);
    await app.scan(app.api.addPass().token);
  }

  it('shows the grey screen without raw error text', async () => {
    await scanPass();

    expect(screen.getByText(CANNOT_VERIFY)).toBeOnTheScreen();
    expect(screen.queryByText(/html|502|ECONN|error|status|\/verify/i)).toBeNull();
  });

  it('counts nothing', async () => {
    await scanPass();

    expect(getTotalsLabel()).toBe('0 allowed, 0 denied');
  });
});

describe.each(['dropRequest', 'dropResponse'] as const)('Retry after %s', (fault) => {
  it('shows the verdict', async () => {
    await scanWithFault(fault);

    await pressControl('Retry');

    expect(await findText('ALLOW')).toBeOnTheScreen();
  });

  it('counts one check', async () => {
    const { app } = await scanWithFault(fault);

    await pressControl('Retry');
    await app.waitUntilIdle();

    expectOneAllowedCheck(app);
  });
});

describe('a response that is delayed by 5 s', () => {
  async function scanWithDelay() {
    const app = await launchApp();
    app.api.failAlways('/verify', { delayMs: 5000 });
    await app.showFrame(app.api.addPass().token);
    await waitUntil(() => expect(app.api.getChecks()).toHaveLength(1));
    return app;
  }

  it('shows the grey screen after 4 s', async () => {
    await scanWithDelay();

    await advanceTime(3000);
    expect(screen.getByText('Checking pass…')).toBeOnTheScreen();
    await advanceTime(1000);
    expect(await findText(CANNOT_VERIFY)).toBeOnTheScreen();
  });

  it('counts one check when Retry is tapped three times', async () => {
    const app = await scanWithDelay();

    for (let tapCount = 0; tapCount < 3; tapCount += 1) {
      await advanceTime(4000);
      const requestCount = app.api.state.verifyRequests.length;
      await pressControl('Retry');
      await waitUntil(() => expect(app.api.state.verifyRequests[requestCount]).toBeDefined());
    }

    expectOneAllowedCheck(app);
  });
});

it('sends one request for three quick taps on Retry', async () => {
  const { app } = await scanWithFault('dropRequest');
  const retryButton = screen.getByRole('button', { name: 'Retry' });

  for (let tapCount = 0; tapCount < 3; tapCount += 1) fireEvent.press(retryButton);
  await app.waitUntilIdle();

  expect(app.api.state.verifyRequests).toHaveLength(1);
});

it('says "Retrying…" while the retry is in flight', async () => {
  const { app } = await scanWithFault('dropRequest');
  app.api.failNext('/verify', { delayMs: 1000 });

  await pressControl('Retry');

  expect(screen.getByRole('button', { name: 'Retrying…' })).toBeBusy();
});

it('opens no Result for a retry that the guard has left', async () => {
  const { app } = await scanWithFault('dropRequest');
  app.api.failNext('/verify', { delayMs: 1000 });
  await pressControl('Retry');
  await waitUntil(() => expect(app.api.getChecks()).toHaveLength(1));
  await pressControl('Back to scanner');

  await advanceTime(1000);
  await app.waitUntilIdle();

  expect(screen.queryByText('ALLOW')).toBeNull();
});

it('keeps the grey screen when the check is confirmed in the background', async () => {
  const { app } = await scanWithFault('dropRequest');

  await advanceTime(2000);
  await app.waitUntilIdle();

  expect(app.api.getChecks()).toHaveLength(1);
  expect(screen.getByText(CANNOT_VERIFY)).toBeOnTheScreen();
});

describe('a pass that is scanned offline and again when the network returns', () => {
  async function rescanAfterReconnect() {
    const app = await launchApp();
    const { token } = app.api.addPass();
    await app.setOnline(false);
    await queuePendingCheck(app, token);
    await advanceTime(5000);
    await app.setOnline(true);
    await app.scan(token);
    return app;
  }

  it('counts once', async () => {
    expectOneAllowedCheck(await rescanAfterReconnect());
  });

  it('shows ALLOW without the repeat-entry notice', async () => {
    await rescanAfterReconnect();

    expect(screen.getByText('ALLOW')).toBeOnTheScreen();
    expect(screen.queryByText('Already allowed here')).toBeNull();
  });
});

it('counts once a pass that is rescanned while its check is still pending', async () => {
  const app = await launchApp();
  const { token } = app.api.addPass();
  app.api.failAlways('/verify', 'dropResponse');
  await queuePendingCheck(app, token);
  await advanceTime(2500);
  await app.waitUntilIdle();
  app.api.clearFaults();

  await app.scan(token);

  expectOneAllowedCheck(app);
});

describe('Retry 10 minutes after the lost ALLOW of a pass that is now revoked', () => {
  async function retryLate() {
    const { app, pass } = await scanWithFault('dropResponse');
    pass.status = 'revoked';
    jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
    await pressControl('Retry');
    await app.waitUntilIdle();
    return { app, pass };
  }

  it('counts one check', async () => {
    const { app } = await retryLate();

    expectOneAllowedCheck(app);
  });

  it('asks the guard to scan again instead of showing ALLOW', async () => {
    await retryLate();

    expect(screen.getByText('Scan again')).toBeOnTheScreen();
    expect(screen.queryByText('ALLOW')).toBeNull();
  });

  it('denies the pass when it is scanned again at once', async () => {
    const { app, pass } = await retryLate();

    await app.scan(pass.token);

    expect(screen.getByText('Pass revoked')).toBeOnTheScreen();
  });
});
