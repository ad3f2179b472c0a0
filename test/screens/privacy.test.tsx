import { fireEvent, screen } from '@testing-library/react-native';

import { enterToken, openMyChecks, pressControl, queuePendingCheck } from '../support/actions';
import { hashToken } from '../support/builders';
import { PHOTO_URL } from '../support/fakeApi/checks';
import { launchApp, mountApp } from '../support/renderApp';
import { createScenario } from '../support/scenario';
import { setAppState } from '../support/system';
import { advanceTime, findHeading, waitUntil } from '../support/waiting';

const queryPhoto = () => screen.queryByLabelText('Attendee photo', { includeHiddenElements: true });
const queryAnyText = () => screen.queryAllByText(/./, { includeHiddenElements: true });

describe('Acceptance check 8: capture protection', () => {
  it('is on before any screen shows', async () => {
    const scenario = await createScenario();
    let finishEnabling = () => {};
    scenario.device.adapters.captureProtection.enable.mockReturnValue(
      new Promise((resolve) => (finishEnabling = resolve)),
    );

    mountApp(scenario);
    await advanceTime(1000);
    expect(queryAnyText()).toEqual([]);
    finishEnabling();
    expect(await findHeading('North Gate')).toBeOnTheScreen();
  });

  it('is retried while the app has no window', async () => {
    const scenario = await createScenario();
    const { enable } = scenario.device.adapters.captureProtection;
    enable.mockRejectedValueOnce(new Error('No key window'));

    mountApp(scenario);
    await waitUntil(() => screen.getByText('North Gate'), { stepMs: 100 });

    expect(enable).toHaveBeenCalledTimes(2);
  });

  it('keeps all data off the screen when it cannot be turned on', async () => {
    const scenario = await createScenario();
    scenario.device.adapters.captureProtection.enable.mockRejectedValue(new Error('No key window'));

    mountApp(scenario);
    await waitUntil(() => screen.getByText('Gatepost stopped working'), { stepMs: 250 });

    expect(screen.queryByText('North Gate')).toBeNull();
    expect(scenario.consoleOutput.takeMessages().join()).toContain('No key window');
  });

  it('is applied again on each return to the foreground', async () => {
    const { device } = await launchApp();
    await setAppState('background');
    device.adapters.captureProtection.enable.mockClear();

    await setAppState('active');

    expect(device.adapters.captureProtection.enable).toHaveBeenCalledTimes(1);
  });
});

describe('Acceptance check 8: the photo', () => {
  it('is not cached', async () => {
    const app = await launchApp();

    await app.scan(app.api.addPass().token);

    expect(queryPhoto()).toHaveProp('cachePolicy', 'none');
  });

  it('unmounts with the Result', async () => {
    const app = await launchApp();
    await app.scan(app.api.addPass().token);
    expect(queryPhoto()).not.toBeNull();

    await pressControl('Next scan');

    expect(queryPhoto()).toBeNull();
  });
});

describe('after a shift with a scanned, a typed and a pending pass', () => {
  async function workShift() {
    const app = await launchApp();
    const scannedToken = app.api.addPass().token;
    const typedToken = app.api.addPass().token;
    const pendingToken = app.api.addPass().token;
    const tokens = [scannedToken, typedToken, pendingToken];

    await app.scan(scannedToken);
    fireEvent(screen.getByLabelText('Attendee photo'), 'load', { nativeEvent: {} });
    await pressControl('Next scan');
    await enterToken(app, typedToken);
    await pressControl('Next scan');
    app.api.failAlways('/verify', 'dropResponse');
    await queuePendingCheck(app, pendingToken);
    await openMyChecks(app);
    return { app, tokens, writtenText: app.device.storage.getWrittenText() };
  }

  it('Acceptance check 8: storage has received the hash of each token, never the token', async () => {
    const { tokens, writtenText } = await workShift();

    for (const token of tokens) {
      expect(writtenText).toContain(hashToken(token));
      expect(writtenText).not.toContain(token);
    }
  });

  it('Acceptance check 8: storage has received no image data and no photo URL', async () => {
    const { writtenText } = await workShift();

    expect(writtenText).not.toContain(PHOTO_URL);
    expect(writtenText).not.toMatch(/photo|data:image|base64|https?:/i);
  });

  it('no request has carried a token', async () => {
    const { app, tokens } = await workShift();

    const requestText = JSON.stringify(app.api.state.verifyRequests);
    for (const token of tokens) expect(requestText).not.toContain(token);
  });
});

it('puts a typed token in no route parameter', async () => {
  const app = await launchApp();

  await enterToken(app, 'GATE_0042');

  expect(JSON.stringify(app.getRouterState())).not.toContain('GATE_0042');
});

it('never stores the password', async () => {
  const { device, guard } = await createScenario();

  expect(device.storage.getWrittenText()).not.toContain(guard.password);
});

it('keeps the session and trust tokens out of the key-value storage', async () => {
  const { api, device } = await createScenario();

  const keyValueText = [...device.storage.keyValueItems.values()].join();
  for (const token of [
    ...api.state.sessionsByToken.keys(),
    ...api.state.trustedLoginsByToken.keys(),
  ]) {
    expect(keyValueText).not.toContain(token);
  }
});
