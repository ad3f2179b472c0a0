import { phone, recreateWindow } from './fakes/expoModules';

import { createKeepAwake } from '@/services/device/keepAwake';

it('keeps the screen on', async () => {
  await createKeepAwake().activate();

  expect(phone.isScreenKeptOn).toBe(true);
});

it('applies a deactivation that is called while the activation is in progress', async () => {
  const keepAwake = createKeepAwake();

  await Promise.all([keepAwake.activate(), keepAwake.deactivate()]);

  expect(phone.isScreenKeptOn).toBe(false);
});

it('keeps the screen of a recreated window on', async () => {
  const keepAwake = createKeepAwake();
  await keepAwake.activate();
  recreateWindow();

  await keepAwake.activate();

  expect(phone.isScreenKeptOn).toBe(true);
});
