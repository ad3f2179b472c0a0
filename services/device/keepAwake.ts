import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '@/types/device';

import { createSerialQueue } from './serialQueue';

const TAG = 'scanner';

export function createKeepAwake(): KeepAwake {
  const enqueue = createSerialQueue();

  return {
    activate: () =>
      enqueue(async () => {
        // Android flags the window only when no tag is held, and a tag outlives its activity.
        await deactivateKeepAwake(TAG);
        await activateKeepAwakeAsync(TAG);
      }),
    deactivate: () => enqueue(() => deactivateKeepAwake(TAG)),
  };
}
