import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { describeOn } from '../device/describeOn';
import { CANNOT_VERIFY, pressControl, signInWithCode } from '../support/actions';
import { launchApp, mountApp, renderApp } from '../support/renderApp';
import { createScenario } from '../support/scenario';
import { pressAndroidBack } from '../support/system';
import { findHeading } from '../support/waiting';

describe('a deep link', () => {
  it.each(['/', '/events', '/zones', '/manual-entry', '/checks', '/settings', '/code'])(
    'to %s shows Sign-in without a session',
    async (path) => {
      await renderApp(await createScenario({ stage: 'newInstall' }), path);

      expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    },
  );

  it.each(['/zones', '/manual-entry', '/checks', '/sign-in'])(
    'to %s shows the Event picker without a shift',
    async (path) => {
      await renderApp(await createScenario({ stage: 'signedIn' }), path);

      expect(await findHeading('Your events')).toBeOnTheScreen();
    },
  );

  it('to My checks has the Scanner behind it', async () => {
    await renderApp(await createScenario(), '/checks');
    await findHeading('My checks');

    await pressControl('Back');

    expect(await findHeading('North Gate')).toBeOnTheScreen();
  });

  it('does not cover a verdict', async () => {
    const app = await launchApp();
    await app.scan('NO_SUCH_PASS');

    await act(async () => router.navigate('/settings'));

    expect(await findHeading('DENY')).toBeOnTheScreen();
  });

  it.each([
    ['newInstall', 'Gatepost'],
    ['onShift', 'North Gate'],
  ] as const)('that is unknown at stage %s continues to "%s"', async (stage, expectedHeading) => {
    mountApp(await createScenario({ stage }), '/no-such-screen');
    await findHeading('This link does not work');

    await pressControl('Continue');

    expect(await findHeading(expectedHeading)).toBeOnTheScreen();
  });
});

describeOn('android', () => {
  describe('the back button', () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    beforeEach(() => exitApp.mockClear());

    it('closes an ALLOW', async () => {
      const app = await launchApp();
      await app.scan(app.api.addPass().token);

      await pressAndroidBack();

      expect(screen.queryByText('ALLOW')).toBeNull();
      expect(exitApp).not.toHaveBeenCalled();
    });

    it('does nothing on a DENY', async () => {
      const app = await launchApp();
      await app.scan('NO_SUCH_PASS');

      await pressAndroidBack();

      expect(screen.getByText('DENY')).toBeOnTheScreen();
      expect(exitApp).not.toHaveBeenCalled();
    });

    it('does not leave the app during a verification', async () => {
      const app = await launchApp();
      app.api.failNext('/verify', { delayMs: 1000 });
      await app.showFrame(app.api.addPass().token);

      await pressAndroidBack();

      expect(exitApp).not.toHaveBeenCalled();
    });

    it('stays on the Zone picker while a shift opens', async () => {
      const app = await launchApp();
      app.api.failNext('/shifts', { delayMs: 3000 });
      await pressControl('Change location');
      await pressControl(/^South Gate,/);

      await pressAndroidBack();

      expect(screen.getByRole('heading', { name: 'Your zone' })).toBeOnTheScreen();
    });

    it('closes the grey screen', async () => {
      const app = await launchApp();
      await app.setOnline(false);
      await app.scan(app.api.addPass().token);

      await pressAndroidBack();

      expect(screen.queryByText(CANNOT_VERIFY)).toBeNull();
    });

    it('closes a sheet and stays on its screen', async () => {
      await launchApp();
      await pressControl('Settings');
      await pressControl('Theme, System');

      await pressAndroidBack();

      expect(screen.queryByRole('radio', { name: 'Dark' })).toBeNull();
      expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    });

    it('leaves the app instead of returning to Sign-in', async () => {
      const app = await launchApp({ stage: 'newInstall' });
      await signInWithCode(app, app.guard);

      await pressAndroidBack();

      expect(screen.getByRole('heading', { name: 'Your events' })).toBeOnTheScreen();
      expect(exitApp).toHaveBeenCalledTimes(1);
    });
  });
});
