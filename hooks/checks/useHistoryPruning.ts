import { useEffect } from 'react';

import { useServices } from '@/context/services';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { getServerNowMs, selectShift } from '@/store/selectors';

import { useEventDay } from './useEventDay';

/** Removes the previous day's local history when the event's midnight passes. */
export function useHistoryPruning(): void {
  const store = useAppStore();
  const { history } = useServices();
  const timezone = useAppSelector((state) => selectShift(state)?.event.timezone ?? 'UTC');
  const dayEndMs = useEventDay(timezone);

  useEffect(() => history.prune(getServerNowMs(store.getState())), [dayEndMs, history, store]);
}
