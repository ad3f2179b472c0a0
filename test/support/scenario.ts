import { randomUUID } from 'node:crypto';

import { createAppRuntime } from '@/store';
import { preferencesChanged } from '@/store/slices/preferences';
import { openShift } from '@/store/thunks/shift';
import { signIn, confirmCode } from '@/store/thunks/signIn';
import type { Preferences } from '@/types/preferences';

import { EVENT, NORTH_GATE } from './builders';
import { installFakeClock } from './clock';
import { captureConsole } from './console';
import { startFakeApi } from './fakeApi';
import { createFakeDevice } from './fakeDevice';

export interface ScenarioOptions {
  /** How far the guard got before the test starts. */
  stage?: 'newInstall' | 'signedIn' | 'onShift';
  /** The server's time. */
  time?: string;
  /** The phone's clock minus the server's. */
  phoneClockErrorMs?: number;
  eventTimezone?: string;
  preferences?: Partial<Preferences>;
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** A fake API, a guard and a phone whose storage holds what an earlier run of the app left. */
export async function createScenario(options: ScenarioOptions = {}) {
  const { stage = 'onShift', phoneClockErrorMs = 0, preferences } = options;
  const event = { ...EVENT, timezone: options.eventTimezone ?? EVENT.timezone };
  const consoleOutput = captureConsole();
  installFakeClock(options.time);
  jest.setSystemTime(Date.now() + phoneClockErrorMs);

  const api = await startFakeApi();
  api.state.clockOffsetMs = -phoneClockErrorMs;
  api.state.events = [event];
  const guard = api.addGuard();
  const device = createFakeDevice();

  const { store } = await createAppRuntime(device.adapters, api.url);
  if (preferences) store.dispatch(preferencesChanged(preferences));
  if (stage !== 'newInstall') {
    await store.dispatch(signIn({ email: guard.user.email, password: guard.password }));
    await store.dispatch(confirmCode(guard.user.email, api.getMailedCode()));
  }
  if (stage === 'onShift') {
    await store.dispatch(openShift({ id: randomUUID(), event, zone: NORTH_GATE }));
  }

  return { api, guard, device, consoleOutput };
}
