import { expect, test } from './support/fixtures';

// Granting an empty list denies every permission, the camera's included.
test.use({ hasWebcam: true, permissions: [] });

test.describe('Acceptance check 9: with camera permission denied', () => {
  test.beforeEach(({ app, guard, event }) => app.startShift(guard, event));

  test('the Scanner explains it and offers Open settings', async ({ app }) => {
    await expect(app.getText('Camera access is off')).toBeVisible();
    await expect(app.getButton('Open settings')).toBeVisible();
  });

  test('Manual entry still works', async ({ app, event }) => {
    const pass = await event.addPass();
    await expect(app.getButton('Open settings')).toBeVisible();

    await app.enterToken(pass.token);

    await expect(app.getHeading('ALLOW')).toBeVisible();
  });
});
