import { FESTIVAL, MAIN_GATE } from '../dev/demo/events';
import { loadDemoData } from '../dev/demo/load-demo-data';
import { FEATURED_CODES } from '../dev/demo/passes';
import { expect, test } from './support/fixtures';
import { createGuard } from './support/test-data';

test('each pass on the dev page gets the verdict that the page announces', async ({
  app,
  platform,
}) => {
  test.slow();
  await loadDemoData(platform);
  const guard = await createGuard(platform);
  await platform.assignGuard(FESTIVAL.event.id, guard.id, []);
  await app.startShift(guard, FESTIVAL.event, MAIN_GATE);

  for (const code of FEATURED_CODES) {
    await app.scanPass(code);
    if (code.expectedReason !== 'OK') await app.getButton('Next scan').click();
    await expect(app.getButton('Next scan')).toBeHidden();
  }

  const checks = await platform.listChecks(FESTIVAL.event.id);
  expect(checks.map(({ reason }) => reason)).toEqual(
    FEATURED_CODES.map(({ expectedReason }) => expectedReason),
  );
});
