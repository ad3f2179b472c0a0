import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectShift } from '@/store/selectors';

/** After a 403, opens the Zone picker for a lost zone and the Event picker for a lost event. */
export function useAccessLossRedirect(): void {
  const store = useAppStore();
  const accessLoss = useAppSelector((state) => state.shift.accessLoss);

  useEffect(() => {
    if (!accessLoss) return;
    if (router.canDismiss()) router.dismissTo('/');
    // Without a shift, the first screen is the Event picker already.
    if (accessLoss.scope === 'zone') router.push('/zones');
    else if (selectShift(store.getState())) router.push('/events');
  }, [accessLoss, store]);
}
