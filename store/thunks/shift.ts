import { getProblemCode } from '@/services/api/errors';
import { queryKeys } from '@/services/api/queryKeys';
import { logFailure } from '@/services/logging';
import type { Zone } from '@/types/api';
import type { ActiveShift } from '@/types/session';

import { selectShift } from '../selectors';
import { eventAccessLost, shiftStarted, zoneAccessLost } from '../slices/shift';
import type { AppThunk } from '../types';

export function fetchZones(eventId: string): AppThunk<Promise<Zone[]>> {
  return async (dispatch, getState, { api, queryClient }) => {
    try {
      return (await api.listZones(eventId)).zones;
    } catch (error) {
      if (getProblemCode(error) === 'OUT_OF_SCOPE') {
        const shift = selectShift(getState());
        if (shift?.event.id === eventId) dispatch(handleShiftAccessLoss(shift.id));
        dispatch(eventAccessLost());
        void queryClient.invalidateQueries({ queryKey: queryKeys.events });
      }
      throw error;
    }
  };
}

/** The server closes the guard's previous shift in the same request. */
export function openShift(
  request: Pick<ActiveShift, 'id' | 'event' | 'zone'>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, duplicateReadFilter }) => {
    const session = getState().session.current;
    const { id, event, zone } = request;
    const { startedAt, allowCount, denyCount } = await api.openShift({
      id,
      eventId: event.id,
      zoneId: zone.id,
    });
    if (getState().session.current !== session) return;

    duplicateReadFilter.clear();
    dispatch(shiftStarted({ id, startedAt, event, zone, totals: { allowCount, denyCount } }));
  };
}

/** Handles a 403 for a shift. Only the current shift sends the guard to the Zone picker. */
export function handleShiftAccessLoss(shiftId: string): AppThunk {
  return (dispatch, getState, { api, queryClient }) => {
    const shift = selectShift(getState());
    if (shift?.id !== shiftId) return;

    queryClient.removeQueries({ queryKey: queryKeys.zones, type: 'inactive' });
    dispatch(zoneAccessLost(shift));
    api.closeShift(shiftId).catch((error: unknown) => {
      if (getProblemCode(error) !== 'OUT_OF_SCOPE') logFailure('Closing the shift')(error);
    });
  };
}
