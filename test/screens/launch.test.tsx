import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { getTotalsLabel, pressControl, queuePendingCheck } from '../support/actions';
import { launchApp, mountApp, renderApp } from '../support/renderApp';
import { createScenario } from '../support/scenario';
import { setAppState } from '../support/system';
import { advanceTime, findHeading, waitUntil } from '../support/waiting';

jest.mock('expo-splash-screen');

const UNREADABLE_RECORD_WARNING = /^Reading a stored record failed/;

beforeEach(() => jest.mocked(hideSplashScreen).mockClear());

describe('the splash screen', () => {
  it('stays, with no Sign-in behind it, until the stored session is read', async () => {
    const scenario = await createScenario();
    const { adapters, storage } = scenario.device;
    let finishOpening = () => {};
    adapters.openStorage.mockReturnValue(
      new Promise((resolve) => (finishOpening = () => resolve(storage.openStorage()))),
    );

    mountApp(scenario);
    await advanceTime(1000);
    expect(hideSplashScreen).not.toHaveBeenCalled();
    expect(screen.queryByText('Sign in')).toBeNull();

    finishOpening();
    await findHeading('North Gate');
    expect(hideSplashScreen).toHaveBeenCalled();
  });
});

describe('stored data', () => {
  it('carries a format version in every record', async () => {
    const app = await launchApp({ preferences: { theme: 'dark' } });
    await app.scan(app.api.addPass().token);

    const { secureItems, keyValueItems } = app.device.storage;
    for (const text of [...secureItems.values(), ...keyValueItems.values()]) {
      expect(JSON.parse(text)).toMatchObject({ version: 1 });
    }
  });

  it.each([
    ['is not JSON', '\u0000{"vers'],
    ['has an unknown format version', '{"version":2,"data":"text"}'],
    ['has the wrong shape', '{"version":1,"data":{"id":7}}'],
    ['is text of the wrong kind', '{"version":1,"data":"text"}'],
  ])('that %s starts the app at Sign-in', async (_description, corruptText) => {
    const scenario = await createScenario({ preferences: { theme: 'dark' } });
    const { secureItems, keyValueItems } = scenario.device.storage;
    for (const items of [secureItems, keyValueItems]) {
      for (const key of items.keys()) items.set(key, corruptText);
    }

    await renderApp(scenario);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    for (const message of scenario.consoleOutput.takeMessages()) {
      expect(message).toMatch(UNREADABLE_RECORD_WARNING);
    }
  });

  it('whose session token is not a JWT starts the app at Sign-in', async () => {
    const scenario = await createScenario();
    scenario.device.storage.secureItems.set('sessionToken', '{"version":1,"data":"text"}');

    await renderApp(scenario);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(scenario.consoleOutput.takeMessages()).toEqual([
      expect.stringMatching(UNREADABLE_RECORD_WARNING),
    ]);
  });

  it('whose queue is corrupt keeps the shift', async () => {
    const scenario = await createScenario();
    scenario.device.storage.keyValueItems.set(`queue/${scenario.guard.user.id}`, '[');

    await renderApp(scenario);

    expect(screen.getByRole('heading', { name: 'North Gate' })).toBeOnTheScreen();
    expect(scenario.consoleOutput.takeMessages()).toEqual([
      expect.stringMatching(UNREADABLE_RECORD_WARNING),
    ]);
  });
});

describe('the crash screen', () => {
  it('replaces the splash screen when the launch fails', async () => {
    const scenario = await createScenario();
    scenario.device.adapters.openStorage.mockRejectedValue(new Error('Keychain is locked'));

    mountApp(scenario);

    expect(await findHeading('Gatepost stopped working')).toBeOnTheScreen();
    expect(hideSplashScreen).toHaveBeenCalled();
    expect(scenario.consoleOutput.takeMessages().join()).toContain('Keychain is locked');
  });

  it('returns on Restart to the shift, and sends its pending check', async () => {
    const app = await launchApp();
    const { enable } = app.device.adapters.captureProtection;
    app.api.failAlways('/verify', 'dropRequest');
    await queuePendingCheck(app);
    enable.mockRejectedValue(new Error('No key window'));
    await setAppState('active');
    await waitUntil(() => screen.getByText('Gatepost stopped working'), { stepMs: 250 });
    expect(app.consoleOutput.takeMessages().join()).toContain('No key window');
    enable.mockResolvedValue();
    app.api.clearFaults();

    await pressControl('Restart');

    await waitUntil(() => expect(getTotalsLabel()).toBe('1 allowed, 0 denied'));
  });
});
