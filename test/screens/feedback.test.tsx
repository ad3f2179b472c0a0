import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/actions';
import { SESSION_DURATION_MS } from '../support/fakeApi/auth';
import { launchApp } from '../support/renderApp';
import { setAppState } from '../support/system';
import { advanceTime, findText } from '../support/waiting';

describe('haptics and sound', () => {
  it('are one pulse and the allow tone for ALLOW', async () => {
    const app = await launchApp();

    await app.scan(app.api.addPass().token);

    expect(app.device).toMatchObject({ pulseCounts: [1], tones: ['allow'] });
  });

  it('are three pulses and the deny tone for DENY', async () => {
    const app = await launchApp();

    await app.scan('NO_SUCH_PASS');

    expect(app.device).toMatchObject({ pulseCounts: [3], tones: ['deny'] });
  });

  it('are two pulses and the error tone for no answer', async () => {
    const app = await launchApp();
    await app.setOnline(false);

    await app.scan(app.api.addPass().token);

    expect(app.device).toMatchObject({ pulseCounts: [2], tones: ['error'] });
  });

  it('are only the pulses when Sounds is switched off', async () => {
    const app = await launchApp();
    await pressControl('Settings');
    await pressControl('Sounds', 'switch');
    await pressControl('Back');

    await app.scan(app.api.addPass().token);

    expect(app.device).toMatchObject({ pulseCounts: [1], tones: [] });
  });

  it('are not played for a check that confirms in the background', async () => {
    const app = await launchApp();
    await app.setOnline(false);
    await app.scan(app.api.addPass().token);

    await app.setOnline(true);

    expect(app.api.getChecks()).toHaveLength(1);
    expect(app.device.tones).not.toContain('allow');
  });

  it('do not prevent the verdict when the tone fails', async () => {
    const app = await launchApp();
    app.device.adapters.sound.playTone.mockRejectedValue(new Error('No audio session'));

    await app.scan(app.api.addPass().token);

    expect(screen.getByText('ALLOW')).toBeOnTheScreen();
    expect(app.consoleOutput.takeMessages()).toEqual([expect.stringContaining('No audio session')]);
  });
});

describe('the brightness', () => {
  async function showDeny() {
    const app = await launchApp();
    await app.scan('NO_SUCH_PASS');
    return app.device.state;
  }

  it('is raised on a Result and restored when it closes', async () => {
    const deviceState = await showDeny();
    expect(deviceState.isBrightnessRaised).toBe(true);

    await pressControl('Next scan');

    expect(deviceState.isBrightnessRaised).toBe(false);
  });

  it('is restored while the app is not in the foreground', async () => {
    const deviceState = await showDeny();

    await setAppState('inactive');
    expect(deviceState.isBrightnessRaised).toBe(false);
    await setAppState('active');
    expect(deviceState.isBrightnessRaised).toBe(true);
  });

  it('is restored when the session expires under a Result', async () => {
    const deviceState = await showDeny();

    jest.setSystemTime(Date.now() + SESSION_DURATION_MS);
    await advanceTime(1000);
    await findText('Your session has ended. Sign in again.');

    expect(deviceState.isBrightnessRaised).toBe(false);
  });
});

it('keeps the screen awake only while the Scanner is focused', async () => {
  const { device } = await launchApp();
  expect(device.state.isKeptAwake).toBe(true);

  await pressControl('Settings');
  expect(device.state.isKeptAwake).toBe(false);
  await pressControl('Back');
  expect(device.state.isKeptAwake).toBe(true);
});
