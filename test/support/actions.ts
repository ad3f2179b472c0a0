import { fireEvent, screen } from '@testing-library/react-native';

import type { Guard } from './builders';
import type { App } from './renderApp';
import { advanceTime, findHeading, waitUntil } from './waiting';

export const CANNOT_VERIFY = 'Cannot verify — connection lost';

/** Some controls ignore a tap that comes sooner after they appear. */
const REACTION_TIME_MS = 350;

/** Waits for an enabled control and presses it. */
export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'radio' | 'switch' = 'button',
) {
  const control = await waitUntil(() => screen.getByRole(role, { name, disabled: false }));
  await advanceTime(REACTION_TIME_MS);
  fireEvent.press(control);
  await advanceTime(1);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await waitUntil(() => screen.getByLabelText(label)), text);
  await advanceTime(1);
}

export async function submitCredentials({ user, password }: Guard) {
  await fillField('Email', user.email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

export async function signInWithCode(app: App, guard: Guard) {
  await submitCredentials(guard);
  await findHeading('Enter your code');
  await fillField('6-digit code', app.api.getMailedCode());
  await findHeading('Your events');
  await app.waitUntilIdle();
}

export async function chooseZone(app: App, zoneName: string) {
  await pressControl(new RegExp(`^${zoneName},`));
  await findHeading(zoneName);
  await app.waitUntilIdle();
}

export async function startShift(app: App, zoneName: string) {
  await pressControl(/^Harbour Summit,/);
  await chooseZone(app, zoneName);
}

export async function enterToken(app: App, token: string) {
  await pressControl('Manual entry');
  await fillField('Pass token', token);
  await pressControl('Check pass');
  await app.waitUntilIdle();
}

export async function openMyChecks(app: App) {
  await pressControl('My checks');
  await findHeading('My checks');
  await app.waitUntilIdle();
}

/** Scans a pass that gets no answer, and leaves the grey screen with its check pending. */
export async function queuePendingCheck(app: App, token = app.api.addPass().token) {
  await app.scan(token);
  await pressControl('Back to scanner');
}

/** The Scanner's totals, also while a Result covers them. */
export function getTotalsLabel(): string {
  return screen.getByLabelText(/^\d+ allowed, \d+ denied$/, { includeHiddenElements: true }).props[
    'aria-label'
  ];
}

/** The label of each rendered row of My checks, from the top. */
export function getRowLabels(): string[] {
  return screen.queryAllByRole('listitem').map((row) => row.props['aria-label']);
}
