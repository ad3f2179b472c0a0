import { screen } from '@testing-library/react-native';

import { getTotalsLabel } from '../support/actions';
import { launchApp } from '../support/renderApp';
import { setAppState } from '../support/system';
import { advanceTime, waitUntil } from '../support/waiting';

/** The answer arrives while the phone is locked. */
async function lockPhoneDuringVerification() {
  const app = await launchApp();
  const { token } = app.api.addPass();
  app.api.failNext('/verify', { delayMs: 1000 });
  await app.showFrame(token);
  await waitUntil(() => expect(getTotalsLabel()).toBe('1 allowed, 0 denied'));

  await setAppState('background');
  await advanceTime(1000);
  await app.waitUntilIdle();
  await setAppState('active');
  return { app, token };
}

describe('a verification that the guard leaves the app during', () => {
  it('opens no Result', async () => {
    await lockPhoneDuringVerification();

    expect(screen.queryByText('ALLOW')).toBeNull();
  });

  it('asks the guard to scan again', async () => {
    await lockPhoneDuringVerification();

    expect(screen.getByText('Scan again')).toBeOnTheScreen();
  });

  it('shows its verdict on the rescan', async () => {
    const { app, token } = await lockPhoneDuringVerification();

    await app.scan(token);

    expect(screen.getByText('ALLOW')).toBeOnTheScreen();
  });

  it('counts once with the rescan', async () => {
    const { app, token } = await lockPhoneDuringVerification();

    await app.scan(token);

    expect(getTotalsLabel()).toBe('1 allowed, 0 denied');
  });
});
