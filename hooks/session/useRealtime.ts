import { useEffect } from 'react';

import { useServices } from '@/context/services';
import { connectRealtime } from '@/services/realtime/connection';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { checkConfirmedBySocket } from '@/store/slices/checks';
import { realtimeConnectionChanged } from '@/store/slices/realtime';
import { totalsReceived } from '@/store/slices/shift';
import { expireSession } from '@/store/thunks/session';

export function useRealtime(): void {
  const dispatch = useAppDispatch();
  const { apiUrl } = useServices();
  const sessionToken = useAppSelector((state) => state.session.current?.token);

  useEffect(() => {
    if (!sessionToken) return;
    return connectRealtime(apiUrl, sessionToken, {
      onConnectionChange: (isConnected) => dispatch(realtimeConnectionChanged(isConnected)),
      onTotals: (totals) => dispatch(totalsReceived(totals)),
      onCheckConfirmed: ({ checkId }) => dispatch(checkConfirmedBySocket(checkId)),
      onUnauthenticated: () => dispatch(expireSession()),
    });
  }, [apiUrl, sessionToken, dispatch]);
}
