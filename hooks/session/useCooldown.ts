import { useState } from 'react';

import { useServerNow } from '@/hooks/app/useServerNow';
import { useAppStore } from '@/store/hooks';
import { getServerNowMs } from '@/store/selectors';

interface Cooldown {
  remainingSeconds: number;
  restart(durationMs: number): void;
}

/** Counts down to a deadline, so that it goes on while the guard is in their mail app. */
export function useCooldown(initialDurationMs: number): Cooldown {
  const store = useAppStore();
  const getDeadlineMs = (durationMs: number): number =>
    getServerNowMs(store.getState()) + durationMs;
  const [deadlineMs, setDeadlineMs] = useState(() => getDeadlineMs(initialDurationMs));

  return {
    remainingSeconds: useServerNow((nowMs) => Math.max(0, Math.ceil((deadlineMs - nowMs) / 1000))),
    restart: (durationMs) => setDeadlineMs(getDeadlineMs(durationMs)),
  };
}
