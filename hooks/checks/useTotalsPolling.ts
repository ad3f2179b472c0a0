import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { queryKeys } from '@/services/api/queryKeys';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { fetchCheckPage } from '@/store/thunks/checkPages';
import type { ActiveShift } from '@/types/session';

/** While the socket is down, fetches the totals each time the screen or the app gains focus. */
export function useTotalsPolling(shift: ActiveShift): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isSocketConnected = useAppSelector((state) => state.realtime.isConnected);

  useQuery({
    queryKey: [...queryKeys.shiftTotals, shift.id],
    queryFn: () => dispatch(fetchCheckPage({ shiftId: shift.id, limit: 1 }, shift.event.timezone)),
    enabled: isFocused && !isSocketConnected,
  });
}
