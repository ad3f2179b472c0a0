import { expect, test } from './support/fixtures';
import { ZONE_A } from './support/test-data';

test.describe('Acceptance check 9: with camera permission denied', () => {
  // Granting an empty list denies every permission in the browser, the camera's included.
  test.use({ permissions: [] });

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

test('a guard who is asked for the camera can scan after allowing it', async ({
  app,
  guard,
  event,
}) => {
  await app.signIn(guard);
  await app.setCameraScene({ permission: 'undetermined' });
  await app.pickEvent(event);
  await app.pickZone(ZONE_A);

  await app.getButton('Turn on camera').click();
  await app.presentPass(await event.addPass());

  await expect(app.getHeading('ALLOW')).toBeVisible();
});
