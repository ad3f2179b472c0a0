import { createAppRuntime } from '@/store';

import { createScenario, type ScenarioOptions } from './scenario';

/** The store and its services without screens, so nothing is resent unless the test asks. */
export async function startRuntime(options?: ScenarioOptions) {
  const scenario = await createScenario(options);
  const { api, device } = scenario;
  let { store } = await createAppRuntime(device.adapters, api.url);

  return {
    ...scenario,
    getStore: () => store,
    /** Kills the process, so that nothing in flight finishes, and starts on the same storage. */
    async restart() {
      device.storage.revokeHandles();
      api.dropConnections();
      ({ store } = await createAppRuntime(device.adapters, api.url));
    },
  };
}
