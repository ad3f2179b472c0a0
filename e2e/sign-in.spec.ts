import { expect, test } from './support/fixtures';
import { createGuard } from './support/test-data';

test('Acceptance check 1: a new install asks for the mailed code, then shows the events', async ({
  app,
  guard,
  event,
}) => {
  await app.launch();

  await app.submitCredentials(guard);
  await expect(app.getHeading('Enter your code')).toBeVisible();
  await app.enterMailedCode(guard);

  await expect(app.getHeading('Your events')).toBeVisible();
  await expect(app.getText(event.name)).toBeVisible();
});

test('Acceptance check 2: after sign-out the same device needs no code', async ({
  app,
  backend,
  guard,
}) => {
  await app.signIn(guard);
  await app.signOut();
  await app.launch();

  await app.submitCredentials(guard);

  await expect(app.getHeading('Your events')).toBeVisible();
  const mails = backend.mailCatcher.getCodes().filter(({ recipient }) => recipient === guard.email);
  expect(mails).toHaveLength(1);
});

test('Acceptance check 3: an account with no security role sees the empty state', async ({
  app,
  platform,
}) => {
  const userWithoutRole = await createGuard(platform);

  await app.signIn(userWithoutRole);

  await expect(app.page.getByText('No events assigned to you.')).toBeVisible();
  await expect(app.page.getByText('Contact your organizer.')).toBeVisible();
});

test('a wrong password shows the fixed message', async ({ app, guard }) => {
  await app.launch();

  await app.submitCredentials({ email: guard.email, password: `not-${guard.password}` });

  await expect(app.getText('Email or password is incorrect')).toBeVisible();
});
