import { screen } from '@testing-library/react-native';

import { fillField, pressControl, signInWithCode, submitCredentials } from '../support/actions';
import { MINUTE_MS } from '../support/clock';
import { launchApp, renderApp } from '../support/renderApp';
import { createScenario } from '../support/scenario';
import { advanceTime, findHeading, findText, waitUntil } from '../support/waiting';

const CODE_FIELD = '6-digit code';

const launchNewInstall = () => launchApp({ stage: 'newInstall' });
const getSignInButton = () => screen.getByRole('button', { name: 'Sign in' });

describe('Sign-in', () => {
  it('asks for both fields when they are empty', async () => {
    await launchNewInstall();

    await pressControl('Sign in');

    expect(await findText('Enter your email')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  });

  it('refuses a malformed email without a request', async () => {
    const { api, guard } = await launchNewInstall();

    await submitCredentials({ ...guard, user: { ...guard.user, email: 'guard.example.com' } });

    expect(await findText('Enter an email like name@example.com')).toBeOnTheScreen();
    expect(api.getRequests('/auth/login')).toEqual([]);
  });

  it('hides the password until the guard shows it', async () => {
    await launchNewInstall();
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressControl('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('marks the button busy while it submits', async () => {
    const { api, guard } = await launchNewInstall();
    api.failNext('/auth/login', { delayMs: 3000 });

    await submitCredentials(guard);

    await waitUntil(() => expect(getSignInButton()).toBeBusy());
  });

  it('says when the credentials are wrong', async () => {
    const { guard } = await launchNewInstall();

    await submitCredentials({ ...guard, password: `${guard.password}x` });

    expect(await findText('Email or password is incorrect')).toBeOnTheScreen();
  });

  it.each([
    ['RATE_LIMITED', 'Too many attempts. Wait a few minutes and try again.'],
    ['MAIL_UNAVAILABLE', 'We could not send your code. Try again in a moment.'],
    ['INTERNAL_ERROR', 'Something went wrong. Try again.'],
  ] as const)('explains %s', async (refusal, expectedMessage) => {
    const { api, guard } = await launchNewInstall();
    api.failNext('/auth/login', { refusal });

    await submitCredentials(guard);

    expect(await findText(expectedMessage)).toBeOnTheScreen();
  });

  it('says "No connection" and disables the button while offline', async () => {
    const app = await launchNewInstall();

    await app.setOnline(false);

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(getSignInButton()).toBeDisabled();
  });

  it('says "No connection" when the server takes more than 4 s', async () => {
    const { api, guard } = await launchNewInstall();
    api.failNext('/auth/login', { delayMs: 5000 });
    await submitCredentials(guard);
    await waitUntil(() => expect(api.getRequests('/auth/login')).toHaveLength(1));

    await advanceTime(4000);

    expect(await findText('No connection')).toBeOnTheScreen();
  });

  it('enables the button again once an unreachable server answers', async () => {
    const scenario = await createScenario({ stage: 'newInstall' });
    scenario.api.setReachable(false);
    const app = await renderApp(scenario);
    expect(getSignInButton()).toBeDisabled();

    app.api.setReachable(true);
    await advanceTime(3000);
    await app.waitUntilIdle();

    expect(getSignInButton()).toBeEnabled();
  });

  it('asks a second guard on a trusted phone for a code', async () => {
    const scenario = await createScenario({ stage: 'signedIn' });
    scenario.api.state.sessionsByToken.clear();
    scenario.api.realtime.setEnabled(false);
    await renderApp(scenario);

    await submitCredentials(scenario.api.addGuard());

    expect(await findHeading('Enter your code')).toBeOnTheScreen();
  });
});

describe('One-time code', () => {
  async function openCodeScreen() {
    const app = await launchNewInstall();
    await submitCredentials(app.guard);
    await findHeading('Enter your code');
    await app.waitUntilIdle();

    async function enterCode(code: string) {
      await fillField(CODE_FIELD, code);
      await app.waitUntilIdle();
    }
    return { ...app, enterCode };
  }

  it('leads to the Event picker after the correct code', async () => {
    const app = await launchNewInstall();

    await signInWithCode(app, app.guard);

    expect(screen.getByText('Harbour Summit')).toBeOnTheScreen();
  });

  it('names the email that the code went to', async () => {
    const { guard } = await openCodeScreen();

    expect(screen.getByText(guard.user.email)).toBeOnTheScreen();
  });

  it('asks the keyboard for digits and code autofill', async () => {
    await openCodeScreen();

    expect(screen.getByLabelText(CODE_FIELD).props).toMatchObject({
      inputMode: 'numeric',
      autoComplete: 'one-time-code',
    });
  });

  it('does not submit five digits', async () => {
    const { api, enterCode } = await openCodeScreen();

    await enterCode(api.getMailedCode().slice(0, 5));

    expect(api.getRequests('/auth/code')).toEqual([]);
  });

  it('accepts a pasted code that has a space', async () => {
    const { api, enterCode } = await openCodeScreen();
    const code = api.getMailedCode();

    await enterCode(`${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await findHeading('Your events')).toBeOnTheScreen();
  });

  it('clears a wrong code and says how many tries are left', async () => {
    const { enterCode } = await openCodeScreen();

    await enterCode('000000');

    expect(screen.getByText('Wrong code. 4 tries left.')).toBeOnTheScreen();
    expect(screen.getByLabelText(CODE_FIELD)).toHaveDisplayValue('');
  });

  it('returns to Sign-in after five wrong codes, and says why', async () => {
    const { enterCode } = await openCodeScreen();

    for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) await enterCode('000000');

    expect(await findText(/^Too many wrong codes/)).toBeOnTheScreen();
    expect(getSignInButton()).toBeOnTheScreen();
  });

  it('leads back to Sign-in when the code has expired', async () => {
    const { api, enterCode } = await openCodeScreen();
    await advanceTime(10 * MINUTE_MS);
    await enterCode(api.getMailedCode());
    expect(screen.getByText(/^This code has expired/)).toBeOnTheScreen();

    await pressControl('Back to sign-in');

    expect(await waitUntil(getSignInButton)).toBeOnTheScreen();
  });

  it('disables Resend for 30 s', async () => {
    await openCodeScreen();

    await advanceTime(29_000);
    expect(screen.getByRole('button', { name: 'Resend code in 0:01' })).toBeDisabled();
    await advanceTime(1000);
    expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
  });

  it('confirms a resent code and starts the cooldown again', async () => {
    await openCodeScreen();
    await advanceTime(30_000);

    await pressControl('Resend code');

    expect(await findText('We sent a new code.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resend code in 0:30' })).toBeDisabled();
  });

  it("follows the server's cooldown when that is longer", async () => {
    const { api } = await openCodeScreen();
    await advanceTime(30_000);
    api.state.clockOffsetMs = -10_000;

    await pressControl('Resend code');

    expect(await findText('Resend code in 0:10')).toBeOnTheScreen();
  });

  it('keeps a code that got no answer, to send again when the server is back', async () => {
    const { api, enterCode } = await openCodeScreen();
    api.failNext('/auth/code', 'dropRequest');
    await enterCode(api.getMailedCode());
    expect(screen.getByText('No connection')).toBeOnTheScreen();

    await advanceTime(3000);
    await pressControl('Try again');

    expect(await findHeading('Your events')).toBeOnTheScreen();
  });
});
