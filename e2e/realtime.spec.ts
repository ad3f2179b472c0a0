import { expect, test } from './support/fixtures';

/** Socket.IO's CONNECT packet, with which the server accepts the session token. */
const CONNECT_PACKET = /^40/;

test('the totals arrive over the socket when every verify response is lost', async ({
  app,
  guard,
  event,
  network,
  page,
}) => {
  const socketConnected = page
    .waitForEvent('websocket')
    .then((socket) =>
      socket.waitForEvent('framereceived', ({ payload }) => CONNECT_PACKET.test(String(payload))),
    );
  await app.startShift(guard, event);
  await socketConnected;
  network.dropResponses('/verify');
  network.refuse('/checks');

  await app.scanPass(await event.addPass());
  await app.getButton('Back to scanner').click();

  await expect(app.getTotals(1, 0)).toBeVisible();
});

test('a verdict does not depend on the socket', async ({ app, guard, event, network }) => {
  const pass = await event.addPass();
  network.refuse('/socket.io');
  await app.startShift(guard, event);

  await app.presentPass(pass);

  await expect(app.getHeading('ALLOW')).toBeVisible();
  await expect(app.getTotals(1, 0)).toBeVisible();
});
