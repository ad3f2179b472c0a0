import { useSyncExternalStore } from 'react';

import { useAppStore } from '@/store/hooks';
import { getServerNowMs } from '@/store/selectors';

const CLOCK_INTERVAL_MS = 1000;

/**
 * Returns `deriveValue` of the server's current time, and renders again only when that changes.
 * It polls, because a long timer does not count the time during which the phone sleeps.
 */
export function useServerNow<Value extends number | boolean | string>(
  deriveValue: (nowMs: number) => Value,
): Value {
  const store = useAppStore();
  return useSyncExternalStore(subscribeToClock, () =>
    deriveValue(getServerNowMs(store.getState())),
  );
}

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CLOCK_INTERVAL_MS);
  return () => clearInterval(timer);
}
