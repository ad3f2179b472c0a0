import { fireEvent, screen } from '@testing-library/react-native';

import { enterToken, fillField, pressControl } from '../support/actions';
import { hashToken } from '../support/builders';
import { launchApp } from '../support/renderApp';

it('shows the Result of a typed token', async () => {
  const app = await launchApp();

  await enterToken(app, app.api.addPass().token);

  expect(screen.getByText('ALLOW')).toBeOnTheScreen();
});

it('sends the trimmed token as a manual check', async () => {
  const app = await launchApp();

  await enterToken(app, '  GATE_0042 ');

  expect(app.api.getChecks()).toMatchObject([
    { tokenHash: hashToken('GATE_0042'), inputMethod: 'manual' },
  ]);
});

it.each(['', 'GATE 0042'])('states the rule for "%s" and sends nothing', async (token) => {
  const app = await launchApp();

  await enterToken(app, token);

  expect(screen.getByRole('alert')).toHaveTextContent(/^Use 6–64 letters/);
  expect(app.api.getChecks()).toEqual([]);
});

it('counts a double tap on the button once', async () => {
  const app = await launchApp();
  await pressControl('Manual entry');
  await fillField('Pass token', 'GATE_0042');
  const button = screen.getByRole('button', { name: 'Check pass' });

  fireEvent.press(button);
  fireEvent.press(button);
  await app.waitUntilIdle();

  expect(screen.getByText('DENY')).toBeOnTheScreen();
  expect(app.api.getChecks()).toHaveLength(1);
});

it('is not subject to the duplicate-read filter', async () => {
  const app = await launchApp();
  await app.scan('GATE_0042');
  await pressControl('Next scan');

  await enterToken(app, 'GATE_0042');

  expect(app.api.getChecks()).toHaveLength(2);
});

it('does not correct or capitalise the token', async () => {
  await launchApp();

  await pressControl('Manual entry');

  expect(screen.getByLabelText('Pass token').props).toMatchObject({
    autoCorrect: false,
    autoCapitalize: 'none',
  });
});
